import { Grid, Text } from '@radix-ui/themes';
import { useQuery } from '@tanstack/react-query';
import Big from 'big.js';
import { Link } from 'react-router';
import { api, type Schemas } from '@/core/api';
import { Page, Panel, QueryState, Section, WarningCallout } from '../../components';
import { useWaitingWork } from '../../shell/waitingWork';
import { format } from '../../utils/format';
import { ShortfallWarning } from '../Reserves/ShortfallWarning';
import { describeProblem, useNetworks } from '../Transfers/useNetworks';
import styles from './overview.module.css';
import { RecentNotices } from './RecentNotices';
import { getVolume, VolumeChart } from './VolumeChart';

const REFETCH_INTERVAL_MS = 60_000;

const WORK_QUEUES = [
  { field: 'chatCount', label: 'Chats', note: 'without an agent', path: '/chats' },
  { field: 'identityCount', label: 'Identities', note: 'to review', path: '/identity' },
  { field: 'withdrawalCount', label: 'Withdrawals', note: 'to approve', path: '/transfers' },
  {
    field: 'suspenseDepositCount',
    label: 'Deposits',
    note: 'without an owner',
    path: '/transfers?tab=suspense',
  },
] as const;

export function OverviewPage() {
  const overview = useQuery({
    queryKey: ['overview'],
    queryFn: () => api.get('/admin/overview'),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  return (
    <Page title="Overview">
      <ShortfallWarning />
      <NetworkWarnings />
      <Section title="Waiting work">
        <QueryState query={useWaitingWork()}>
          {(work) => (
            <Grid columns="4" gap="3">
              {WORK_QUEUES.map(({ field, path, ...texts }) => (
                <Link key={field} to={path} className={styles.workLink}>
                  <Figure
                    {...texts}
                    value={format.number(work[field])}
                    isHighlighted={work[field] > 0}
                  />
                </Link>
              ))}
            </Grid>
          )}
        </QueryState>
      </Section>
      <Section title="Last 14 days" description="Days are in UTC.">
        <QueryState query={overview}>{(figures) => <Business overview={figures} />}</QueryState>
      </Section>
      <RecentNotices />
    </Page>
  );
}

function Business({
  overview: { days, userCount, approvedUserCount },
}: {
  overview: Schemas['Overview'];
}) {
  const volumes = days.map(getVolume);
  const fees = days.map((day) => Big(day.fees));
  const sumValues = (values: Big[]) => values.reduce((sum, value) => sum.plus(value), Big(0));
  return (
    <>
      <Grid columns="3" gap="3">
        <Figure
          label="Volume"
          value={format.fiat(sumValues(volumes))}
          note={`${format.fiat(volumes.at(-1))} today`}
        />
        <Figure
          label="Fees"
          value={format.fiat(sumValues(fees))}
          note={`${format.fiat(fees.at(-1))} today`}
        />
        <Figure
          label="All users"
          value={format.number(userCount)}
          note={`${format.number(approvedUserCount)} verified`}
        />
      </Grid>
      <Panel>
        <VolumeChart days={days} />
      </Panel>
    </>
  );
}

interface FigureProps {
  label: string;
  value: string;
  note: string;
  isHighlighted?: boolean;
}

function Figure({ label, value, note, isHighlighted }: FigureProps) {
  return (
    <Panel>
      <div>
        <Text as="div" size="2" weight="medium">
          {label}
        </Text>
        <Text as="div" size="7" weight="bold" my="1" color={isHighlighted ? 'teal' : undefined}>
          {value}
        </Text>
        <Text as="div" size="2" color="gray">
          {note}
        </Text>
      </div>
    </Panel>
  );
}

function NetworkWarnings() {
  return useNetworks()
    .data?.filter(describeProblem)
    .map((report) => (
      <WarningCallout key={report.network}>
        {report.name}: {describeProblem(report)}
      </WarningCallout>
    ));
}
