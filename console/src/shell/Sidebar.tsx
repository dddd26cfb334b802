import { Badge, Box, Flex, IconButton, Text } from '@radix-ui/themes';
import { KeyRound, LogOut } from 'lucide-react';
import { NavLink } from 'react-router';
import { Wordmark } from '../components';
import { ChangePasswordDialog } from '../session/ChangePasswordDialog';
import { useSignOut, useStaff } from '../session/session';
import { formatIdentifier } from '../utils/format';
import type { ConsolePage } from './pages';
import styles from './shell.module.css';
import { useWaitingCounts } from './waitingWork';

export function Sidebar({ pages }: { pages: ConsolePage[] }) {
  const waitingCounts = useWaitingCounts();
  return (
    <aside className={styles.sidebar}>
      <Box px="3" pt="2" pb="4">
        <Wordmark />
      </Box>
      <nav className={styles.navigation}>
        {pages.map(({ path, label, icon: Icon }) => (
          <NavLink key={path} to={path} className={styles.link}>
            <Icon size={18} />
            <span>{label}</span>
            {Boolean(waitingCounts[path]) && (
              <Badge variant="solid" radius="full" ml="auto">
                {waitingCounts[path]}
              </Badge>
            )}
          </NavLink>
        ))}
      </nav>
      <Account />
    </aside>
  );
}

function Account() {
  const { email, role } = useStaff();
  const signOut = useSignOut();
  return (
    <div className={styles.account}>
      <Text as="div" size="1" weight="bold" truncate title={email}>
        {email}
      </Text>
      <Flex align="center" gap="4" mt="2">
        <Text size="1" color="gray" mr="auto">
          {formatIdentifier(role)}
        </Text>
        <ChangePasswordDialog
          trigger={
            <IconButton
              variant="ghost"
              color="gray"
              aria-label="Change password"
              title="Change password"
            >
              <KeyRound size={16} />
            </IconButton>
          }
        />
        <IconButton
          variant="ghost"
          color="gray"
          aria-label="Sign out"
          title="Sign out"
          onClick={() => signOut.mutate()}
        >
          <LogOut size={16} />
        </IconButton>
      </Flex>
    </div>
  );
}
