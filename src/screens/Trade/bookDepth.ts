import Big from 'big.js';
import type { Level } from '@/core/trading/OrderBookReplica';

export type BookSideName = 'asks' | 'bids';
export type BookLevels = Record<BookSideName, Level[]>;

export const SIDE_TONES = { asks: 'down', bids: 'up' } as const;

function sumQuantities(levels: Level[]): number {
  return levels.reduce((sum, [, quantity]) => sum + Number(quantity), 0);
}

/** The running quantity of the best `rowCount` levels, in percent of the larger side's total. */
export function calculateDepthPercents(book: BookLevels, side: BookSideName, rowCount: number) {
  const maxTotal = Math.max(
    sumQuantities(book.asks.slice(0, rowCount)),
    sumQuantities(book.bids.slice(0, rowCount)),
  );
  let total = 0;
  return book[side].slice(0, rowCount).map(([, quantity]) => {
    total += Number(quantity);
    return Math.round((total / maxTotal) * 100);
  });
}

/** The bids' share of the quantity on both sides. Undefined for an empty book. */
export function calculateBidPercent({ asks, bids }: BookLevels): number | undefined {
  const total = sumQuantities([...asks, ...bids]);
  return total > 0 ? Math.round((sumQuantities(bids) / total) * 100) : undefined;
}

/** The best ask less the best bid, and its fraction of the ask. Undefined when a side is empty. */
export function calculateSpread({ asks: [bestAsk], bids: [bestBid] }: BookLevels) {
  if (!bestAsk || !bestBid) return undefined;
  const amount = Big(bestAsk[0]).minus(bestBid[0]);
  return { amount: amount.toFixed(), rate: amount.div(bestAsk[0]).toFixed() };
}
