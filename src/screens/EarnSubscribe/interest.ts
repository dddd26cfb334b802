import Big from 'big.js';

const DAYS_PER_YEAR = 365;

interface InterestTerms {
  apr: string;
  dayCount: number;
  /** The asset's precision. */
  decimals: number;
}

/** What the server pays over `dayCount` days: it carries each day's remainder to the next. */
export function computeInterest(amount: Big, { apr, dayCount, decimals }: InterestTerms): Big {
  return amount.times(apr).times(dayCount).div(DAYS_PER_YEAR).round(decimals, Big.roundDown);
}
