import Big from 'big.js';

export const PRESET_CHANGES = ['-0.1', '-0.05', '0.05', '0.1'];
export const MAX_TARGET_DECIMALS = 12;

const PRESET_SIGNIFICANT_DIGITS = 4;
const MAX_API_DECIMALS = 18;

/** Moves `price` by the fraction `change`, and rounds it to a figure that reads easily. */
export function getPresetTarget(price: Big, change: string): Big {
  const target = price.times(Big(change).plus(1));
  return target.gte(1000) ? target.round(0) : target.prec(PRESET_SIGNIFICANT_DIGITS);
}

/** A target converted from another currency has more decimals than the server accepts. */
export function toApiTarget(usdTarget: Big): string {
  return usdTarget.round(MAX_API_DECIMALS).toFixed();
}
