import { useSearchParams } from 'react-router';
import { FilterTabs, Page } from '../../components';
import { useWaitingWork } from '../../shell/waitingWork';
import { addCount } from '../../utils/format';
import { NetworkTable } from './NetworkTable';
import { SuspenseRefundTable } from './SuspenseRefundTable';
import { SuspenseTable } from './SuspenseTable';
import { WithdrawalTable } from './WithdrawalTable';

export function TransfersPage() {
  const work = useWaitingWork().data;
  const tabs = {
    approval: addCount('Needs approval', work?.withdrawalCount),
    open: 'All open withdrawals',
    suspense: addCount('Unassigned deposits', work?.suspenseDepositCount),
    refunds: 'Unassigned card refunds',
    networks: 'Networks',
  };
  const [searchParams, setSearchParams] = useSearchParams();
  const tab = Object.keys(tabs).find((name) => name === searchParams.get('tab')) ?? 'approval';
  return (
    <Page
      title="Transfers"
      description="Large withdrawals, deposits without an owner, and the state of each network."
    >
      <FilterTabs
        label="Transfers"
        options={tabs}
        value={tab}
        onChange={(name) => setSearchParams({ tab: name })}
      >
        {(tab === 'approval' || tab === 'open') && (
          <WithdrawalTable needsApproval={tab === 'approval'} />
        )}
        {tab === 'suspense' && <SuspenseTable />}
        {tab === 'refunds' && <SuspenseRefundTable />}
        {tab === 'networks' && <NetworkTable />}
      </FilterTabs>
    </Page>
  );
}
