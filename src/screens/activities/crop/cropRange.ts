import { MIN_CROP_DURATION_SEC } from '@tornante/core/history/activityCallables';
import type { TimeRange } from '@tornante/core/imports/recording';

export const CROP_EDGES = ['startSec', 'endSec'] as const;
export type CropEdge = (typeof CROP_EDGES)[number];

export function isSameRange(first: TimeRange, second: TimeRange): boolean {
  return first.startSec === second.startSec && first.endSec === second.endSec;
}

/** Moves one edge to the nearest whole second that leaves a valid crop within `durationSec`. */
export function moveCropEdge(
  range: TimeRange,
  edge: CropEdge,
  targetSec: number,
  durationSec: number,
): TimeRange {
  const [minSec, maxSec] =
    edge === 'startSec'
      ? [0, range.endSec - MIN_CROP_DURATION_SEC]
      : [range.startSec + MIN_CROP_DURATION_SEC, durationSec];
  return { ...range, [edge]: Math.max(minSec, Math.min(maxSec, Math.round(targetSec))) };
}
