/** A fault that outlasts this many samples cannot be told from real data. */
const MAX_OUTLIER_RUN_LENGTH = 30;
/** Faster than any ride, and than a drive that was recorded by accident. */
const MAX_SPEED_M_PER_SEC = 70;
const DISTANCE_TOLERANCE_M = 100;
const MAX_VERTICAL_SPEED_M_PER_SEC = 10;
const ALTITUDE_TOLERANCE_M = 30;

export function isDistanceJump(stepM: number, intervalSec: number): boolean {
  return Math.abs(stepM) > DISTANCE_TOLERANCE_M + MAX_SPEED_M_PER_SEC * intervalSec;
}

export function isAltitudeJump(stepM: number, intervalSec: number): boolean {
  return Math.abs(stepM) > ALTITUDE_TOLERANCE_M + MAX_VERTICAL_SPEED_M_PER_SEC * intervalSec;
}

/** `end` is exclusive. */
interface Run {
  start: number;
  end: number;
}

/** Divides the indexes below `count` into runs. `startsRun` is not called for index 0. */
function findRuns(count: number, startsRun: (index: number) => boolean): Run[] {
  const runs: Run[] = [];
  for (let start = 0, end = 1; end <= count; end++) {
    if (end === count || startsRun(end)) {
      runs.push({ start, end });
      start = end;
    }
  }
  return runs;
}

/** The runs between altitude jumps and gaps of over `maxGapSec`. `altM` must not contain NaN. */
export function findAltitudeRuns(tSec: Float64Array, altM: Float64Array, maxGapSec: number): Run[] {
  return findRuns(tSec.length, (index) => {
    const intervalSec = tSec[index] - tSec[index - 1];
    return intervalSec > maxGapSec || isAltitudeJump(altM[index] - altM[index - 1], intervalSec);
  });
}

export function splitIntoRuns<Item>(
  items: Item[],
  isBreak: (previous: Item, next: Item) => boolean,
): Item[][] {
  return findRuns(items.length, (index) => isBreak(items[index - 1], items[index])).map(
    ({ start, end }) => items.slice(start, end),
  );
}

/** The items of the short runs that impossible jumps separate from the rest. */
export function findOutliers<Item>(
  items: ArrayLike<Item>,
  isJump: (previous: Item, next: Item) => boolean,
): Item[] {
  const runs = findRuns(items.length, (index) => isJump(items[index - 1], items[index])).map(
    ({ start, end }) => ({ start, length: end - start }),
  );
  const maxLength = runs.reduce((length, run) => Math.max(length, run.length), 0);
  return runs
    .filter(({ length }) => length <= MAX_OUTLIER_RUN_LENGTH && length < maxLength)
    .flatMap(({ start, length }) => Array.from({ length }, (_, offset) => items[start + offset]));
}
