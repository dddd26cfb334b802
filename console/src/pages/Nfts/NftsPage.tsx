import { Avatar, Flex } from '@radix-ui/themes';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api, type Schemas } from '@/core/api';
import {
  type Column,
  FilterTabs,
  Page,
  PagedTable,
  QueryState,
  RowLink,
  Table,
  TwoLines,
} from '../../components';
import { format } from '../../utils/format';
import { AddCollectionDialog, AddItemDialog, ListingActions } from './NftDialogs';

const TABS = { collections: 'Collections', items: 'Items' };

const COLLECTION_COLUMNS: Column<Schemas['NftCollection']>[] = [
  {
    header: 'Collection',
    render: ({ name, description }) => <TwoLines title={name} subtitle={description} />,
  },
  { header: 'Items', kind: 'figure', render: ({ itemCount }) => format.number(itemCount) },
  {
    header: 'Actions',
    kind: 'actions',
    render: (collection) => <AddItemDialog collection={collection} />,
  },
];

const ITEM_COLUMNS: Column<Schemas['NftItem']>[] = [
  {
    header: 'Item',
    render: ({ title, collection, thumbnailUrl }) => (
      <Flex align="center" gap="3">
        <Avatar src={thumbnailUrl} alt="" fallback="" color="gray" />
        <TwoLines title={title} subtitle={collection} />
      </Flex>
    ),
  },
  {
    header: 'Owner',
    render: ({ ownerId }) =>
      ownerId ? <RowLink to={`/users/${ownerId}`}>User {ownerId}</RowLink> : 'Sterna',
  },
  {
    header: 'Price',
    kind: 'figure',
    render: ({ listPrice, priceSymbol }) =>
      listPrice ? format.coin(listPrice, priceSymbol) : 'Not for sale',
  },
  {
    header: 'Actions',
    kind: 'actions',
    render: (item) => item.ownerId === null && <ListingActions item={item} />,
  },
];

export function NftsPage() {
  const [tab, setTab] = useState<keyof typeof TABS>('collections');
  const collections = useQuery({
    queryKey: ['nft', 'collections'],
    queryFn: async () => (await api.get('/admin/nft/collections')).items,
  });
  return (
    <Page
      title="NFTs"
      description="A new item belongs to the treasury and goes on sale at once."
      actions={<AddCollectionDialog />}
    >
      <FilterTabs label="NFTs" options={TABS} value={tab} onChange={setTab}>
        {tab === 'collections' ? (
          <QueryState query={collections}>
            {(rows) => (
              <Table
                columns={COLLECTION_COLUMNS}
                rows={rows}
                getRowKey={({ id }) => id}
                emptyMessage="There is no collection yet. Add one, then its items."
              />
            )}
          </QueryState>
        ) : (
          <PagedTable
            queryKey={['nft', 'items']}
            fetchPage={(query) => api.get('/admin/nft', { query })}
            columns={ITEM_COLUMNS}
            getRowKey={({ id }) => id}
            searchLabel="Search by title or collection"
            emptyMessage="There is no item yet. Add one to a collection."
          />
        )}
      </FilterTabs>
    </Page>
  );
}
