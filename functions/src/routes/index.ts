import {
  GET_ROUTING_REGION,
  PLAN_ROUND_TRIP,
  PLAN_ROUTE,
  SAVE_ROUTE,
} from '@tornante/core/routes/routeCallables';
import type { CallableOptions } from 'firebase-functions/https';

import { createAuthenticatedCallable, createUserCallable } from '../common/callables';
import { getDeployedEngine, readDeployedBounds } from './deployedEngine';
import { createInstanceRateLimiter } from './instanceRateLimit';
import { findRoundTrip } from './planning/roundTrip';
import { computeRoutePlan } from './planning/routePlan';
import { storeRoute } from './routeStorage';

const ENGINE_OPTIONS: CallableOptions = { memory: '2GiB', concurrency: 8, maxInstances: 10 };

const consumePlanRateLimit = createInstanceRateLimiter({ maxCallCount: 120, windowSec: 60 });

// The planner calls this on every tap, so it reads nothing from Firestore.
export const planRoute = createAuthenticatedCallable(
  PLAN_ROUTE,
  ENGINE_OPTIONS,
  async (uid, request) => {
    consumePlanRateLimit(uid, Date.now());
    return computeRoutePlan(await getDeployedEngine(), request);
  },
);

export const planRoundTrip = createUserCallable(
  PLAN_ROUND_TRIP,
  { ...ENGINE_OPTIONS, rateLimit: { maxCallCount: 60, windowSec: 3600 } },
  async (_user, request) => ({
    waypoints: await findRoundTrip(await getDeployedEngine(), request),
  }),
);

export const saveRoute = createUserCallable(
  SAVE_ROUTE,
  { ...ENGINE_OPTIONS, rateLimit: { maxCallCount: 120, windowSec: 3600 } },
  async (user, request) =>
    storeRoute(user, request, await computeRoutePlan(await getDeployedEngine(), request)),
);

export const getRoutingRegion = createAuthenticatedCallable(
  GET_ROUTING_REGION,
  {},
  readDeployedBounds,
);
