import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { logoPath, useTheme } from '@/theme';
import { Text } from './Text';

const BRAND_NAME = 'Sterna';

export function Logo({ size = 28, color }: { size?: number; color?: string }) {
  const { colors } = useTheme();

  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Path d={logoPath} fill={color ?? colors.brand} />
    </Svg>
  );
}

/** The mark and the name. `color` overrides both, for a coloured background. */
export function Wordmark({ color }: { color?: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <Logo color={color} />
      <Text variant="heading" style={color ? { color } : undefined}>
        {BRAND_NAME}
      </Text>
    </View>
  );
}
