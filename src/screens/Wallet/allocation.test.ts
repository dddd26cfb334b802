import { createBalance } from '@test/fakes/apiData';
import type { Prices } from '@/core/money';
import { getAllocation } from './allocation';

const prices = { BTC: { price: '100' }, ETH: { price: '10' } } as unknown as Prices;

it('orders shares by value', () => {
  const balances = [createBalance('USD', '100'), createBalance('BTC', '3')];
  expect(getAllocation(balances, prices)).toEqual([
    { symbol: 'BTC', share: 0.75 },
    { symbol: 'USD', share: 0.25 },
  ]);
});

it('counts funds in Earn', () => {
  const balances = [{ ...createBalance('BTC', '0'), earning: '2' }];
  expect(getAllocation(balances, prices)).toEqual([{ symbol: 'BTC', share: 1 }]);
});

it('groups holdings under 2% as the rest', () => {
  const balances = [createBalance('BTC', '0.99'), createBalance('ETH', '0.1')];
  expect(getAllocation(balances, prices)[1]).toEqual({ symbol: null, share: expect.closeTo(0.01) });
});

it('has no segments when no holding has a price', () => {
  expect(getAllocation([createBalance('SOL', '5')], prices)).toEqual([]);
});
