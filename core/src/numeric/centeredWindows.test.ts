import fc from 'fast-check';

import { computeCenteredMeans, computeCenteredMedians } from './centeredWindows';

const pointsArbitrary = fc
  .uniqueArray(fc.tuple(fc.nat(100), fc.nat(20)), {
    selector: ([position]) => position,
    size: 'medium',
    maxLength: 60,
  })
  .map((points) => points.sort(([a], [b]) => a - b));

function computeMean(values: number[]) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function computeUpperMedian(values: number[]) {
  return values.sort((a, b) => a - b)[values.length >> 1];
}

test.each([
  ['means', computeCenteredMeans, computeMean],
  ['medians', computeCenteredMedians, computeUpperMedian],
])('centered %s equal a brute-force result for any positions', (_, computeAll, computeOne) => {
  fc.assert(
    fc.property(pointsArbitrary, fc.nat(20), (points, maxRadius) => {
      const expectedValues = points.map(([center]) => {
        const radius = Math.min(maxRadius, center - points[0][0], points.at(-1)![0] - center);
        const neighbors = points.filter(([position]) => Math.abs(position - center) <= radius);
        return computeOne(neighbors.map(([, value]) => value));
      });

      const [positions, values] = [0, 1].map(
        (column) => new Float64Array(points.map((point) => point[column])),
      );
      expect([...computeAll(positions, values, maxRadius)]).toEqual(expectedValues);
    }),
    { seed: 1 },
  );
});
