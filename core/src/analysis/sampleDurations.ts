import type { Stream } from '../imports/recording';

/** A power sample stands for the time until the next one only up to this interval. */
const MAX_POWER_HOLD_SEC = 10;

/** The timer time from each sample to the next. The last element is 0. */
export function computeSampleDurationsSec({ tSec, pauses }: Stream): Float64Array {
  const durationsSec = new Float64Array(tSec.length);
  let firstPauseIndex = 0;
  for (let index = 0; index + 1 < tSec.length; index++) {
    const startSec = tSec[index];
    const endSec = tSec[index + 1];
    durationsSec[index] = endSec - startSec;
    for (let pauseIndex = firstPauseIndex; pauseIndex < pauses.length; pauseIndex++) {
      const pause = pauses[pauseIndex];
      if (pause.startSec >= endSec) break;
      if (pause.endSec <= startSec) firstPauseIndex++;
      else
        durationsSec[index] -= Math.min(pause.endSec, endSec) - Math.max(pause.startSec, startSec);
    }
  }
  return durationsSec;
}

function getPowerHoldSec(tSec: Float64Array, index: number): number {
  if (index + 1 >= tSec.length) return 1;
  const intervalSec = tSec[index + 1] - tSec[index];
  return intervalSec <= MAX_POWER_HOLD_SEC ? intervalSec : 1;
}

/** The clock time for which each sample's power holds; 0 without power. */
export function computePowerHoldsSec(tSec: Float64Array, powerW: Float64Array): Uint8Array {
  const holdsSec = new Uint8Array(powerW.length);
  for (let index = 0; index < powerW.length; index++) {
    if (powerW[index] > 0) holdsSec[index] = getPowerHoldSec(tSec, index);
  }
  return holdsSec;
}

/** The part of each sample's timer time for which its power is known. */
export function computePowerDurationsSec(
  tSec: Float64Array,
  durationsSec: Float64Array,
): Float64Array {
  const powerDurationsSec = new Float64Array(durationsSec.length);
  for (let index = 0; index < durationsSec.length; index++) {
    powerDurationsSec[index] = Math.min(durationsSec[index], getPowerHoldSec(tSec, index));
  }
  return powerDurationsSec;
}
