import { View } from 'react-native';
import { FittedText, IconBadge, type IconComponent, Text, type TintTone } from '@/components';

interface FigureHeadlineProps {
  icon: IconComponent;
  tone?: TintTone;
  label: string;
  figure: string;
  message: string;
}

export function FigureHeadline({
  icon,
  tone = 'brand',
  label,
  figure,
  message,
}: FigureHeadlineProps) {
  return (
    <View className="items-center gap-1 py-2">
      <IconBadge icon={icon} tone={tone} size={64} />
      <Text variant="label" tone="muted" className="mt-3 text-center">
        {label}
      </Text>
      <FittedText className="text-center">{figure}</FittedText>
      <Text tone="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
