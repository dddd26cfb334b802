import { useQuery } from '@tanstack/react-query';
import { api, type Schemas } from '@/core/api';
import { type Column, Section, Table, TwoLines } from '../../components';
import { formatAge } from '../../utils/format';

const NOTICE_COUNT = 5;

const COLUMNS: Column<Schemas['Notification']>[] = [
  { header: 'Notice', render: ({ title, body }) => <TwoLines title={title} subtitle={body} /> },
  { header: 'When', kind: 'figure', render: ({ createdAt }) => formatAge(createdAt) },
];

/** What the server has told this admin, such as a low hot wallet or unpaid interest. */
export function RecentNotices() {
  const { data } = useQuery({
    queryKey: ['notifications'],
    queryFn: () => api.get('/notifications', { query: { limit: NOTICE_COUNT } }),
  });
  if (!data?.items.length) return null;
  return (
    <Section title="Recent notices">
      <Table
        columns={COLUMNS}
        rows={data.items}
        getRowKey={({ id }) => id}
        emptyMessage="There is no notice."
      />
    </Section>
  );
}
