export interface Point {
  x: number;
  y: number;
}

/** Spreads `values` over `width`, and their range over `height` less `inset` at top and bottom. */
export function scalePoints(
  values: readonly number[],
  width: number,
  height: number,
  inset: number,
): Point[] {
  const minimum = Math.min(...values);
  const range = Math.max(...values) - minimum;
  const step = width / Math.max(values.length - 1, 1);

  return values.map((value, index) => {
    const ratio = range === 0 ? 0.5 : (value - minimum) / range;
    return { x: index * step, y: inset + (1 - ratio) * (height - 2 * inset) };
  });
}

export function buildLinePath(points: readonly Point[]): string {
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}
