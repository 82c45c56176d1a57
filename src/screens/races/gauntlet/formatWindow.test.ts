import { formatWindow } from './formatWindow';

function formatLocalWindow(start: string, end: string) {
  return formatWindow({
    startsAt: new Date(start).toISOString(),
    endsAt: new Date(end).toISOString(),
  });
}

test('whole days show as dates', () => {
  expect(formatLocalWindow('2020-03-02T00:00:00', '2020-03-08T23:59:59')).toBe(
    '2 Mar 2020 to 8 Mar 2020',
  );
});

test('the days of another time zone show with their times', () => {
  expect(formatLocalWindow('2020-03-02T06:00:00', '2020-03-09T05:59:59')).toBe(
    '2 Mar 2020, 06:00 to 9 Mar 2020, 05:59',
  );
});
