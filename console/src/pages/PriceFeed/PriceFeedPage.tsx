import { Code, Text } from '@radix-ui/themes';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';
import { api, type Schemas } from '@/core/api';
import {
  AddButton,
  type Column,
  Page,
  QueryState,
  SecondaryButton,
  SecretDialog,
  Table,
} from '../../components';
import { ConfirmDialog, FormDialog, requiredText, TextField } from '../../forms';
import { format } from '../../utils/format';

const keySchema = z.object({ name: requiredText });

const COLUMNS: Column<Schemas['ApiKey']>[] = [
  { header: 'Name', render: ({ name }) => <Text weight="bold">{name}</Text> },
  { header: 'Key', render: ({ prefix }) => <Code color="gray">{prefix}…</Code> },
  { header: 'Created', kind: 'figure', render: ({ createdAt }) => format.dateTime(createdAt) },
  {
    header: 'Actions',
    kind: 'actions',
    render: ({ id, name }) => (
      <ConfirmDialog
        trigger={<SecondaryButton>Revoke</SecondaryButton>}
        title={`Revoke “${name}”?`}
        description="The feed that uses it stops at once. Without fresh prices, quotes stop after 30 seconds."
        submitLabel="Revoke"
        isDestructive
        onSubmit={() => api.delete('/admin/api-keys/{id}', { path: { id } })}
      />
    ),
  },
];

export function PriceFeedPage() {
  const query = useQuery({
    queryKey: ['apiKeys'],
    queryFn: async () => (await api.get('/admin/api-keys')).items,
  });
  const [createdKey, setCreatedKey] = useState<Schemas['CreatedApiKey']>();
  return (
    <Page
      title="Price feed"
      description="A key lets your feed write reference prices and exchange rates, and nothing else."
      actions={
        <FormDialog
          trigger={<AddButton>Create key</AddButton>}
          title="Create a feed key"
          description="Use one key for each feed, so that you can revoke them separately."
          schema={keySchema}
          defaultValues={{ name: '' }}
          submitLabel="Create"
          onSubmit={(body) => api.post('/admin/api-keys', { body }).then(setCreatedKey)}
        >
          {(control) => <TextField control={control} name="name" label="Name" />}
        </FormDialog>
      }
    >
      <QueryState query={query}>
        {(keys) => (
          <Table
            columns={COLUMNS}
            rows={keys}
            getRowKey={(key) => key.id}
            emptyMessage="There is no key yet. Create one for your price feed."
          />
        )}
      </QueryState>
      {createdKey && (
        <SecretDialog
          title="Copy the key now"
          description="It isn’t shown again. The feed sends it as a bearer token to PUT /admin/prices."
          secret={createdKey.secret}
          onClose={() => setCreatedKey(undefined)}
        />
      )}
    </Page>
  );
}
