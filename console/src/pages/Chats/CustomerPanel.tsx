import { Flex, Heading, Link, Separator } from '@radix-ui/themes';
import { Link as RouterLink } from 'react-router';
import { DetailList, QueryState } from '../../components';
import { AccountRows } from '../Users/AccountRows';
import { RecentActivity } from '../Users/RecentActivity';
import { useUserDetail } from '../Users/useUserDetail';
import styles from './chats.module.css';

export function CustomerPanel({ userId }: { userId: string }) {
  const query = useUserDetail(userId);
  return (
    <aside className={styles.customer} aria-label="Customer">
      <Flex align="baseline" justify="between">
        <Heading as="h2" size="3">
          Customer
        </Heading>
        <Link asChild size="2" weight="medium">
          <RouterLink to={`/users/${userId}`}>Full account</RouterLink>
        </Link>
      </Flex>
      <QueryState query={query}>
        {(detail) => (
          <>
            <DetailList>
              <AccountRows user={detail.user} />
            </DetailList>
            <Separator size="4" />
            <Heading as="h2" size="3">
              Recent orders and transfers
            </Heading>
            <RecentActivity detail={detail} />
          </>
        )}
      </QueryState>
    </aside>
  );
}
