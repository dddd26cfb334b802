import { useTranslation } from 'react-i18next';
import { Screen, VerificationLock } from '@/components';
import { useMoneyActions } from '@/core/money';
import type { RootScreenProps } from '@/navigation/types';
import { ReceiveDetails } from './components/ReceiveDetails';

const DEFAULT_SYMBOL = 'BTC';

export function ReceiveScreen({ route }: RootScreenProps<'Receive'>) {
  const { t } = useTranslation();
  const { isLocked } = useMoneyActions();

  if (isLocked) {
    return (
      <Screen title={t('components.actions.receive')}>
        <VerificationLock />
      </Screen>
    );
  }
  return <ReceiveDetails initialSymbol={route.params?.symbol ?? DEFAULT_SYMBOL} />;
}
