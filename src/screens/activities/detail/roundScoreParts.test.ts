import { roundScoreParts } from './roundScoreParts';

test('the parts add up to the score where each alone would round down', () => {
  expect(roundScoreParts({ load: 41.4, bests: 24, climbs: 13.4 }, 79)).toEqual({
    load: 42,
    bests: 24,
    climbs: 13,
  });
});

test('a capped score leaves the load whole', () => {
  expect(roundScoreParts({ load: 70, bests: 24, climbs: 20 }, 100).load).toBe(70);
});
