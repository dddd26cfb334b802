import { findDateOfBirthError, toIsoDate } from './dateOfBirth';

const NOW_MS = Date.parse('2027-01-10T10:00:00Z');

it.each([
  ['10', '1', '2009', null],
  ['29', '02', '2000', null],
  ['11', '1', '2009', 'underage'],
  ['29', '2', '2001', 'nonexistent'],
  ['5', '13', '1990', 'nonexistent'],
  ['0', '5', '1990', 'nonexistent'],
  ['5', '5', '90', 'incomplete'],
  ['', '5', '1990', 'incomplete'],
  ['5', '5', '1899', 'outOfRange'],
  ['5', '5', '2030', 'outOfRange'],
])('day %s, month %s, year %s has the error %s', (day, month, year, expectedError) => {
  expect(findDateOfBirthError({ day, month, year }, NOW_MS)).toBe(expectedError);
});

it('pads the day and the month of an ISO date', () => {
  expect(toIsoDate({ day: '5', month: '3', year: '1990' })).toBe('1990-03-05');
});
