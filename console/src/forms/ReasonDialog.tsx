import { z } from 'zod';
import { FormDialog, type FormDialogProps } from './FormDialog';
import { TextAreaField } from './fields';
import { requiredText } from './schemas';

const reasonSchema = z.object({ reason: requiredText });

type Reason = z.infer<typeof reasonSchema>;

interface ReasonDialogProps
  extends Omit<FormDialogProps<Reason, Reason>, 'schema' | 'defaultValues' | 'children'> {
  /** Says who will read the reason. */
  hint: string;
}

export function ReasonDialog({ hint, ...props }: ReasonDialogProps) {
  return (
    <FormDialog schema={reasonSchema} defaultValues={{ reason: '' }} {...props}>
      {(control) => <TextAreaField control={control} name="reason" label="Reason" hint={hint} />}
    </FormDialog>
  );
}
