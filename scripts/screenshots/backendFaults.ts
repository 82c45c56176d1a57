import type { Route } from 'playwright-core';

import type { SceneContext } from './scene';

/** Firestore answers a path with such an id with INVALID_ARGUMENT. */
export const RESERVED_ID = '__reserved__';

async function runWithRouteHandler(
  { page, addresses }: SceneContext,
  handleRoute: (route: Route) => unknown,
  task: () => Promise<void>,
): Promise<void> {
  const { firestore, functions } = addresses.ports;
  const urlPattern = new RegExp(`:(${firestore}|${functions})/`);
  await page.route(urlPattern, handleRoute);
  try {
    await task();
  } finally {
    await page.unroute(urlPattern);
  }
}

/** Runs `task` while no request to the backend is answered. */
export async function runWithStalledBackend(
  context: SceneContext,
  task: () => Promise<void>,
): Promise<void> {
  const heldRoutes: Route[] = [];
  let isHolding = true;
  await runWithRouteHandler(
    context,
    (route) => (isHolding ? heldRoutes.push(route) : route.continue()),
    () =>
      task().finally(() => {
        isHolding = false;
        // The page has already cancelled some of them.
        return Promise.allSettled(heldRoutes.map((route) => route.continue()));
      }),
  );
}

/** Runs `task` while every callable answers 500 and Firestore rejects every new read. */
export function runWithFailingBackend(
  context: SceneContext,
  task: () => Promise<void>,
): Promise<void> {
  function failRequest(route: Route): Promise<void> {
    const request = route.request();
    if (request.url().startsWith(context.addresses.functionsUrl)) {
      return route.fulfill({ status: 500, json: { error: { status: 'INTERNAL' } } });
    }
    const invalidRoot = `/documents/${RESERVED_ID}/${RESERVED_ID}`;
    const postData = request
      .postData()
      ?.replaceAll(encodeURIComponent('/documents'), encodeURIComponent(invalidRoot));
    return route.continue({ postData });
  }
  return runWithRouteHandler(context, failRequest, task);
}
