import { Banner } from './Banner';
import { Button } from './Button';

interface FormFooterProps {
  label: string;
  /** The result of `useServerForm`. */
  form: { submit: () => void; isSubmitting: boolean; errorMessage?: string };
}

/** A form's submit button, under the error that belongs to no field. */
export function FormFooter({ label, form }: FormFooterProps) {
  return (
    <>
      {form.errorMessage ? <Banner tone="down" message={form.errorMessage} /> : null}
      <Button label={label} loading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
