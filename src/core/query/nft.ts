import {
  keepPreviousData,
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { api, type ResponseBody, type Schemas, useIdempotentMutation } from '@/core/api';
import { invalidateHoldings } from './balances';
import { cursorPaging, flattenPages } from './paging';

export type NftItem = Schemas['NftItem'];
export type NftSale = Schemas['NftSale'];
export type NftListing = Schemas['ListingRequest'];

export const NFT_SORTS = ['newest', 'lowest_price', 'highest_price'] as const;
export type NftSort = (typeof NFT_SORTS)[number];

export interface NftFilter {
  search: string;
  collectionId?: string;
  sort: NftSort;
}

const NFT_PAGE_SIZE = 24;

const nftKeys = {
  all: ['nft'] as const,
  item: (id: string) => ['nft', 'item', id] as const,
};

/** Pages are offsets into a list that can change, so an item can arrive twice. */
function mergePages(data: { pages: ResponseBody<'get', '/nft'>[] }): NftItem[] {
  return [...new Map(flattenPages(data).map((item) => [item.id, item])).values()];
}

export function useListedNfts(filter: NftFilter) {
  return useInfiniteQuery({
    queryKey: [...nftKeys.all, 'listed', filter],
    queryFn: ({ pageParam, signal }) =>
      api.get('/nft', { query: { ...filter, cursor: pageParam, limit: NFT_PAGE_SIZE }, signal }),
    ...cursorPaging,
    select: mergePages,
    placeholderData: keepPreviousData,
    meta: { persist: filter.search === '' },
  });
}

export function useOwnedNfts() {
  return useQuery({
    queryKey: [...nftKeys.all, 'owned'],
    queryFn: async ({ signal }) => (await api.get('/nft/owned', { signal })).items,
  });
}

export function useNftCollections() {
  return useQuery({
    queryKey: [...nftKeys.all, 'collections'],
    queryFn: async ({ signal }) => (await api.get('/nft/collections', { signal })).items,
  });
}

export function useNft(id: string) {
  return useQuery({
    queryKey: nftKeys.item(id),
    queryFn: ({ signal }) => api.get('/nft/{id}', { path: { id }, signal }),
  });
}

/** Returns a function that caches an item of a list, so that its screen opens at once, also offline. */
export function useCacheNft() {
  const queryClient = useQueryClient();
  return (item: NftItem) => queryClient.setQueryData(nftKeys.item(item.id), item, { updatedAt: 0 });
}

export function useNftSales(id: string) {
  return useInfiniteQuery({
    queryKey: [...nftKeys.all, 'sales', id],
    queryFn: ({ pageParam, signal }) =>
      api.get('/nft/{id}/sales', { path: { id }, query: { cursor: pageParam }, signal }),
    ...cursorPaging,
    select: flattenPages,
  });
}

/** A refusal often means that the item has changed, so it refetches too. */
function applyOutcome(queryClient: QueryClient, item: NftItem | undefined): void {
  if (item) queryClient.setQueryData(nftKeys.item(item.id), item);
  queryClient.invalidateQueries({ queryKey: nftKeys.all });
}

export function useBuyNft(id: string) {
  const queryClient = useQueryClient();
  return useIdempotentMutation({
    mutationKey: ['buyNft', id],
    mutationFn: ({ listPrice, priceSymbol }: NftListing, idempotencyKey) =>
      api.post('/nft/{id}/buy', {
        path: { id },
        body: { expectedPrice: listPrice, expectedPriceSymbol: priceSymbol },
        idempotencyKey,
      }),
    onSuccess: () => invalidateHoldings(queryClient),
    onSettled: (item) => applyOutcome(queryClient, item),
  });
}

/** Lists the item or changes its price. */
export function useListNft(id: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: NftListing) => api.put('/nft/{id}/listing', { path: { id }, body }),
    onSettled: (item) => applyOutcome(queryClient, item),
  });
}

export function useDelistNft(id: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete('/nft/{id}/listing', { path: { id } }),
    onSettled: (item) => applyOutcome(queryClient, item),
  });
}
