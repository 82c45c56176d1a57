import fc from 'fast-check';

import { normalizeSamples } from './normalizeSamples';
import { createEmptyStream } from './streamChannels';
import { decodeStream, encodeStream } from './streamCodec';

function optionalValue(min: number, max: number) {
  return fc.option(fc.double({ min, max, noNaN: true }));
}

const rawSampleArbitrary = fc.record({
  epochSec: fc.integer({ min: 0, max: 5000 }),
  lat: optionalValue(-90, 90),
  lng: optionalValue(-180, 180),
  altM: optionalValue(-400, 8000),
  distanceM: optionalValue(0, 100_000),
  powerW: optionalValue(0, 3000),
  hr: optionalValue(0, 260),
  cadence: optionalValue(0, 200),
});

test('any normalized stream survives encoding unchanged', () => {
  const samplesArbitrary = fc.uniqueArray(rawSampleArbitrary, {
    minLength: 2,
    maxLength: 60,
    selector: ({ epochSec }) => epochSec,
  });
  fc.assert(
    fc.property(samplesArbitrary, fc.array(fc.nat(5000)), (samples, lapStartsEpochSec) => {
      const { stream } = normalizeSamples(samples, { lapStartsEpochSec });

      expect(decodeStream(encodeStream(stream))).toEqual(stream);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('a stream without samples survives encoding', () => {
  expect(decodeStream(encodeStream(createEmptyStream()))).toEqual(createEmptyStream());
});

test('bytes stored in format 1 still decode', () => {
  // prettier-ignore
  const columns = [
    2, 1, 3,   // tSec: 0, then +1
    2, 1, 51,  // distanceM in tenths: 0, then +25
    0, 0, 0,   // no lat, lng or altM
    2, 101, 0, // powerW: 50, then missing
    0, 0, 0, 0, // no hr, cadence, pauses or laps
  ];
  const storedBlockHeader = [1, columns.length, 0, 255 - columns.length, 255];

  const stream = decodeStream(new Uint8Array([1, ...storedBlockHeader, ...columns]));

  expect(stream).toEqual({
    ...createEmptyStream(),
    tSec: new Float64Array([0, 1]),
    distanceM: new Float64Array([0, 2.5]),
    powerW: new Float64Array([50, NaN]),
  });
});

test('an unknown format version is an error', () => {
  expect(() => decodeStream(new Uint8Array([2, 3, 0]))).toThrow('must be 1, got 2');
});
