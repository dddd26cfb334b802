import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LiveFigure, Text } from '@/components';
import type { MarketRules } from '@/core/query/trading';
import { useMarketFormat } from '../hooks/useMarketFormat';

/** Replaces the price field of a market order with the price that is sent as `expectedPrice`. */
export function MarketPriceField({ rules }: { rules: MarketRules }) {
  const { t } = useTranslation();
  const marketFormat = useMarketFormat(rules);

  return (
    <View
      accessible
      className="min-h-touch flex-row flex-wrap content-center items-center justify-between gap-x-2 rounded-control border border-border px-3.5"
    >
      <Text variant="label" tone="muted">
        {t('trade.price')}
      </Text>
      <Text variant="label" weight="semibold" tone="muted">
        {'≈ '}
        <LiveFigure symbol={rules.symbol} field="price" formatValue={marketFormat.price} />
      </Text>
    </View>
  );
}
