import { View } from 'react-native';
import { joinClasses } from '@/utils';
import { Icon, type IconComponent } from './Icon';

/** The faint background that goes behind an icon or a text of the same tone. */
export const tintClasses = {
  text: 'bg-raised',
  muted: 'bg-raised',
  brand: 'bg-brand/tint',
  up: 'bg-up/tint',
  down: 'bg-down/tint',
  warning: 'bg-warning-fill/tint',
};

export type TintTone = keyof typeof tintClasses;

interface IconBadgeProps {
  icon: IconComponent;
  tone?: TintTone;
  size?: number;
}

export function IconBadge({ icon, tone = 'text', size = 40 }: IconBadgeProps) {
  return (
    <View
      className={joinClasses('items-center justify-center rounded-full', tintClasses[tone])}
      style={{ width: size, height: size }}
    >
      <Icon icon={icon} tone={tone} size={Math.round(size * 0.48)} />
    </View>
  );
}
