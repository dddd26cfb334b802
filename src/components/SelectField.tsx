import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { joinClasses } from '@/utils';
import { FieldFrame, type FieldFrameProps, getFieldBorderClass } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';

interface SelectFieldProps extends FieldFrameProps {
  value: string | undefined;
  placeholder?: string;
  leading?: ReactNode;
  compact?: boolean;
  onPress: () => void;
}

/** A field that shows a chosen value, and opens an `OptionSheet` or a picker when pressed. */
export function SelectField({
  value,
  placeholder,
  leading,
  compact = false,
  onPress,
  ...frameProps
}: SelectFieldProps) {
  return (
    <FieldFrame {...frameProps}>
      <Pressable
        role="button"
        aria-label={value ? `${frameProps.label}, ${value}` : frameProps.label}
        onPress={() => onPress()}
        className={joinClasses(
          'flex-row items-center gap-2.5 rounded-control border bg-raised px-3.5 py-1 active:opacity-70',
          compact ? 'min-h-touch' : 'min-h-button',
          getFieldBorderClass(Boolean(frameProps.error), false),
        )}
      >
        {leading}
        <Text
          tone={value ? 'text' : 'muted'}
          weight={value ? 'medium' : 'regular'}
          className="flex-1"
        >
          {value || placeholder}
        </Text>
        <Icon icon={ChevronDown} size={18} tone="muted" />
      </Pressable>
    </FieldFrame>
  );
}
