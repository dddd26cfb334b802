import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Sheet } from '@/components';
import { getErrorMessage } from '@/core/api';
import { useIsOffline } from '@/stores';
import { useIsShortWindow } from '@/utils';
import { useShareStatement } from '../hooks/useShareStatement';
import type { Period } from '../period';
import { PeriodForm } from './PeriodForm';

export function StatementButton({ initialPeriod }: { initialPeriod: Period | undefined }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isShort = useIsShortWindow();
  const sharing = useShareStatement();
  const [isOpen, setIsOpen] = useState(false);

  function closeSheet() {
    setIsOpen(false);
    sharing.reset();
  }

  return (
    <>
      <IconButton
        icon={Download}
        label={t('activity.statement.open')}
        disabled={isOffline}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        onClose={closeSheet}
        title={t('activity.statement.title')}
        subtitle={isShort ? undefined : t('activity.statement.message')}
      >
        <PeriodForm
          initialPeriod={initialPeriod}
          submitButton={{
            label: t('activity.statement.export'),
            icon: Download,
            disabled: isOffline,
            loading: sharing.isPending,
          }}
          error={sharing.error ? getErrorMessage(sharing.error) : undefined}
          onSubmit={(period) => sharing.mutate(period, { onSuccess: closeSheet })}
        />
      </Sheet>
    </>
  );
}
