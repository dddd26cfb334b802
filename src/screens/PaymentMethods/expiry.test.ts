import { isExpired } from './expiry';

it.each([
  ['2027-12-31T23:59:59Z', false],
  ['2028-01-01T00:00:00Z', true],
])('at %s, isExpired for a 12/27 card is %s', (time, expected) => {
  expect(isExpired({ expMonth: 12, expYear: 2027 }, Date.parse(time))).toBe(expected);
});
