import { useTranslation } from 'react-i18next';
import { Tag } from '@/components';
import type { Plan } from '@/core/query/recurring';

export function PlanStatusTag({ plan }: { plan: Plan }) {
  const { t } = useTranslation();

  if (plan.status !== 'active') {
    const tone = plan.pauseReason === 'requested' ? 'muted' : 'warning';
    return <Tag label={t('recurring.status.paused')} tone={tone} />;
  }
  if (plan.failCount > 0) return <Tag label={t('recurring.status.retrying')} tone="warning" />;
  return <Tag label={t('recurring.status.active')} tone="up" />;
}
