import { getProgress } from './progress';

const NOW_MS = Date.parse('2027-01-11T06:00:00Z');
const position = {
  startAt: '2027-01-01T06:00:00Z',
  maturesAt: null,
  nextInterestAt: '2027-01-12T00:00:00Z',
  redeemingUntil: null,
};

it('measures a locked position over its term', () => {
  expect(getProgress({ ...position, maturesAt: '2027-01-21T06:00:00Z' }, NOW_MS)).toBe(0.5);
});

it('measures a flexible position over the current day', () => {
  expect(getProgress(position, NOW_MS)).toBe(0.25);
});

it('stays full after maturity', () => {
  expect(getProgress({ ...position, maturesAt: '2027-01-05T06:00:00Z' }, NOW_MS)).toBe(1);
});
