import ImageIcon from 'lucide-react-native/icons/image';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chips, EmptyState, QueryState } from '@/components';
import { type NftSort, useListedNfts, useNftCollections } from '@/core/query/nft';
import { useDebouncedValue } from '@/utils/useDebouncedValue';
import { NftGrid, NftGridSkeleton } from './NftGrid';

const ALL_COLLECTIONS = 'all';

interface ListedNftsProps {
  searchText: string;
  sort: NftSort;
  onClearSearch: () => void;
}

export function ListedNfts({ searchText, sort, onClearSearch }: ListedNftsProps) {
  const { t } = useTranslation();
  const [collection, setCollection] = useState(ALL_COLLECTIONS);
  const search = useDebouncedValue(searchText.trim());
  const collectionId = collection === ALL_COLLECTIONS ? undefined : collection;
  const collections = useNftCollections();
  const listings = useListedNfts({ search, collectionId, sort });

  function clearFilters() {
    setCollection(ALL_COLLECTIONS);
    onClearSearch();
  }

  const emptyState =
    search || collectionId ? (
      <EmptyState
        icon={SearchX}
        title={t('nft.noMatches.title')}
        message={t('nft.noMatches.message')}
        action={{ label: t('nft.noMatches.action'), onPress: clearFilters }}
        className="pt-16"
      />
    ) : (
      <EmptyState
        icon={ImageIcon}
        title={t('nft.noListings.title')}
        message={t('nft.noListings.message')}
        className="pt-16"
      />
    );

  return (
    <>
      <View className="px-gutter py-1.5">
        <Chips
          options={[
            { value: ALL_COLLECTIONS, label: t('nft.allCollections') },
            ...(collections.data ?? []).map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={collection}
          onChange={setCollection}
        />
      </View>
      <QueryState query={listings} skeleton={<NftGridSkeleton />} errorMessage={t('nft.error')}>
        {(items) => (
          <NftGrid
            resetKey={[search, collection, sort].join()}
            items={items}
            empty={emptyState}
            pagination={listings}
            onRefresh={() => Promise.all([listings.refetch(), collections.refetch()])}
          />
        )}
      </QueryState>
    </>
  );
}
