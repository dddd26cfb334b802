import { Pressable, type PressableProps, View } from 'react-native';
import type { ColorName } from '@/theme';
import { joinClasses } from '@/utils';
import { Icon, type IconComponent } from './Icon';

const variants = {
  plain: { className: 'h-touch w-touch', iconSize: 22 },
  circle: { className: 'm-1 h-9 w-9 rounded-full bg-raised', iconSize: 18 },
  square: { className: 'h-button w-button rounded-control bg-raised', iconSize: 20 },
};

interface IconButtonProps extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  icon: IconComponent;
  /** The name that a screen reader announces. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  tone?: ColorName;
  iconSize?: number;
  filled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone,
  iconSize = variants[variant].iconSize,
  filled,
  className,
  ...props
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={joinClasses('active:opacity-60', props.disabled && 'opacity-40', className)}
      {...props}
    >
      <View className={joinClasses('items-center justify-center', variants[variant].className)}>
        <Icon icon={icon} tone={tone} size={iconSize} filled={filled} />
      </View>
    </Pressable>
  );
}
