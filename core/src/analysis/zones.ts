import { findMaximum } from '../numeric/statistics';
import type { Thresholds } from '../users/user';

/** Pace zones 1 to 4 are slower than these percentages of the threshold pace. */
const PACE_ZONE_BOUNDS_PCT = [129, 114, 106, 99];

/** A slower sample is standing, not a pace. */
const MIN_PACE_SPEED_M_PER_SEC = 0.5;

/** Inclusive, in whole units. Null is an open end. */
export interface ZoneRange {
  min: number | null;
  max: number | null;
}

/** The index of the first bound that `isWithin`, or that of the open zone after the last bound. */
function findZoneIndex(bounds: number[], isWithin: (bound: number) => boolean): number {
  let index = 0;
  while (index < bounds.length && !isWithin(bounds[index])) index++;
  return index;
}

export function getPowerZoneIndex(powerW: number, ftpW: number, boundsPct: number[]): number {
  const ftpPct = Math.round((100 * powerW) / ftpW);
  return findZoneIndex(boundsPct, (boundPct) => ftpPct <= boundPct);
}

export function getHrZoneIndex(hr: number, maxHr: number, boundsPct: number[]): number {
  return findZoneIndex(boundsPct, (boundPct) => 100 * hr < boundPct * maxHr);
}

export function getPaceZoneIndex(paceSecPerKm: number, thresholdPaceSecPerKm: number): number {
  return findZoneIndex(
    PACE_ZONE_BOUNDS_PCT,
    (boundPct) => 100 * Math.round(paceSecPerKm) > boundPct * thresholdPaceSecPerKm,
  );
}

/** `zoneStarts` holds the lowest value of each zone after the first. */
function buildAscendingRanges(zoneStarts: number[]): ZoneRange[] {
  return [null, ...zoneStarts].map((min, index) => ({
    min,
    max: index < zoneStarts.length ? zoneStarts[index] - 1 : null,
  }));
}

export function getPowerZoneRangesW(ftpW: number, boundsPct: number[]): ZoneRange[] {
  return buildAscendingRanges(boundsPct.map((pct) => Math.ceil(((pct + 0.5) * ftpW) / 100)));
}

export function getHrZoneRangesBpm(maxHr: number, boundsPct: number[]): ZoneRange[] {
  return buildAscendingRanges(boundsPct.map((pct) => Math.ceil((pct * maxHr) / 100)));
}

/** Zone 1 is the slowest, so it has no `max`, and zone 5 has no `min`. */
export function getPaceZoneRangesSecPerKm(thresholdPaceSecPerKm: number): ZoneRange[] {
  const zoneStarts = PACE_ZONE_BOUNDS_PCT.map(
    (pct) => Math.floor((pct * thresholdPaceSecPerKm) / 100) + 1,
  );
  return buildAscendingRanges(zoneStarts.reverse()).reverse();
}

/** `values` are whole numbers or NaN, so each distinct value is classified only once. */
function sumZoneDurations(
  values: Float64Array,
  durationsSec: Float64Array,
  bounds: number[],
  getZoneIndex: (value: number) => number,
): number[] {
  const durationSecByValue = new Float64Array(findMaximum(values) + 1);
  for (let index = 0; index < values.length; index++) {
    if (!Number.isNaN(values[index])) durationSecByValue[values[index]] += durationsSec[index];
  }
  const zoneSec = new Array<number>(bounds.length + 1).fill(0);
  durationSecByValue.forEach((durationSec, value) => (zoneSec[getZoneIndex(value)] += durationSec));
  return zoneSec;
}

export function computePowerZoneSec(
  powerW: Float64Array,
  durationsSec: Float64Array,
  { ftpW, powerZoneBoundsPct }: Thresholds,
): number[] | null {
  if (ftpW === null) return null;
  return sumZoneDurations(powerW, durationsSec, powerZoneBoundsPct, (watts) =>
    getPowerZoneIndex(watts, ftpW, powerZoneBoundsPct),
  );
}

export function computeHrZoneSec(
  hr: Float64Array,
  durationsSec: Float64Array,
  { maxHr, hrZoneBoundsPct }: Thresholds,
): number[] | null {
  if (maxHr === null) return null;
  return sumZoneDurations(hr, durationsSec, hrZoneBoundsPct, (bpm) =>
    getHrZoneIndex(bpm, maxHr, hrZoneBoundsPct),
  );
}

export function computePaceZoneSec(
  speedMPerSec: Float64Array,
  durationsSec: Float64Array,
  { thresholdPaceSecPerKm }: Thresholds,
): number[] | null {
  if (thresholdPaceSecPerKm === null) return null;
  const pacesSecPerKm = speedMPerSec.map((speed) =>
    speed >= MIN_PACE_SPEED_M_PER_SEC ? Math.round(1000 / speed) : NaN,
  );
  return sumZoneDurations(pacesSecPerKm, durationsSec, PACE_ZONE_BOUNDS_PCT, (pace) =>
    getPaceZoneIndex(pace, thresholdPaceSecPerKm),
  );
}
