import path from 'node:path';

import type { Page, Route } from 'playwright-core';

import { LOCAL_PASSWORD } from '../../dev/backend/localUser';
import { PHONE_VIEWPORT } from '../browser/chromium';
import { PROJECT_DIRECTORY } from '../functionsBundle';
import type { Scene, SceneContext } from './scene';

export const SCREENSHOT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'artifacts/screenshots');
const SMALL_VIEWPORT = { width: 320, height: 640 };
const ANIMATION_DURATION_MS = 400;

async function saveScreenshot(
  page: Page,
  name: string,
  colorScheme: 'light' | 'dark',
): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, `${name}-${colorScheme}.png`) });
}

async function saveBothThemes(page: Page, name: string): Promise<void> {
  await saveScreenshot(page, name, 'light');
  await saveScreenshot(page, name, 'dark');
}

function setConnected(page: Page, isConnected: boolean): Promise<void> {
  return page.evaluate((value) => window.previewControls.setDeviceConnected(value), isConnected);
}

/** Signing out and in again resets the navigation, the stores and the offline cache. */
async function resetApp(page: Page, email: string | null): Promise<void> {
  await page.setViewportSize(PHONE_VIEWPORT);
  await setConnected(page, true);
  await page.evaluate(() => window.previewControls.signOut());
  if (email === null) return;
  await page.waitForFunction(() => !window.previewControls.isNavigationReady());
  await page.evaluate((login) => window.previewControls.signIn(login.email, login.password), {
    email,
    password: LOCAL_PASSWORD,
  });
  await page.waitForFunction(() => window.previewControls.isNavigationReady());
}

/** Holds back every request to the backend until the returned function is called. */
async function holdRequests({ page, addresses }: SceneContext): Promise<() => Promise<void>> {
  const { firestore, functions } = addresses.ports;
  const heldRoutes: Route[] = [];
  const urlPattern = new RegExp(`:(${firestore}|${functions})/`);
  let isHolding = true;
  await page.route(urlPattern, (route) =>
    isHolding ? void heldRoutes.push(route) : route.continue(),
  );
  return async () => {
    isHolding = false;
    // The page has already cancelled some of them.
    await Promise.allSettled(heldRoutes.map((route) => route.continue()));
    await page.unroute(urlPattern);
  };
}

async function captureLoadingAndError(scene: Scene, context: SceneContext): Promise<void> {
  const { page } = context;
  const releaseRequests = await holdRequests(context);
  try {
    await page.evaluate(() => window.previewControls.forgetData());
    await scene.open?.(context);
    await saveBothThemes(page, `${scene.name}-loading`);
    await setConnected(page, false);
    await saveBothThemes(page, `${scene.name}-error`);
  } finally {
    await releaseRequests();
  }
  await setConnected(page, true);
}

export async function captureScene(scene: Scene, context: SceneContext): Promise<void> {
  const { page } = context;
  await resetApp(page, scene.email);
  if (scene.hasAllStates) await captureLoadingAndError(scene, context);
  else await scene.open?.(context);
  await scene.prepare(context);
  await saveBothThemes(page, scene.name);

  if (scene.fullHeight) {
    await page.setViewportSize({ ...PHONE_VIEWPORT, height: scene.fullHeight });
    await saveBothThemes(page, `${scene.name}-tall`);
  }
  if (scene.hasAllStates) {
    await page.setViewportSize(SMALL_VIEWPORT);
    await saveScreenshot(page, `${scene.name}-320`, 'light');
    await page.setViewportSize(PHONE_VIEWPORT);
    await setConnected(page, false);
    await saveBothThemes(page, `${scene.name}-offline`);
  }
}
