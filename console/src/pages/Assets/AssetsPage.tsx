import { Button, Flex, Text } from '@radix-ui/themes';
import { api, type Schemas } from '@/core/api';
import {
  AddButton,
  CoinLabel,
  type Column,
  Page,
  PagedTable,
  SecondaryButton,
  StatusBadge,
  TwoLines,
} from '../../components';
import { ConfirmDialog } from '../../forms';
import { format } from '../../utils/format';
import { AssetDialog } from './AssetDialog';

type Listing = Schemas['AssetListing'];

const COLUMNS: Column<Listing>[] = [
  { header: 'Coin', render: ({ settings }) => <CoinLabel symbol={settings.symbol} /> },
  {
    header: 'Status',
    render: ({ tradable }) => <StatusBadge status={tradable ? 'trading' : 'halted'} />,
  },
  { header: 'Price', kind: 'figure', render: (listing) => <Price listing={listing} /> },
  { header: 'Networks', kind: 'figure', render: ({ settings }) => settings.networks.length },
  { header: 'Listed', kind: 'figure', render: ({ listedAt }) => format.date(listedAt) },
  {
    header: 'Actions',
    kind: 'actions',
    render: (listing) => (
      <Flex justify="end" gap="2">
        <AssetDialog listing={listing} trigger={<SecondaryButton>Edit</SecondaryButton>} />
        <TradingSwitch key={String(listing.tradable)} listing={listing} />
      </Flex>
    ),
  },
];

export function AssetsPage() {
  return (
    <Page
      title="Assets"
      description="A new coin appears in the app at once. It can be bought when the feed prices it and the treasury holds it."
      actions={<AssetDialog trigger={<AddButton>List a coin</AddButton>} />}
    >
      <PagedTable
        queryKey={['assets', 'listings']}
        fetchPage={(query) => api.get('/admin/assets', { query })}
        columns={COLUMNS}
        getRowKey={({ settings }) => settings.symbol}
        searchLabel="Search by symbol or name"
        emptyMessage="No coin is listed."
      />
    </Page>
  );
}

function Price({ listing: { price, isPriceFresh } }: { listing: Listing }) {
  if (isPriceFresh) return format.price(price);
  return (
    <TwoLines
      title={format.price(price)}
      subtitle={<Text color="amber">{price ? 'Stale' : 'Not in the feed'}</Text>}
    />
  );
}

function TradingSwitch({ listing: { settings, tradable } }: { listing: Listing }) {
  const path = { symbol: settings.symbol };
  return tradable ? (
    <ConfirmDialog
      trigger={<SecondaryButton>Halt</SecondaryButton>}
      title={`Halt trading in ${settings.symbol}?`}
      description="Every open order in this market is cancelled. Deposits and withdrawals go on."
      submitLabel="Halt trading"
      isDestructive
      onSubmit={() => api.post('/admin/assets/{symbol}/halt', { path })}
    />
  ) : (
    <ConfirmDialog
      trigger={<Button variant="soft">Resume</Button>}
      title={`Resume trading in ${settings.symbol}?`}
      description="Users can buy and sell it again. The order book starts empty."
      submitLabel="Resume trading"
      onSubmit={() => api.post('/admin/assets/{symbol}/resume', { path })}
    />
  );
}
