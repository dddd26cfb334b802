import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { AmountField, type AmountFieldProps } from './AmountField';
import { TextField, type TextFieldProps } from './TextField';

interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

function useFieldProps<Values extends FieldValues, Output>(binding: FieldBinding<Values, Output>) {
  const { field, fieldState } = useController(binding);
  return {
    ref: field.ref,
    value: field.value,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error: fieldState.error?.message,
  };
}

/** A `TextField` bound to react-hook-form. It shows the field's error message as it is. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  ...props
}: FieldBinding<Values, Output> & TextFieldProps) {
  return <TextField {...useFieldProps({ control, name })} {...props} />;
}

export function FormAmountField<Values extends FieldValues, Output = Values>({
  control,
  name,
  ...props
}: FieldBinding<Values, Output> & AmountFieldProps) {
  return <AmountField {...useFieldProps({ control, name })} {...props} />;
}
