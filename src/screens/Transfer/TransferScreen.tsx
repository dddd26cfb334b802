import { useTranslation } from 'react-i18next';
import { HeadlineSkeleton, QueryState, Screen } from '@/components';
import { useTransfer } from '@/core/query/transfers';
import type { RootScreenProps } from '@/navigation/types';
import { CodeStep } from './components/CodeStep';
import { TransferStatus } from './components/TransferStatus';

/** One send or deposit: the code entry while a send awaits it, and the status after that. */
export function TransferScreen({ route }: RootScreenProps<'Transfer'>) {
  const { t } = useTranslation();
  const transferQuery = useTransfer(route.params.id);
  const transfer = transferQuery.data;

  if (!transfer) {
    return (
      <Screen>
        <QueryState
          query={transferQuery}
          skeleton={<HeadlineSkeleton />}
          errorMessage={t('transfer.error')}
        >
          {() => null}
        </QueryState>
      </Screen>
    );
  }
  return transfer.status === 'awaiting_code' ? (
    <CodeStep transfer={transfer} />
  ) : (
    <TransferStatus transfer={transfer} />
  );
}
