import fc from 'fast-check';

import { computeCenteredMeans, computePercentile } from './statistics';

test('centered means equal a brute-force mean for any positions', () => {
  const pointsArbitrary = fc.array(fc.tuple(fc.nat(100), fc.nat(1000)));
  fc.assert(
    fc.property(pointsArbitrary, fc.nat(20), (points, maxRadius) => {
      points.sort(([a], [b]) => a - b);
      const expectedMeans = points.map(([center]) => {
        const radius = Math.min(maxRadius, center - points[0][0], points.at(-1)![0] - center);
        const neighbors = points.filter(([position]) => Math.abs(position - center) <= radius);
        return neighbors.reduce((sum, [, value]) => sum + value, 0) / neighbors.length;
      });

      const [positions, values] = [0, 1].map(
        (column) => new Float64Array(points.map((point) => point[column])),
      );
      expect([...computeCenteredMeans(positions, values, maxRadius)]).toEqual(expectedMeans);
    }),
    { seed: 1 },
  );
});

test('the percentile is the value at the nearest rank', () => {
  expect(computePercentile([100, 9, 20, 3], 75)).toBe(20);
});
