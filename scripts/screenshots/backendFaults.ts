import type { Route } from 'playwright-core';

import type { SceneContext } from './scene';

/** Firestore answers a path with such an id with INVALID_ARGUMENT. */
export const RESERVED_ID = '__reserved__';
// The URL-encoded start of a path in a read request.
const ANY_PATH = /%2Fdocuments/g;
const NON_PROFILE_PATH = /%2Fdocuments(?!%2Fusers%2F\w+%22%5D)/g;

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

/** Runs `task` while every callable answers 500 and Firestore rejects new reads. */
export function runWithFailingBackend(
  context: SceneContext,
  task: () => Promise<void>,
  { isProfileFailing = false } = {},
): Promise<void> {
  function failRequest(route: Route): Promise<void> {
    const request = route.request();
    if (request.url().startsWith(context.addresses.functionsUrl)) {
      return route.fulfill({ status: 500, json: { error: { status: 'INTERNAL' } } });
    }
    const postData = request
      .postData()
      ?.replaceAll(
        isProfileFailing ? ANY_PATH : NON_PROFILE_PATH,
        `$&%2F${RESERVED_ID}%2F${RESERVED_ID}`,
      );
    return route.continue({ postData });
  }
  return runWithRouteHandler(context, failRequest, task);
}
