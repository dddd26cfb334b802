import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Skeleton, SkeletonGroup, Text } from '@/components';
import type { MarketRules } from '@/core/query/trading';
import type { Level } from '@/core/trading/OrderBookReplica';
import { useIsOffline, usePriceStore } from '@/stores';
import { type MarketFormat, useMarketFormat } from '../hooks/useMarketFormat';
import { useOrderBook } from '../hooks/useOrderBook';
import { useRecentTrades } from '../hooks/useRecentTrades';
import { BookRow, ROW_HEIGHT } from './BookRow';

const MAX_HEADING_LENGTH = 10;

interface OrderBookProps {
  rules: MarketRules;
  rowCount: number;
  onSelectPrice: (price: string) => void;
}

/** Returns the running total of the quantities, from the best level. */
function accumulateQuantities(levels: Level[]): number[] {
  let total = 0;
  return levels.map(([, quantity]) => {
    total += Number(quantity);
    return total;
  });
}

export const OrderBook = memo(function OrderBook({
  rules,
  rowCount,
  onSelectPrice,
}: OrderBookProps) {
  const { t } = useTranslation();
  const marketFormat = useMarketFormat(rules);
  const book = useOrderBook(rules.symbol);
  const isStale = useIsOffline() || book.status === 'stale';

  const levels = { asks: book.asks.slice(0, rowCount), bids: book.bids.slice(0, rowCount) };
  const totals = {
    asks: accumulateQuantities(levels.asks),
    bids: accumulateQuantities(levels.bids),
  };
  const maxTotal = Math.max(...totals.asks, ...totals.bids);

  const renderSide = (side: 'asks' | 'bids') => (
    <View
      className={side === 'asks' ? 'flex-col-reverse' : 'flex-col'}
      style={{ height: rowCount * ROW_HEIGHT }}
    >
      {levels[side].map(([price, quantity], index) => (
        <BookRow
          // A row is a fixed slot, updated without a remount.
          key={index}
          side={side}
          price={price}
          quantity={quantity}
          depthPercent={Math.round(((totals[side][index] ?? 0) / maxTotal) * 100)}
          marketFormat={marketFormat}
          onSelectPrice={onSelectPrice}
        />
      ))}
      {book.status === 'loading' && (
        <SkeletonGroup>
          <Skeleton className="my-1 h-32 rounded-lg" />
        </SkeletonGroup>
      )}
      {book.status !== 'loading' && levels[side].length === 0 && (
        <Text variant="caption" tone="muted" className="py-3 text-center">
          {t(isStale ? 'trade.book.reconnecting' : `trade.book.${side}.empty`)}
        </Text>
      )}
    </View>
  );

  return (
    <View
      role="group"
      aria-label={t('trade.book.title')}
      aria-busy={isStale}
      className={isStale ? 'opacity-50' : 'opacity-100'}
    >
      <ColumnLabels />
      {renderSide('asks')}
      <LastPrice symbol={rules.symbol} marketFormat={marketFormat} onSelectPrice={onSelectPrice} />
      {renderSide('bids')}
    </View>
  );
});

const ColumnLabels = memo(function ColumnLabels() {
  const { t } = useTranslation();

  return (
    <View className="flex-row justify-between gap-1 pb-1">
      <Text variant="caption" tone="muted" numberOfLines={1} className="shrink">
        {t('trade.price')}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={1} className="shrink">
        {t('trade.amount')}
      </Text>
    </View>
  );
});

interface LastPriceProps extends Pick<OrderBookProps, 'onSelectPrice'> {
  symbol: string;
  marketFormat: MarketFormat;
}

/** The price of the latest trade, or the reference price in a market without one. */
const LastPrice = memo(function LastPrice({ symbol, marketFormat, onSelectPrice }: LastPriceProps) {
  const { t } = useTranslation();
  const trade = useRecentTrades(symbol).data?.[0];
  const price = usePriceStore((state) => trade?.price ?? state.prices[symbol]?.price);
  const tradeTone = trade?.side === 'buy' ? 'up' : 'down';

  return (
    <Pressable
      role="button"
      aria-label={t('trade.book.lastPrice', { price: marketFormat.price(price) })}
      onPress={() => price && onSelectPrice(price)}
      className="h-10 justify-center active:opacity-60"
    >
      <Text
        variant={marketFormat.price(price).length > MAX_HEADING_LENGTH ? 'body' : 'heading'}
        weight="semibold"
        tone={trade ? tradeTone : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {marketFormat.price(price)}
      </Text>
    </Pressable>
  );
});
