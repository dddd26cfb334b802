import { getFirstWeekday } from './firstWeekday';

it.each([
  ['DE', 1],
  ['BR', 0],
  ['KR', 0],
  ['EG', 6],
])('starts the week in %s on day %i', (region, expectedDay) => {
  expect(getFirstWeekday(region)).toBe(expectedDay);
});
