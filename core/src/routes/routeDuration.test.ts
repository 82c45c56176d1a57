import { estimateDurationSec } from './routeDuration';

test('each surface counts at its own speed', () => {
  const plan = { surfaceBreakdown: { road: 27_000, gravel: 10_000, trail: 0 }, elevGainM: 0 };

  expect(estimateDurationSec(plan, 'ride')).toBe(5400);
});

test('600 m of ascent add an hour to a walk', () => {
  const plan = { surfaceBreakdown: { road: 5000, gravel: 0, trail: 0 }, elevGainM: 600 };

  expect(estimateDurationSec(plan, 'walk')).toBe(7200);
});
