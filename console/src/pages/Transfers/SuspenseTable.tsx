import { api, type Schemas } from '@/core/api';
import { type Column, PagedTable, TwoLines } from '../../components';
import { format } from '../../utils/format';
import { AssignDialog } from './AssignDialog';
import { AddressCell, AmountCell } from './TransferCells';

type Deposit = Schemas['Transfer'];

const COLUMNS: Column<Deposit>[] = [
  {
    header: 'Received',
    render: ({ createdAt, txHash }) => (
      <TwoLines title={format.dateTime(createdAt)} subtitle={txHash} />
    ),
  },
  { header: 'To', render: (deposit) => <AddressCell transfer={deposit} /> },
  { header: 'Amount', kind: 'figure', render: (deposit) => <AmountCell transfer={deposit} /> },
  {
    header: 'Actions',
    kind: 'actions',
    render: ({ id, amount, symbol }) => (
      <AssignDialog
        amountText={format.coin(amount, symbol)}
        description="The deposit is credited to this user at once. Assign it only with proof that they sent it."
        onSubmit={(body) =>
          api.post('/admin/suspense-deposits/{id}/assign', { path: { id }, body })
        }
      />
    ),
  },
];

export function SuspenseTable() {
  return (
    <PagedTable
      queryKey={['transfers', 'suspense']}
      fetchPage={(query) => api.get('/admin/suspense-deposits', { query })}
      columns={COLUMNS}
      getRowKey={(deposit) => deposit.id}
      searchLabel="Search by transaction hash or coin"
      emptyMessage="Every deposit has an owner."
    />
  );
}
