import Big from 'big.js';
import type { Schemas } from '@/core/api';
import type { MarketRules } from '@/core/query/trading';

/** A limit price that is this much worse than the market needs a confirmation. */
const UNUSUAL_PRICE_DISTANCE = '0.05';

export type AmountName = 'stopPrice' | 'limitPrice' | 'qty';

export interface OrderTerms {
  side: Schemas['Side'];
  type: Schemas['OrderType'];
  timeInForce: Schemas['TimeInForce'];
}

/** Decimal strings. An amount is absent when its field is unused, empty or unreadable. */
export type OrderDraft = OrderTerms & Partial<Record<AmountName, string>>;

export interface OrderContext {
  rules: MarketRules;
  fees: Pick<Schemas['FeeSchedule'], 'makerRate' | 'takerRate'>;
  referencePrice: string | undefined;
  /** USD for a buy, and the coin for a sell. */
  available: Big;
}

export interface RuleViolation {
  rule: 'step' | 'priceRange' | 'stopTooLow' | 'stopTooHigh' | 'tooSmall' | 'funds';
  /** The limits that the message names. */
  limits: Record<string, Big.BigSource>;
}

export const AMOUNTS_BY_TYPE: Record<Schemas['OrderType'], readonly AmountName[]> = {
  market: ['qty'],
  limit: ['limitPrice', 'qty'],
  stop_limit: ['stopPrice', 'limitPrice', 'qty'],
};

export function countDecimals(step: string): number {
  return Big(step).toFixed().split('.')[1]?.length ?? 0;
}

export function floorToStep(value: Big.BigSource, step: string): Big {
  return Big(value).minus(Big(value).mod(step));
}

function getOrderPrice(draft: OrderDraft, context: OrderContext): string | undefined {
  return draft.type === 'market' ? context.referencePrice : draft.limitPrice;
}

/** The server reserves a buy's fee at the higher of the two rates. */
function getReservedFeeRate({ makerRate, takerRate }: OrderContext['fees']): string {
  return Big(makerRate).gt(takerRate) ? makerRate : takerRate;
}

/** A limit order that is not expected to trade at once pays the maker rate. */
function getExpectedFeeRate(draft: OrderDraft, { fees, referencePrice }: OrderContext): string {
  if (draft.type === 'market') return fees.takerRate;
  if (draft.timeInForce === 'post_only') return fees.makerRate;
  const marketPrice = draft.type === 'stop_limit' ? draft.stopPrice : referencePrice;
  const isResting =
    draft.timeInForce === 'gtc' &&
    draft.limitPrice !== undefined &&
    marketPrice !== undefined &&
    Big(draft.limitPrice).cmp(marketPrice) === (draft.side === 'buy' ? -1 : 1);
  return isResting ? fees.makerRate : fees.takerRate;
}

/** `total` is the USD that a buy costs or a sell yields, after the fee. */
export function estimateOrder(draft: OrderDraft, context: OrderContext) {
  const feeRate = getExpectedFeeRate(draft, context);
  const value = Big(draft.qty ?? 0).times(getOrderPrice(draft, context) ?? 0);
  const fee = value.times(feeRate);
  return { feeRate, fee, total: draft.side === 'buy' ? value.plus(fee) : value.minus(fee) };
}

/** The quantity that uses `fraction` of the available funds. Undefined for a buy without a price. */
export function calculateQuantity(draft: OrderDraft, context: OrderContext, fraction: string) {
  const { rules, fees, available } = context;
  const funds = available.times(fraction);
  if (draft.side === 'sell') return floorToStep(funds, rules.lotSize);

  const price = getOrderPrice(draft, context);
  if (price === undefined) return undefined;
  const slippage = draft.type === 'market' ? rules.marketPriceBand : 0;
  const unitCost = Big(price)
    .times(Big(1).plus(slippage))
    .times(Big(1).plus(getReservedFeeRate(fees)));
  return floorToStep(funds.div(unitCost), rules.lotSize);
}

function checkPrice(price: string, context: OrderContext): RuleViolation | undefined {
  const { rules, referencePrice } = context;
  if (!Big(price).mod(rules.tickSize).eq(0)) {
    return { rule: 'step', limits: { step: rules.tickSize } };
  }
  if (referencePrice === undefined) return undefined;

  const minimum = Big(referencePrice).times(rules.minPriceRatio);
  const maximum = Big(referencePrice).times(rules.maxPriceRatio);
  if (minimum.lte(price) && maximum.gte(price)) return undefined;
  const decimals = countDecimals(rules.tickSize);
  return {
    rule: 'priceRange',
    limits: {
      minimum: minimum.round(decimals, Big.roundUp),
      maximum: maximum.round(decimals, Big.roundDown),
    },
  };
}

function checkStopSide(
  stopPrice: string,
  side: Schemas['Side'],
  price: string | undefined,
): RuleViolation | undefined {
  if (price === undefined || Big(stopPrice).cmp(price) === (side === 'buy' ? 1 : -1)) {
    return undefined;
  }
  return { rule: side === 'buy' ? 'stopTooLow' : 'stopTooHigh', limits: { price } };
}

function checkQuantity(
  qty: string,
  draft: OrderDraft,
  context: OrderContext,
): RuleViolation | undefined {
  const { rules, fees, available } = context;
  if (!Big(qty).mod(rules.lotSize).eq(0)) return { rule: 'step', limits: { step: rules.lotSize } };

  const price = getOrderPrice(draft, context);
  const value = Big(qty).times(price ?? 0);
  const required = draft.side === 'buy' ? value.plus(value.times(getReservedFeeRate(fees))) : qty;
  if (available.lt(required)) return { rule: 'funds', limits: {} };
  const isTooSmall = price !== undefined && value.lt(rules.minOrderValue);
  return isTooSmall ? { rule: 'tooSmall', limits: { minimum: rules.minOrderValue } } : undefined;
}

/** Checks the amounts that `draft` has against the market's published rules and the funds. */
export function checkOrder(
  draft: OrderDraft,
  context: OrderContext,
): Record<AmountName, RuleViolation | undefined> {
  const { side, stopPrice, limitPrice, qty } = draft;
  return {
    stopPrice: stopPrice
      ? (checkPrice(stopPrice, context) ?? checkStopSide(stopPrice, side, context.referencePrice))
      : undefined,
    limitPrice: limitPrice ? checkPrice(limitPrice, context) : undefined,
    qty: qty ? checkQuantity(qty, draft, context) : undefined,
  };
}

/** Tells whether a limit order would buy far above, or sell far below, the market. */
export function hasUnusualPrice(draft: OrderDraft, referencePrice: string | undefined): boolean {
  if (draft.type !== 'limit' || !draft.limitPrice || !referencePrice) return false;
  const premium = Big(draft.limitPrice).div(referencePrice).minus(1);
  return premium.times(draft.side === 'buy' ? 1 : -1).gt(UNUSUAL_PRICE_DISTANCE);
}

/** Tells whether the cash is too little for this buy, or for the smallest order of the market. */
export function needsCash(draft: OrderDraft, context: OrderContext): boolean {
  if (draft.side === 'sell') return false;
  const isBelowMinimum = context.available.lt(context.rules.minOrderValue);
  return isBelowMinimum || checkOrder(draft, context).qty?.rule === 'funds';
}
