import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { DetailRow, Sheet, type SheetControlProps, Text } from '@/components';
import { joinClasses, useFormatter, useIsNarrowWindow } from '@/utils';
import { calculateBidPercent, calculateSpread } from '../bookDepth';
import { getSheetRowLayout } from '../bookLayout';
import type { MarketFormat } from '../hooks/useMarketFormat';
import { type BookStore, useBookStatus } from '../hooks/useOrderBook';
import { BookColumnLabels } from './BookColumnLabels';
import { BookSide } from './BookSide';

const SIDES = ['bids', 'asks'] as const;
const MIN_ROW_COUNT = 3;

interface FullBookProps {
  book: BookStore;
  marketFormat: MarketFormat;
  onSelectPrice: (price: string) => void;
}

/** More levels than fit beside the form. A tap on one selects its price and closes the sheet. */
export function BookSheet({ visible, onClose, ...bookProps }: SheetControlProps & FullBookProps) {
  const { t } = useTranslation();

  return (
    <Sheet
      visible={visible}
      title={t('trade.book.title')}
      subtitle={t('trade.book.hint')}
      onClose={onClose}
    >
      <FullBook
        {...bookProps}
        onSelectPrice={(price) => {
          bookProps.onSelectPrice(price);
          onClose();
        }}
      />
    </Sheet>
  );
}

function FullBook({ book, marketFormat, onSelectPrice }: FullBookProps) {
  const rowLayout = getSheetRowLayout(useWindowDimensions(), useIsNarrowWindow());
  const isStale = useBookStatus(book) === 'stale';
  const rowCount = useStore(book, ({ asks, bids }) =>
    Math.max(asks.length, bids.length, MIN_ROW_COUNT),
  );

  return (
    <View className={joinClasses('gap-2', isStale ? 'opacity-50' : 'opacity-100')}>
      <SideShares book={book} />
      <Spread book={book} marketFormat={marketFormat} />
      <View className="flex-row gap-4">
        {SIDES.map((side) => (
          <View key={side} className="flex-1">
            <BookColumnLabels maxFontScale={rowLayout.maxFontScale} />
            <BookSide
              book={book}
              side={side}
              rowCount={rowCount}
              rowLayout={rowLayout}
              marketFormat={marketFormat}
              onSelectPrice={onSelectPrice}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

function Spread({ book, marketFormat }: Omit<FullBookProps, 'onSelectPrice'>) {
  const { t } = useTranslation();
  const format = useFormatter();
  const text = useStore(book, (levels) => {
    const spread = calculateSpread(levels);
    return spread && `${marketFormat.price(spread.amount)} (${format.percent(spread.rate)})`;
  });

  return text ? <DetailRow label={t('trade.book.spread')} value={text} /> : null;
}

function SideShares({ book }: { book: BookStore }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const bidPercent = useStore(book, calculateBidPercent);
  if (bidPercent === undefined) return null;

  const askPercent = 100 - bidPercent;

  return (
    <View accessible className="gap-1.5">
      <View className="flex-row justify-between gap-3">
        <Text variant="label" weight="semibold" tone="up" className="shrink">
          {t('trade.book.bids.share', { percent: format.rate(bidPercent / 100) })}
        </Text>
        <Text variant="label" weight="semibold" tone="down" className="shrink text-right">
          {t('trade.book.asks.share', { percent: format.rate(askPercent / 100) })}
        </Text>
      </View>
      <View className="h-1 flex-row gap-0.5">
        <View className="rounded-full bg-up" style={{ flexGrow: bidPercent }} />
        <View className="rounded-full bg-down" style={{ flexGrow: askPercent }} />
      </View>
    </View>
  );
}
