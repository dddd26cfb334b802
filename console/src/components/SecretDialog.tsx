import { AlertDialog, Button, Flex } from '@radix-ui/themes';
import { CopyableText } from './CopyableText';

interface SecretDialogProps {
  title: string;
  description: string;
  secret: string;
  onClose(): void;
}

/** Shows a password or a key that the server returns only once. */
export function SecretDialog({ title, description, secret, onClose }: SecretDialogProps) {
  return (
    <AlertDialog.Root open>
      <AlertDialog.Content maxWidth="520px">
        <AlertDialog.Title>{title}</AlertDialog.Title>
        <AlertDialog.Description size="2" color="gray" mb="4">
          {description}
        </AlertDialog.Description>
        <CopyableText text={secret} />
        <Flex justify="end" mt="5">
          <AlertDialog.Cancel>
            <Button size="3" onClick={onClose}>
              Done
            </Button>
          </AlertDialog.Cancel>
        </Flex>
      </AlertDialog.Content>
    </AlertDialog.Root>
  );
}
