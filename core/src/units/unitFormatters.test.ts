import { toPaceSecPerKm, toWeightKg } from './conversion';
import { createUnitFormatters } from './unitFormatters';

const metric = createUnitFormatters('metric');
const imperial = createUnitFormatters('imperial');

test.each([
  ['formatDistance', 42_195, '42.2 km', '26.2 mi'],
  ['formatDistance', 5000, '5.00 km', '3.11 mi'],
  ['formatDistance', 9998, '10.0 km', '6.21 mi'],
  ['formatDistance', 2_000_000, '2,000 km', '1,243 mi'],
  ['formatLength', 250, '250 m', '820 ft'],
  ['formatLength', 6800, '6.8 km', '4.2 mi'],
  ['formatHeight', 1000, '1,000 m', '3,281 ft'],
  ['formatWeight', 70, '70.0 kg', '154.3 lb'],
  ['formatSpeed', 10, '36.0 km/h', '22.4 mph'],
  ['formatPace', 300, '5:00 /km', '8:03 /mi'],
  ['formatSpeedAsPace', 4, '4:10 /km', '6:42 /mi'],
] as const)('%s(%p) is %p or %p', (name, value, expectedMetric, expectedImperial) => {
  expect([metric[name](value).text, imperial[name](value).text]).toEqual([
    expectedMetric,
    expectedImperial,
  ]);
});

test('standing still has no pace', () => {
  expect(metric.formatSpeedAsPace(0).value).toBe('–');
});

test('a weight in pounds converts to kilograms', () => {
  expect(toWeightKg(165, 'imperial')).toBeCloseTo(74.84, 2);
});

test('a pace per mile converts to seconds per kilometre', () => {
  expect(toPaceSecPerKm(480, 'imperial')).toBeCloseTo(298.26, 2);
});
