import { useWindowDimensions, View } from 'react-native';
import { CoinLogo, Text } from '@/components';
import type { Asset } from '@/core/query/assets';

/** The width of the header's buttons and of the logo, and that of an average heading character. */
const RESERVED_WIDTH = 216;
const CHARACTER_WIDTH = 9.5;

/** The coin's logo and name, or its symbol when the name would reach the header's buttons. */
export function AssetTitle({ asset: { symbol, name } }: { asset: Asset }) {
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForName = name.length * CHARACTER_WIDTH * fontScale <= width - RESERVED_WIDTH;

  return (
    <View className="flex-row items-center gap-1.5">
      <CoinLogo symbol={symbol} size={24} />
      <Text role="heading" variant="heading" aria-label={name}>
        {hasRoomForName ? name : symbol}
      </Text>
    </View>
  );
}
