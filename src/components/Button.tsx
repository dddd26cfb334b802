import { ActivityIndicator, Pressable, type PressableProps } from 'react-native';
import { useTheme } from '@/theme';
import { joinClasses, useIsNarrowWindow } from '@/utils';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

const variants = {
  primary: { className: 'bg-brand', tone: 'on-brand' },
  secondary: { className: 'bg-raised', tone: 'text' },
  ghost: { className: '', tone: 'brand' },
  danger: { className: 'bg-down/tint', tone: 'down' },
  up: { className: 'bg-up', tone: 'on-brand' },
  down: { className: 'bg-down', tone: 'on-brand' },
} as const;

const buttonSizes = {
  large: { className: 'min-h-button rounded-control px-4', text: 'body', hitSlop: 0 },
  medium: { className: 'min-h-touch rounded-control px-5', text: 'body', hitSlop: 0 },
  small: { className: 'min-h-8 rounded-full px-3', text: 'label', hitSlop: 6 },
} as const;

export interface ButtonProps extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  size?: keyof typeof buttonSizes;
  icon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  loading = false,
  disabled,
  className,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  // The tint of `danger` is too faint to be dimmed.
  const { className: variantClassName, tone } =
    variants[disabled && variant === 'danger' ? 'secondary' : variant];
  // Two buttons side by side have no width to spare for icons in a narrow window.
  const isIconHidden = useIsNarrowWindow() && size !== 'small';

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      hitSlop={buttonSizes[size].hitSlop}
      onPress={() => onPress()}
      className={joinClasses(
        'flex-row items-center justify-center gap-2 py-1 active:opacity-70',
        variantClassName,
        buttonSizes[size].className,
        disabled && !loading && 'opacity-40',
        className,
      )}
      {...props}
    >
      {loading && <ActivityIndicator size="small" color={colors[tone]} />}
      {!loading && icon && !isIconHidden && (
        <Icon icon={icon} tone={tone} size={size === 'small' ? 15 : 18} />
      )}
      <Text
        variant={buttonSizes[size].text}
        weight="semibold"
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
