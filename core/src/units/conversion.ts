import type { UnitSystem } from '../users/user';

const METERS_PER_KILOMETER = 1000;
const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;
const KILOGRAMS_PER_POUND = 0.45359237;

export const UNIT_LABELS = {
  metric: { distance: 'km', height: 'm', weight: 'kg', speed: 'km/h', pace: '/km' },
  imperial: { distance: 'mi', height: 'ft', weight: 'lb', speed: 'mph', pace: '/mi' },
} as const;

/** The length of a kilometre or a mile, which is also the length of a split. */
export function getDistanceUnitM(units: UnitSystem): number {
  return units === 'metric' ? METERS_PER_KILOMETER : METERS_PER_MILE;
}

export function toDisplayDistance(distanceM: number, units: UnitSystem): number {
  return distanceM / getDistanceUnitM(units);
}

export function toDisplayHeight(heightM: number, units: UnitSystem): number {
  return units === 'metric' ? heightM : heightM / METERS_PER_FOOT;
}

export function toDisplaySpeed(speedMps: number, units: UnitSystem): number {
  return toDisplayDistance(speedMps * 3600, units);
}

export function toDisplayWeight(weightKg: number, units: UnitSystem): number {
  return units === 'metric' ? weightKg : weightKg / KILOGRAMS_PER_POUND;
}

export function toWeightKg(displayWeight: number, units: UnitSystem): number {
  return units === 'metric' ? displayWeight : displayWeight * KILOGRAMS_PER_POUND;
}

/** Seconds per kilometre or per mile. */
export function toDisplayPace(paceSecPerKm: number, units: UnitSystem): number {
  return (paceSecPerKm * getDistanceUnitM(units)) / METERS_PER_KILOMETER;
}

export function toPaceSecPerKm(displayPaceSec: number, units: UnitSystem): number {
  return (displayPaceSec * METERS_PER_KILOMETER) / getDistanceUnitM(units);
}

/** Infinity for a speed of zero. */
export function convertSpeedToPace(speedMps: number): number {
  return METERS_PER_KILOMETER / speedMps;
}
