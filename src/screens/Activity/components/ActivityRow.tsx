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

  // A figure that does not fit beside its text moves under it, so that neither breaks mid-word.
  return (
    <ListRow
      testID="activity-row"
      leading={<IconBadge {...getActivityMark(item)} />}
      title={
        <View className="flex-row flex-wrap gap-x-2">
          <Text weight="semibold" tone={isOffline ? 'muted' : 'text'} className="shrink">
            {title}
          </Text>
          {amount && (
            <Text
              weight="semibold"
              tone={isOffline || isUnsuccessful(item) ? 'muted' : 'text'}
              className="shrink grow text-right"
            >
              {amount}
            </Text>
          )}
        </View>
      }
      subtitle={
        <View className="flex-row flex-wrap gap-x-2">
          <Text variant="label" tone="muted" className="shrink">
            {getActivitySubtitle(t, item, format.time(item.createdAt))}
          </Text>
          {value && (
            <Text variant="label" tone="muted" className="grow text-right">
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
