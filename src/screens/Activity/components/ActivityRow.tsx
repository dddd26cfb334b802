import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow } from '@/components';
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

  return (
    <ListRow
      testID="activity-row"
      leading={<IconBadge {...getActivityMark(item)} />}
      title={title}
      titleTone={isOffline ? 'muted' : 'text'}
      subtitle={getActivitySubtitle(t, item, format.time(item.createdAt))}
      value={amount}
      valueTone={isOffline || isUnsuccessful(item) ? 'muted' : 'text'}
      subvalue={value}
      onPress={() => onPress(item)}
      className="px-gutter"
    />
  );
});
