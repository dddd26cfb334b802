import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, VerificationLock } from '@/components';
import { useMoneyActions } from '@/core/money';
import type { RootScreenProps } from '@/navigation/types';
import { CashForm } from './components/CashForm';
import { CashReceipt } from './components/CashReceipt';

export function CashScreen({ route, navigation }: RootScreenProps<'Cash'>) {
  const { t } = useTranslation();
  const { direction } = route.params;
  const { isLocked } = useMoneyActions();
  const [movementId, setMovementId] = useState<string>();

  if (movementId) {
    return (
      <CashReceipt
        id={movementId}
        onDone={navigation.goBack}
        onRetry={() => setMovementId(undefined)}
      />
    );
  }
  if (isLocked) {
    return (
      <Screen title={t(`cash.${direction}.title`)}>
        <VerificationLock />
      </Screen>
    );
  }
  return <CashForm direction={direction} onSent={setMovementId} />;
}
