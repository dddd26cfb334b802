import {
  findPreset,
  getPresetPeriod,
  getStatementFileName,
  listCalendarWeeks,
  selectDay,
  toTimeRange,
} from './period';

const getMarchDay = (day: number) => new Date(2027, 2, day).getTime();
const period = { firstDay: getMarchDay(5), lastDay: getMarchDay(9) };

it('counts today among the last 7 days', () => {
  expect(getPresetPeriod('week', new Date(2027, 2, 9, 15).getTime())).toEqual({
    firstDay: getMarchDay(3),
    lastDay: getMarchDay(9),
  });
});

it('ends last year on 31 December', () => {
  expect(getPresetPeriod('lastYear', getMarchDay(9))).toEqual({
    firstDay: new Date(2026, 0, 1).getTime(),
    lastDay: new Date(2026, 11, 31).getTime(),
  });
});

it('recognises the days of a preset', () => {
  const lastWeek = { firstDay: getMarchDay(3), lastDay: getMarchDay(9) };
  expect(findPreset(lastWeek, getMarchDay(9))).toBe('week');
});

it('finds no preset for other days', () => {
  expect(findPreset(period, getMarchDay(9))).toBeUndefined();
});

it('includes the whole last day in the time range', () => {
  expect(toTimeRange(period).to).toBe(new Date(2027, 2, 10).toISOString());
});

it('orders two days that are tapped in reverse', () => {
  expect(selectDay(selectDay(undefined, getMarchDay(9)), getMarchDay(5))).toEqual(period);
});

it('starts a new period on the third tap', () => {
  const day = getMarchDay(7);
  expect(selectDay(period, day)).toEqual({ firstDay: day, lastDay: day });
});

it('starts the calendar on the Monday before a month that begins on a Sunday', () => {
  const weeks = listCalendarWeeks(new Date(2027, 7, 1).getTime(), 1);
  expect(weeks[0]?.[0]).toBe(new Date(2027, 6, 26).getTime());
});

it('starts the calendar on a Sunday where the week does', () => {
  const weeks = listCalendarWeeks(getMarchDay(1), 0);
  expect(weeks[0]?.[0]).toBe(new Date(2027, 1, 28).getTime());
});

it('names the statement after its local dates', () => {
  expect(getStatementFileName(period)).toBe('sterna-statement_2027-03-05_2027-03-09.csv');
});
