import { z } from 'zod';

import { coordinateSchema } from '../api/fieldSchemas';
import type { Sport } from '../users/user';
import { routeRequestSchema } from './route';

const MIN_ROUND_TRIP_DISTANCE_M = 1000;
/** Half of `MAX_ROUTE_DISTANCE_M`, as the nearest loop can be much longer than requested. */
export const MAX_ROUND_TRIP_DISTANCE_M: Record<Sport, number> = {
  ride: 250_000,
  run: 50_000,
  walk: 50_000,
};

export const ROUND_TRIP_DIRECTIONS = ['any', 'north', 'east', 'south', 'west'] as const;
export type RoundTripDirection = (typeof ROUND_TRIP_DIRECTIONS)[number];

export const roundTripRequestSchema = routeRequestSchema
  .omit({ waypoints: true })
  .extend({
    start: coordinateSchema,
    distanceM: z.number().min(MIN_ROUND_TRIP_DISTANCE_M),
    /** Where the loop lies, seen from `start`. */
    direction: z.enum(ROUND_TRIP_DIRECTIONS),
  })
  .refine(({ distanceM, sport }) => distanceM <= MAX_ROUND_TRIP_DISTANCE_M[sport], {
    path: ['distanceM'],
    message: 'distanceM exceeds MAX_ROUND_TRIP_DISTANCE_M for this sport',
  });
export type RoundTripRequest = z.infer<typeof roundTripRequestSchema>;
