import { resolveDateRange } from './datePresets';

test.each([
  ['anyTime', null, null],
  ['thisWeek', '2025-12-29', '2026-01-04'],
  ['last30Days', '2025-12-03', '2026-01-01'],
  ['thisYear', '2026-01-01', '2026-12-31'],
  ['lastYear', '2025-01-01', '2025-12-31'],
] as const)('on 1 January 2026, %s runs from %p to %p', (preset, startDate, endDate) => {
  expect(resolveDateRange(preset, '2026-01-01')).toEqual({ startDate, endDate });
});
