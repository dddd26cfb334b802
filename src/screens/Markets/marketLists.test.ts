import { createAsset } from '@test/fakes/apiData';
import { selectMarketList } from './marketLists';

const CHANGES = { BTC: '0.01', ETH: '-0.02', USDT: '0', SOL: '0.05', XRP: '-0.07' };

const marketData = {
  assets: Object.keys(CHANGES).map(createAsset),
  watchlist: ['SOL', 'BTC'],
  prices: Object.fromEntries(
    Object.entries(CHANGES).map(([symbol, change24h]) => [
      symbol,
      { price: '1', change24h, high24h: '1', low24h: '1', isStale: false },
    ]),
  ),
};

it.each([
  ['gainers', ['SOL', 'BTC']],
  ['losers', ['XRP', 'ETH']],
  ['watchlist', ['BTC', 'SOL']],
] as const)('lists the %s as %j', (list, expectedSymbols) => {
  expect(selectMarketList(list, marketData).map(({ symbol }) => symbol)).toEqual(expectedSymbols);
});
