import Big from 'big.js';
import Mail from 'lucide-react-native/icons/mail';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, isTransferable, QueryState, Screen, VerificationLock } from '@/components';
import { useBalancesByValue, useMoneyActions } from '@/core/money';
import { useAssets } from '@/core/query/assets';
import { useBalances } from '@/core/query/balances';
import { useSecurityStatus } from '@/core/query/security';
import { useUser } from '@/core/query/user';
import type { RootScreenProps } from '@/navigation/types';
import { useFormatter } from '@/utils';
import { SendForm } from './components/SendForm';

export function SendScreen({ route, navigation }: RootScreenProps<'Send'>) {
  const { t } = useTranslation();
  const format = useFormatter();
  const { isLocked } = useMoneyActions();
  const user = useUser().data;
  const pausedUntil = useSecurityStatus().data?.withdrawalsPausedUntil;
  const assetsQuery = useAssets();
  const balancesQuery = useBalances();
  const sendableSymbols = useBalancesByValue(balancesQuery.data ?? [])
    .filter(({ available }) => Big(available).gt(0))
    .map(({ symbol }) => symbol)
    .filter((symbol) =>
      assetsQuery.data?.some((asset) => asset.symbol === symbol && isTransferable(asset)),
    );
  // It is state because a send can lock the whole balance, and the form must outlive that.
  const [initialSymbol, setInitialSymbol] = useState(route.params?.symbol);
  if (initialSymbol === undefined && sendableSymbols.length > 0) {
    setInitialSymbol(sendableSymbols[0]);
  }

  const renderNotice = (notice: ReactNode) => (
    <Screen title={t('components.actions.send')}>{notice}</Screen>
  );

  if (isLocked) return renderNotice(<VerificationLock />);
  if (user?.emailConfirmed === false) {
    return renderNotice(
      <EmptyState
        icon={Mail}
        title={t('send.confirmEmail.title')}
        message={t('send.confirmEmail.message')}
        action={{
          label: t('send.confirmEmail.action'),
          onPress: () => navigation.navigate('ConfirmEmail'),
        }}
        className="grow"
      />,
    );
  }
  if (pausedUntil) {
    return renderNotice(
      <EmptyState
        icon={ShieldAlert}
        tone="warning"
        title={t('send.paused.title')}
        message={t('send.paused.message', { time: format.shortDateTime(pausedUntil) })}
        className="grow"
      />,
    );
  }
  // Without the balances, the form would refuse every amount.
  const unloadedQuery = [assetsQuery, balancesQuery].find(({ data }) => !data);
  if (unloadedQuery) {
    return renderNotice(<QueryState<unknown> query={unloadedQuery}>{() => null}</QueryState>);
  }
  if (initialSymbol === undefined) {
    return renderNotice(
      <EmptyState
        icon={Wallet}
        title={t('send.empty.title')}
        message={t('send.empty.message')}
        action={{
          label: t('wallet.empty.action'),
          onPress: () => navigation.replace('LiteOrder', { side: 'buy' }),
        }}
        className="grow"
      />,
    );
  }
  return <SendForm initialSymbol={initialSymbol} />;
}
