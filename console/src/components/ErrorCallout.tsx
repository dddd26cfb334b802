import { Button, Callout } from '@radix-ui/themes';
import { CircleAlert } from 'lucide-react';
import { getErrorMessage } from '@/core/api';

interface ErrorCalloutProps {
  /** Nothing is rendered while it is null. */
  error: Error | null;
  onRetry?(): void;
}

export function ErrorCallout({ error, onRetry }: ErrorCalloutProps) {
  if (!error) return null;
  return (
    <Callout.Root color="red" size="1" role="alert">
      <Callout.Icon>
        <CircleAlert size={16} />
      </Callout.Icon>
      <Callout.Text>{getErrorMessage(error)}</Callout.Text>
      {onRetry && (
        <Button variant="soft" onClick={() => onRetry()}>
          Retry
        </Button>
      )}
    </Callout.Root>
  );
}
