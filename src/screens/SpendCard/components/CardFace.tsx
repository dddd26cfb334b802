import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { Text, Wordmark } from '@/components';
import type { SpendCard } from '@/core/query/spendCard';
import { formatExpiry } from '@/screens/PaymentMethods/expiry';
import { logoPath } from '@/theme/tokens';

// The card is an object with its own colours, the same in both schemes.
const INK = '#FFFFFF';
const GRADIENTS = { active: ['#0A8F84', '#0A2530'], frozen: ['#5B7187', '#1B2530'] };

/** The picture of the card. Without `card` it has no number yet. */
export function CardFace({ card }: { card?: SpendCard }) {
  const { t } = useTranslation();
  const gradientId = useId();
  const isFrozen = card?.status === 'frozen';
  const [startColor, endColor] = GRADIENTS[isFrozen ? 'frozen' : 'active'];
  const label =
    card && t('spendCard.face.label', { last4: card.last4, expiry: formatExpiry(card) });

  return (
    <View
      accessible
      role="img"
      aria-label={label ?? t('spendCard.title')}
      className="aspect-[1.6] w-full justify-between overflow-hidden rounded-sheet p-5"
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 320 200" preserveAspectRatio="xMidYMid slice">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={startColor} />
              <Stop offset="1" stopColor={endColor} />
            </LinearGradient>
          </Defs>
          <Rect width="320" height="200" fill={`url(#${gradientId})`} />
          <Path d={logoPath} fill={INK} opacity={0.08} transform="translate(130 12) scale(4.8)" />
        </Svg>
      </View>
      <View className="flex-row items-center justify-between gap-3">
        <Wordmark color={INK} />
        <Text variant="label" weight="semibold" style={{ color: INK }} className="shrink">
          {t(isFrozen ? 'spendCard.face.frozen' : 'spendCard.face.virtual')}
        </Text>
      </View>
      <View className="flex-row items-center justify-between">
        <Text variant="heading" style={{ color: INK }}>
          {`•••• ${card?.last4 ?? '••••'}`}
        </Text>
        {card && (
          <Text variant="label" weight="semibold" style={{ color: INK }}>
            {formatExpiry(card)}
          </Text>
        )}
      </View>
    </View>
  );
}
