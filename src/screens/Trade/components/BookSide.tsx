import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { Skeleton, SkeletonGroup, Text } from '@/components';
import { useTheme } from '@/theme';
import { type BookSideName, calculateDepthPercents, SIDE_TONES } from '../bookDepth';
import type { BookRowLayout } from '../bookLayout';
import type { MarketFormat } from '../hooks/useMarketFormat';
import { type BookStore, useBookStatus } from '../hooks/useOrderBook';
import { BookRow } from './BookRow';

interface DepthProps {
  book: BookStore;
  side: BookSideName;
  rowCount: number;
  /** Puts the best level at the bottom. */
  reversed?: boolean;
}

interface BookSideProps extends DepthProps {
  rowLayout: BookRowLayout;
  marketFormat: MarketFormat;
  onSelectPrice: (price: string) => void;
}

export function BookSide(props: BookSideProps) {
  const { rowLayout, marketFormat, onSelectPrice, ...depthProps } = props;
  const { book, side, rowCount, reversed } = depthProps;
  const { t } = useTranslation();
  const status = useBookStatus(book);
  const levelCount = useStore(book, (view) => Math.min(view[side].length, rowCount));
  const height = rowCount * rowLayout.height;

  if (status === 'loading') {
    return (
      <SkeletonGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="justify-center" style={{ height: rowLayout.height }}>
            <Skeleton className="h-3 rounded-full" />
          </View>
        ))}
      </SkeletonGroup>
    );
  }
  if (levelCount === 0) {
    return (
      <View className="justify-center" style={{ height }}>
        <Text variant="caption" tone="muted" className="text-center">
          {t(status === 'stale' ? 'trade.book.reconnecting' : `trade.book.${side}.empty`)}
        </Text>
      </View>
    );
  }
  return (
    <View className={reversed ? 'flex-col-reverse' : 'flex-col'} style={{ height }}>
      <Svg
        aria-hidden
        width="100%"
        height={height}
        viewBox={`0 0 100 ${rowCount}`}
        preserveAspectRatio="none"
        style={styles.bars}
      >
        <DepthBars {...depthProps} />
      </Svg>
      {Array.from({ length: levelCount }, (_, index) => (
        <BookRow
          key={index}
          book={book}
          side={side}
          index={index}
          layout={rowLayout}
          marketFormat={marketFormat}
          onSelectPrice={onSelectPrice}
        />
      ))}
    </View>
  );
}

/** A change of one level moves every bar, so all are one path: 100 units wide, and 1 per row. */
function DepthBars({ book, side, rowCount, reversed }: DepthProps) {
  const { colors } = useTheme();
  const path = useStore(book, (view) =>
    calculateDepthPercents(view, side, rowCount)
      .map((percent, index) => `M100 ${reversed ? rowCount - 1 - index : index}v1h-${percent}v-1z`)
      .join(''),
  );
  return <Path d={path} fill={colors[SIDE_TONES[side]]} fillOpacity={0.13} />;
}

const styles = StyleSheet.create({ bars: { position: 'absolute', top: 0, left: 0 } });
