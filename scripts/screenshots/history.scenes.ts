import type { Page } from 'playwright-core';

import { DEMO_EMAILS } from '../../dev/demo/demoLogins';
import { clickControl, openScreen, openTab, waitForText, type Scene } from './scene';

async function refocusHome(page: Page): Promise<void> {
  await openTab(page, 'Activities');
  await openTab(page, 'Home');
}

export const scenes: Scene[] = [
  {
    name: 'home',
    email: DEMO_EMAILS.rider,
    hasAllStates: true,
    fullHeight: 1720,
    open: ({ page }) => refocusHome(page),
    prepare: ({ page }) => waitForText(page, 'Recent activities'),
  },
  {
    name: 'home-selected-day',
    email: DEMO_EMAILS.rider,
    prepare: ({ page }) => clickControl(page, /^Fitness curve/, 'slider'),
  },
  {
    name: 'home-new-medals',
    email: DEMO_EMAILS.rider,
    prepare: ({ page }) =>
      page
        .getByRole('button', { name: /^1 medal,/ })
        .first()
        .scrollIntoViewIfNeeded(),
  },
  {
    name: 'home-runner',
    email: DEMO_EMAILS.runner,
    fullHeight: 1480,
    prepare: ({ page }) => waitForText(page, 'Recent activities'),
  },
  {
    name: 'home-empty',
    email: DEMO_EMAILS.newcomer,
    prepare: ({ page }) => waitForText(page, /^Link /),
  },
  {
    name: 'power-bests',
    email: DEMO_EMAILS.rider,
    hasAllStates: true,
    fullHeight: 920,
    open: ({ page }) => openScreen(page, 'PowerBests'),
    prepare: ({ page }) => waitForText(page, 'Best efforts'),
  },
  {
    name: 'power-bests-empty',
    email: DEMO_EMAILS.newcomer,
    open: ({ page }) => openScreen(page, 'PowerBests'),
    prepare: ({ page }) => waitForText(page, 'No power bests yet'),
  },
  {
    name: 'medals',
    email: DEMO_EMAILS.rider,
    hasAllStates: true,
    open: ({ page }) => openScreen(page, 'Medals'),
    prepare: ({ page }) => waitForText(page, 'medals earned'),
  },
  {
    name: 'medals-empty',
    email: DEMO_EMAILS.newcomer,
    open: ({ page }) => openScreen(page, 'Medals'),
    prepare: ({ page }) => waitForText(page, 'No medals yet'),
  },
];
