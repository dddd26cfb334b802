import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  NftImage,
  QueryState,
  Screen,
  Skeleton,
  SkeletonGroup,
  Text,
  VerificationLock,
} from '@/components';
import { useNft } from '@/core/query/nft';
import { useUser } from '@/core/query/user';
import type { RootScreenProps } from '@/navigation/types';
import { BuyerActions } from './components/BuyerActions';
import { OwnerActions } from './components/OwnerActions';
import { PriceCard } from './components/PriceCard';
import { PurchaseSheets } from './components/PurchaseSheets';
import { SaleHistory } from './components/SaleHistory';
import { usePurchase } from './hooks/usePurchase';

const skeleton = (
  <SkeletonGroup className="gap-4">
    <Skeleton className="aspect-square w-full rounded-card" />
    <Skeleton className="h-6 w-44 rounded-full" />
    <Skeleton className="h-20 rounded-card" />
  </SkeletonGroup>
);

export function NftDetailScreen({ route }: RootScreenProps<'NftDetail'>) {
  const { t } = useTranslation();
  const nft = useNft(route.params.id);
  const userId = useUser().data?.id;
  const purchase = usePurchase(route.params.id);
  const isOwn = userId !== undefined && nft.data?.ownerId === userId;

  return (
    <Screen
      showsPrices
      title={nft.data?.collection}
      onRefresh={nft.refetch}
      footer={
        nft.data &&
        (isOwn ? (
          <OwnerActions item={nft.data} />
        ) : (
          <BuyerActions item={nft.data} purchase={purchase} />
        ))
      }
    >
      <QueryState query={nft} skeleton={skeleton} errorMessage={t('nft.detail.error')}>
        {(item) => (
          <View className="gap-4">
            <VerificationLock compact />
            <NftImage full item={item} className="w-full rounded-card" />
            <View className="gap-1.5">
              <Text role="heading" variant="title">
                {item.title}
              </Text>
              {item.description ? <Text tone="muted">{item.description}</Text> : null}
            </View>
            <PriceCard item={item} isOwn={isOwn} />
            <SaleHistory nftId={item.id} />
            <PurchaseSheets item={item} purchase={purchase} />
          </View>
        )}
      </QueryState>
    </Screen>
  );
}
