import path from 'node:path';

import type { Page } from 'playwright-core';

import { LOCAL_PASSWORD } from '../../dev/backend/localUser';
import { PHONE_VIEWPORT } from '../browser/chromium';
import { PROJECT_DIRECTORY } from '../functionsBundle';
import { runWithFailingBackend, runWithStalledBackend } from './backendFaults';
import type { Scene, SceneContext } from './scene';
import { runWithTextScale } from './textScale';

export const SCREENSHOT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'artifacts/screenshots');
const SMALL_VIEWPORT = { width: 320, height: 640 };
const LARGE_TEXT_SCALE = 1.3;
const ANIMATION_DURATION_MS = 400;
const ERROR_RESPONSE_DURATION_MS = 1000;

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
  // In a browser, the navigator would reopen the invite link that the last scene left in the URL.
  await page.evaluate(() => history.replaceState(null, '', '/'));
  await page.evaluate((login) => window.previewControls.signIn(login.email, login.password), {
    email,
    password: LOCAL_PASSWORD,
  });
  await page.waitForFunction(() => window.previewControls.isNavigationReady());
}

async function openWithoutData(scene: Scene, context: SceneContext): Promise<void> {
  await context.page.evaluate(() => window.previewControls.forgetData());
  await scene.open?.(context);
}

async function captureServerError(scene: Scene, context: SceneContext): Promise<void> {
  await runWithFailingBackend(context, async () => {
    await openWithoutData(scene, context);
    await context.page.waitForTimeout(ERROR_RESPONSE_DURATION_MS);
    await saveBothThemes(context.page, `${scene.name}-error`);
  });
}

async function captureLoadingAndUncached(scene: Scene, context: SceneContext): Promise<void> {
  const { page } = context;
  await runWithStalledBackend(context, async () => {
    await openWithoutData(scene, context);
    await saveBothThemes(page, `${scene.name}-loading`);
    await setConnected(page, false);
    await saveBothThemes(page, `${scene.name}-offline-uncached`);
  });
  await setConnected(page, true);
}

async function captureSizes({ name, fullHeight }: Scene, page: Page): Promise<void> {
  if (fullHeight) {
    await page.setViewportSize({ ...PHONE_VIEWPORT, height: fullHeight });
    await saveBothThemes(page, `${name}-tall`);
  }
  await runWithTextScale(page, LARGE_TEXT_SCALE, () =>
    saveScreenshot(page, `${name}-large-text`, 'dark'),
  );
  await page.setViewportSize({ ...SMALL_VIEWPORT, height: fullHeight ?? SMALL_VIEWPORT.height });
  await saveScreenshot(page, `${name}-320`, 'light');
  await page.setViewportSize(PHONE_VIEWPORT);
}

export async function captureScene(scene: Scene, context: SceneContext): Promise<void> {
  const { page } = context;
  await resetApp(page, scene.email);
  if (scene.hasAllStates) {
    await captureServerError(scene, context);
    await resetApp(page, scene.email);
    await captureLoadingAndUncached(scene, context);
  } else {
    await scene.open?.(context);
  }
  await scene.prepare(context);
  await saveBothThemes(page, scene.name);
  await captureSizes(scene, page);
  if (scene.hasAllStates) {
    await setConnected(page, false);
    await saveBothThemes(page, `${scene.name}-offline`);
  }
}
