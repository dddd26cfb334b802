import Big from 'big.js';
import type { Schemas } from '@/core/api';
import { CENT_DECIMALS } from '@/core/query/balances';

export type Side = Schemas['Side'];
export type AmountUnit = 'fiat' | 'coin';

const PRESET_AMOUNTS = [25, 50, 100, 500];

interface OrderAmounts {
  usd: Big;
  coin: Big;
}

interface OrderTerms {
  side: Side;
  price: string;
  feeRate: string;
  coinDecimals: number;
}

export function computeFee(usd: Big, feeRate: string): Big {
  return usd.times(feeRate).round(CENT_DECIMALS);
}

/** Estimates an order from an amount in USD or in the coin. The quote has the exact figures. */
export function estimateOrder(amount: Big, unit: AmountUnit, terms: OrderTerms): OrderAmounts {
  const { side, price, feeRate, coinDecimals } = terms;

  if (unit === 'coin') {
    const value = amount.times(price);
    const usd =
      side === 'buy'
        ? value.div(Big(1).minus(feeRate)).round(CENT_DECIMALS, Big.roundUp)
        : value.round(CENT_DECIMALS, Big.roundDown);
    return { usd, coin: amount };
  }

  // Rounding a converted amount up could exceed the balance from which it was copied.
  const usd = amount.round(CENT_DECIMALS, Big.roundDown);
  const coin =
    side === 'buy'
      ? usd.minus(computeFee(usd, feeRate)).div(price).round(coinDecimals, Big.roundDown)
      : usd.div(price).round(coinDecimals, Big.roundUp);
  return { usd, coin };
}

interface OrderLimits {
  minimumUsd: string;
  availableCoin: Big;
  /** Undefined when a card pays. */
  availableCash: Big | undefined;
}

export function findAmountError(side: Side, { usd, coin }: OrderAmounts, limits: OrderLimits) {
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
