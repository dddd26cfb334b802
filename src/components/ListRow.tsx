import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';
import { joinClasses } from '@/utils';
import { Icon } from './Icon';
import { TextSlot, type Tone } from './Text';

export interface ListRowProps extends Omit<ViewProps, 'children' | 'style'> {
  title: ReactNode;
  subtitle?: ReactNode;
  leading?: ReactNode;
  value?: ReactNode;
  /** The second line of the right column. */
  subvalue?: ReactNode;
  /** A control or an icon at the end of the row. */
  trailing?: ReactNode;
  titleTone?: Tone;
  valueTone?: Tone;
  chevron?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  className?: string;
}

export function ListRow({
  title,
  subtitle,
  leading,
  value,
  subvalue,
  trailing,
  titleTone,
  valueTone,
  chevron = false,
  disabled = false,
  onPress,
  className,
  ...props
}: ListRowProps) {
  const rowClassName = joinClasses(
    'min-h-row flex-row items-center gap-3 py-2',
    disabled && 'opacity-40',
    className,
  );
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <TextSlot weight="semibold" tone={titleTone}>
          {title}
        </TextSlot>
        <TextSlot variant="label" tone="muted">
          {subtitle}
        </TextSlot>
      </View>
      {(value !== undefined || subvalue !== undefined) && (
        <View className="max-w-[55%] items-end gap-0.5">
          <TextSlot weight="semibold" tone={valueTone} className="text-right">
            {value}
          </TextSlot>
          <TextSlot variant="label" tone="muted" className="text-right">
            {subvalue}
          </TextSlot>
        </View>
      )}
      {trailing}
      {chevron && <Icon icon={ChevronRight} size={18} tone="muted" />}
    </>
  );

  if (!onPress) {
    return (
      <View className={rowClassName} {...props}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      className={joinClasses(rowClassName, 'active:opacity-60')}
      {...props}
    >
      {content}
    </Pressable>
  );
}
