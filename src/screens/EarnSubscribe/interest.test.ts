import Big from 'big.js';
import { computeInterest } from './interest';

it('rounds a day of interest down to the minor unit', () => {
  const terms = { apr: '0.054', dayCount: 1, decimals: 6 };
  expect(computeInterest(Big(1000), terms).toFixed()).toBe('0.147945');
});

it('includes the carried remainders in a longer period', () => {
  const terms = { apr: '0.054', dayCount: 30, decimals: 6 };
  expect(computeInterest(Big(1000), terms).toFixed()).toBe('4.438356');
});
