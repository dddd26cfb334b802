import { zodResolver } from '@hookform/resolvers/zod';
import { Button, Dialog, Flex } from '@radix-ui/themes';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useId, useState } from 'react';
import { type Control, type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { hasErrorCode, useIdempotentMutation } from '@/core/api';
import { ErrorCallout, SecondaryButton } from '../components';
import { LabelledCheckbox } from './fields';

const CONFIRMATION_ERROR_CODES = ['rate_needs_confirmation', 'apr_needs_confirmation'];

interface SubmitContext {
  idempotencyKey: string;
  /** True once the user has confirmed a rate that the server found unusual. */
  isConfirmed: boolean;
}

interface FormProps<Input extends FieldValues, Output extends FieldValues> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<Input>;
  submitLabel: string;
  isDestructive?: boolean;
  onSubmit(values: Output, context: SubmitContext): Promise<unknown>;
  children?(control: Control<Input, unknown, FieldValues>): ReactNode;
}

export interface FormDialogProps<Input extends FieldValues, Output extends FieldValues>
  extends FormProps<Input, Output> {
  trigger: ReactNode;
  title: string;
  description: ReactNode;
  isWide?: boolean;
}

/** A form in a dialog. It stays open with its values after a refusal, and refreshes the page after a success. */
export function FormDialog<Input extends FieldValues, Output extends FieldValues>({
  trigger,
  title,
  description,
  isWide,
  ...form
}: FormDialogProps<Input, Output>) {
  const [isOpen, setIsOpen] = useState(false);
  // Once something is typed, only Cancel discards it.
  const [hasInput, setHasInput] = useState(false);
  return (
    <Dialog.Root open={isOpen} onOpenChange={setIsOpen}>
      <Dialog.Trigger>{trigger}</Dialog.Trigger>
      <Dialog.Content
        maxWidth={isWide ? '760px' : '480px'}
        onOpenAutoFocus={() => setHasInput(false)}
        onInput={() => setHasInput(true)}
        onEscapeKeyDown={(event) => hasInput && event.preventDefault()}
        onInteractOutside={(event) => event.preventDefault()}
      >
        <Dialog.Title mb="2">{title}</Dialog.Title>
        <Dialog.Description size="2" color="gray" mb="4">
          {description}
        </Dialog.Description>
        <DialogForm {...form} onDone={() => setIsOpen(false)} />
      </Dialog.Content>
    </Dialog.Root>
  );
}

function DialogForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  submitLabel,
  isDestructive,
  onSubmit,
  onDone,
  children,
}: FormProps<Input, Output> & { onDone(): void }) {
  const queryClient = useQueryClient();
  const form = useForm<Input, unknown, FieldValues>({
    resolver: zodResolver<Input, unknown, FieldValues>(schema),
    defaultValues: defaultValues as DefaultValues<Input>,
  });
  const [isConfirmed, setIsConfirmed] = useState(false);
  const formId = useId();
  const { mutate, reset, error, isPending, isSuccess } = useIdempotentMutation({
    mutationKey: ['form', formId],
    mutationFn: (values: Output, idempotencyKey) =>
      onSubmit(values, { idempotencyKey, isConfirmed }),
    onSuccess: onDone,
    // After a refusal too: it often means that a colleague changed the same record.
    onSettled: () => void queryClient.invalidateQueries(),
  });
  const needsConfirmation = CONFIRMATION_ERROR_CODES.some((code) => hasErrorCode(error, code));

  // A confirmation covers only the values that were on screen when it was given.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ type }) {
          if (type !== 'change') return;
          setIsConfirmed(false);
          if (needsConfirmation) reset();
        },
      }),
    [form, needsConfirmation, reset],
  );

  return (
    <form noValidate onSubmit={form.handleSubmit((values) => mutate(values as Output))}>
      <Flex direction="column" gap="4">
        {children?.(form.control)}
        <ErrorCallout error={error} />
        {needsConfirmation && (
          <LabelledCheckbox
            label="Yes, I mean this rate"
            checked={isConfirmed}
            onChange={setIsConfirmed}
          />
        )}
        <Flex justify="end" gap="2" mt="1">
          <Dialog.Close>
            <SecondaryButton size="3">Cancel</SecondaryButton>
          </Dialog.Close>
          <Button
            type="submit"
            size="3"
            color={isDestructive ? 'red' : undefined}
            loading={isPending}
            disabled={isPending || isSuccess || (needsConfirmation && !isConfirmed)}
          >
            {submitLabel}
          </Button>
        </Flex>
      </Flex>
    </form>
  );
}
