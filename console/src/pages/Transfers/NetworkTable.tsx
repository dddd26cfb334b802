import { Text } from '@radix-ui/themes';
import type { Schemas } from '@/core/api';
import { MISSING_VALUE } from '@/utils/numberFormatter';
import { type Column, QueryState, StatusBadge, Table } from '../../components';
import { formatAge } from '../../utils/format';
import { HotWalletDialog } from './HotWalletDialog';
import { describeProblem, useNetworks } from './useNetworks';

const COLUMNS: Column<Schemas['NetworkReport']>[] = [
  { header: 'Network', render: ({ name }) => <Text weight="bold">{name}</Text> },
  { header: 'Status', render: ({ status }) => <StatusBadge status={status} /> },
  { header: 'Problem', render: (report) => describeProblem(report) ?? MISSING_VALUE },
  {
    header: 'Checked',
    kind: 'figure',
    render: ({ checkedAt }) => (checkedAt ? formatAge(checkedAt) : MISSING_VALUE),
  },
  {
    header: 'Actions',
    kind: 'actions',
    render: (report) => report.status === 'available' && <HotWalletDialog report={report} />,
  },
];

export function NetworkTable() {
  return (
    <QueryState query={useNetworks()}>
      {(reports) => (
        <Table
          columns={COLUMNS}
          rows={reports}
          getRowKey={(report) => report.network}
          emptyMessage="No network is supported."
        />
      )}
    </QueryState>
  );
}
