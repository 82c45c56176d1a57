import { z } from 'zod';

import { defineCallable } from '../api/callableContract';
import { documentIdSchema } from '../api/fieldSchemas';
import type { Bounds, Coordinate } from '../geometry/coordinate';
import { roundTripRequestSchema } from './roundTrip';
import { routeNameSchema, routeRequestSchema, type Route, type RoutePlan } from './route';

export const PLAN_ROUTE = defineCallable<RoutePlan>()('planRoute', routeRequestSchema, 30);

/** Proposes waypoints for `PLAN_ROUTE`. They are null if no loop comes near the distance. */
export const PLAN_ROUND_TRIP = defineCallable<{ waypoints: Coordinate[] | null }>()(
  'planRoundTrip',
  roundTripRequestSchema,
);

export const saveRouteRequestSchema = routeRequestSchema.extend({
  /** Chosen by the client, so that a repeated request replaces the route instead of adding one. */
  routeId: documentIdSchema,
  name: routeNameSchema,
});
export type SaveRouteRequest = z.infer<typeof saveRouteRequestSchema>;

/** Plans the route again on the server and stores it, as a new route or over an existing one. */
export const SAVE_ROUTE = defineCallable<Route>()('saveRoute', saveRouteRequestSchema);

/** The bounds of the roads that the deployed tiles cover. */
export const GET_ROUTING_REGION = defineCallable<Bounds>()('getRoutingRegion', z.object({}));
