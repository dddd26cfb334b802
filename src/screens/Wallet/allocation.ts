import Big from 'big.js';
import { getUsdValue, type Prices } from '@/core/money';
import { type Balance, getTotalAmount } from '@/core/query/balances';

const MAX_NAMED_SEGMENTS = 4;
const MIN_NAMED_SHARE = 0.02;
const MIN_VISIBLE_SHARE = 0.001;

interface AllocationSegment {
  /** Null for the sum of the remaining assets. */
  symbol: string | null;
  /** From 0 to 1. */
  share: number;
}

/** The largest holdings' shares of the total value, in descending order, and then the rest. */
export function getAllocation(balances: readonly Balance[], prices: Prices): AllocationSegment[] {
  const holdings = balances.map((balance) => ({
    symbol: balance.symbol,
    value: getUsdValue(prices, balance.symbol, getTotalAmount(balance)) ?? Big(0),
  }));
  const total = holdings.reduce((sum, { value }) => sum.plus(value), Big(0));
  if (total.eq(0)) return [];

  const namedSegments = holdings
    .map(({ symbol, value }) => ({ symbol, share: value.div(total).toNumber() }))
    .filter(({ share }) => share >= MIN_NAMED_SHARE)
    .sort((first, second) => second.share - first.share)
    .slice(0, MAX_NAMED_SEGMENTS);
  const remainingShare = namedSegments.reduce((rest, { share }) => rest - share, 1);

  return remainingShare < MIN_VISIBLE_SHARE
    ? namedSegments
    : [...namedSegments, { symbol: null, share: remainingShare }];
}
