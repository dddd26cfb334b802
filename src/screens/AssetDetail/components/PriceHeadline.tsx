import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChangeLine, FittedText, Text, useIsPriceGreyed } from '@/components';
import { useDisplayFiat, useVisiblePrices } from '@/core/money';
import type { HistoryPoint, HistoryRange } from '@/core/query/markets';
import { useIsOffline, usePriceStore } from '@/stores';
import { useFormatter } from '@/utils';
import { usePriceFlash } from '../hooks/usePriceFlash';

/** Below this price in USD, a change has significant digits instead of cents. */
const SMALL_PRICE_LIMIT = 10;
const SMALL_CHANGE_DIGITS = 3;

interface PriceHeadlineProps {
  symbol: string;
  range: HistoryRange;
  /** The first price of the chart. */
  openingPrice: string | undefined;
  scrubbedPoint: HistoryPoint | undefined;
}

/** The live price and its change over the range, or those of the point under the finger. */
export function PriceHeadline({ symbol, range, openingPrice, scrubbedPoint }: PriceHeadlineProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const { formatFiat, formatPrice } = useDisplayFiat();
  const live = useVisiblePrices(({ prices }) => prices[symbol]);
  const isGreyed = useIsPriceGreyed(symbol);
  // Offline, the screen's banner has the time.
  const isOffline = useIsOffline();
  const isStale = isGreyed && !isOffline;
  const staleTimeMs = usePriceStore((state) => (isStale ? state.timesMs[symbol] : undefined));
  const flash = usePriceFlash(live?.price, formatPrice);

  const price = scrubbedPoint?.value ?? live?.price;
  // The day's change comes from the stream, so that it equals the one in Markets.
  const basePrice =
    range === '1D' && live ? getPriceBefore(live.price, live.change24h) : openingPrice;

  function renderChange() {
    if (staleTimeMs !== undefined && !scrubbedPoint) {
      return (
        <Text weight="medium" tone="warning">
          {t('asset.stale', { time: format.shortDateTime(staleTimeMs) })}
        </Text>
      );
    }
    if (!price || !basePrice) return null;

    const change = Big(price).minus(basePrice);
    const amount = Big(price).gte(SMALL_PRICE_LIMIT)
      ? formatFiat(change, { signed: true })
      : formatPrice(change.prec(SMALL_CHANGE_DIGITS), { signed: true });
    const formatTime = range === '1Y' ? format.date : format.shortDateTime;
    return (
      <ChangeLine
        amount={amount}
        rate={change.div(basePrice)}
        tone={isGreyed ? 'muted' : undefined}
        period={scrubbedPoint ? formatTime(scrubbedPoint.ts) : t(`asset.periods.${range}`)}
      />
    );
  }

  return (
    <View>
      <FittedText
        testID="asset-price"
        tone={isGreyed ? 'muted' : 'text'}
        highlight={scrubbedPoint ? undefined : flash}
      >
        {formatPrice(price)}
      </FittedText>
      <View className="mt-0.5 min-h-5">{renderChange()}</View>
    </View>
  );
}

function getPriceBefore(price: string, change: string): Big | undefined {
  const ratio = Big(change).plus(1);
  return ratio.gt(0) ? Big(price).div(ratio) : undefined;
}
