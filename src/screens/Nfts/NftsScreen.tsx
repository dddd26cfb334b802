import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, OptionSheet, Screen, SearchField, Tabs } from '@/components';
import { NFT_SORTS, type NftSort } from '@/core/query/nft';
import { ListedNfts } from './components/ListedNfts';
import { OwnedNfts } from './components/OwnedNfts';

const LISTS = ['explore', 'owned'] as const;

/** The middle tab in Lite, and a screen of the stack in Pro. */
export function NftsScreen() {
  const { t } = useTranslation();
  const [list, setList] = useState<(typeof LISTS)[number]>('explore');
  // Undefined while the search field is closed.
  const [searchText, setSearchText] = useState<string>();
  const [sort, setSort] = useState<NftSort>('newest');
  const [isSortSheetVisible, setIsSortSheetVisible] = useState(false);
  const isSearching = searchText !== undefined;

  const exploreActions = (
    <>
      <IconButton
        icon={isSearching ? X : Search}
        label={t(isSearching ? 'nft.search.close' : 'nft.search.open')}
        onPress={() => setSearchText(isSearching ? undefined : '')}
      />
      <IconButton
        icon={ArrowDownUp}
        tone={sort === 'newest' ? 'text' : 'brand'}
        label={t('nft.sort.title')}
        onPress={() => setIsSortSheetVisible(true)}
      />
    </>
  );

  return (
    <Screen
      title={t('nft.title')}
      headerRight={list === 'explore' && exploreActions}
      scroll={false}
      padded={false}
    >
      <View className="gap-3 px-gutter">
        <Tabs
          options={LISTS.map((value) => ({ value, label: t(`nft.lists.${value}`) }))}
          value={list}
          onChange={setList}
        />
        {list === 'explore' && isSearching && (
          <SearchField
            autoFocus
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('nft.search.placeholder')}
          />
        )}
      </View>
      {list === 'explore' ? (
        <ListedNfts
          searchText={searchText ?? ''}
          sort={sort}
          onClearSearch={() => setSearchText(undefined)}
        />
      ) : (
        <OwnedNfts onExplore={() => setList('explore')} />
      )}
      <OptionSheet
        visible={isSortSheetVisible}
        onClose={() => setIsSortSheetVisible(false)}
        title={t('nft.sort.title')}
        options={NFT_SORTS.map((value) => ({ value, label: t(`nft.sort.${value}`) }))}
        value={sort}
        onSelect={setSort}
      />
    </Screen>
  );
}
