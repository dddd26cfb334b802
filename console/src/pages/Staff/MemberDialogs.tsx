import { z } from 'zod';
import { api, type Schemas } from '@/core/api';
import { AddButton, SecondaryButton } from '../../components';
import {
  CheckboxField,
  CheckboxGroupField,
  emailText,
  FormDialog,
  SelectField,
  TextField,
} from '../../forms';
import { getLanguageName, LANGUAGES } from '../../utils/format';

const ROLE_NAMES: Record<Schemas['StaffRole'], string> = { agent: 'Agent', admin: 'Admin' };
const LANGUAGE_NAMES = Object.fromEntries(
  LANGUAGES.map((language) => [language, getLanguageName(language)]),
);

const accessSchema = z.object({
  role: z.enum(['agent', 'admin']),
  languages: z.array(z.enum(LANGUAGES)).min(1, 'Choose at least one language.'),
});
const newMemberSchema = accessSchema.extend({ email: emailText });
const memberUpdateSchema = accessSchema.extend({ isActive: z.boolean() });

export function AddMemberDialog({
  onAdd,
}: {
  onAdd(credentials: Schemas['StaffCredentials']): void;
}) {
  return (
    <FormDialog
      trigger={<AddButton>Add member</AddButton>}
      title="Add a staff member"
      description="Use an address that has no Sterna account. You get their first password next."
      schema={newMemberSchema}
      defaultValues={{ email: '', role: 'agent', languages: ['en'] }}
      submitLabel="Add"
      onSubmit={(body) => api.post('/admin/staff', { body }).then(onAdd)}
    >
      {(control) => (
        <>
          <TextField control={control} name="email" label="E-mail" type="email" />
          <SelectField control={control} name="role" label="Role" options={ROLE_NAMES} />
          <CheckboxGroupField
            control={control}
            name="languages"
            label="Chat languages"
            options={LANGUAGE_NAMES}
          />
        </>
      )}
    </FormDialog>
  );
}

export function EditMemberDialog({
  member,
  isSelf,
}: {
  member: Schemas['StaffMember'];
  isSelf: boolean;
}) {
  const { id, email, role, languages, isActive } = member;
  return (
    <FormDialog
      trigger={<SecondaryButton>Edit</SecondaryButton>}
      title={email}
      description={
        isSelf
          ? 'Only another admin can change your role or deactivate you.'
          : 'Deactivating signs them out and returns their chats to the queue.'
      }
      schema={memberUpdateSchema}
      defaultValues={{ role, languages, isActive }}
      submitLabel="Save"
      onSubmit={(body) => api.put('/admin/staff/{id}', { path: { id }, body })}
    >
      {(control) => (
        <>
          <SelectField
            control={control}
            name="role"
            label="Role"
            options={ROLE_NAMES}
            disabled={isSelf}
          />
          <CheckboxGroupField
            control={control}
            name="languages"
            label="Chat languages"
            options={LANGUAGE_NAMES}
          />
          <CheckboxField
            control={control}
            name="isActive"
            label="Can use the console"
            disabled={isSelf}
          />
        </>
      )}
    </FormDialog>
  );
}
