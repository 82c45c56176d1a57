import { areDuplicateSpans, isBetterRecording, type RecordingQuality } from './duplicates';
import type { RecordedSpan } from './yearSummary';

const SPAN: RecordedSpan = { sport: 'ride', startEpochSec: 0, durationSec: 1000 };
const QUALITY: RecordingQuality = { channelCount: 4, format: 'tcx', durationSec: 1000 };

test.each<[string, Partial<RecordedSpan>, boolean]>([
  ['the same span', {}, true],
  ['an overlap of 80%', { startEpochSec: 200 }, true],
  ['an overlap just under 80%', { startEpochSec: 201 }, false],
  ['a short span inside a long one', { durationSec: 500 }, false],
  ['another sport', { sport: 'run' }, false],
])('%s is a duplicate: %j gives %s', (_title, difference, expectedIsDuplicate) => {
  expect(areDuplicateSpans(SPAN, { ...SPAN, ...difference })).toBe(expectedIsDuplicate);
});

test.each<[string, Partial<RecordingQuality>, boolean]>([
  ['more channels beat a better format', { channelCount: 5, format: 'sourceStreams' }, true],
  ['fewer channels lose despite a better format', { channelCount: 3, format: 'fit' }, false],
  ['FIT beats TCX', { format: 'fit' }, true],
  ['GPX loses to TCX', { format: 'gpx' }, false],
  ['the whole file beats a truncated copy', { durationSec: 1100 }, true],
  ['a tie keeps the stored recording', {}, false],
])('%s', (_title, difference, expectedIsBetter) => {
  expect(isBetterRecording({ ...QUALITY, ...difference }, QUALITY)).toBe(expectedIsBetter);
});
