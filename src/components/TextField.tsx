import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useTheme } from '@/theme';
import { joinClasses } from '@/utils';
import { FieldFrame, type FieldFrameProps, getFieldBorderClass } from './FieldFrame';
import { IconButton } from './IconButton';

export interface TextFieldProps extends Omit<TextInputProps, 'className'>, FieldFrameProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  /** 44 points high instead of 52. */
  compact?: boolean;
  /** Draws the error border for a field whose message belongs to its group. */
  invalid?: boolean;
  inputClassName?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  leading,
  trailing,
  compact = false,
  invalid = Boolean(error),
  secureTextEntry,
  className,
  inputClassName = 'font-regular',
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FieldFrame label={label} hideLabel={hideLabel} hint={hint} error={error} className={className}>
      <View
        className={joinClasses(
          'flex-row items-center gap-2.5 rounded-control border bg-raised px-3.5',
          compact ? 'min-h-touch' : 'min-h-button',
          getFieldBorderClass(invalid, isFocused),
        )}
      >
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          selectionColor={colors.brand}
          keyboardAppearance={scheme}
          secureTextEntry={secureTextEntry && !isRevealed}
          className={joinClasses(
            'min-w-0 flex-1 self-stretch px-0 py-2.5 text-[15px] text-text outline-none',
            inputClassName,
          )}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            iconSize={20}
            tone="muted"
            label={t(isRevealed ? 'components.hidePassword' : 'components.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
            className="-mr-3"
          />
        )}
      </View>
    </FieldFrame>
  );
}
