import { buildCourseFile, type CourseFormat } from '@tornante/core/routes/export/courseFile';
import { summarizeRoute, type Route, type RouteSummary } from '@tornante/core/routes/route';
import type { SaveRouteRequest } from '@tornante/core/routes/routeCallables';

import { getAdapters } from '../adapters/adapters';
import { mapObserver } from '../services/listeners';
import {
  deleteRouteDocument,
  fetchRoute,
  submitRoute,
  updateRouteName,
  watchRoutes,
} from '../services/routeService';
import { getUid } from './accountStore';
import { createLiveResourceStore, createResourceStore } from './resources/resourceStore';

/** By route id. Each route has a cache entry of its own, as all of them could outgrow one. */
export const routeStore = createResourceStore<Route, string>({
  name: 'route',
  retention: 'pinned',
  load: fetchRoute,
});

export const routeListStore = createLiveResourceStore<RouteSummary[]>({
  name: 'routeList',
  retention: 'pinned',
  subscribe: (uid, _key, observer) =>
    watchRoutes(
      uid,
      mapObserver(observer, (routes) => {
        cacheChangedRoutes(routes);
        return routes.map(summarizeRoute);
      }),
    ),
});

/** Keeps every listed route on the device, so that it exports offline without having been opened. */
function cacheChangedRoutes(routes: Route[]): void {
  const knownRoutes = new Map(routeListStore.getData()?.map((summary) => [summary.id, summary]));
  for (const route of routes) {
    const known = knownRoutes.get(route.id);
    if (known?.updatedAt !== route.updatedAt || known.name !== route.name) {
      routeStore.setData(route.id, route);
    }
    knownRoutes.delete(route.id);
  }
  for (const deletedId of knownRoutes.keys()) routeStore.removeData(deletedId);
}

/** Applies a write to the cached list, whose listener is detached while another screen has focus. */
function updateList(update: (summaries: RouteSummary[]) => RouteSummary[]): void {
  const summaries = routeListStore.getData();
  if (summaries) routeListStore.setData(undefined, update(summaries));
}

export async function saveRoute(request: SaveRouteRequest): Promise<void> {
  const route = await submitRoute(request);
  routeStore.setData(route.id, route);
  updateList((summaries) => [
    summarizeRoute(route),
    ...summaries.filter(({ id }) => id !== route.id),
  ]);
}

export async function renameRoute(route: Route, name: string): Promise<void> {
  await updateRouteName(getUid(), route.id, name);
  routeStore.setData(route.id, { ...route, name });
  updateList((summaries) =>
    summaries.map((summary) => (summary.id === route.id ? { ...summary, name } : summary)),
  );
}

export async function deleteRoute(routeId: string): Promise<void> {
  await deleteRouteDocument(getUid(), routeId);
  routeStore.removeData(routeId);
  updateList((summaries) => summaries.filter(({ id }) => id !== routeId));
}

export async function exportRoute(route: Route, format: CourseFormat): Promise<void> {
  await getAdapters().fileSharing.shareFile(buildCourseFile(route, format));
}
