import fc from 'fast-check';

import { POWER_CURVE_DURATIONS_SEC } from './activityAnalysis';
import { computeNormalizedPower, computePowerCurve } from './power';

function listWindowMeans(values: number[], windowSize: number) {
  return Array.from(
    { length: values.length - windowSize + 1 },
    (_, start) => values.slice(start, start + windowSize).reduce((a, b) => a + b) / windowSize,
  );
}

test('normalized power equals its definition for any series', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(2500), { minLength: 30, maxLength: 200 }), (seriesW) => {
      const meansW = listWindowMeans(seriesW, 30);
      const expectedW =
        (meansW.reduce((sum, meanW) => sum + meanW ** 4, 0) / meansW.length) ** 0.25;

      expect(computeNormalizedPower(new Float64Array(seriesW))).toBeCloseTo(expectedW, 6);
    }),
    { seed: 1 },
  );
});

test('normalized power needs 30 s', () => {
  expect(computeNormalizedPower(new Float64Array(29).fill(200))).toBeNull();
});

test('the power curve equals a brute-force search in clock time for any gaps and dropouts', () => {
  const sampleArbitrary = fc.record({
    intervalSec: fc.constantFrom(1, 1, 1, 2, 10, 11, 45),
    watts: fc.option(fc.nat(2500), { nil: NaN }),
  });
  fc.assert(
    fc.property(
      fc.array(sampleArbitrary, { minLength: 2, maxLength: 60, size: 'max' }),
      (samples) => {
        const tSec: number[] = [];
        const clockSeriesW: number[] = [];
        samples.forEach(({ intervalSec, watts }, index) => {
          tSec.push(clockSeriesW.length);
          const restSec = index === samples.length - 1 ? 0 : intervalSec - 1;
          clockSeriesW.push(watts || 0, ...Array(restSec).fill(intervalSec <= 10 ? watts || 0 : 0));
        });
        const expectedW = POWER_CURVE_DURATIONS_SEC.filter((sec) => sec <= clockSeriesW.length).map(
          (sec) => Math.round(Math.max(...listWindowMeans(clockSeriesW, sec))),
        );

        const powerW = new Float64Array(samples.map(({ watts }) => watts));
        expect(computePowerCurve(new Float64Array(tSec), powerW)).toEqual(expectedW);
      },
    ),
    { seed: 2 },
  );
});
