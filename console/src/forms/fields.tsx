import {
  Checkbox,
  CheckboxGroup,
  Flex,
  Grid,
  TextField as RadixTextField,
  Select,
  Text,
  TextArea,
} from '@radix-ui/themes';
import { type ComponentProps, type ReactNode, useId } from 'react';
import {
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface InputAttributes {
  id: string;
  'aria-labelledby': string;
  'aria-describedby': string;
  'aria-invalid': boolean;
}

interface FieldFrameProps<Values extends FieldValues> extends FieldProps<Values> {
  children(field: ControllerRenderProps<Values>, attributes: InputAttributes): ReactNode;
}

/** The label above an input, and its error or hint below. */
export function FieldFrame<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  children,
}: FieldFrameProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const id = useId();
  const message = fieldState.error?.message ?? hint;
  return (
    <Flex direction="column" gap="1" minWidth="0">
      <Text as="label" id={`${id}-label`} htmlFor={id} size="2" weight="medium">
        {label}
      </Text>
      {children(field, {
        id,
        'aria-labelledby': `${id}-label`,
        'aria-describedby': `${id}-message`,
        'aria-invalid': fieldState.invalid,
      })}
      {message && (
        <Text id={`${id}-message`} size="1" color={fieldState.invalid ? 'red' : 'gray'}>
          {message}
        </Text>
      )}
    </Flex>
  );
}

type InputOptions = Pick<
  ComponentProps<typeof RadixTextField.Root>,
  'type' | 'autoComplete' | 'autoFocus' | 'inputMode' | 'placeholder' | 'disabled'
>;

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  suffix,
  ...options
}: FieldProps<Values> & InputOptions & { suffix?: string }) {
  return (
    <FieldFrame control={control} name={name} label={label} hint={hint}>
      {(field, attributes) => (
        <RadixTextField.Root
          size="3"
          autoComplete="off"
          spellCheck={false}
          {...field}
          {...attributes}
          {...options}
        >
          {suffix && <RadixTextField.Slot side="right">{suffix}</RadixTextField.Slot>}
        </RadixTextField.Root>
      )}
    </FieldFrame>
  );
}

export function TextAreaField<Values extends FieldValues>(props: FieldProps<Values>) {
  return (
    <FieldFrame {...props}>
      {(field, attributes) => <TextArea size="3" rows={3} {...field} {...attributes} />}
    </FieldFrame>
  );
}

interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** The text of each option, by value. */
  options: Record<string, string>;
  disabled?: boolean;
}

export function SelectField<Values extends FieldValues>({
  options,
  disabled,
  ...props
}: ChoiceFieldProps<Values>) {
  return (
    <FieldFrame {...props}>
      {(field, attributes) => (
        <Select.Root
          size="3"
          value={field.value}
          onValueChange={field.onChange}
          disabled={disabled}
        >
          <Select.Trigger ref={field.ref} placeholder="Choose" {...attributes} />
          <Select.Content position="popper" variant="soft">
            {Object.entries(options).map(([value, text]) => (
              <Select.Item key={value} value={value}>
                {text}
              </Select.Item>
            ))}
          </Select.Content>
        </Select.Root>
      )}
    </FieldFrame>
  );
}

export function CheckboxGroupField<Values extends FieldValues>({
  options,
  ...props
}: ChoiceFieldProps<Values>) {
  return (
    <FieldFrame {...props}>
      {(field, attributes) => (
        <CheckboxGroup.Root value={field.value} onValueChange={field.onChange} {...attributes}>
          <Grid columns="3" gap="2" py="1">
            {Object.entries(options).map(([value, text]) => (
              <CheckboxGroup.Item key={value} value={value}>
                {text}
              </CheckboxGroup.Item>
            ))}
          </Grid>
        </CheckboxGroup.Root>
      )}
    </FieldFrame>
  );
}

interface LabelledCheckboxProps {
  label: string;
  checked: boolean;
  disabled?: boolean;
  onChange(checked: boolean): void;
}

export function LabelledCheckbox({ label, onChange, ...state }: LabelledCheckboxProps) {
  return (
    <Text as="label" size="2">
      <Flex as="span" gap="2">
        <Checkbox {...state} onCheckedChange={(checked) => onChange(checked === true)} />
        {label}
      </Flex>
    </Text>
  );
}

export function CheckboxField<Values extends FieldValues>({
  control,
  name,
  label,
  disabled,
}: FieldProps<Values> & { disabled?: boolean }) {
  const { field } = useController({ control, name });
  return (
    <LabelledCheckbox
      label={label}
      checked={field.value}
      disabled={disabled}
      onChange={field.onChange}
    />
  );
}
