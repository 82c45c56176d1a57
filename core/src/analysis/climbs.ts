import { secondsInHour } from 'date-fns/constants';

import type { Stream } from '../imports/recording';
import { findFloorIndex, interpolateSeries } from '../numeric/sortedSearch';
import { computePercentile, roundToDecimals } from '../numeric/statistics';
import type { Climb } from './activityAnalysis';
import { buildClimbProfile, PROFILE_STEP_M } from './climbProfile';
import type { RangeSummarizer } from './rangeSummary';

const MIN_CLIMB_GAIN_M = 20;
const MIN_CLIMB_GRADE_PCT = 3;
/** The first scan is gentler, so that a false flat does not cut a long climb in two. */
const CANDIDATE_GRADE_PCT = 2;
/** A gentle approach or run-out that is longer than this is not part of the climb. */
const MAX_GENTLE_END_M = 1000;
/** A climb ends at a dip of this share of its gain, within the two bounds. */
const DIP_GAIN_SHARE = 0.15;
const MIN_DIP_M = 15;
const MAX_DIP_M = 50;
/** A profile step that lasts this much longer than the median of its neighbors holds a stop. */
const MIN_STOP_SEC = 20;
/** A stop within this many steps of an end is a wait at the foot or a rest at the summit. */
const END_STEP_COUNT = 5;

/** Inclusive indexes into the profile. */
interface Stretch {
  start: number;
  end: number;
}

function getGainM(profileM: Float64Array, { start, end }: Stretch): number {
  return profileM[end] - profileM[start];
}

function getLengthM({ start, end }: Stretch): number {
  return (end - start) * PROFILE_STEP_M;
}

function getGradePct(profileM: Float64Array, stretch: Stretch): number {
  return (100 * getGainM(profileM, stretch)) / getLengthM(stretch);
}

function isClimb(profileM: Float64Array, stretch: Stretch): boolean {
  return (
    getGainM(profileM, stretch) >= MIN_CLIMB_GAIN_M &&
    roundToDecimals(getGradePct(profileM, stretch), 2) >= MIN_CLIMB_GRADE_PCT
  );
}

function isEndingDip(dipM: number, gainM: number): boolean {
  return dipM > MIN_DIP_M && dipM > Math.min(MAX_DIP_M, DIP_GAIN_SHARE * gainM);
}

/** The stretches within `bounds` from a minimum to a maximum of altitude − grade × distance. */
function scanStretches(profileM: Float64Array, bounds: Stretch, gradePct: number): Stretch[] {
  const stepRiseM = (gradePct / 100) * PROFILE_STEP_M;
  const getExcessM = (step: number) => profileM[step] - stepRiseM * step;
  const stretches: Stretch[] = [];
  let start = bounds.start;
  let end = start;
  for (let step = start + 1; step <= bounds.end; step++) {
    const excessM = getExcessM(step);
    if (excessM >= getExcessM(end)) end = step;
    const gainM = profileM[end] - profileM[start];
    const isClosed = excessM <= getExcessM(start) || isEndingDip(getExcessM(end) - excessM, gainM);
    if (!isClosed && step < bounds.end) continue;
    if (gainM >= MIN_CLIMB_GAIN_M) {
      stretches.push({ start, end });
      step = end;
    }
    start = end = step;
  }
  return stretches;
}

/** The candidate without long gentle ends if that is steep enough, otherwise its steep pieces. */
function refineCandidate(profileM: Float64Array, candidate: Stretch): Stretch[] {
  const pieces = scanStretches(profileM, candidate, MIN_CLIMB_GRADE_PCT);
  const trimmed = { ...candidate };
  if (pieces.length > 0) {
    const [steepStart, steepEnd] = [pieces[0].start, pieces[pieces.length - 1].end];
    if (getLengthM({ ...candidate, end: steepStart }) > MAX_GENTLE_END_M)
      trimmed.start = steepStart;
    if (getLengthM({ ...candidate, start: steepEnd }) > MAX_GENTLE_END_M) trimmed.end = steepEnd;
  }
  return isClimb(profileM, trimmed) ? [trimmed] : pieces;
}

function trimEndStops({ start, end }: Stretch, getTimeSec: (step: number) => number): Stretch {
  const getStepSec = (step: number) => getTimeSec(step + 1) - getTimeSec(step);
  const listStopSteps = (firstStep: number) => {
    const steps = Array.from({ length: END_STEP_COUNT }, (_, offset) => firstStep + offset);
    const medianStepSec = computePercentile(steps.map(getStepSec), 50);
    return steps.filter((step) => getStepSec(step) > medianStepSec + MIN_STOP_SEC);
  };
  return {
    start: Math.max(start, ...listStopSteps(start).map((step) => step + 1)),
    end: Math.min(end, ...listStopSteps(end - END_STEP_COUNT)),
  };
}

/** The first sample at the floor of `atM`, so that a rest at the summit is not part of a climb. */
function findArrivalIndex(distanceM: Float64Array, atM: number): number {
  let index = findFloorIndex(distanceM, atM);
  while (index > 0 && distanceM[index - 1] === distanceM[index]) index--;
  return index;
}

/** The climbs of `stream` in order, with indexes into it. */
export function detectClimbs(stream: Stream, summarizeRange: RangeSummarizer): Climb[] {
  const { tSec, distanceM } = stream;
  if (!distanceM) return [];
  const profileM = buildClimbProfile(stream);
  const getTimeSec = (step: number) => interpolateSeries(distanceM, tSec, step * PROFILE_STEP_M);
  return scanStretches(profileM, { start: 0, end: profileM.length - 1 }, CANDIDATE_GRADE_PCT)
    .flatMap((candidate) => refineCandidate(profileM, candidate))
    .map((stretch) => trimEndStops(stretch, getTimeSec))
    .filter((stretch) => isClimb(profileM, stretch))
    .flatMap((stretch) => {
      const startDistanceM = stretch.start * PROFILE_STEP_M;
      const startIdx = findFloorIndex(distanceM, startDistanceM);
      const endIdx = findArrivalIndex(distanceM, stretch.end * PROFILE_STEP_M);
      if (endIdx <= startIdx) return [];
      const { elapsedSec, avgPowerW } = summarizeRange(startIdx, endIdx);
      const gainM = roundToDecimals(getGainM(profileM, stretch), 1);
      const lengthM = getLengthM(stretch);
      const avgGradePct = roundToDecimals((100 * gainM) / lengthM, 1);
      return {
        startIdx,
        endIdx,
        startDistanceM,
        gainM,
        lengthM,
        avgGradePct,
        climbScore: Math.round(gainM * avgGradePct),
        elapsedSec,
        avgPowerW: avgPowerW && Math.round(avgPowerW),
        vamMPerHour: Math.round((gainM / elapsedSec) * secondsInHour),
      };
    });
}
