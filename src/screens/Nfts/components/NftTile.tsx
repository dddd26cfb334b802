import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { NftImage, Tag, Text } from '@/components';
import { type NftItem, useCacheNft } from '@/core/query/nft';
import { useUser } from '@/core/query/user';
import { useIsOffline } from '@/stores';
import { useFormatter } from '@/utils';

export function NftTile({ item }: { item: NftItem }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const navigation = useNavigation();
  const cacheNft = useCacheNft();
  const isOffline = useIsOffline();
  const isOwn = item.ownerId === useUser().data?.id;
  const price = item.listPrice ? format.coin(item.listPrice, item.priceSymbol) : t('nft.notListed');

  function openDetail() {
    cacheNft(item);
    navigation.navigate('NftDetail', { id: item.id });
  }

  return (
    <Pressable
      role="button"
      aria-label={`${item.title}, ${item.collection}, ${price}`}
      testID="nft-tile"
      onPress={openDetail}
      className="gap-0.5 px-1.5 pb-4 active:opacity-70"
    >
      <NftImage item={item} className="mb-1.5 w-full rounded-control" />
      {isOwn && item.listPrice ? (
        <View className="absolute left-3.5 top-2 max-w-[85%] rounded-md bg-background">
          <Tag label={t('nft.yourListing')} tone="brand" />
        </View>
      ) : null}
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {item.collection}
      </Text>
      <Text weight="semibold" numberOfLines={2}>
        {item.title}
      </Text>
      <Text
        variant="label"
        weight="semibold"
        tone={item.listPrice && !isOffline ? 'brand' : 'muted'}
      >
        {price}
      </Text>
    </Pressable>
  );
}
