import { computePercentile } from './statistics';

test('the percentile is the value at the nearest rank', () => {
  expect(computePercentile([100, 9, 20, 3], 75)).toBe(20);
});
