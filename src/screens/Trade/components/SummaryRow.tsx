import { View } from 'react-native';
import { Icon, type IconComponent, Text } from '@/components';

/** The form has half of the screen's width. */
const MAX_FONT_SCALE = 1.1;

interface SummaryRowProps {
  label: string;
  value: string;
  icon?: IconComponent;
  testID?: string;
}

export function SummaryRow({ label, value, icon, testID }: SummaryRowProps) {
  return (
    <View testID={testID} className="flex-row flex-wrap items-center gap-x-2">
      <Text
        variant="caption"
        tone="muted"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="shrink"
      >
        {label}
      </Text>
      <View className="shrink grow flex-row items-center justify-end gap-0.5">
        <Text
          variant="caption"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          weight="semibold"
          tone={icon ? 'brand' : 'text'}
          className="shrink text-right"
        >
          {value}
        </Text>
        {icon && <Icon icon={icon} size={13} tone="brand" />}
      </View>
    </View>
  );
}
