import { Button } from '@radix-ui/themes';
import { z } from 'zod';
import { api, type Schemas } from '@/core/api';
import { type Column, PagedTable, TwoLines } from '../../components';
import { FormDialog, TextField } from '../../forms';
import { format } from '../../utils/format';
import { userIdByEmail } from '../Users/userIdByEmail';
import { AddressCell, AmountCell } from './TransferCells';

type Deposit = Schemas['Transfer'];

const assignmentSchema = z.object({ userId: userIdByEmail });

const COLUMNS: Column<Deposit>[] = [
  {
    header: 'Received',
    render: ({ createdAt, txHash }) => (
      <TwoLines title={format.dateTime(createdAt)} subtitle={txHash} />
    ),
  },
  { header: 'To', render: (deposit) => <AddressCell transfer={deposit} /> },
  { header: 'Amount', kind: 'figure', render: (deposit) => <AmountCell transfer={deposit} /> },
  { header: 'Actions', kind: 'actions', render: (deposit) => <AssignDialog deposit={deposit} /> },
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

function AssignDialog({ deposit: { id, amount, symbol } }: { deposit: Deposit }) {
  return (
    <FormDialog
      trigger={<Button variant="soft">Assign</Button>}
      title={`Assign ${format.coin(amount, symbol)}`}
      description="The deposit is credited to this user at once. Assign it only with proof that they sent it."
      schema={assignmentSchema}
      defaultValues={{ userId: '' }}
      submitLabel="Credit the user"
      onSubmit={(body) => api.post('/admin/suspense-deposits/{id}/assign', { path: { id }, body })}
    >
      {(control) => (
        <TextField control={control} name="userId" label="User’s e-mail" type="email" />
      )}
    </FormDialog>
  );
}
