import type Big from 'big.js';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDisplayFiat, useVisiblePrices } from '@/core/money';
import { useIsOffline } from '@/stores';
import { useFormatter } from '@/utils';
import { Icon } from './Icon';
import { LiveFigure } from './LiveFigure';
import { Text, type TextProps } from './Text';

interface LiveTextProps extends Omit<TextProps, 'children'> {
  symbol: string;
}

/** Returns the colour of a gain or a loss. */
export function getChangeTone(change: Big.BigSource | null | undefined): 'up' | 'down' | 'muted' {
  const sign = Math.sign(Number(change ?? 0));
  if (sign === 0) return 'muted';
  return sign > 0 ? 'up' : 'down';
}

/** Tells whether the price of `symbol` is cached or stale, and so must be greyed. */
export function useIsPriceGreyed(symbol: string): boolean {
  const isStale = useVisiblePrices((state) => state.prices[symbol]?.isStale ?? false);
  return useIsOffline() || isStale;
}

/** The colour of the 24-hour change of `symbol`. */
export function useChangeTone(symbol: string) {
  const tone = useVisiblePrices(({ prices }) => {
    const price = prices[symbol];
    return price?.isStale ? 'muted' : getChangeTone(price?.change24h);
  });
  return useIsOffline() ? 'muted' : tone;
}

/** Puts a clock before `children` while the price of `symbol` is stale. Offline has a banner. */
export function StalePriceMark({ symbol, children }: { symbol: string; children: ReactNode }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isGreyed = useIsPriceGreyed(symbol);
  if (!isGreyed || isOffline) return children;

  return (
    <View className="flex-row items-center gap-1">
      <View accessible role="img" aria-label={t('components.stalePrice')}>
        <Icon icon={Clock} size={12} tone="warning" />
      </View>
      {children}
    </View>
  );
}

/** The live price in the display fiat. */
export function PriceText({ symbol, tone, ...props }: LiveTextProps) {
  const { formatPrice } = useDisplayFiat();
  const isGreyed = useIsPriceGreyed(symbol);

  return (
    <StalePriceMark symbol={symbol}>
      <Text weight="semibold" tone={isGreyed ? 'muted' : tone} {...props}>
        <LiveFigure symbol={symbol} field="price" formatValue={formatPrice} />
      </Text>
    </StalePriceMark>
  );
}

/** The live 24-hour change, with its sign and colour. */
export function ChangeText({ symbol, ...props }: LiveTextProps) {
  const format = useFormatter();
  const tone = useChangeTone(symbol);

  return (
    <Text variant="label" tone={tone} {...props}>
      <LiveFigure symbol={symbol} field="change24h" formatValue={format.change} />
    </Text>
  );
}
