import { roundToDecimals } from '../numeric/statistics';
import type { UnitSystem } from '../users/user';
import {
  convertSpeedToPace,
  toDisplayDistance,
  toDisplayHeight,
  toDisplayPace,
  toDisplaySpeed,
  toDisplayWeight,
  UNIT_LABELS,
} from './conversion';
import { formatClock, formatNumber } from './numberFormat';

/** Slower than this is standing still, which has no pace. */
const MAX_PACE_SEC_PER_KM = 3600;

/** A formatted value. `text` joins the parts; a stat block sets them in different sizes. */
export interface Quantity {
  value: string;
  unit: string;
  text: string;
}

export interface UnitFormatters {
  /** Kilometres or miles. By default two decimals below 10, one below 1,000, and none above. */
  formatDistance: (distanceM: number, fractionDigits?: number) => Quantity;
  /** Like `formatDistance`, but in metres or feet for a short length. */
  formatLength: (lengthM: number) => Quantity;
  formatHeight: (heightM: number) => Quantity;
  formatWeight: (weightKg: number) => Quantity;
  formatSpeed: (speedMps: number) => Quantity;
  formatPace: (paceSecPerKm: number) => Quantity;
  formatSpeedAsPace: (speedMps: number) => Quantity;
}

export function createQuantity(value: string, unit: string): Quantity {
  return { value, unit, text: `${value} ${unit}` };
}

export function formatPower(powerW: number | null): Quantity {
  return createQuantity(formatNumber(powerW), 'W');
}

export function formatHeartRate(heartRateBpm: number | null): Quantity {
  return createQuantity(formatNumber(heartRateBpm), 'bpm');
}

export function formatGrade(gradePct: number): string {
  return `${formatNumber(gradePct, 1)}%`;
}

function getDistanceFractionDigits(distance: number): number {
  if (distance === 0 || roundToDecimals(distance, 1) >= 1000) return 0;
  return roundToDecimals(distance, 2) < 10 ? 2 : 1;
}

export function createUnitFormatters(units: UnitSystem): UnitFormatters {
  const labels = UNIT_LABELS[units];
  const maxShortLengthM = units === 'metric' ? 999 : 300;

  function formatDistance(distanceM: number, fractionDigits?: number): Quantity {
    const distance = toDisplayDistance(distanceM, units);
    const value = formatNumber(distance, fractionDigits ?? getDistanceFractionDigits(distance));
    return createQuantity(value, labels.distance);
  }

  function formatHeight(heightM: number): Quantity {
    return createQuantity(formatNumber(toDisplayHeight(heightM, units)), labels.height);
  }

  function formatPace(paceSecPerKm: number): Quantity {
    const isMoving = paceSecPerKm <= MAX_PACE_SEC_PER_KM;
    const value = formatClock(isMoving ? toDisplayPace(paceSecPerKm, units) : null);
    return createQuantity(value, labels.pace);
  }

  return {
    formatDistance,
    formatHeight,
    formatPace,
    formatLength: (lengthM) =>
      lengthM <= maxShortLengthM ? formatHeight(lengthM) : formatDistance(lengthM, 1),
    formatWeight: (weightKg) =>
      createQuantity(formatNumber(toDisplayWeight(weightKg, units), 1), labels.weight),
    formatSpeed: (speedMps) =>
      createQuantity(formatNumber(toDisplaySpeed(speedMps, units), 1), labels.speed),
    formatSpeedAsPace: (speedMps) => formatPace(convertSpeedToPace(speedMps)),
  };
}
