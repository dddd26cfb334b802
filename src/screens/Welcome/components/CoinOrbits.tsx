import { useState } from 'react';
import { Image, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import bitcoin from '@/assets/coins/BTC.png';
import dogecoin from '@/assets/coins/DOGE.png';
import ethereum from '@/assets/coins/ETH.png';
import chainlink from '@/assets/coins/LINK.png';
import solana from '@/assets/coins/SOL.png';
import tether from '@/assets/coins/USDT.png';
import { Logo } from '@/components';
import { useTheme } from '@/theme';

const MAX_SIZE = 400;
const ENTRANCE_STAGGER_MS = 70;

// Radii and diameters are fractions of the illustration's size; angles are clockwise from the right.
const ORBITS = { inner: 0.18, middle: 0.32, outer: 0.46 };
const COINS = [
  { logo: bitcoin, radius: ORBITS.middle, degrees: -48, diameter: 0.145 },
  { logo: ethereum, radius: ORBITS.middle, degrees: -161, diameter: 0.13 },
  { logo: solana, radius: ORBITS.middle, degrees: 56, diameter: 0.12 },
  { logo: tether, radius: ORBITS.outer, degrees: 133, diameter: 0.1 },
  { logo: dogecoin, radius: ORBITS.outer, degrees: -113, diameter: 0.085 },
  { logo: chainlink, radius: ORBITS.outer, degrees: 7, diameter: 0.08 },
];

/** The largest square illustration that fits the space left by its siblings. */
export function CoinOrbits() {
  const [size, setSize] = useState(0);

  return (
    <View
      aria-hidden
      className="min-h-36 grow items-center justify-center"
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.min(layout.width, layout.height, MAX_SIZE))
      }
    >
      {size > 0 && <Illustration size={size} />}
    </View>
  );
}

function Illustration({ size }: { size: number }) {
  const { colors } = useTheme();

  return (
    <View className="absolute items-center justify-center" style={{ width: size, height: size }}>
      <View className="absolute">
        <Svg width={size} height={size}>
          {Object.values(ORBITS).map((radius) => (
            <Circle
              key={radius}
              cx={size / 2}
              cy={size / 2}
              r={radius * size}
              fill={colors.brand}
              fillOpacity={0.035}
              stroke={colors.brand}
              strokeOpacity={0.2}
            />
          ))}
        </Svg>
      </View>
      <Logo size={size * 0.2} />
      {COINS.map(({ logo, radius, degrees, diameter }, index) => {
        const radians = (degrees * Math.PI) / 180;
        const width = diameter * size;
        return (
          <Animated.View
            key={degrees}
            entering={ZoomIn.delay(index * ENTRANCE_STAGGER_MS)}
            style={{
              position: 'absolute',
              left: (0.5 + radius * Math.cos(radians)) * size - width / 2,
              top: (0.5 + radius * Math.sin(radians)) * size - width / 2,
            }}
          >
            <View className="overflow-hidden rounded-full border border-border">
              <Image source={logo} style={{ width, height: width }} />
            </View>
          </Animated.View>
        );
      })}
    </View>
  );
}
