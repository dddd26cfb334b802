import { renderHookWithProviders } from '@test/jest/render';
import { act } from '@testing-library/react-native';
import { applyPriceUpdates } from '@/stores/prices';
import { useLiveCandle } from './useLiveCandle';

const OPEN_TIME_MS = Date.parse('2027-01-10T10:00:00Z');
const fetchedCandle = {
  openTimeMs: OPEN_TIME_MS,
  open: 10,
  high: 12,
  low: 9,
  close: 11,
  volume: 0,
};

function publishPrice(price: string, secondsAfterOpen: number) {
  const timeMs = OPEN_TIME_MS + secondsAfterOpen * 1000;
  act(() => applyPriceUpdates([{ symbol: 'BTC', price, change24h: '0', timeMs }], timeMs));
}

function renderLiveCandle() {
  const onIntervalEnd = jest.fn();
  const { result } = renderHookWithProviders(() =>
    useLiveCandle({ symbol: 'BTC', interval: '1m', fetchedCandle, onIntervalEnd }),
  );
  return { getCandle: () => result.current.get(), onIntervalEnd };
}

it('keeps the extremes of the prices that arrive', () => {
  const { getCandle } = renderLiveCandle();

  publishPrice('15', 1);
  publishPrice('8', 2);

  expect(getCandle()).toMatchObject({ open: 10, high: 15, low: 8, close: 8 });
});

it('closes at the current price before the next tick', () => {
  publishPrice('11.5', 1);

  expect(renderLiveCandle().getCandle().close).toBe(11.5);
});

it('ignores a price from before the candle opened', () => {
  publishPrice('20', -1);

  expect(renderLiveCandle().getCandle()).toEqual(fetchedCandle);
});

it('reports the end of the interval instead of applying a later price', () => {
  const { getCandle, onIntervalEnd } = renderLiveCandle();

  publishPrice('20', 60);

  expect(onIntervalEnd).toHaveBeenCalledTimes(1);
  expect(getCandle()).toEqual(fetchedCandle);
});
