import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text, TextSlot, type Tone } from './Text';

interface DetailRowProps {
  label: string;
  value: ReactNode;
  tone?: Tone;
  testID?: string;
}

/** A label and its value, as on a quote or a receipt. A long value wraps onto its own line. */
export function DetailRow({ label, value, tone, testID }: DetailRowProps) {
  return (
    <View accessible testID={testID} className="flex-row flex-wrap items-center gap-x-4 py-[7px]">
      <Text tone="muted" className="shrink">
        {label}
      </Text>
      <View className="shrink grow items-end">
        <TextSlot weight="semibold" tone={tone} className="text-right">
          {value}
        </TextSlot>
      </View>
    </View>
  );
}
