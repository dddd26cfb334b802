import { View } from 'react-native';
import type { ColorName } from '@/theme';
import { Card } from './Card';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface FeatureListProps {
  items: { icon: IconComponent; text: string }[];
  /** The colour of the icons. */
  tone?: ColorName;
}

/** A card of short statements, each with an icon, that explain what a setting or an action does. */
export function FeatureList({ items, tone = 'brand' }: FeatureListProps) {
  return (
    <Card className="gap-4">
      {items.map(({ icon, text }) => (
        <View key={text} className="flex-row gap-3">
          <Icon icon={icon} tone={tone} />
          <Text className="flex-1">{text}</Text>
        </View>
      ))}
    </Card>
  );
}
