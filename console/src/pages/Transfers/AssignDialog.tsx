import { Button } from '@radix-ui/themes';
import { z } from 'zod';
import { FormDialog, TextField } from '../../forms';
import { userIdByEmail } from '../Users/userIdByEmail';

const assignmentSchema = z.object({ userId: userIdByEmail });

interface AssignDialogProps {
  amountText: string;
  description: string;
  onSubmit: (body: { userId: string }) => Promise<unknown>;
}

/** Asks which user receives funds that are in suspense. */
export function AssignDialog({ amountText, description, onSubmit }: AssignDialogProps) {
  return (
    <FormDialog
      trigger={<Button variant="soft">Assign</Button>}
      title={`Assign ${amountText}`}
      description={description}
      schema={assignmentSchema}
      defaultValues={{ userId: '' }}
      submitLabel="Credit the user"
      onSubmit={onSubmit}
    >
      {(control) => (
        <TextField control={control} name="userId" label="User’s e-mail" type="email" />
      )}
    </FormDialog>
  );
}
