import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, useIsPriceGreyed } from '@/components';
import { useDisplayFiat, useVisiblePrices } from '@/core/money';
import { joinClasses } from '@/utils';
import { calculateDayRange } from '../dayRange';

/** The 24-hour low and high, with a mark where the live price lies between them. */
export function DayRange({ symbol }: { symbol: string }) {
  const { t } = useTranslation();
  const { formatPrice } = useDisplayFiat();
  const price = useVisiblePrices(({ prices }) => prices[symbol]);
  const isGreyed = useIsPriceGreyed(symbol);
  if (!price) return null;

  const { low, high, position } = calculateDayRange(price);
  const fillClassName = isGreyed ? 'bg-muted' : 'bg-brand';
  return (
    <View accessible className="gap-2 py-[7px]">
      <Text tone="muted">{t('asset.dayRange')}</Text>
      <View className="h-2.5 flex-row items-center">
        <View className="absolute inset-x-0 h-1 rounded-full bg-raised" />
        <View
          className={joinClasses('h-1 rounded-l-full', fillClassName)}
          style={{ flexGrow: position }}
        />
        <View className={joinClasses('-ml-px h-2.5 w-2.5 rounded-full', fillClassName)} />
        <View style={{ flexGrow: 1 - position }} />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="label" weight="semibold" tone={isGreyed ? 'muted' : 'text'}>
          {formatPrice(low)}
        </Text>
        <Text variant="label" weight="semibold" tone={isGreyed ? 'muted' : 'text'}>
          {formatPrice(high)}
        </Text>
      </View>
    </View>
  );
}
