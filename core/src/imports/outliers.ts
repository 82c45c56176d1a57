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

/** Splits `items` into runs wherever `isBreak` holds for two neighbors. */
export function splitIntoRuns<Item>(
  items: Item[],
  isBreak: (previous: Item, next: Item) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  let startIndex = 0;
  for (let index = 1; index <= items.length; index++) {
    if (index === items.length || isBreak(items[index - 1], items[index])) {
      runs.push(items.slice(startIndex, index));
      startIndex = index;
    }
  }
  return runs;
}

/** The items of the short runs that impossible jumps separate from the rest. */
export function findOutliers<Item>(
  items: Item[],
  isJump: (previous: Item, next: Item) => boolean,
): Item[] {
  const runs = splitIntoRuns(items, isJump);
  const maxLength = runs.reduce((length, run) => Math.max(length, run.length), 0);
  return runs.filter(({ length }) => length <= MAX_OUTLIER_RUN_LENGTH && length < maxLength).flat();
}
