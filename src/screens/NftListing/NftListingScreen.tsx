import { useTranslation } from 'react-i18next';
import { QueryState, Screen, SkeletonRows } from '@/components';
import { useAssets } from '@/core/query/assets';
import { useConfig } from '@/core/query/config';
import { useNft } from '@/core/query/nft';
import type { RootScreenProps } from '@/navigation/types';
import { ListingForm } from './components/ListingForm';

export function NftListingScreen({ route }: RootScreenProps<'NftListing'>) {
  const { t } = useTranslation();
  const nft = useNft(route.params.id);
  const config = useConfig();
  const assets = useAssets();

  if (nft.data && config.data && assets.data) {
    return <ListingForm item={nft.data} feeRate={config.data.nftFeeRate} />;
  }
  return (
    <Screen title={t('nft.listing.title')}>
      <QueryState<unknown>
        query={[config, assets].find(({ data }) => !data) ?? nft}
        skeleton={<SkeletonRows count={3} />}
      >
        {() => null}
      </QueryState>
    </Screen>
  );
}
