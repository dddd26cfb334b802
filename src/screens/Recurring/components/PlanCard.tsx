import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Card, CoinLogo, DetailRow, Divider, ListRow, Text } from '@/components';
import type { Plan } from '@/core/query/recurring';
import { useFormatter } from '@/utils';
import { usePlanSummary } from '../usePlanSummary';
import { PlanStatusTag } from './PlanStatusTag';

export function PlanCard({ plan, onPress }: { plan: Plan; onPress: () => void }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const summary = usePlanSummary(plan);

  return (
    <Pressable role="button" onPress={() => onPress()} className="active:opacity-70">
      <Card padding="details">
        <ListRow
          leading={<CoinLogo symbol={plan.symbol} />}
          title={summary}
          subtitle={t(`recurring.frequency.${plan.frequency}`)}
          trailing={<PlanStatusTag plan={plan} />}
          className="-mt-1"
        />
        <Divider className="mb-1.5" />
        {plan.pauseReason ? (
          <Text tone="muted" className="py-[7px]">
            {t(`recurring.pauseReason.${plan.pauseReason}`)}
          </Text>
        ) : (
          <DetailRow
            label={t('recurring.details.nextBuy')}
            value={format.shortDateTime(plan.nextRunAt)}
          />
        )}
        {plan.totalCoinAmount !== '0' && (
          <DetailRow
            label={t('recurring.details.bought')}
            value={format.coin(plan.totalCoinAmount, plan.symbol)}
          />
        )}
      </Card>
    </Pressable>
  );
}
