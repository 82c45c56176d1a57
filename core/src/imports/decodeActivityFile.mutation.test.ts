import fc from 'fast-check';
import { gzipSync } from 'fflate';

import { buildSteadyRecording } from '../../../dev/recordings/buildSteadyRecording';
import { buildThresholds } from '../../../dev/recordings/buildThresholds';
import { encodeFitActivity } from '../../../dev/recordings/encodeFitActivity';
import { encodeGpxActivity } from '../../../dev/recordings/encodeGpxActivity';
import { encodeTcxActivity } from '../../../dev/recordings/encodeTcxActivity';
import { createMutationArbitrary } from '../../../test/support/byteMutations';
import { analyzeRecording } from '../analysis/analyzeRecording';
import { AppError } from '../api/AppError';
import { decodeActivityFile } from './decodeActivityFile';
import { decodeStream, encodeStream } from './streamCodec';

const THRESHOLDS = buildThresholds({ ftpW: 250, maxHr: 190, thresholdPaceSecPerKm: 300 });
const ride = buildSteadyRecording({
  durationSec: 60,
  powerW: 250,
  hr: 150,
  gradePct: 8,
  lapStartsSec: [30],
});

function decodeOrRefuse(bytes: Uint8Array) {
  try {
    return decodeActivityFile(bytes);
  } catch (error) {
    if (error instanceof AppError) return [];
    throw error;
  }
}

test.each([
  ['FIT', encodeFitActivity(ride)],
  ['GPX', encodeGpxActivity(ride)],
  ['TCX', encodeTcxActivity(ride)],
  ['gzip', gzipSync(encodeFitActivity(ride), { mtime: 0 })],
])('a mutated %s file gives a storable result or a named refusal', (_format, bytes) => {
  fc.assert(
    fc.property(createMutationArbitrary(bytes), (mutatedBytes) => {
      for (const recording of decodeOrRefuse(mutatedBytes)) {
        const { stream, ...metadata } = recording;
        const documents = { metadata, analysis: analyzeRecording(recording, THRESHOLDS) };

        // JSON turns NaN and Infinity into null, so this fails if any number is not finite.
        expect(JSON.parse(JSON.stringify(documents))).toEqual(documents);
        expect(decodeStream(encodeStream(stream))).toEqual(stream);
      }
    }),
    { seed: 7, numRuns: 200 },
  );
});
