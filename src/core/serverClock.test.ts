import { getServerNow, recordServerTime } from './serverClock';

const SERVER_TIME_MS = Date.parse('2027-01-10T10:00:00Z');
const HOUR_MS = 3_600_000;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2020-01-01T00:00:00Z') });
  recordServerTime(SERVER_TIME_MS);
});

afterEach(() => jest.useRealTimers());

it('follows the server when the phone has the wrong date', () => {
  jest.advanceTimersByTime(5000);

  expect(getServerNow()).toBe(SERVER_TIME_MS + 5000);
});

it('keeps advancing when the phone clock is set back', () => {
  jest.advanceTimersByTime(5000);
  jest.setSystemTime(Date.now() - HOUR_MS);

  expect(getServerNow()).toBe(SERVER_TIME_MS + 5000);
});

it('counts sleep, during which the monotonic clock stops', () => {
  jest.setSystemTime(Date.now() + HOUR_MS);

  expect(getServerNow()).toBe(SERVER_TIME_MS + HOUR_MS);
});
