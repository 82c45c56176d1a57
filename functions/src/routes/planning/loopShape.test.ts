import { measureLoop, removeSpurs } from './loopShape';

// 0.01° of latitude is 1,112 m.
const [WEST, JUNCTION, EAST] = [10, 10.01, 10.02].map((lng) => ({ lat: 45, lng }));
const SPUR_END = { lat: 45.01, lng: 10.01 };
const LEGS = [
  [WEST, JUNCTION, SPUR_END],
  [SPUR_END, JUNCTION, EAST],
];

test('the way back of an out-and-back counts as repeated', () => {
  expect(measureLoop([JUNCTION, SPUR_END, JUNCTION])).toEqual({
    distanceM: expect.closeTo(2224, 0),
    repeatedM: expect.closeTo(1112, 0),
  });
});

test('a short spur is cut back to its junction', () => {
  expect(removeSpurs(LEGS, 1200)).toEqual([
    [WEST, JUNCTION],
    [JUNCTION, EAST],
  ]);
});

test('a spur over the limit stays whole', () => {
  expect(removeSpurs(LEGS, 1000)).toEqual(LEGS);
});
