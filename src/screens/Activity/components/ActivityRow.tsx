import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconBadge, ListRow, Text } from '@/components';
import type { ActivityItem } from '@/core/query/activity';
import { useIsOffline } from '@/stores';
import { useFormatter } from '@/utils';
import { getActivityMark } from '../activityMark';
import { getActivitySubtitle, isUnsuccessful } from '../activityText';
import { useActivityHeadline } from '../hooks/useActivityHeadline';

interface ActivityRowProps {
  item: ActivityItem;
  onPress: (item: ActivityItem) => void;
}

export const ActivityRow = memo(function ActivityRow({ item, onPress }: ActivityRowProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const isOffline = useIsOffline();
  const { title, amount, value } = useActivityHeadline(item);

  // Each line shares its width by itself, so that a long amount does not also wrap the subtitle.
  return (
    <ListRow
      testID="activity-row"
      leading={<IconBadge {...getActivityMark(item)} />}
      title={
        <View className="flex-row gap-2">
          <Text weight="semibold" tone={isOffline ? 'muted' : 'text'} className="flex-1">
            {title}
          </Text>
          {amount && (
            <Text
              weight="semibold"
              tone={isOffline || isUnsuccessful(item) ? 'muted' : 'text'}
              className="max-w-[60%] text-right"
            >
              {amount}
            </Text>
          )}
        </View>
      }
      subtitle={
        <View className="flex-row gap-2">
          <Text variant="label" tone="muted" className="flex-1">
            {getActivitySubtitle(t, item, format.time(item.createdAt))}
          </Text>
          {value && (
            <Text variant="label" tone="muted">
              {value}
            </Text>
          )}
        </View>
      }
      onPress={() => onPress(item)}
      className="px-gutter"
    />
  );
});
