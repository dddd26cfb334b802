import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';
import { joinClasses } from '@/utils';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';

interface CheckboxProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  error?: string;
}

export function Checkbox({ label, value, onValueChange, error }: CheckboxProps) {
  return (
    <FieldFrame label={label} hideLabel error={error}>
      <Pressable
        role="checkbox"
        aria-checked={value}
        onPress={() => onValueChange(!value)}
        className="min-h-touch flex-row items-center gap-3 active:opacity-70"
      >
        <View
          className={joinClasses(
            'h-[22px] w-[22px] items-center justify-center rounded-md border-[1.5px]',
            value ? 'border-brand bg-brand' : 'border-muted bg-brand/0',
          )}
        >
          {value && <Icon icon={Check} size={16} tone="on-brand" />}
        </View>
        <Text className="flex-1">{label}</Text>
      </Pressable>
    </FieldFrame>
  );
}
