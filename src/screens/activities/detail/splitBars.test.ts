import { computeBarFractions } from './splitBars';

test('the slow splits of a mountain run have bars of different widths', () => {
  expect(computeBarFractions([4, 2, 1.5])).toEqual([1, expect.closeTo(0.56), expect.closeTo(0.45)]);
});

test('the splits of an even run have nearly equal bars', () => {
  expect(computeBarFractions([4, 3.92])).toEqual([1, expect.closeTo(0.95)]);
});
