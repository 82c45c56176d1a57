import { AppError } from '@tornante/core/api/AppError';
import type { Bounds, Coordinate } from '@tornante/core/geometry/coordinate';
import { getUserCollectionPath, getUserDocumentPath } from '@tornante/core/paths';
import type { RoundTripRequest } from '@tornante/core/routes/roundTrip';
import type { Route, RoutePlan, RouteRequest } from '@tornante/core/routes/route';
import {
  GET_ROUTING_REGION,
  PLAN_ROUND_TRIP,
  PLAN_ROUTE,
  SAVE_ROUTE,
  type SaveRouteRequest,
} from '@tornante/core/routes/routeCallables';
import { orderBy } from 'firebase/firestore';

import { callFunction } from './callFunction';
import { deleteDocument, fetchDocument, updateDocument } from './documents';
import { watchDocuments, type Observer, type Unsubscribe } from './listeners';

function getRoutePath(uid: string, routeId: string): string {
  return getUserDocumentPath(uid, 'routes', routeId);
}

/** Newest first. */
export function watchRoutes(uid: string, observer: Observer<Route[]>): Unsubscribe {
  const path = getUserCollectionPath(uid, 'routes');
  return watchDocuments(path, [orderBy('updatedAt', 'desc')], observer);
}

export async function fetchRoute(uid: string, routeId: string): Promise<Route> {
  const route = await fetchDocument<Route>(getRoutePath(uid, routeId));
  if (!route) throw new AppError('notFound', `Route ${routeId} does not exist`);
  return route;
}

export function fetchRoutePlan(request: RouteRequest): Promise<RoutePlan> {
  return callFunction(PLAN_ROUTE, request);
}

/** The loop's waypoints, or null if the ways around the start allow none. */
export async function fetchRoundTrip(request: RoundTripRequest): Promise<Coordinate[] | null> {
  return (await callFunction(PLAN_ROUND_TRIP, request)).waypoints;
}

export function fetchRoutingRegion(): Promise<Bounds> {
  return callFunction(GET_ROUTING_REGION, {});
}

export function submitRoute(request: SaveRouteRequest): Promise<Route> {
  return callFunction(SAVE_ROUTE, request);
}

export function updateRouteName(uid: string, routeId: string, name: string): Promise<void> {
  return updateDocument(getRoutePath(uid, routeId), { name });
}

export function deleteRouteDocument(uid: string, routeId: string): Promise<void> {
  return deleteDocument(getRoutePath(uid, routeId));
}
