import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinClasses } from '@/utils';
import { Icon, type IconComponent } from './Icon';
import { Orbits } from './Orbits';
import { Text } from './Text';

const fillClasses = {
  brand: 'bg-brand',
  up: 'bg-up',
  down: 'bg-down',
  'warning-fill': 'bg-warning-fill',
};

const CENTER_DIAMETER = 0.36;
const SATELLITE_POSITIONS = [
  { orbit: 'outer', degrees: -158, diameter: 0.2 },
  { orbit: 'outer', degrees: -32, diameter: 0.18 },
  { orbit: 'outer', degrees: 38, diameter: 0.16 },
] as const;

interface FeatureHeroProps {
  icon: IconComponent;
  /** Up to three smaller icons around `icon`. */
  satelliteIcons?: readonly IconComponent[];
  tone?: keyof typeof fillClasses;
  title: string;
  message: string;
}

/** The top of a screen that introduces a feature. Its illustration takes only the free height. */
export function FeatureHero({
  icon,
  satelliteIcons = [],
  tone = 'brand',
  title,
  message,
}: FeatureHeroProps) {
  const satellites = SATELLITE_POSITIONS.flatMap((position, index) => {
    const satelliteIcon = satelliteIcons[index];
    if (!satelliteIcon) return [];
    const render = (diameter: number) => (
      <Disc diameter={diameter} className="border border-border bg-surface">
        <Icon icon={satelliteIcon} tone={tone} size={diameter / 2} />
      </Disc>
    );
    return { ...position, render };
  });

  return (
    <View className="grow justify-center gap-2 pb-2">
      <Orbits
        tone={tone}
        satellites={satellites}
        renderCenter={(size) => (
          <Disc diameter={size * CENTER_DIAMETER} className={fillClasses[tone]}>
            <Icon icon={icon} tone="on-brand" size={(size * CENTER_DIAMETER) / 2} />
          </Disc>
        )}
        className="mb-1 max-h-60"
      />
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="max-w-80 self-center text-center">
        {message}
      </Text>
    </View>
  );
}

function Disc({
  diameter,
  className,
  children,
}: {
  diameter: number;
  className: string;
  children: ReactNode;
}) {
  return (
    <View
      className={joinClasses('items-center justify-center rounded-full', className)}
      style={{ width: diameter, height: diameter }}
    >
      {children}
    </View>
  );
}
