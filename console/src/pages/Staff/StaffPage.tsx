import { Badge, Flex } from '@radix-ui/themes';
import { useState } from 'react';
import { api, type Schemas } from '@/core/api';
import {
  type Column,
  Page,
  PagedTable,
  SecondaryButton,
  SecretDialog,
  StatusBadge,
  TwoLines,
} from '../../components';
import { ConfirmDialog } from '../../forms';
import { useStaff } from '../../session/session';
import { formatIdentifier, getLanguageName, LANGUAGES } from '../../utils/format';
import { AddMemberDialog, EditMemberDialog } from './MemberDialogs';

type Member = Schemas['StaffMember'];

const COLUMNS: Column<Member>[] = [
  {
    header: 'Member',
    render: ({ email, role }) => <TwoLines title={email} subtitle={formatIdentifier(role)} />,
  },
  {
    header: 'Chat languages',
    render: ({ languages }) =>
      languages.length === LANGUAGES.length ? 'All' : languages.map(getLanguageName).join(', '),
  },
  {
    header: 'Status',
    render: ({ isActive }) => <StatusBadge status={isActive ? 'active' : 'deactivated'} />,
  },
  {
    header: '2-factor',
    render: ({ twoFactorEnabled }) => (
      <Badge color={twoFactorEnabled ? 'green' : 'amber'}>
        {twoFactorEnabled ? 'On' : 'Not set up'}
      </Badge>
    ),
  },
];

export function StaffPage() {
  const ownId = useStaff().id;
  const [credentials, setCredentials] = useState<Schemas['StaffCredentials']>();

  const renderActions = (member: Member) => (
    <Flex justify="end" gap="2">
      {member.id !== ownId && (
        <ConfirmDialog
          trigger={<SecondaryButton>Reset access</SecondaryButton>}
          title="Reset this member’s access?"
          description={`${member.email} is signed out, gets a new password and sets up 2-factor again.`}
          submitLabel="Reset access"
          isDestructive
          onSubmit={() =>
            api
              .post('/admin/staff/{id}/reset-access', { path: { id: member.id } })
              .then(setCredentials)
          }
        />
      )}
      <EditMemberDialog member={member} isSelf={member.id === ownId} />
    </Flex>
  );

  return (
    <Page
      title="Staff"
      description="Agents answer chats and look users up. Admins can do everything."
      actions={<AddMemberDialog onAdd={setCredentials} />}
    >
      <PagedTable
        queryKey={['staff']}
        fetchPage={(query) => api.get('/admin/staff', { query })}
        columns={[...COLUMNS, { header: 'Actions', kind: 'actions', render: renderActions }]}
        getRowKey={(member) => member.id}
        searchLabel="Search by e-mail"
        emptyMessage="There is no staff member."
      />
      {credentials && (
        <SecretDialog
          title="Pass this password on"
          description={`It isn’t shown again. ${credentials.member.email} signs in with it, sets up 2-factor and should then change it.`}
          secret={credentials.password}
          onClose={() => setCredentials(undefined)}
        />
      )}
    </Page>
  );
}
