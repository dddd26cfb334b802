import { Button, Flex } from '@radix-ui/themes';
import { api, type Schemas } from '@/core/api';
import {
  type Column,
  DetailList,
  DetailRow,
  PagedTable,
  RowLink,
  StatusBadge,
  TwoLines,
} from '../../components';
import { ConfirmDialog } from '../../forms';
import { format, formatAge } from '../../utils/format';
import { AddressCell, AmountCell } from './TransferCells';

type Withdrawal = Schemas['OpenWithdrawal'];

const COLUMNS: Column<Withdrawal>[] = [
  {
    header: 'User',
    render: ({ userId, userEmail, transfer }) => (
      <TwoLines
        title={<RowLink to={`/users/${userId}`}>{userEmail}</RowLink>}
        subtitle={formatAge(transfer.createdAt)}
      />
    ),
  },
  { header: 'To', render: ({ transfer }) => <AddressCell transfer={transfer} /> },
  {
    header: 'Amount',
    kind: 'figure',
    render: ({ transfer }) => <AmountCell transfer={transfer} />,
  },
  {
    header: 'Status',
    render: ({ transfer, userStatus }) => (
      <Flex gap="1" wrap="wrap">
        <StatusBadge status={transfer.holdReason ?? transfer.status} />
        {userStatus === 'frozen' && <StatusBadge status={userStatus} />}
      </Flex>
    ),
  },
  {
    header: 'Actions',
    kind: 'actions',
    render: (withdrawal) => <Review withdrawal={withdrawal} />,
  },
];

export function WithdrawalTable({ needsApproval }: { needsApproval: boolean }) {
  return (
    <PagedTable
      queryKey={['transfers', 'withdrawals', needsApproval]}
      fetchPage={(request) =>
        api.get('/admin/withdrawals', { query: { ...request, needsApproval } })
      }
      columns={COLUMNS}
      getRowKey={({ transfer }) => transfer.id}
      searchLabel="Search by e-mail, coin or address"
      emptyMessage={needsApproval ? 'No withdrawal needs approval.' : 'No withdrawal is under way.'}
    />
  );
}

function Review({ withdrawal: { transfer, userEmail } }: { withdrawal: Withdrawal }) {
  const path = { id: transfer.id };
  const renderSummary = () => (
    <DetailList>
      <DetailRow label="User">{userEmail}</DetailRow>
      <DetailRow label="Amount">{format.coin(transfer.amount, transfer.symbol)}</DetailRow>
      <DetailRow label="Network">{transfer.networkName}</DetailRow>
      <DetailRow label="Address">{transfer.address}</DetailRow>
      {transfer.memo && <DetailRow label="Memo">{transfer.memo}</DetailRow>}
    </DetailList>
  );
  return (
    <Flex justify="end" gap="2">
      {transfer.canCancel && (
        <ConfirmDialog
          trigger={
            <Button variant="soft" color="red">
              Reject
            </Button>
          }
          title="Reject this withdrawal?"
          description="The amount and the fee return to the user’s balance."
          submitLabel="Reject"
          isDestructive
          onSubmit={() => api.post('/admin/withdrawals/{id}/reject', { path })}
        >
          {renderSummary}
        </ConfirmDialog>
      )}
      {transfer.holdReason === 'staff_approval' && (
        <ConfirmDialog
          trigger={<Button>Approve</Button>}
          title="Approve this withdrawal?"
          description="Once it is sent, it can’t be undone."
          submitLabel="Approve"
          onSubmit={() => api.post('/admin/withdrawals/{id}/approve', { path })}
        >
          {renderSummary}
        </ConfirmDialog>
      )}
    </Flex>
  );
}
