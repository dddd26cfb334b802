import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { MarketRules } from '@/core/query/trading';
import { getInlineRowLayout } from '../bookLayout';
import { useMarketFormat } from '../hooks/useMarketFormat';
import { useBookStatus, useOrderBook } from '../hooks/useOrderBook';
import { BookColumnLabels } from './BookColumnLabels';
import { BookSheet } from './BookSheet';
import { BookSide } from './BookSide';
import { LastPrice } from './LastPrice';

interface OrderBookProps {
  rules: MarketRules;
  rowCount: number;
  onSelectPrice: (price: string) => void;
}

export function OrderBook(props: OrderBookProps) {
  const { rules, rowCount, onSelectPrice } = props;
  const { t } = useTranslation();
  const marketFormat = useMarketFormat(rules);
  const book = useOrderBook(rules.symbol);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const status = useBookStatus(book);
  const rowLayout = getInlineRowLayout(useWindowDimensions());
  const sideProps = { book, rowCount, rowLayout, marketFormat, onSelectPrice };

  return (
    <View
      role="group"
      aria-label={t('trade.book.title')}
      aria-busy={status !== 'live'}
      className={status === 'stale' ? 'opacity-50' : 'opacity-100'}
    >
      <BookColumnLabels maxFontScale={rowLayout.maxFontScale} />
      <BookSide reversed side="asks" {...sideProps} />
      <LastPrice
        rules={rules}
        maxFontScale={rowLayout.maxFontScale}
        onOpenBook={() => setIsSheetOpen(true)}
      />
      <BookSide side="bids" {...sideProps} />
      <BookSheet
        visible={isSheetOpen}
        book={book}
        marketFormat={marketFormat}
        onSelectPrice={onSelectPrice}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}
