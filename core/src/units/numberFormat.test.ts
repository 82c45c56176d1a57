import { formatClock, formatDuration, formatNumber, formatSignedNumber } from './numberFormat';

test.each([
  [1234567.891, 2, '1,234,567.89'],
  [999.6, 0, '1,000'],
  [-12.3, 0, '−12'],
  [-0.2, 0, '0'],
  [null, 0, '–'],
  [NaN, 0, '–'],
])('formatNumber(%p, %p) is %p', (value, fractionDigits, expected) => {
  expect(formatNumber(value, fractionDigits)).toBe(expected);
});

test.each([
  [5, '+5'],
  [-5, '−5'],
  [0.4, '0'],
])('formatSignedNumber(%p) is %p', (value, expected) => {
  expect(formatSignedNumber(value)).toBe(expected);
});

test.each([
  [5, '0:05'],
  [299.6, '5:00'],
  [3599.5, '1:00:00'],
  [93_784, '26:03:04'],
])('formatClock(%p) is %p', (durationSec, expected) => {
  expect(formatClock(durationSec)).toBe(expected);
});

test.each([
  [45, '45 s'],
  [2520, '42 min'],
  [3590, '1h 00m'],
  [7500, '2h 05m'],
])('formatDuration(%p) is %p', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
