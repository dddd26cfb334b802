import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, LiveFigure, Text } from '@/components';
import type { MarketRules } from '@/core/query/trading';
import { countDecimals } from '@/core/trading/orderRules';
import { useMarketFormat } from '../hooks/useMarketFormat';
import { useRecentTrades } from '../hooks/useRecentTrades';

/** A price with more decimals is too wide for a heading. */
const MAX_HEADING_DECIMALS = 8;

interface LastPriceProps {
  rules: MarketRules;
  maxFontScale: number;
  onOpenBook: () => void;
}

/** The price of the latest trade, or the reference price in a market without one. */
export function LastPrice({ rules, maxFontScale, onOpenBook }: LastPriceProps) {
  const { t } = useTranslation();
  const marketFormat = useMarketFormat(rules);
  const trade = useRecentTrades(rules.symbol).data?.[0];
  const tradeTone = trade?.side === 'buy' ? 'up' : 'down';

  return (
    <Pressable
      role="button"
      onPress={onOpenBook}
      className="min-h-12 justify-center active:opacity-60"
    >
      <Text
        variant={countDecimals(rules.tickSize) > MAX_HEADING_DECIMALS ? 'body' : 'heading'}
        weight="semibold"
        tone={trade ? tradeTone : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale}
      >
        {trade ? (
          marketFormat.price(trade.price)
        ) : (
          <LiveFigure symbol={rules.symbol} field="price" formatValue={marketFormat.price} />
        )}
      </Text>
      <View className="flex-row items-center gap-0.5">
        <Text variant="caption" weight="medium" tone="muted" maxFontSizeMultiplier={maxFontScale}>
          {t('trade.book.open')}
        </Text>
        <Icon icon={ChevronRight} size={13} tone="muted" />
      </View>
    </Pressable>
  );
}
