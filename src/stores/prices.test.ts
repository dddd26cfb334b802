import { act, renderHook } from '@testing-library/react-native';
import { restorePriceCache, savePriceCache } from './priceCache';
import { applyPriceUpdates, markStalePrices, usePrice, usePriceStore } from './prices';

const START_MS = Date.parse('2027-01-10T10:00:00Z');

function applyTick(pricesBySymbol: Record<string, string>, timeMs = START_MS, nowMs = timeMs) {
  const updates = Object.entries(pricesBySymbol).map(([symbol, price]) => ({
    symbol,
    price,
    change24h: '0',
    timeMs,
  }));
  applyPriceUpdates(updates, nowMs);
}

const getBitcoinPrice = () => usePriceStore.getState().prices.BTC;

it('renders only the readers of a changed price', () => {
  applyTick({ BTC: '50000', ETH: '3000' });
  const readPrice = jest.fn(usePrice);
  renderHook(() => readPrice('BTC'));
  renderHook(() => readPrice('ETH'));
  readPrice.mockClear();

  act(() => applyTick({ BTC: '50001', ETH: '3000' }, START_MS + 1000));

  expect(readPrice.mock.calls).toEqual([['BTC']]);
});

it.each([
  [30_000, false],
  [30_001, true],
])('at an age of %d ms sets isStale to %s', (ageMs, isStale) => {
  applyTick({ BTC: '50000' });

  markStalePrices(START_MS + ageMs);

  expect(getBitcoinPrice()?.isStale).toBe(isStale);
});

it('marks a price that is already old on arrival', () => {
  applyTick({ BTC: '50000' }, START_MS, START_MS + 60_000);

  expect(getBitcoinPrice()?.isStale).toBe(true);
});

it('ignores an update that is older than the stored price', () => {
  applyTick({ BTC: '50001' }, START_MS + 1000);

  applyTick({ BTC: '50000' }, START_MS);

  expect(getBitcoinPrice()?.price).toBe('50001');
});

it('restores cached prices as stale, with their time', async () => {
  applyTick({ BTC: '50000' });
  await savePriceCache();
  usePriceStore.setState(usePriceStore.getInitialState());

  await restorePriceCache();

  expect(usePriceStore.getState()).toMatchObject({
    asOf: START_MS,
    prices: { BTC: { price: '50000', isStale: true } },
  });
});
