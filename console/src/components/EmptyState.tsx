import { Flex, Text } from '@radix-ui/themes';
import { Inbox, type LucideIcon } from 'lucide-react';
import styles from './components.module.css';

export function EmptyState({
  icon: Icon = Inbox,
  message,
}: {
  icon?: LucideIcon;
  message: string;
}) {
  return (
    <Flex direction="column" align="center" justify="center" gap="3" flexGrow="1" px="5" py="7">
      <div className={styles.emptyIcon}>
        <Icon size={24} />
      </div>
      <Text as="p" size="2" color="gray" align="center">
        {message}
      </Text>
    </Flex>
  );
}
