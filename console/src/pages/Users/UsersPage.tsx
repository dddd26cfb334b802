import { useState } from 'react';
import { api, type Schemas } from '@/core/api';
import { type Column, FilterTabs, Page, PagedTable, RowLink, StatusBadge } from '../../components';
import { format, formatIdentifier, getCountryName } from '../../utils/format';

const TABS = { all: 'All', frozen: 'Frozen' };

const COLUMNS: Column<Schemas['UserSummary']>[] = [
  { header: 'User', render: (user) => <RowLink to={`/users/${user.id}`}>{user.email}</RowLink> },
  { header: 'Country', render: (user) => getCountryName(user.country) },
  { header: 'Identity', render: (user) => <StatusBadge status={user.kycStatus} /> },
  { header: 'Account', render: (user) => <StatusBadge status={user.status} /> },
  { header: 'Fee tier', render: (user) => formatIdentifier(user.feeTier) },
  { header: 'Joined', kind: 'figure', render: (user) => format.date(user.createdAt) },
];

export function UsersPage() {
  const [tab, setTab] = useState<keyof typeof TABS>('all');
  const status = tab === 'all' ? undefined : tab;
  return (
    <Page title="Users">
      <FilterTabs label="Account status" options={TABS} value={tab} onChange={setTab}>
        <PagedTable
          queryKey={['users', tab]}
          fetchPage={(request) => api.get('/agent/users', { query: { ...request, status } })}
          columns={COLUMNS}
          getRowKey={(user) => user.id}
          searchLabel="Search by e-mail or user number"
          emptyMessage={status ? 'No account is frozen.' : 'No one has signed up yet.'}
        />
      </FilterTabs>
    </Page>
  );
}
