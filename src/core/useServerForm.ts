import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldPath, type FieldValues, useForm } from 'react-hook-form';
import type { z } from 'zod/v3';
import { ApiError, getErrorMessage } from '@/core/api';

interface ServerFormOptions<Values extends FieldValues> {
  schema: z.ZodType<Values>;
  defaultValues: DefaultValues<Values>;
  /** The field under which a refusal is shown. Any other failure becomes `errorMessage`. */
  fieldsByErrorCode?: Record<string, FieldPath<Values>>;
  onSubmit: (values: Values) => Promise<unknown>;
}

/** A validated form that sends one request at a time and displays its failure. */
export function useServerForm<Values extends FieldValues>({
  schema,
  defaultValues,
  fieldsByErrorCode = {},
  onSubmit,
}: ServerFormOptions<Values>) {
  const { control, handleSubmit, setError, setFocus, reset, formState } = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { isDirty, isSubmitting, isSubmitSuccessful, errors } = formState;

  function showError(error: unknown) {
    const field = error instanceof ApiError ? fieldsByErrorCode[error.code ?? ''] : undefined;
    setError(field ?? 'root', { message: getErrorMessage(error) });
  }

  function submit() {
    if (!isSubmitting) {
      handleSubmit((values) => onSubmit(values).catch(showError))();
    }
  }

  return {
    control,
    setFocus,
    reset,
    submit,
    isSubmitting,
    hasUnsavedInput: isDirty && !isSubmitting && !isSubmitSuccessful,
    errorMessage: errors.root?.message,
  };
}
