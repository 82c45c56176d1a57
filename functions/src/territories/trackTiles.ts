import { computeDistanceM } from '@tornante/core/geometry/coordinate';
import type { TrackPoint } from '@tornante/core/geometry/track';
import { TILE_RESOLUTION } from '@tornante/core/territories/territory';
import type { ActivityPasses } from '@tornante/core/territories/tileHolders';
import { latLngToCell } from 'h3-js';

/** Two fixes that are further apart than either limit enclose a GPS gap. */
const MAX_SEGMENT_LENGTH_M = 500;
const MAX_SEGMENT_DURATION_SEC = 60;

const SAMPLE_SPACING_M = 20;

/** The tiles along `pieces`, in order of first entry. `startSec` is the activity's first `tSec`. */
export function findCrossedTiles(
  pieces: TrackPoint[][],
  startSec: number,
): Omit<ActivityPasses, 'startAt'> {
  const entrySecByHexId = new Map<string, number>();
  for (const piece of pieces) {
    for (let index = 1; index < piece.length; index++) {
      const [from, to] = [piece[index - 1], piece[index]];
      const lengthM = computeDistanceM(from, to);
      if (lengthM > MAX_SEGMENT_LENGTH_M || to.tSec - from.tSec > MAX_SEGMENT_DURATION_SEC) {
        continue;
      }
      // The short way round, for a segment that crosses the antimeridian.
      const lngDelta = ((to.lng - from.lng + 540) % 360) - 180;
      const stepCount = Math.max(1, Math.ceil(lengthM / SAMPLE_SPACING_M));
      for (let step = 1; step <= stepCount; step++) {
        const fraction = step / stepCount;
        const lat = from.lat + (to.lat - from.lat) * fraction;
        const hexId = latLngToCell(lat, from.lng + lngDelta * fraction, TILE_RESOLUTION);
        if (!entrySecByHexId.has(hexId)) entrySecByHexId.set(hexId, to.tSec - startSec);
      }
    }
  }
  return { hexIds: [...entrySecByHexId.keys()], entrySec: [...entrySecByHexId.values()] };
}
