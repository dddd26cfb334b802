import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailRow, SectionHeader } from '@/components';
import { useDisplayFiat } from '@/core/money';
import type { Asset } from '@/core/query/assets';
import { usePrice } from '@/stores';
import { useFormatter } from '@/utils';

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

function DayRange({ symbol }: { symbol: string }) {
  const { t } = useTranslation();
  const { formatPrice } = useDisplayFiat();
  const live = usePrice(symbol);
  if (!live) return null;

  // Ticks do not carry the range, so the live price can lie outside the stored one.
  const low = Big(live.price).lt(live.low24h) ? live.price : live.low24h;
  const high = Big(live.price).gt(live.high24h) ? live.price : live.high24h;
  return (
    <DetailRow label={t('asset.dayRange')} value={`${formatPrice(low)} – ${formatPrice(high)}`} />
  );
}
