import { api, type Schemas } from '@/core/api';
import { type Column, PagedTable, TwoLines } from '../../components';
import { format } from '../../utils/format';
import { AssignDialog } from './AssignDialog';

type Refund = Schemas['SuspenseRefund'];

const COLUMNS: Column<Refund>[] = [
  {
    header: 'Received',
    render: ({ createdAt, merchant }) => (
      <TwoLines title={format.dateTime(createdAt)} subtitle={merchant} />
    ),
  },
  { header: 'Deleted account', render: ({ cardholderId }) => `User ${cardholderId}` },
  { header: 'Amount', kind: 'figure', render: ({ fiatAmount }) => format.coin(fiatAmount, 'USD') },
  {
    header: 'Actions',
    kind: 'actions',
    render: ({ id, fiatAmount }) => (
      <AssignDialog
        amountText={format.coin(fiatAmount, 'USD')}
        description="The refund is credited to this user at once. Assign it only with proof that they held the card."
        onSubmit={(body) => api.post('/admin/suspense-refunds/{id}/assign', { path: { id }, body })}
      />
    ),
  },
];

export function SuspenseRefundTable() {
  return (
    <PagedTable
      queryKey={['transfers', 'suspense-refunds']}
      fetchPage={(query) => api.get('/admin/suspense-refunds', { query })}
      columns={COLUMNS}
      getRowKey={(refund) => refund.id}
      emptyMessage="Every card refund has an owner."
    />
  );
}
