import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  loadNextPage,
  NextPageFooter,
  type Pagination,
  Skeleton,
  SkeletonGroup,
  useRefreshControl,
} from '@/components';
import type { NftItem } from '@/core/query/nft';
import { sizes } from '@/theme';
import { NftTile } from './NftTile';

const TILE_MARGIN = 6;
const SKELETON_TILE_NUMBERS = [1, 2, 3, 4, 5, 6];

interface NftGridProps {
  items: NftItem[];
  empty: ReactElement;
  /** A new value scrolls back to the top. */
  resetKey?: string;
  pagination?: Pagination;
  onRefresh: () => Promise<unknown>;
}

export function NftGrid({ items, empty, resetKey, pagination, onRefresh }: NftGridProps) {
  const list = useRef<FlashListRef<NftItem>>(null);
  const refreshControl = useRefreshControl(onRefresh);

  useEffect(() => {
    if (resetKey !== undefined) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  return (
    <FlashList
      ref={list}
      data={items}
      numColumns={2}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <NftTile item={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
      onEndReached={() => pagination && loadNextPage(pagination)}
      onEndReachedThreshold={1}
      ListEmptyComponent={empty}
      ListFooterComponent={pagination && <NextPageFooter pagination={pagination} />}
    />
  );
}

export function NftGridSkeleton() {
  return (
    <View className="flex-1 overflow-hidden" style={styles.content}>
      <SkeletonGroup className="flex-row flex-wrap">
        {SKELETON_TILE_NUMBERS.map((tileNumber) => (
          <View key={tileNumber} className="w-1/2 gap-2.5 px-1.5 pb-5">
            <Skeleton className="aspect-square w-full rounded-control" />
            <Skeleton className="h-3 w-16 rounded-full" />
            <Skeleton className="h-3 w-28 rounded-full" />
            <Skeleton className="h-3 w-14 rounded-full" />
          </View>
        ))}
      </SkeletonGroup>
    </View>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: sizes.gutter - TILE_MARGIN } });
