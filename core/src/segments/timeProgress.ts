import { END_TOLERANCE_M, type ProgressSample } from './followSegment';

/** The stretch whose speed extrapolates a crossing that did not happen on the move. */
const SPEED_BASELINE_M = 30;
/** A crossing counts if the last metres took at most this many times the extrapolated duration. */
const MAX_SLOWDOWN_FACTOR = 2;
/** A line inside a longer gap between two fixes cannot be timed. */
const MAX_CROSSING_GAP_M = 250;

/** When the samples first reach `progressM`, interpolated; null if they never do. */
function findArrivalSec(samples: ProgressSample[], progressM: number): number | null {
  const index = samples.findIndex((sample) => sample.progressM >= progressM);
  if (index <= 0) return index === 0 ? samples[0].tSec : null;
  const [before, after] = [samples[index - 1], samples[index]];
  const fraction = (progressM - before.progressM) / (after.progressM - before.progressM);
  return before.tSec + fraction * (after.tSec - before.tSec);
}

/**
 * When the samples cross the line at `lineM`. A rider who stops or turns within the tolerance
 * before the line, as many do at a summit, is timed as if they had kept their speed.
 */
function findCrossingSec(samples: ProgressSample[], lineM: number): number | null {
  const index = samples.findIndex(({ progressM }) => progressM >= lineM - END_TOLERANCE_M);
  if (index < 1 || samples[index].progressM - samples[index - 1].progressM > MAX_CROSSING_GAP_M) {
    return null;
  }
  const approachSec = findArrivalSec(samples, lineM - END_TOLERANCE_M);
  const baselineSec = findArrivalSec(samples, lineM - END_TOLERANCE_M - SPEED_BASELINE_M);
  if (approachSec === null || baselineSec === null) return null;
  const remainingSec = ((approachSec - baselineSec) * END_TOLERANCE_M) / SPEED_BASELINE_M;
  const crossingSec = findArrivalSec(samples, lineM) ?? Infinity;
  return crossingSec - approachSec <= MAX_SLOWDOWN_FACTOR * remainingSec
    ? crossingSec
    : approachSec + remainingSec;
}

/** The start is the finish of the same samples played backwards. */
function findStartSec(samples: ProgressSample[]): number | null {
  const mirroredSamples = samples
    .map(({ tSec, progressM }) => ({ tSec: -tSec, progressM: -progressM }))
    .reverse();
  const mirroredSec = findCrossingSec(mirroredSamples, 0);
  return mirroredSec === null ? null : -mirroredSec;
}

/** The `tSec` at each checkpoint, or null unless the samples run from the start to the finish. */
export function timeCheckpoints(
  samples: ProgressSample[],
  checkpointDistancesM: number[],
): number[] | null {
  const lastIndex = checkpointDistancesM.length - 1;
  const finishSec = findCrossingSec(samples, checkpointDistancesM[lastIndex]);
  if (finishSec === null) return null;
  const startSec = findStartSec(samples);
  if (startSec === null || startSec >= finishSec) return null;

  const effortSamples = [
    { tSec: startSec, progressM: 0 },
    ...samples.filter(({ tSec }) => tSec > startSec && tSec < finishSec),
    { tSec: finishSec, progressM: checkpointDistancesM[lastIndex] },
  ];
  return checkpointDistancesM.map((distanceM, index) =>
    index === lastIndex ? finishSec : (findArrivalSec(effortSamples, distanceM) ?? finishSec),
  );
}
