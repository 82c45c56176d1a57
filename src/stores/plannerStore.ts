import type { Bounds, Coordinate } from '@tornante/core/geometry/coordinate';
import type { RoutePlan, RouteRequest } from '@tornante/core/routes/route';

import { getAdapters } from '../adapters/adapters';
import { readCacheEntry, writeCacheEntry } from '../services/offlineCache';
import { fetchRoutePlan, fetchRoutingRegion } from '../services/routeService';
import { getUid } from './accountStore';
import { reportIfUnexpected } from './crashReporting';
import { requireOnline } from './networkStore';

export { fetchRoundTrip } from '../services/routeService';

const LAST_REGION_CACHE_KEY = 'lastMapRegion';

export async function planRoute(request: RouteRequest): Promise<RoutePlan> {
  requireOnline();
  return fetchRoutePlan(request);
}

export async function loadCoveredRegion(): Promise<Bounds> {
  requireOnline();
  return fetchRoutingRegion();
}

/** The region that the planner last showed or, the first time, the one that routing covers. */
export async function loadOpeningRegion(): Promise<Bounds> {
  return (await readCacheEntry<Bounds>(getUid(), LAST_REGION_CACHE_KEY)) ?? loadCoveredRegion();
}

export function storeLastRegion(region: Bounds): void {
  writeCacheEntry(getUid(), LAST_REGION_CACHE_KEY, region, 'pinned').catch(reportIfUnexpected);
}

/** Null if the user has denied location. */
export function locateUser(): Promise<Coordinate | null> {
  return getAdapters().location.getCurrentCoordinate();
}
