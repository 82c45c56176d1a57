import { isDistanceJump } from '../imports/outliers';
import type { DeviceTotals, Stream } from '../imports/recording';
import type { RangeSummary } from './rangeSummary';

/** A device may start its timer before its first sample, while it waits for a GPS fix. */
const MAX_TIMER_LEAD_SEC = 300;
const MAX_TIMER_RATIO = 2;
const MAX_DISTANCE_RATIO = 2;
const MAX_ASCENT_RATIO = 3;
const ASCENT_TOLERANCE_M = 50;
const MAX_ASCENT_M_PER_SEC = 1;

type Totals = Record<keyof DeviceTotals, number>;

function isWithinRatio(stated: number, computed: number, maxRatio: number): boolean {
  return stated <= computed * maxRatio && computed <= stated * maxRatio;
}

function selectTotal(
  stated: number | null,
  computed: number,
  isPlausible: (stated: number) => boolean,
): number {
  return stated !== null && stated >= 0 && isPlausible(stated) ? stated : computed;
}

/** The device's totals where the samples bear them out, so that they match its display. */
export function selectTotals(stated: DeviceTotals, computed: RangeSummary, stream: Stream): Totals {
  if (stream.tSec.length === 0) {
    return {
      movingSec: stated.movingSec ?? 0,
      distanceM: stated.distanceM ?? 0,
      elevGainM: stated.elevGainM ?? 0,
    };
  }
  const movingSec = selectTotal(
    stated.movingSec,
    computed.movingSec,
    (timerSec) =>
      timerSec * MAX_TIMER_RATIO >= computed.movingSec &&
      timerSec <= computed.elapsedSec + MAX_TIMER_LEAD_SEC,
  );
  const distanceM = selectTotal(stated.distanceM, computed.distanceM, (totalM) =>
    stream.distanceM
      ? isWithinRatio(totalM, computed.distanceM, MAX_DISTANCE_RATIO)
      : !isDistanceJump(totalM, movingSec),
  );
  const elevGainM = selectTotal(stated.elevGainM, computed.elevGainM, (ascentM) =>
    stream.altM
      ? Math.abs(ascentM - computed.elevGainM) <= ASCENT_TOLERANCE_M ||
        isWithinRatio(ascentM, computed.elevGainM, MAX_ASCENT_RATIO)
      : ascentM <= MAX_ASCENT_M_PER_SEC * movingSec,
  );
  return { movingSec, distanceM, elevGainM };
}
