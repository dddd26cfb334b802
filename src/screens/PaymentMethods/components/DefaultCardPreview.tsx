import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '@/components';
import type { PaymentMethod } from '@/core/query/paymentMethods';
import { useTheme } from '@/theme';
import { formatExpiry } from '../expiry';

const RING_RADII = [22, 38, 54];

/** Decorative: the card's row carries the same facts for a screen reader. */
export function DefaultCardPreview({ card }: { card: PaymentMethod }) {
  const { colors } = useTheme();

  return (
    <View aria-hidden className="aspect-[1.75] overflow-hidden rounded-card bg-brand">
      <Svg viewBox="0 0 100 57" style={StyleSheet.absoluteFill}>
        {RING_RADII.map((radius) => (
          <Circle key={radius} cx={92} cy={4} r={radius} fill={colors['on-brand']} opacity={0.05} />
        ))}
      </Svg>
      <View className="flex-1 justify-between p-5">
        <Text variant="title" tone="on-brand">
          {card.brand}
        </Text>
        <View className="gap-1">
          <Text variant="heading" tone="on-brand" numberOfLines={1}>
            {`•••• •••• •••• ${card.last4}`}
          </Text>
          <Text variant="label" weight="medium" tone="on-brand">
            {formatExpiry(card)}
          </Text>
        </View>
      </View>
    </View>
  );
}
