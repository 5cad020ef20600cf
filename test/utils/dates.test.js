import { jest } from '@jest/globals';
import { formatDay, formatDayAndTime, formatElapsedTime } from '../../src/utils/dates.js';

const MINUTE_MS = 60_000;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-03-10T00:30') });
});

afterEach(() => {
  jest.useRealTimers();
});

it.each([
  ['2026-03-10T00:00', 'Today'],
  ['2026-03-09T23:59', 'Yesterday'],
  ['2026-03-08T23:59', 'Mar 8'],
  ['2025-12-31T12:00', 'Dec 31, 2025'],
])('formatDay shows the local time %s as "%s" on 10 March 2026', (localTime, expected) => {
  expect(formatDay(Date.parse(localTime))).toBe(expected);
});

it('formatDayAndTime joins the day and the local time', () => {
  expect(formatDayAndTime(Date.parse('2026-03-09T21:05'))).toBe('Yesterday, 9:05 PM');
});

it.each([
  [-5, 'Just now'],
  [0.9, 'Just now'],
  [1, '1 min ago'],
  [59, '59 min ago'],
  [119, '1 hour ago'],
  [3000, '2 days ago'],
])('formatElapsedTime shows %d minutes as "%s"', (minuteCount, expected) => {
  expect(formatElapsedTime(Date.now() - minuteCount * MINUTE_MS, Date.now())).toBe(expected);
});
