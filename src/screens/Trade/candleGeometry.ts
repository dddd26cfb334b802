/** Floating point is exact enough for drawing; no order is built from these values. */
export interface Candle {
  openTimeMs: number;
  open: number;
  high: number;
  low: number;
  close: number;
  volume: number;
}

export interface PlotSize {
  width: number;
  priceTop: number;
  priceBottom: number;
  volumeBottom: number;
  volumeHeight: number;
}

/** Candles are indexed from the newest, which is drawn at the right edge when `offset` is 0. */
export interface Viewport {
  offset: number;
  visibleCount: number;
}

export interface PriceRange {
  low: number;
  high: number;
}

const BODY_WIDTH_RATIO = 0.68;
const WICK_WIDTH = 1;
/** The smallest span of the price axis, as a fraction of the price. */
const MIN_RELATIVE_SPAN = 0.0006;

export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.max(minimum, Math.min(value, maximum));
}

export function getCandleX(index: number, viewport: Viewport, width: number): number {
  'worklet';
  return width - ((index - viewport.offset + 0.5) * width) / viewport.visibleCount;
}

export function getCandleIndex(x: number, viewport: Viewport, width: number): number {
  'worklet';
  return Math.floor(viewport.offset + ((width - x) * viewport.visibleCount) / width);
}

export function getPriceY(price: number, { low, high }: PriceRange, size: PlotSize): number {
  'worklet';
  return size.priceBottom - ((price - low) / (high - low)) * (size.priceBottom - size.priceTop);
}

function getPriceRange(candles: Candle[]): PriceRange {
  'worklet';
  const low = Math.min(...candles.map((candle) => candle.low));
  const high = Math.max(...candles.map((candle) => candle.high));
  const padding = Math.max(0, high * MIN_RELATIVE_SPAN - (high - low)) / 2;
  return { low: low - padding, high: high + padding };
}

function buildBar(centerX: number, width: number, fromY: number, toY: number): string {
  'worklet';
  const round = (value: number) => Math.round(value * 10) / 10;
  const height = round(Math.max(Math.abs(toY - fromY), 1));
  const top = round(Math.min(fromY, toY));
  return `M${round(centerX - width / 2)} ${top}h${round(width)}v${height}h${-round(width)}z`;
}

/** Builds the SVG paths of the visible candles, scaled to fill the plot's height. */
export function buildFrame(
  liveCandle: Candle,
  history: Candle[],
  viewport: Viewport,
  size: PlotSize,
) {
  'worklet';
  const firstIndex = clamp(Math.floor(viewport.offset), 0, history.length);
  const endIndex = Math.ceil(viewport.offset + viewport.visibleCount);
  const visibleHistory = history.slice(Math.max(firstIndex - 1, 0), endIndex - 1);
  const candles = firstIndex === 0 ? [liveCandle, ...visibleHistory] : visibleHistory;

  const range = getPriceRange(candles);
  const maxVolume = Math.max(...candles.map((candle) => candle.volume));
  const bodyWidth = (size.width / viewport.visibleCount) * BODY_WIDTH_RATIO;
  const toY = (price: number) => getPriceY(price, range, size);
  const paths = { up: { price: 'M0 0', volume: 'M0 0' }, down: { price: 'M0 0', volume: 'M0 0' } };

  candles.forEach(({ open, high, low, close, volume }, index) => {
    const x = getCandleX(firstIndex + index, viewport, size.width);
    const path = close >= open ? paths.up : paths.down;
    path.price += buildBar(x, WICK_WIDTH, toY(high), toY(low));
    path.price += buildBar(x, bodyWidth, toY(open), toY(close));
    if (volume > 0) {
      const top = size.volumeBottom - (volume / maxVolume) * size.volumeHeight;
      path.volume += buildBar(x, bodyWidth, top, size.volumeBottom);
    }
  });
  return {
    range,
    paths,
    livePriceY: clamp(toY(liveCandle.close), size.priceTop, size.priceBottom),
  };
}

export type Frame = ReturnType<typeof buildFrame>;
