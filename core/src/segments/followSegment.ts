import type { PlanePoint } from '../geometry/localPlane';
import { computePlaneDistanceM, findProgressM, subtractPoints, type PlaneLine } from './planeLine';

/** An effort may begin this far after the start line and end this far before the finish line. */
export const END_TOLERANCE_M = 25;

// Progress may advance by the distance travelled times the factor, plus the slack. A shortcut
// needs a longer jump than that, so the rest of the segment stays out of range.
const ADVANCE_FACTOR = 1.2;
const ADVANCE_SLACK_M = 50;

/**
 * The longest stretch that fixes outside the corridor may bridge. The allowance is earned metre for
 * metre inside the corridor; otherwise a track two hairpins higher would match from bend to bend.
 */
const MAX_DRIFT_LENGTH_M = 250;
/** The longest sampling interval in which a bend may be assumed between two fixes. */
const MAX_SAMPLING_INTERVAL_SEC = 10;
/** An attempt ends once the track is this far from its last match, in distance and in time. */
const ABANDON_DISTANCE_M = 500;
const ABANDON_TIMEOUT_SEC = 60;
/** It also ends once the track has gone this far back along the segment. */
const MAX_BACKTRACK_M = 100;
/** How long to look for the finish crossing once the track is within `END_TOLERANCE_M` of it. */
const FINISH_TIMEOUT_SEC = 60;

export interface PlaneFix extends PlanePoint {
  tSec: number;
}

export interface ProgressSample {
  tSec: number;
  progressM: number;
}

function computeStepSpeedMPerSec(fixes: PlaneFix[], index: number): number {
  if (index < 1 || index >= fixes.length) return 0;
  const [from, to] = [fixes[index - 1], fixes[index]];
  return computePlaneDistanceM(from, to) / (to.tSec - from.tSec);
}

/** The path length since the previous fix. Around a hairpin it exceeds the straight distance. */
function estimateStepLengthM(fixes: PlaneFix[], index: number): number {
  if (index === 0) return 0;
  const intervalSec = fixes[index].tSec - fixes[index - 1].tSec;
  const adjacentSpeedMPerSec = Math.max(
    computeStepSpeedMPerSec(fixes, index - 1),
    computeStepSpeedMPerSec(fixes, index + 1),
  );
  return Math.max(
    computePlaneDistanceM(fixes[index - 1], fixes[index]),
    adjacentSpeedMPerSec * Math.min(intervalSec, MAX_SAMPLING_INTERVAL_SEC),
  );
}

function getHeading(fixes: PlaneFix[], index: number): PlanePoint {
  return subtractPoints(
    fixes[Math.min(fixes.length - 1, index + 1)],
    fixes[Math.max(0, index - 1)],
  );
}

/**
 * The progress along `line` of the fixes from `firstIndex`, which lies near the start, until the
 * track finishes or leaves for good. Fixes outside the corridor are left out.
 */
export function followSegment(
  line: PlaneLine,
  fixes: PlaneFix[],
  firstIndex: number,
): ProgressSample[] {
  const samples: ProgressSample[] = [];
  let matchedFix: PlaneFix = { ...line.vertices[0], tSec: fixes[firstIndex].tSec };
  let maxProgressM = 0;
  let driftAllowanceM = 0;
  let isDrifting = false;
  let deadlineSec = Infinity;

  for (let index = firstIndex; index < fixes.length; index++) {
    const fix = fixes[index];
    if (fix.tSec > deadlineSec) break;
    const driftM = computePlaneDistanceM(matchedFix, fix);
    const travelM = Math.max(Math.min(driftM, driftAllowanceM), estimateStepLengthM(fixes, index));
    const rangeM = ADVANCE_FACTOR * travelM + ADVANCE_SLACK_M;
    const heading = getHeading(fixes, index);
    const progressM = findProgressM(
      line,
      fix,
      heading,
      (samples[samples.length - 1]?.progressM ?? 0) - rangeM,
      maxProgressM + rangeM,
    );
    if (progressM === null) {
      if (driftM > ABANDON_DISTANCE_M && fix.tSec - matchedFix.tSec > ABANDON_TIMEOUT_SEC) break;
      isDrifting = true;
      continue;
    }

    if (maxProgressM - Math.max(0, progressM) > MAX_BACKTRACK_M) break;
    // A track may come down the segment and turn at the start; the attempt begins only there.
    if (samples.length === 0 && progressM >= END_TOLERANCE_M) continue;

    samples.push({ tSec: fix.tSec, progressM });
    if (progressM >= line.lengthM || progressM < -ABANDON_DISTANCE_M) break;
    if (progressM >= line.lengthM - END_TOLERANCE_M) {
      deadlineSec = Math.min(deadlineSec, fix.tSec + FINISH_TIMEOUT_SEC);
    }
    const advanceM = Math.max(0, progressM - maxProgressM);
    driftAllowanceM = isDrifting
      ? Math.max(0, driftAllowanceM - advanceM)
      : Math.min(MAX_DRIFT_LENGTH_M, driftAllowanceM + advanceM);
    isDrifting = false;
    matchedFix = fix;
    maxProgressM += advanceM;
  }
  return samples;
}
