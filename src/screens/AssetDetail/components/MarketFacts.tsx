import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailRow, SectionHeader } from '@/components';
import type { Asset } from '@/core/query/assets';
import { useFormatter } from '@/utils';
import { DayRange } from './DayRange';

export function MarketFacts({ asset }: { asset: Asset }) {
  const { t } = useTranslation();
  const format = useFormatter();

  return (
    <View className="mt-1.5">
      <SectionHeader title={t('asset.market')} />
      <DayRange symbol={asset.symbol} />
      <DetailRow label={t('asset.rank')} value={t('asset.rankValue', { rank: asset.rank })} />
      <DetailRow label={t('asset.listed')} value={format.date(asset.listedAt)} />
    </View>
  );
}
