import type { Sport } from '../users/user';
import { SURFACES, type RoutePlan, type Surface } from './route';

interface SpeedModel {
  flatSpeedKmh: Record<Surface, number>;
  /** The ascent that adds one hour to the flat time. */
  ascentMPerHour: number;
}

const SPEED_MODELS: Record<Sport, SpeedModel> = {
  ride: { flatSpeedKmh: { road: 27, gravel: 20, trail: 13 }, ascentMPerHour: 1200 },
  run: { flatSpeedKmh: { road: 10.5, gravel: 10, trail: 8.5 }, ascentMPerHour: 1200 },
  walk: { flatSpeedKmh: { road: 5, gravel: 4.8, trail: 4.2 }, ascentMPerHour: 600 },
};

/** Moving time at a recreational pace, by Naismith's rule: flat time plus time for the ascent. */
export function estimateDurationSec(
  { surfaceBreakdown, elevGainM }: Pick<RoutePlan, 'surfaceBreakdown' | 'elevGainM'>,
  sport: Sport,
): number {
  const { flatSpeedKmh, ascentMPerHour } = SPEED_MODELS[sport];
  const flatHours = SURFACES.reduce(
    (hours, surface) => hours + surfaceBreakdown[surface] / 1000 / flatSpeedKmh[surface],
    0,
  );
  return Math.round((flatHours + elevGainM / ascentMPerHour) * 3600);
}
