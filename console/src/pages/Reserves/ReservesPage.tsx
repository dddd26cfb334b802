import { Code, Text } from '@radix-ui/themes';
import Big from 'big.js';
import type { Schemas } from '@/core/api';
import { MISSING_VALUE } from '@/utils/numberFormatter';
import {
  CoinLabel,
  type Column,
  DetailList,
  DetailRow,
  EmptyState,
  Page,
  Panel,
  QueryState,
  StatusBadge,
  Table,
} from '../../components';
import { format, formatAmount } from '../../utils/format';
import { ShortfallWarning, useReserves } from './ShortfallWarning';

type ReserveAsset = Schemas['ReserveAsset'];

const STATUS_ORDER: Schemas['ReserveStatus'][] = ['shortfall', 'unknown', 'covered'];

const COLUMNS: Column<ReserveAsset>[] = [
  { header: 'Asset', render: ({ symbol }) => <CoinLabel symbol={symbol} /> },
  { header: 'Status', render: ({ status }) => <StatusBadge status={status} /> },
  {
    header: 'Owed to users',
    kind: 'figure',
    render: ({ liabilities, symbol }) => formatAmount(liabilities, symbol),
  },
  {
    header: 'In the wallets',
    kind: 'figure',
    render: ({ holdings, symbol }) => format.coin(holdings, symbol),
  },
  { header: 'Difference', kind: 'figure', render: (asset) => <Difference asset={asset} /> },
];

export function ReservesPage() {
  return (
    <Page
      title="Reserves"
      description="The daily snapshot that users verify their balances against. Holdings are unknown where no node reports them, as for bank accounts."
    >
      <ShortfallWarning />
      <QueryState query={useReserves()}>
        {({ snapshot }) =>
          snapshot ? (
            <Snapshot snapshot={snapshot} />
          ) : (
            <EmptyState message="The first snapshot isn’t complete yet." />
          )
        }
      </QueryState>
    </Page>
  );
}

function Snapshot({
  snapshot: { takenAt, rootHash, assets },
}: {
  snapshot: Schemas['ReserveSnapshot'];
}) {
  const rows = STATUS_ORDER.flatMap((status) => assets.filter((asset) => asset.status === status));
  return (
    <>
      <Panel>
        <DetailList>
          <DetailRow label="Taken">{format.dateTime(takenAt)}</DetailRow>
          <DetailRow label="Root hash">
            <Code variant="ghost" weight="regular">
              {rootHash}
            </Code>
          </DetailRow>
        </DetailList>
      </Panel>
      <Table
        columns={COLUMNS}
        rows={rows}
        getRowKey={({ symbol }) => symbol}
        emptyMessage="No user held anything at that time."
      />
    </>
  );
}

function Difference({ asset: { symbol, status, holdings, liabilities } }: { asset: ReserveAsset }) {
  if (holdings === null) return MISSING_VALUE;
  return (
    <Text color={status === 'shortfall' ? 'red' : undefined}>
      {format.coin(Big(holdings).minus(liabilities), symbol, { signed: true })}
    </Text>
  );
}
