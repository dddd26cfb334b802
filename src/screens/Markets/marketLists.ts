import type { Prices } from '@/core/money';
import type { Asset } from '@/core/query/assets';

export const MARKET_LISTS = ['all', 'watchlist', 'new', 'gainers', 'losers'] as const;

export type MarketListName = (typeof MARKET_LISTS)[number];

interface MarketData {
  assets: readonly Asset[];
  watchlist: readonly string[];
  prices: Prices;
}

/** Returns the assets of one tab, in that tab's order. */
export function selectMarketList(
  list: MarketListName,
  { assets, watchlist, prices }: MarketData,
): readonly Asset[] {
  const getChange = ({ symbol }: Asset) => Number(prices[symbol]?.change24h ?? 0);

  switch (list) {
    case 'all':
      return assets;
    case 'watchlist':
      return assets.filter(({ symbol }) => watchlist.includes(symbol));
    case 'gainers':
      return assets
        .filter((asset) => getChange(asset) > 0)
        .sort((first, second) => getChange(second) - getChange(first));
    case 'losers':
      return assets
        .filter((asset) => getChange(asset) < 0)
        .sort((first, second) => getChange(first) - getChange(second));
    case 'new':
      return [...assets].sort(
        (first, second) => Date.parse(second.listedAt) - Date.parse(first.listedAt),
      );
  }
}
