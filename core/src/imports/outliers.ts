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

/** The runs into which `items` divide wherever `isBreak` holds for two neighbors. */
export function findRuns<Item>(
  items: ArrayLike<Item>,
  isBreak: (previous: Item, next: Item) => boolean,
): Run[] {
  const runs: Run[] = [];
  for (let start = 0, end = 1; end <= items.length; end++) {
    if (end === items.length || isBreak(items[end - 1], items[end])) {
      runs.push({ start, end });
      start = end;
    }
  }
  return runs;
}

export function splitIntoRuns<Item>(
  items: Item[],
  isBreak: (previous: Item, next: Item) => boolean,
): Item[][] {
  return findRuns(items, isBreak).map(({ start, end }) => items.slice(start, end));
}

/** The items of the short runs that impossible jumps separate from the rest. */
export function findOutliers<Item>(
  items: ArrayLike<Item>,
  isJump: (previous: Item, next: Item) => boolean,
): Item[] {
  const runs = findRuns(items, isJump).map(({ start, end }) => ({ start, length: end - start }));
  const maxLength = runs.reduce((length, run) => Math.max(length, run.length), 0);
  return runs
    .filter(({ length }) => length <= MAX_OUTLIER_RUN_LENGTH && length < maxLength)
    .flatMap(({ start, length }) => Array.from({ length }, (_, offset) => items[start + offset]));
}
