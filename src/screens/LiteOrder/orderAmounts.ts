import Big from 'big.js';
import type { Schemas } from '@/core/api';

export type Side = Schemas['Side'];
export type AmountUnit = 'fiat' | 'coin';

const PRESET_AMOUNTS = [25, 50, 100, 500];

export interface OrderAmounts {
  usd: Big;
  coin: Big;
}

interface OrderTerms {
  side: Side;
  price: string;
  feeRate: string;
  coinDecimals: number;
}

/** Estimates an order from an amount in USD or in the coin. The quote has the exact figures. */
export function estimateOrder(amount: Big, unit: AmountUnit, terms: OrderTerms): OrderAmounts {
  const { side, price, feeRate, coinDecimals } = terms;

  if (unit === 'coin') {
    const value = amount.times(price);
    const usd =
      side === 'buy'
        ? value.div(Big(1).minus(feeRate)).round(2, Big.roundUp)
        : value.round(2, Big.roundDown);
    return { usd, coin: amount };
  }

  const usd = amount.round(2);
  const fee = usd.times(feeRate).round(2);
  const coin =
    side === 'buy'
      ? usd.minus(fee).div(price).round(coinDecimals, Big.roundDown)
      : usd.div(price).round(coinDecimals, Big.roundUp);
  return { usd, coin };
}

interface OrderLimits {
  minimumUsd: string;
  availableCoin: Big;
  /** Undefined when a card pays. */
  availableCash: Big | undefined;
}

export function findAmountProblem(side: Side, { usd, coin }: OrderAmounts, limits: OrderLimits) {
  if (side === 'sell' && coin.gt(limits.availableCoin)) return 'notEnoughCoin';
  if (usd.lt(limits.minimumUsd)) return 'belowMinimum';
  if (side === 'buy' && limits.availableCash?.lt(usd)) return 'notEnoughCash';
  return undefined;
}

/** Round amounts in a currency with `fxRate` units to the dollar, all above the minimum purchase. */
export function getPresetAmounts(fxRate: number): string[] {
  const scale = Big(10).pow(Math.ceil(Math.log10(fxRate / 2)));
  return PRESET_AMOUNTS.map((amount) => scale.times(amount).toFixed());
}
