import { View } from 'react-native';
import { Text } from './Text';

/** A circle around a short code, such as that of a country, a language or a currency. */
export function TextBadge({ text }: { text: string }) {
  return (
    <View aria-hidden className="h-9 w-9 items-center justify-center rounded-full bg-brand/tint">
      <Text variant="caption" weight="semibold" tone="brand" allowFontScaling={false}>
        {text}
      </Text>
    </View>
  );
}
