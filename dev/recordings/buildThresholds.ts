import {
  DEFAULT_HR_ZONE_BOUNDS_PCT,
  DEFAULT_POWER_ZONE_BOUNDS_PCT,
  type Thresholds,
} from '@tornante/core/users/user';

/** The thresholds of a user who gave only a weight, apart from `overrides`. */
export function buildThresholds(overrides: Partial<Thresholds> = {}): Thresholds {
  return {
    weightKg: 70,
    ftpW: null,
    maxHr: null,
    thresholdPaceSecPerKm: null,
    powerZoneBoundsPct: DEFAULT_POWER_ZONE_BOUNDS_PCT,
    hrZoneBoundsPct: DEFAULT_HR_ZONE_BOUNDS_PCT,
    ...overrides,
  };
}
