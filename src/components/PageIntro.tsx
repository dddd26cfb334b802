import { View } from 'react-native';
import { Text } from './Text';

/** The title and one explanatory sentence at the top of a form or a step. */
export function PageIntro({ title, message }: { title: string; message: string }) {
  return (
    <View className="gap-1.5 pb-2">
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text tone="muted">{message}</Text>
    </View>
  );
}
