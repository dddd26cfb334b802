import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { FormDialog, type FormDialogProps } from './FormDialog';

const emptySchema = z.object({});

type ConfirmDialogProps = Omit<
  FormDialogProps<FieldValues, FieldValues>,
  'schema' | 'defaultValues'
>;

/** Asks before an action that takes no input. */
export function ConfirmDialog(props: ConfirmDialogProps) {
  return (
    <FormDialog<FieldValues, FieldValues> schema={emptySchema} defaultValues={{}} {...props} />
  );
}
