import type { Page } from 'playwright-core';

import type { LocalAddresses } from '../../dev/backend/localAddresses';
import type { DemoData } from '../../dev/demo/seedDemoData';

export interface SceneContext {
  page: Page;
  demo: DemoData;
  addresses: LocalAddresses;
}

/**
 * One screen in one state, captured light, dark, 320 wide and with large text. A `*.scenes.ts` file
 * in this directory exports `scenes: Scene[]`.
 */
export interface Scene {
  /** The prefix of the image files, such as `routes-empty`. */
  name: string;
  /** The demo account's e-mail address; null starts at Sign-in. */
  email: string | null;
  /** Goes from Home to the screen. It must not wait for the screen's data. */
  open?(context: SceneContext): Promise<unknown>;
  /** Waits for the content, and performs any further steps such as opening a sheet. */
  prepare(context: SceneContext): Promise<unknown>;
  /** Also captures the screen while loading, after a server error, and offline. */
  hasAllStates?: boolean;
  /** Also captures the screen on a page of this height, to show what lies below the fold. */
  fullHeight?: number;
}

export function openScreen(page: Page, name: string, params?: object): Promise<void> {
  return page.evaluate((route) => window.previewControls.navigate(route.name, route.params), {
    name,
    params,
  });
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).last().click();
}

/** Screens below the current one stay in the page, so only visible text counts. */
export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

export function clickControl(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
): Promise<void> {
  return page.getByRole(role, { name }).filter({ visible: true }).first().click();
}
