import { Flex, Grid } from '@radix-ui/themes';
import type { Schemas } from '@/core/api';
import {
  CoinLabel,
  type Column,
  DetailList,
  DetailRow,
  Page,
  Panel,
  QueryState,
  Section,
  Table,
} from '../../components';
import { useIsAdmin } from '../../session/session';
import { format, formatAmount, formatIdentifier, getLanguageName } from '../../utils/format';
import { useRouteParameter } from '../../utils/useRouteParameter';
import { AuditTable } from '../AuditLog/AuditTable';
import { AccountRows } from './AccountRows';
import { RecentActivity } from './RecentActivity';
import { UserActions } from './UserActions';
import { useUserDetail } from './useUserDetail';

const BALANCE_COLUMNS: Column<Schemas['Balance']>[] = [
  { header: 'Asset', render: ({ symbol }) => <CoinLabel symbol={symbol} /> },
  {
    header: 'Available',
    kind: 'figure',
    render: (balance) => formatAmount(balance.available, balance.symbol),
  },
  {
    header: 'In orders',
    kind: 'figure',
    render: (balance) => formatAmount(balance.locked, balance.symbol),
  },
  {
    header: 'In Earn',
    kind: 'figure',
    render: (balance) => formatAmount(balance.earning, balance.symbol),
  },
];

function hasFunds({ available, locked, earning }: Schemas['Balance']): boolean {
  return [available, locked, earning].some((amount) => amount !== '0');
}

export function UserPage() {
  const userId = useRouteParameter('id');
  const isAdmin = useIsAdmin();
  const query = useUserDetail(userId);
  const user = query.data?.user;
  return (
    <Page
      title={user?.email ?? 'User'}
      description={user && `User ${user.id} · joined ${format.date(user.createdAt)}`}
      parent={{ label: 'Users', path: '/users' }}
      actions={isAdmin && user && user.status !== 'deleted' && <UserActions user={user} />}
    >
      <QueryState query={query}>
        {(detail) => (
          <Grid columns="minmax(0, 1fr) 340px" gap="5" align="start">
            <Flex direction="column" gap="5">
              <Section title="Balances">
                <Table
                  columns={BALANCE_COLUMNS}
                  rows={detail.balances.filter(hasFunds)}
                  getRowKey={(balance) => balance.symbol}
                  emptyMessage="This account holds nothing."
                />
              </Section>
              <Section title="Recent orders and transfers">
                <Panel>
                  <RecentActivity detail={detail} />
                </Panel>
              </Section>
            </Flex>
            <Section title="Account">
              <Panel>
                <DetailList>
                  <AccountRows user={detail.user} />
                  <DetailRow label="E-mail">
                    {detail.user.emailConfirmed ? 'Confirmed' : 'Not confirmed'}
                  </DetailRow>
                  <DetailRow label="Language">{getLanguageName(detail.user.language)}</DetailRow>
                  <DetailRow label="Fee tier">
                    {formatIdentifier(detail.user.feeSchedule.tier)}
                  </DetailRow>
                </DetailList>
              </Panel>
            </Section>
          </Grid>
        )}
      </QueryState>
      {isAdmin && user && (
        <Section title="Staff actions">
          <AuditTable target={`user:${userId}`} />
        </Section>
      )}
    </Page>
  );
}
