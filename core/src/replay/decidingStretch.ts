import { computeGradePct, getCheckpointDistancesM, type Segment } from '../segments/segment';

const MAX_STRETCH_FRACTION = 0.4;

// A stretch is decisive only if it adds this much beyond its even share of the margin. The
// absolute bound lies above the GPS error of a gap.
const MIN_EXCESS_SEC = 3;
const MIN_EXCESS_FRACTION = 0.15;

export interface DecidingStretch {
  startM: number;
  endM: number;
  /** The time that the reference gained on the rival here; negative if it lost time. */
  gainSec: number;
  gradePct: number | null;
  /** No stretch stands out, so this one is the whole segment. */
  isWholeSegment: boolean;
}

/**
 * Where the margin between two efforts arose: the stretch on which the gap moved furthest toward
 * the faster one, beyond an even spread of the margin. Null if both took the same time.
 * `gapsSec` is the rival's gap at each checkpoint.
 */
export function findDecidingStretch(segment: Segment, gapsSec: number[]): DecidingStretch | null {
  const lastIndex = gapsSec.length - 1;
  const marginSec = gapsSec[lastIndex] - gapsSec[0];
  if (Math.round(marginSec) === 0) return null;

  const maxSpan = Math.ceil(lastIndex * MAX_STRETCH_FRACTION);
  let best = {
    startIndex: 0,
    endIndex: lastIndex,
    excessSec: Math.max(MIN_EXCESS_SEC, MIN_EXCESS_FRACTION * Math.abs(marginSec)),
  };
  for (let startIndex = 0; startIndex < lastIndex; startIndex++) {
    const maxEndIndex = Math.min(lastIndex, startIndex + maxSpan);
    for (let endIndex = startIndex + 1; endIndex <= maxEndIndex; endIndex++) {
      const evenShareSec = (marginSec * (endIndex - startIndex)) / lastIndex;
      const changeSec = gapsSec[endIndex] - gapsSec[startIndex];
      const excessSec = Math.sign(marginSec) * (changeSec - evenShareSec);
      if (excessSec > best.excessSec) best = { startIndex, endIndex, excessSec };
    }
  }

  const distancesM = getCheckpointDistancesM(segment.lengthM);
  const [startM, endM] = [distancesM[best.startIndex], distancesM[best.endIndex]];
  return {
    startM,
    endM,
    gainSec: gapsSec[best.endIndex] - gapsSec[best.startIndex],
    gradePct: computeGradePct(segment, startM, endM),
    isWholeSegment: best.endIndex - best.startIndex === lastIndex,
  };
}
