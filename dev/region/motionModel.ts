import type { WayKind } from './regionLayout';

const GRAVITY_MPS2 = 9.81;
const AIR_DENSITY_KG_M3 = 1.18;
const DRAG_AREA_M2 = 0.34;
const BICYCLE_WEIGHT_KG = 9;
const MIN_RIDE_SPEED_MPS = 1.5;
const MAX_LATERAL_ACCELERATION_MPS2 = 3.5;
const MAX_RIDE_SPEED_MPS = 19;

const ROLLING_RESISTANCE: Record<WayKind, number> = { road: 0.005, gravel: 0.011, trail: 0.02 };

export interface RideConditions {
  powerW: number;
  /** Rise over run. */
  slope: number;
  weightKg: number;
  kind: WayKind;
  turnRadiusM: number;
}

/** The speed one second later, from the balance of power, gravity, rolling resistance and drag. */
export function advanceRideSpeedMps(speedMps: number, conditions: RideConditions): number {
  const { powerW, slope, weightKg, kind, turnRadiusM } = conditions;
  const massKg = weightKg + BICYCLE_WEIGHT_KG;
  const resistanceN =
    massKg * GRAVITY_MPS2 * (slope + ROLLING_RESISTANCE[kind]) +
    0.5 * AIR_DENSITY_KG_M3 * DRAG_AREA_M2 * speedMps ** 2;
  const squaredSpeed = speedMps ** 2 + (2 * (powerW - resistanceN * speedMps)) / massKg;
  return Math.min(
    Math.sqrt(Math.max(MIN_RIDE_SPEED_MPS ** 2, squaredSpeed)),
    Math.sqrt(MAX_LATERAL_ACCELERATION_MPS2 * turnRadiusM),
    MAX_RIDE_SPEED_MPS,
  );
}

/** Pace slows by about 3.5% per percent of climb, and gains half of that downhill. */
export function computeFootSpeedMps(flatSpeedMps: number, slope: number): number {
  return flatSpeedMps / (1 + (slope > 0 ? 3.5 * slope : Math.max(-0.12, 1.75 * slope)));
}

/** The heart rate one second later. It lags `effort`, the fraction of threshold. */
export function advanceHeartRate(hr: number, effort: number, maxHr: number): number {
  const targetHr = maxHr * Math.min(0.99, 0.45 + 0.45 * effort);
  return hr + (targetHr - hr) / (targetHr > hr ? 28 : 50);
}
