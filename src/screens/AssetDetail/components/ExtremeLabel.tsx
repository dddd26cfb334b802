import { View } from 'react-native';
import { Text } from '@/components';
import { useDisplayFiat } from '@/core/money';

interface ExtremeLabelProps {
  /** The prices of the chart, oldest first. */
  values: number[];
  /** The highest or the lowest of `values`. */
  value: number;
}

/** A line of text with `value` at the horizontal position of its point on the chart. */
export function ExtremeLabel({ values, value }: ExtremeLabelProps) {
  const { formatPrice } = useDisplayFiat();
  const position = values.indexOf(value) / (values.length - 1);

  return (
    <View className="flex-row px-2">
      <View style={{ flexGrow: position }} />
      <Text variant="caption" weight="medium" tone="muted" maxFontSizeMultiplier={1.15}>
        {formatPrice(value)}
      </Text>
      <View style={{ flexGrow: 1 - position }} />
    </View>
  );
}
