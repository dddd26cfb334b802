import Big from 'big.js';
import { getPresetTarget, toApiTarget } from './targets';

it.each([
  ['67412.08', '-0.1', '60671'],
  ['171.26', '0.05', '179.8'],
  ['0.00000941', '0.05', '0.000009881'],
])('moves the price %s by %s to %s', (price, change, expected) => {
  expect(getPresetTarget(Big(price), change).toFixed()).toBe(expected);
});

it('writes a converted target with 18 decimals and no exponent', () => {
  expect(toApiTarget(Big('0.00000001').div(3))).toBe('0.000000003333333333');
});
