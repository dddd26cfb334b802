import { useState } from 'react';
import { api, type Schemas } from '@/core/api';
import { CoinLabel, type Column, FilterTabs, Page, PagedTable, TwoLines } from '../../components';
import { format, formatAmount } from '../../utils/format';
import { ACCOUNT_NAMES, FundingDialog } from './FundingDialog';

const TABS = { ...ACCOUNT_NAMES, fundings: 'Funding history' };

const BALANCE_COLUMNS: Column<Schemas['HouseBalance']>[] = [
  { header: 'Asset', render: ({ symbol }) => <CoinLabel symbol={symbol} /> },
  {
    header: 'Available',
    kind: 'figure',
    render: ({ available, symbol }) => formatAmount(available, symbol),
  },
  {
    header: 'Reserved',
    kind: 'figure',
    render: ({ locked, symbol }) => formatAmount(locked, symbol),
  },
  { header: 'Value', kind: 'figure', render: ({ valueUsd }) => format.fiat(valueUsd) },
];

const FUNDING_COLUMNS: Column<Schemas['HouseFunding']>[] = [
  {
    header: 'Recorded',
    render: ({ createdAt, staffEmail }) => (
      <TwoLines title={format.dateTime(createdAt)} subtitle={staffEmail} />
    ),
  },
  {
    header: 'Account',
    render: ({ account, reference }) => (
      <TwoLines title={ACCOUNT_NAMES[account]} subtitle={reference} />
    ),
  },
  {
    header: 'Amount',
    kind: 'figure',
    render: ({ direction, amount, symbol }) =>
      format.coin(direction === 'deposit' ? amount : `-${amount}`, symbol, { signed: true }),
  },
];

export function HousePage() {
  const [tab, setTab] = useState<keyof typeof TABS>('treasury');
  return (
    <Page
      title="House accounts"
      description="Sterna’s own money. Lite trades are filled from the treasury, and Earn pays from its interest account."
      actions={<FundingDialog account={tab === 'fundings' ? 'treasury' : tab} />}
    >
      <FilterTabs label="Account" options={TABS} value={tab} onChange={setTab}>
        {tab === 'fundings' ? (
          <PagedTable
            queryKey={['house', tab]}
            fetchPage={(query) => api.get('/admin/house/fundings', { query })}
            columns={FUNDING_COLUMNS}
            getRowKey={(funding) => funding.id}
            searchLabel="Search by coin or reference"
            emptyMessage="No funding has been recorded."
          />
        ) : (
          <PagedTable
            queryKey={['house', tab]}
            fetchPage={(request) =>
              api.get('/admin/house/balances', { query: { ...request, account: tab } })
            }
            columns={BALANCE_COLUMNS}
            getRowKey={(balance) => balance.symbol}
            searchLabel="Search by symbol"
            emptyMessage="This account holds nothing yet."
          />
        )}
      </FilterTabs>
    </Page>
  );
}
