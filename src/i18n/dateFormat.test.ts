import { formatDay, formatRelativeTime, formatTime } from './dateFormat';

const NOW = new Date(2026, 2, 10, 0, 30);

test.each([
  ['2026-03-10', 'Today'],
  ['2026-03-09', 'Yesterday'],
  ['2026-03-05', 'Thu 5 Mar'],
  ['2025-12-31', 'Wed 31 Dec 2025'],
])('formatDay(%p) is %p', (localDate, expected) => {
  expect(formatDay(localDate, NOW)).toBe(expected);
});

test('formatTime shows the clock time at the given UTC offset', () => {
  expect(formatTime('2026-03-10T10:30:00.000Z', 13 * 60)).toBe('23:30');
});

test.each([
  [new Date(2026, 2, 10, 0, 29, 30), 'Just now'],
  [new Date(2026, 2, 9, 21, 30), '3 hours ago'],
  [new Date(2026, 1, 1, 12), '1 Feb'],
])('formatRelativeTime(%p) is %p', (instant, expected) => {
  expect(formatRelativeTime(instant.toISOString(), NOW)).toBe(expected);
});
