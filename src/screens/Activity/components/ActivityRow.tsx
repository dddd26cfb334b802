import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconBadge, ListRow, Text } from '@/components';
import type { ActivityItem } from '@/core/query/activity';
import { useIsOffline } from '@/stores';
import { useFormatter, useIsNarrowWindow } from '@/utils';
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
  const isNarrow = useIsNarrowWindow();
  const isValueShown = value !== undefined && !(isNarrow && amount);

  // An amount that does not fit beside the title moves under it, so that neither breaks mid-word.
  return (
    <ListRow
      testID="activity-row"
      leading={<IconBadge {...getActivityMark(item)} />}
      title={
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text weight="semibold" tone={isOffline ? 'muted' : 'text'} className="shrink">
            {title}
          </Text>
          {amount && (
            <Text
              weight="semibold"
              tone={isOffline || isUnsuccessful(item) ? 'muted' : 'text'}
              className="shrink"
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
          {isValueShown && (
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
