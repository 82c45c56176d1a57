import { buildDistanceTicks, buildTimeTicks, type XTick } from './xTicks';

const getLabels = (ticks: XTick[]) => ticks.map(({ label }) => label);

test.each([
  [39_400, 'metric', ['0', '10 km', '20 km', '30 km']],
  [39_400, 'imperial', ['0', '10 mi', '20 mi']],
  [750, 'metric', ['0', '200 m', '400 m', '600 m']],
  [250, 'imperial', ['0', '200 ft', '400 ft', '600 ft', '800 ft']],
  [1600, 'metric', ['0', '0.5 km', '1.0 km', '1.5 km']],
  [0, 'metric', ['0']],
] as const)('%d m in %s units has the ticks %p', (endX, units, expectedLabels) => {
  expect(getLabels(buildDistanceTicks({ startX: 0, endX }, units))).toEqual(expectedLabels);
});

test.each([
  [3600, ['0', '15:00', '30:00', '45:00', '1:00:00']],
  [25_000, ['0', '2:00:00', '4:00:00', '6:00:00']],
])('%d s has the ticks %p', (endX, expectedLabels) => {
  expect(getLabels(buildTimeTicks({ startX: 0, endX }))).toEqual(expectedLabels);
});
