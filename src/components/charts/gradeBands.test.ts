import { computeBandGradesPct } from './gradeBands';

test('each band has the grade of its own stretch', () => {
  expect(computeBandGradesPct({ startX: 0, endX: 200, values: [100, 100, 110] })).toEqual([
    0, 0, 10, 10,
  ]);
});

test.each([
  [2000, 12],
  [10_000, 20],
  [200_000, 80],
])('%d m has %d bands', (endX, expectedCount) => {
  expect(computeBandGradesPct({ startX: 0, endX, values: [0, 0] })).toHaveLength(expectedCount);
});
