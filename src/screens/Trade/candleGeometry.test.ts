import { buildFrame, type Candle, getCandleIndex, getCandleX } from './candleGeometry';

const size = { width: 300, priceTop: 0, priceBottom: 100, volumeBottom: 130, volumeHeight: 20 };

function createCandle(low: number, high: number): Candle {
  return { openTimeMs: 0, open: low, close: high, low, high, volume: 0 };
}

it('scales the price axis to the visible candles only', () => {
  const history = [createCandle(10, 12), createCandle(11, 15), createCandle(1, 2)];

  const frame = buildFrame(createCandle(90, 99), history, { offset: 1, visibleCount: 2 }, size);

  expect(frame.range).toEqual({ low: 10, high: 15 });
});

it('draws a flat price without volume in the middle of the plot', () => {
  const frame = buildFrame(createCandle(1, 1), [], { offset: 0, visibleCount: 30 }, size);

  expect(frame.paths.up.price).toContain('M294.5 50h1v1');
});

it('finds the candle that is drawn at a position', () => {
  const viewport = { offset: 3.4, visibleCount: 27.5 };

  expect(getCandleIndex(getCandleX(12, viewport, 300), viewport, 300)).toBe(12);
});
