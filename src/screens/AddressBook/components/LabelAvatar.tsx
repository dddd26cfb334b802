import { View } from 'react-native';
import { Text, tintClasses } from '@/components';
import { joinClasses } from '@/utils';

/** The first letter of a saved address's label, in a circle. */
export function LabelAvatar({ label }: { label: string }) {
  return (
    <View
      aria-hidden
      className={joinClasses(
        'h-10 w-10 items-center justify-center rounded-full',
        tintClasses.brand,
      )}
    >
      <Text variant="heading" tone="brand" allowFontScaling={false}>
        {[...label][0]?.toUpperCase()}
      </Text>
    </View>
  );
}
