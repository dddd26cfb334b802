import { Button, Code, Flex } from '@radix-ui/themes';
import { useMutation } from '@tanstack/react-query';
import { Check, Copy } from 'lucide-react';
import styles from './components.module.css';

export function CopyableText({ text }: { text: string }) {
  const copy = useMutation({ mutationFn: () => navigator.clipboard.writeText(text) });
  return (
    <Flex align="start" gap="2">
      <Code variant="ghost" size="2" className={styles.copyableText}>
        {text}
      </Code>
      <Button
        type="button"
        size="3"
        variant="soft"
        color={copy.isError ? 'red' : undefined}
        onClick={() => copy.mutate()}
      >
        {copy.isSuccess ? <Check size={16} /> : <Copy size={16} />}
        {{ idle: 'Copy', pending: 'Copy', success: 'Copied', error: 'Copy failed' }[copy.status]}
      </Button>
    </Flex>
  );
}
