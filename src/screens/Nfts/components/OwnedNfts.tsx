import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, QueryState } from '@/components';
import { useOwnedNfts } from '@/core/query/nft';
import { NftGrid, NftGridSkeleton } from './NftGrid';

export function OwnedNfts({ onExplore }: { onExplore: () => void }) {
  const { t } = useTranslation();
  const ownedNfts = useOwnedNfts();

  const emptyState = (
    <EmptyState
      icon={Images}
      title={t('nft.noneOwned.title')}
      message={t('nft.noneOwned.message')}
      action={{ label: t('nft.noneOwned.action'), onPress: onExplore }}
      className="pt-20"
    />
  );

  return (
    <View className="flex-1 pt-4">
      <QueryState query={ownedNfts} skeleton={<NftGridSkeleton />} errorMessage={t('nft.error')}>
        {(items) => <NftGrid items={items} empty={emptyState} onRefresh={ownedNfts.refetch} />}
      </QueryState>
    </View>
  );
}
