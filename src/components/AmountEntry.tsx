import type { ComponentProps, ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { joinClasses } from '@/utils';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Chip, ChipRow } from './Chips';
import { FittedText } from './FittedText';
import { Icon, type IconComponent } from './Icon';
import { Keypad } from './Keypad';
import { Screen } from './Screen';
import { Text } from './Text';

const MIN_REGULAR_WINDOW_HEIGHT = 780;

export interface AmountPreset {
  label: string;
  onPress: () => void;
}

interface AmountEntryProps {
  title: string;
  /** The typed amount, formatted with its unit. */
  amountText: string;
  /** The line under the amount. With `captionAction` it is a button. */
  caption: string;
  captionAction?: { icon: IconComponent; label: string; onPress: () => void };
  /** Why the amount cannot be used. */
  error?: string;
  presets: readonly AmountPreset[];
  keypad: Omit<ComponentProps<typeof Keypad>, 'compact'>;
  action: ButtonProps;
  showsPrices?: boolean;
  /** The rows of the card above the keypad. */
  children: ReactNode;
}

/** A whole screen for typing an amount on the keypad. It tightens on a short phone. */
export function AmountEntry({
  title,
  amountText,
  caption,
  captionAction,
  error,
  presets,
  keypad,
  action,
  showsPrices,
  children,
}: AmountEntryProps) {
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  const amountTone = keypad.value === '' ? 'muted' : 'text';

  return (
    <Screen
      title={title}
      showsPrices={showsPrices}
      footer={
        <View className="-mt-3 gap-1">
          <Keypad compact={isCompact} {...keypad} />
          <Button {...action} />
        </View>
      }
    >
      <View className="grow items-center justify-center">
        <FittedText
          testID="typed-amount"
          variant={isCompact ? 'display' : 'hero'}
          tone={amountTone}
          className="text-center"
        >
          {amountText}
        </FittedText>
        <Pressable
          role={captionAction ? 'button' : undefined}
          aria-label={captionAction?.label}
          disabled={!captionAction}
          hitSlop={8}
          onPress={captionAction?.onPress}
          className={joinClasses(
            'flex-row items-center gap-1.5 active:opacity-60',
            isCompact ? 'min-h-7' : 'min-h-9',
          )}
        >
          {captionAction && <Icon icon={captionAction.icon} size={16} tone="muted" />}
          <Text
            role={error ? 'alert' : undefined}
            variant="label"
            weight="semibold"
            tone={error ? 'down' : 'muted'}
            className="shrink text-center"
          >
            {error ?? caption}
          </Text>
        </Pressable>
      </View>
      <Card padding="rows">{children}</Card>
      <ChipRow className={isCompact ? undefined : 'my-2'}>
        {presets.map((preset) => (
          <Chip key={preset.label} className="grow" {...preset} />
        ))}
      </ChipRow>
    </Screen>
  );
}
