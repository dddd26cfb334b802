import { useState } from 'react';
import { api, type Schemas } from '@/core/api';
import { type Column, FilterTabs, Page, PagedTable, RowLink, StatusBadge } from '../../components';
import { format, getCountryName } from '../../utils/format';

const TABS = { pending: 'Waiting', approved: 'Approved', rejected: 'Rejected' };

const COLUMNS: Column<Schemas['KycSubmission']>[] = [
  {
    header: 'Legal name',
    render: ({ id, legalName }) => <RowLink to={`/identity/${id}`}>{legalName}</RowLink>,
  },
  { header: 'E-mail', render: ({ email }) => email },
  { header: 'Country', render: ({ country }) => getCountryName(country) },
  { header: 'Status', render: ({ status }) => <StatusBadge status={status} /> },
  {
    header: 'Submitted',
    kind: 'figure',
    render: ({ submittedAt }) => format.dateTime(submittedAt),
  },
];

export function IdentityQueuePage() {
  const [status, setStatus] = useState<keyof typeof TABS>('pending');
  return (
    <Page
      title="Identity review"
      description="Oldest first. Every view of a photo goes to the audit log."
    >
      <FilterTabs label="Status" options={TABS} value={status} onChange={setStatus}>
        <PagedTable
          queryKey={['kyc', status]}
          fetchPage={(request) => api.get('/admin/kyc', { query: { ...request, status } })}
          columns={COLUMNS}
          getRowKey={(submission) => submission.id}
          searchLabel="Search by name or e-mail"
          emptyMessage={
            status === 'pending'
              ? 'No one is waiting for a review.'
              : `No identity has been ${status} yet.`
          }
        />
      </FilterTabs>
    </Page>
  );
}
