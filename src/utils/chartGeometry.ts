export interface Point {
  x: number;
  y: number;
}

/**
 * Spreads `values` over `width`, and their range over `height` less `inset` at top and bottom.
 * A range below `minRange` takes a proportional, centred part of the height.
 */
export function scalePoints(
  values: readonly number[],
  width: number,
  height: number,
  inset: number,
  minRange = 0,
): Point[] {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  const middle = (minimum + maximum) / 2;
  const range = Math.max(maximum - minimum, minRange);
  const step = width / Math.max(values.length - 1, 1);

  return values.map((value, index) => {
    const ratio = range === 0 ? 0.5 : 0.5 + (value - middle) / range;
    return { x: index * step, y: inset + (1 - ratio) * (height - 2 * inset) };
  });
}

export function buildLinePath(points: readonly Point[]): string {
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}
