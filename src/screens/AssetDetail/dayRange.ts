import Big from 'big.js';
import type { Price } from '@/stores';

/** `position` is where the price lies, from 0 at `low` to 1 at `high`. */
export function calculateDayRange(figures: Pick<Price, 'price' | 'low24h' | 'high24h'>) {
  const { price, low24h, high24h } = figures;
  // Ticks do not carry the range, so the live price can lie outside the stored one.
  const low = Big(price).lt(low24h) ? price : low24h;
  const high = Big(price).gt(high24h) ? price : high24h;
  const span = Number(high) - Number(low);
  return { low, high, position: span === 0 ? 0.5 : (Number(price) - Number(low)) / span };
}
