import {
  formatCountdown,
  formatDate,
  formatDayHeading,
  formatKickoff,
  formatPastTime,
  formatTimeAgo,
} from '@/utils/formatTime';

// Timestamps without an offset are local, so the expectations hold in every time zone.
const NOW = '2026-11-08T13:24:00';

it.each([
  ['2026-11-08T23:59:00', 'TODAY'],
  ['2026-11-09T00:00:00', 'TOMORROW'],
  ['2026-11-07T23:59:00', 'YESTERDAY'],
  ['2026-11-05T20:15:00', 'THURSDAY, NOV 5'],
])('formats the day heading of %s as %s', (instant, expected) => {
  expect(formatDayHeading(instant, NOW)).toBe(expected);
});

it.each([
  ['2026-11-08T16:25:00', 'Today 4:25 PM'],
  ['2026-11-12T20:15:00', 'Thu 8:15 PM'],
  ['2026-11-15T13:00:00', 'Nov 15, 1:00 PM'],
  ['2026-11-05T20:15:00', 'Nov 5, 8:15 PM'],
])('formats the kickoff %s as %s', (instant, expected) => {
  expect(formatKickoff(instant, NOW)).toBe(expected);
});

it.each([
  ['2026-11-08T09:05:00', '9:05 AM'],
  ['2026-11-07T09:05:00', 'Nov 7, 9:05 AM'],
])('formats the past time %s as %s', (instant, expected) => {
  expect(formatPastTime(instant, NOW)).toBe(expected);
});

it('includes the year in a date outside the current year', () => {
  expect(formatDate('2027-01-03T13:00:00', NOW)).toBe('Jan 3, 2027');
});

it.each([
  ['2026-11-11T17:50:00', '3 d 4 h'],
  ['2026-11-09T13:54:00', '1 d'],
  ['2026-11-08T16:05:59', '2 h 41 min'],
  ['2026-11-08T14:24:00', '1 h'],
  ['2026-11-08T13:25:00', '1 min'],
  ['2026-11-08T13:24:59', 'under 1 min'],
  ['2026-11-08T13:00:00', 'under 1 min'],
])('formats the countdown to %s as %s', (deadline, expected) => {
  expect(formatCountdown(deadline, NOW)).toBe(expected);
});

it.each([
  ['2026-11-08T13:23:30', 'Just now'],
  ['2026-11-08T13:19:00', '5 min ago'],
  ['2026-11-08T10:00:00', '3 h ago'],
  ['2026-11-07T13:24:00', 'Nov 7'],
])('formats the time since %s as %s', (instant, expected) => {
  expect(formatTimeAgo(instant, NOW)).toBe(expected);
});
