import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { type ColorName, useTheme } from '@/theme';
import { joinClasses } from '@/utils';

const MIN_SIZE = 80;
const MAX_SIZE = 400;
const ENTRANCE_STAGGER_MS = 70;

/** Fractions of the illustration's size. */
const ORBIT_RADII = { inner: 0.18, middle: 0.32, outer: 0.46 };

export interface Satellite {
  orbit: keyof typeof ORBIT_RADII;
  /** Clockwise from the right. */
  degrees: number;
  /** A fraction of the illustration's size. */
  diameter: number;
  render: (diameter: number) => ReactNode;
}

interface IllustrationProps {
  tone: ColorName;
  satellites: readonly Satellite[];
  renderCenter: (size: number) => ReactNode;
}

/** Concentric rings that fill the space left by their siblings, or are omitted if it is too small. */
export function Orbits({ className, ...props }: IllustrationProps & { className?: string }) {
  const [size, setSize] = useState(0);

  return (
    <View
      aria-hidden
      className={joinClasses('grow items-center justify-center', className)}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.min(layout.width, layout.height, MAX_SIZE))
      }
    >
      {size >= MIN_SIZE && <Illustration size={size} {...props} />}
    </View>
  );
}

function Illustration({
  size,
  tone,
  satellites,
  renderCenter,
}: IllustrationProps & { size: number }) {
  const color = useTheme().colors[tone];

  return (
    <View className="absolute items-center justify-center" style={{ width: size, height: size }}>
      <View className="absolute">
        <Svg width={size} height={size}>
          {Object.values(ORBIT_RADII).map((radius) => (
            <Circle
              key={radius}
              cx={size / 2}
              cy={size / 2}
              r={radius * size}
              fill={color}
              fillOpacity={0.035}
              stroke={color}
              strokeOpacity={0.2}
            />
          ))}
        </Svg>
      </View>
      {renderCenter(size)}
      {satellites.map(({ orbit, degrees, diameter, render }, index) => {
        const radians = (degrees * Math.PI) / 180;
        return (
          <Animated.View
            key={degrees}
            entering={ZoomIn.delay(index * ENTRANCE_STAGGER_MS)}
            style={{
              position: 'absolute',
              left: (0.5 + ORBIT_RADII[orbit] * Math.cos(radians) - diameter / 2) * size,
              top: (0.5 + ORBIT_RADII[orbit] * Math.sin(radians) - diameter / 2) * size,
            }}
          >
            {render(diameter * size)}
          </Animated.View>
        );
      })}
    </View>
  );
}
