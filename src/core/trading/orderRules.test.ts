import Big from 'big.js';
import {
  calculateQuantity,
  checkOrder,
  estimateOrder,
  hasUnusualPrice,
  needsCash,
  type OrderContext,
  type OrderDraft,
} from './orderRules';

const context: OrderContext = {
  rules: {
    symbol: 'SOL',
    tradable: true,
    tickSize: '0.01',
    lotSize: '0.001',
    minOrderValue: '1',
    maxOpenOrders: 200,
    minPriceRatio: '0.2',
    maxPriceRatio: '5',
    marketPriceBand: '0.01',
  },
  fees: { makerRate: '0.001', takerRate: '0.002' },
  referencePrice: '100',
  available: Big(500),
};

function createDraft(changes: Partial<OrderDraft>): OrderDraft {
  return {
    side: 'buy',
    type: 'limit',
    timeInForce: 'gtc',
    limitPrice: '100',
    qty: '1',
    ...changes,
  };
}

it.each([
  [{ limitPrice: '100.005' }, 'limitPrice', 'step'],
  [{ limitPrice: '19.99' }, 'limitPrice', 'priceRange'],
  [{ limitPrice: '500.01' }, 'limitPrice', 'priceRange'],
  [{ qty: '1.0005' }, 'qty', 'step'],
  [{ qty: '0.009' }, 'qty', 'tooSmall'],
  [{ qty: '5' }, 'qty', 'funds'],
  [{ side: 'sell', qty: '500.001' }, 'qty', 'funds'],
  [{ type: 'stop_limit', stopPrice: '100' }, 'stopPrice', 'stopTooLow'],
  [{ type: 'stop_limit', side: 'sell', stopPrice: '101' }, 'stopPrice', 'stopTooHigh'],
] as const)('reports %j on %s as %s', (changes, name, rule) => {
  expect(checkOrder(createDraft(changes), context)[name]?.rule).toBe(rule);
});

it('reports missing funds before a value below the minimum', () => {
  const violations = checkOrder(createDraft({ qty: '0.001' }), { ...context, available: Big(0) });

  expect(violations.qty?.rule).toBe('funds');
});

it('accepts an order at the lowest price and the minimum value', () => {
  expect(checkOrder(createDraft({ limitPrice: '20', qty: '0.05' }), context)).toEqual({});
});

it.each([
  [{ limitPrice: '90' }, '0.09', '90.09'],
  [{ limitPrice: '90', timeInForce: 'ioc' }, '0.18', '90.18'],
  [{ limitPrice: '110' }, '0.22', '110.22'],
  [{ side: 'sell', limitPrice: '110' }, '0.11', '109.89'],
  [{ side: 'sell', type: 'market' }, '0.2', '99.8'],
] as const)('estimates %j with a fee of %s and a total of %s', (changes, fee, total) => {
  const estimate = estimateOrder(createDraft(changes), context);
  expect([estimate.fee.toFixed(), estimate.total.toFixed()]).toEqual([fee, total]);
});

it('leaves funds for the fee in the maximum of a limit buy', () => {
  expect(calculateQuantity(createDraft({}), context, '1')?.toFixed()).toBe('4.99');
});

it('leaves funds for the price band in the maximum of a market buy', () => {
  expect(calculateQuantity(createDraft({ type: 'market' }), context, '1')?.toFixed()).toBe('4.94');
});

it.each([
  [{ limitPrice: '106' }, true],
  [{ limitPrice: '50' }, false],
  [{ side: 'sell', limitPrice: '94' }, true],
] as const)('classifies the price of %j as unusual: %s', (changes, expected) => {
  expect(hasUnusualPrice(createDraft(changes), '100')).toBe(expected);
});

it.each([
  [{ qty: '1' }, '500', false],
  [{ qty: '5' }, '500', true],
  [{ qty: undefined }, '0.99', true],
  [{ side: 'sell' }, '0', false],
] as const)('for %j with %s available, asks for cash: %s', (changes, available, expected) => {
  expect(needsCash(createDraft(changes), { ...context, available: Big(available) })).toBe(expected);
});
