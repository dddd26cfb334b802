import Big from 'big.js';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDisplayFiat } from '@/core/money';
import { useIsOffline, usePrice, usePriceStore } from '@/stores';
import { useFormatter } from '@/utils';
import { Icon } from './Icon';
import { Text, type TextProps } from './Text';

interface LiveTextProps extends Omit<TextProps, 'children'> {
  symbol: string;
}

/** Returns the colour of a gain or a loss. */
export function getChangeTone(change: Big.BigSource | null | undefined): 'up' | 'down' | 'muted' {
  const sign = Big(change ?? 0).cmp(0);
  if (sign === 0) return 'muted';
  return sign > 0 ? 'up' : 'down';
}

/** Tells whether the price of `symbol` is cached or stale, and so must be greyed. */
export function useIsPriceGreyed(symbol: string): boolean {
  const isStale = usePriceStore((state) => state.prices[symbol]?.isStale ?? false);
  return useIsOffline() || isStale;
}

/** The live price in the display fiat. A tick renders this component, and not its parent. */
export function PriceText({ symbol, tone, ...props }: LiveTextProps) {
  const { t } = useTranslation();
  const { formatPrice } = useDisplayFiat();
  const price = usePrice(symbol);
  const isOffline = useIsOffline();

  return (
    <View className="flex-row items-center gap-1">
      {price?.isStale && !isOffline && (
        <View accessible role="img" aria-label={t('components.stalePrice')}>
          <Icon icon={Clock} size={12} tone="warning" />
        </View>
      )}
      <Text weight="semibold" tone={isOffline || price?.isStale ? 'muted' : tone} {...props}>
        {formatPrice(price?.price)}
      </Text>
    </View>
  );
}

/** The live 24-hour change, with its sign and colour. */
export function ChangeText({ symbol, ...props }: LiveTextProps) {
  const format = useFormatter();
  const change = usePriceStore((state) => state.prices[symbol]?.change24h);
  const isGreyed = useIsPriceGreyed(symbol);

  return (
    <Text variant="label" tone={isGreyed ? 'muted' : getChangeTone(change)} {...props}>
      {format.change(change)}
    </Text>
  );
}
