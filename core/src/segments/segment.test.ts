import { buildRoadStream, HAIRPIN_ROAD } from '../../../test/support/raceTracks';
import { detectClimbs } from '../analysis/climbs';
import { createRangeSummarizer } from '../analysis/rangeSummary';
import { extractTrack } from '../geometry/track';
import { matchSegment } from './matchSegment';
import { buildSegment, computeGradePct, measureSegmentLine } from './segment';

describe('the segment of a climb whose recorded distance is 5% longer than its track', () => {
  const stream = buildRoadStream(HAIRPIN_ROAD);
  stream.distanceM = stream.distanceM!.map((distanceM) => distanceM * 1.05);
  const [climb] = detectClimbs(stream, createRangeSummarizer(stream));
  const track = extractTrack(stream);
  const segment = buildSegment(track.slice(climb.startIdx, climb.endIdx + 1), stream, [climb]);

  test('has the length of the climb', () => {
    expect(segment.lengthM).toBe(climb.lengthM);
  });

  test('has the grade of the climb', () => {
    expect(computeGradePct(segment, 0, segment.lengthM)).toBeCloseTo(climb.avgGradePct, 1);
  });

  test('is matched in the time of the climb', () => {
    expect(matchSegment(segment, track, '2026-06-01T08:00:00.000Z')).toMatchObject([
      { elapsedSec: climb.elapsedSec },
    ]);
  });

  test('has a line that ends at that length', () => {
    expect(measureSegmentLine(segment).distancesM.at(-1)).toBeCloseTo(climb.lengthM);
  });
});
