import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, QueryState, SkeletonRows, Text, type Tone } from '@/components';
import type { MarketRules, Trade } from '@/core/query/trading';
import { countCalendarDaysAgo, useFormatter } from '@/utils';
import { type MarketFormat, useMarketFormat } from '../hooks/useMarketFormat';
import { useRecentTrades } from '../hooks/useRecentTrades';

/** Three columns of figures share a line. */
const MAX_FONT_SCALE = 1.1;

export function RecentTrades({ rules }: { rules: MarketRules }) {
  const { t } = useTranslation();
  const marketFormat = useMarketFormat(rules);
  const query = useRecentTrades(rules.symbol);

  return (
    <QueryState
      query={query}
      skeleton={<SkeletonRows count={3} />}
      empty={<EmptyState icon={ArrowLeftRight} tone="muted" title={t('trade.noTrades')} />}
    >
      {(trades) => (
        <View className="pt-2">
          <Columns price={t('trade.price')} amount={t('trade.amount')} time={t('trade.time')} />
          {trades.map((trade) => (
            <TradeRow key={trade.id} trade={trade} marketFormat={marketFormat} />
          ))}
        </View>
      )}
    </QueryState>
  );
}

interface TradeRowProps {
  trade: Trade;
  marketFormat: MarketFormat;
}

const TradeRow = memo(function TradeRow({ trade, marketFormat }: TradeRowProps) {
  const format = useFormatter();
  return (
    <Columns
      tone={trade.side === 'buy' ? 'up' : 'down'}
      price={marketFormat.price(trade.price)}
      amount={marketFormat.quantity(trade.qty)}
      time={
        countCalendarDaysAgo(trade.ts) === 0
          ? format.preciseTime(trade.ts)
          : format.shortDate(trade.ts)
      }
    />
  );
});

interface ColumnsProps {
  price: string;
  amount: string;
  time: string;
  /** The colour of the price. The header has none. */
  tone?: Tone;
}

function Columns({ price, amount, time, tone }: ColumnsProps) {
  return (
    <View accessible className="flex-row gap-2 py-1">
      <Text
        variant="label"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        tone={tone ?? 'muted'}
        className="flex-[1.3]"
      >
        {price}
      </Text>
      <Text
        variant="label"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        tone={tone ? 'text' : 'muted'}
        className="flex-1 text-right"
      >
        {amount}
      </Text>
      <Text
        variant="label"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        tone="muted"
        className="flex-[1.2] text-right"
      >
        {time}
      </Text>
    </View>
  );
}
