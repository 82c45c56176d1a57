import { addLocalDays, countDaysBetween, getLocalDateInZone, getWeekStart } from './localDate';

test('gives the date of the time zone, not the UTC date', () => {
  expect(getLocalDateInZone(new Date('2026-03-01T09:30:00Z'), 'Pacific/Honolulu')).toBe(
    '2026-02-28',
  );
});

test('adds days across a year boundary', () => {
  expect(addLocalDays('2026-12-30', 3)).toBe('2027-01-02');
});

test('counts whole days across a daylight-saving change', () => {
  expect(countDaysBetween('2026-03-28', '2026-03-30')).toBe(2);
});

test('starts the week of a Sunday on the Monday before', () => {
  expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
});
