import { Flex, Text } from '@radix-ui/themes';
import type { ReactNode } from 'react';
import styles from './components.module.css';

export function DetailList({ children }: { children: ReactNode }) {
  return (
    <Flex asChild direction="column" gap="3" m="0">
      <dl>{children}</dl>
    </Flex>
  );
}

export function DetailRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Flex align="center" justify="between" gap="4" minHeight="22px">
      <Text asChild size="2" color="gray" wrap="nowrap">
        <dt>{label}</dt>
      </Text>
      <Text asChild size="2" weight="bold" align="right" m="0" className={styles.wrapping}>
        <dd>{children}</dd>
      </Text>
    </Flex>
  );
}
