import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Card, CoinLogo, DetailRow, Divider, Text } from '@/components';
import { usePaymentMethods } from '@/core/query/paymentMethods';
import type { Plan } from '@/core/query/recurring';
import { PlanStatusTag } from '@/screens/Recurring/components/PlanStatusTag';
import { usePlanSummary } from '@/screens/Recurring/usePlanSummary';
import { MISSING_VALUE, useFormatter } from '@/utils';

export function PlanOverview({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const summary = usePlanSummary(plan);
  const card = usePaymentMethods().data?.find(({ id }) => id === plan.paymentMethodId);
  const { pauseReason, totalFiatAmount, totalCoinAmount } = plan;
  const isActive = plan.status === 'active';
  const missingCardText =
    pauseReason === 'card_removed' ? t('recurring.details.cardRemoved') : MISSING_VALUE;

  return (
    <View className="gap-3">
      <View className="items-center gap-2 pb-2 pt-3">
        <CoinLogo symbol={plan.symbol} size={56} />
        <Text role="heading" variant="title" className="mt-1 text-center">
          {summary}
        </Text>
        <View className="flex-row items-center gap-2">
          <Text tone="muted">{t(`recurring.frequency.${plan.frequency}`)}</Text>
          <PlanStatusTag plan={plan} />
        </View>
      </View>
      {pauseReason && (
        <Banner
          tone={pauseReason === 'requested' ? 'muted' : 'warning'}
          message={t(`recurring.pauseReason.${pauseReason}`)}
        />
      )}
      {isActive && plan.failCount > 0 && (
        <Banner message={t('recurring.retryNotice', { date: format.shortDate(plan.nextRunAt) })} />
      )}
      <Card padding="details">
        {isActive && (
          <DetailRow
            label={t('recurring.details.nextBuy')}
            value={format.shortDateTime(plan.nextRunAt)}
          />
        )}
        <DetailRow label={t('recurring.details.card')} value={card?.label ?? missingCardText} />
        {totalCoinAmount !== '0' && (
          <>
            <Divider className="my-1.5" />
            <DetailRow label={t('recurring.details.spent')} value={format.fiat(totalFiatAmount)} />
            <DetailRow
              label={t('recurring.details.bought')}
              value={format.coin(totalCoinAmount, plan.symbol)}
            />
            <DetailRow
              label={t('recurring.details.averagePrice')}
              value={format.price(Big(totalFiatAmount).div(totalCoinAmount))}
            />
          </>
        )}
      </Card>
    </View>
  );
}
