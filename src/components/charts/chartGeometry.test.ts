import { buildSeriesPaths, computeValueAxis } from './chartGeometry';

describe('computeValueAxis', () => {
  test('puts ticks at round numbers within the data', () => {
    expect(computeValueAxis([212, 790], {}).ticks).toEqual([200, 400, 600, 800]);
  });

  test('widens a flat series to minSpan around its value', () => {
    expect(computeValueAxis([100, 100], { minSpan: 50 })).toMatchObject({ bottom: 71, top: 129 });
  });

  test('puts the lowest value at the top when inverted', () => {
    expect(computeValueAxis([100, 200], { isInverted: true })).toMatchObject({
      bottom: 208,
      top: 92,
    });
  });
});

test('buildSeriesPaths breaks the line at a gap', () => {
  const axis = { bottom: 0, top: 10, ticks: [] };

  const { linePath } = buildSeriesPaths([0, 10, NaN, 5, 5], axis, 40, 10);

  expect(linePath).toBe('M0.0 10.0L10.0 0.0M30.0 5.0L40.0 5.0');
});
