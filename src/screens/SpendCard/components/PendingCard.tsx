import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/components';
import { CardFace } from './CardFace';

export function PendingCard({ onRefresh }: { onRefresh: () => Promise<unknown> }) {
  const { t } = useTranslation();

  return (
    <Screen title={t('spendCard.title')} onRefresh={onRefresh}>
      <CardFace />
      <EmptyState
        icon={Clock}
        tone="warning"
        title={t('spendCard.pending.title')}
        message={t('spendCard.pending.message')}
        className="grow"
      />
    </Screen>
  );
}
