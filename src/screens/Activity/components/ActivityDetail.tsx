import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, DetailRow, Divider, FittedText, IconBadge, Tag, Text } from '@/components';
import { useAmountFormatter, useBalanceMask } from '@/core/money';
import type { ActivityItem } from '@/core/query/activity';
import { useFormatter } from '@/utils';
import { getActivityMark, statusTones } from '../activityMark';
import { getActivityNote, getFailureText, isUnsuccessful } from '../activityText';
import { useActivityHeadline } from '../hooks/useActivityHeadline';

/** The detail view of every kind but deposits and sends, which open the Transfer screen. */
export function ActivityDetail({ item }: { item: ActivityItem }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const formatAmount = useAmountFormatter();
  const mask = useBalanceMask();
  const { title, amount, value } = useActivityHeadline(item);
  const { category, status } = item;
  const { price, fee, feeSymbol, counterparty } = item.details;
  const cardLabel = category === 'order' || category === 'cash' ? counterparty : undefined;
  const note = getActivityNote(t, item);

  return (
    <View>
      <View className="items-center gap-2 pb-4">
        <IconBadge {...getActivityMark(item)} size={56} />
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        {amount && (
          <FittedText tone={isUnsuccessful(item) ? 'muted' : 'text'} className="text-center">
            {amount}
          </FittedText>
        )}
        {note !== cardLabel && <Text tone="muted">{note}</Text>}
      </View>
      {status === 'failed' && (
        <Banner tone="down" message={getFailureText(t, item)} className="mb-3" />
      )}
      <Divider className="mb-2" />
      <DetailRow
        label={t('activity.detail.status')}
        value={<Tag label={t(`activity.statuses.${status}`)} tone={statusTones[status]} />}
      />
      <DetailRow label={t('activity.detail.date')} value={format.dateTime(item.createdAt)} />
      {cardLabel && <DetailRow label={t('activity.detail.card')} value={cardLabel} />}
      {price && category !== 'alert' && (
        <DetailRow label={t('components.order.price')} value={format.price(price, 'USD')} />
      )}
      {fee && feeSymbol && (
        <DetailRow label={t('activity.detail.fee')} value={mask(formatAmount(fee, feeSymbol))} />
      )}
      {value && <DetailRow label={t('activity.detail.value')} value={value} />}
    </View>
  );
}
