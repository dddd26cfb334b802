import { View } from 'react-native';
import { Button, useLegalLinks } from '@/components';

export function LegalLinks() {
  const links = useLegalLinks();
  if (links.length === 0) return null;

  return (
    <View className="flex-row flex-wrap justify-center gap-y-3">
      {links.map(({ id, title, open }) => (
        <Button key={id} role="link" label={title} variant="ghost" size="small" onPress={open} />
      ))}
    </View>
  );
}
