import { View } from 'react-native';
import { Card } from './Card';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

/** A card of short statements, each with an icon, that explain what a setting or an action does. */
export function FeatureList({ items }: { items: { icon: IconComponent; text: string }[] }) {
  return (
    <Card className="gap-4">
      {items.map(({ icon, text }) => (
        <View key={text} className="flex-row gap-3">
          <Icon icon={icon} tone="muted" />
          <Text className="flex-1">{text}</Text>
        </View>
      ))}
    </Card>
  );
}
