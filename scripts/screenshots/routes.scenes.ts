import type { Page } from 'playwright-core';

import { DEMO_EMAILS } from '../../dev/demo/demoLogins';
import { clickControl, openScreen, openTab, waitForText, type Scene } from './scene';

const SAVED_ROUTE = { routeId: 'pass-loop' };

/** Positions on the preview's map as it opens, each near a road. */
const MAP_POSITIONS = {
  start: { x: 105, y: 320 },
  middle: { x: 280, y: 400 },
  end: { x: 215, y: 190 },
  lake: { x: 110, y: 480 },
};

async function tapMap(page: Page, ...names: (keyof typeof MAP_POSITIONS)[]): Promise<void> {
  await waitForText(page, 'Tap the map to set your start');
  const map = page.getByLabel('Map. Tap to add a point.').locator('svg').first();
  for (const name of names) await map.click({ position: MAP_POSITIONS[name], force: true });
}

async function planRoundTrip(page: Page): Promise<void> {
  await clickControl(page, 'Round trip');
  await clickControl(page, 'Find a loop');
  await waitForText(page, 'Surfaces and directions');
}

function defineDetailScene(name: string, prepare: Scene['prepare']): Scene {
  const open: Scene['open'] = ({ page }) => openScreen(page, 'RouteDetail', SAVED_ROUTE);
  return { name, email: DEMO_EMAILS.rider, open, prepare };
}

function definePlannerScene(name: string, prepare: Scene['prepare'], params?: object): Scene {
  const open: Scene['open'] = ({ page }) => openScreen(page, 'RoutePlanner', params);
  return { name, email: DEMO_EMAILS.rider, open, prepare };
}

export const scenes: Scene[] = [
  {
    name: 'routes',
    email: DEMO_EMAILS.rider,
    hasAllStates: true,
    open: ({ page }) => openTab(page, 'Routes'),
    prepare: ({ page }) => waitForText(page, 'free routes'),
  },
  {
    name: 'routes-empty',
    email: DEMO_EMAILS.newcomer,
    open: ({ page }) => openTab(page, 'Routes'),
    prepare: ({ page }) => waitForText(page, 'No routes yet'),
  },
  {
    ...defineDetailScene('route-detail', ({ page }) => waitForText(page, 'Est. time')),
    hasAllStates: true,
    fullHeight: 1700,
  },
  defineDetailScene('route-detail-surface', ({ page }) => clickControl(page, /^Gravel: /)),
  defineDetailScene('route-export', ({ page }) => clickControl(page, 'Export')),
  defineDetailScene('route-deletion', async ({ page }) => {
    await clickControl(page, 'Route options');
    await clickControl(page, 'Delete');
  }),
  {
    name: 'route-gone',
    email: DEMO_EMAILS.rider,
    open: ({ page }) => openScreen(page, 'RouteDetail', { routeId: 'deleted' }),
    prepare: ({ page }) => waitForText(page, 'This route has been deleted'),
  },
  {
    name: 'route-detail-runner',
    email: DEMO_EMAILS.runner,
    open: ({ page }) => openScreen(page, 'RouteDetail', { routeId: 'woods' }),
    prepare: ({ page }) => clickControl(page, /^Elevation profile/, 'img'),
  },
  definePlannerScene('route-planner-empty', ({ page }) => tapMap(page)),
  definePlannerScene('route-planner-start', ({ page }) => tapMap(page, 'start')),
  definePlannerScene('route-planner-round-trip', ({ page }) => clickControl(page, 'Round trip')),
  definePlannerScene('route-planner-loop', ({ page }) => planRoundTrip(page)),
  definePlannerScene('route-planner-name', async ({ page }) => {
    await planRoundTrip(page);
    await clickControl(page, 'Save route');
  }),
  definePlannerScene('route-planner-repeat', async ({ page }) => {
    await clickControl(page, 'Repeat a ride');
    await waitForText(page, /\d km/);
  }),
  definePlannerScene('route-planner-repeated', async ({ page }) => {
    await clickControl(page, 'Repeat a ride');
    await clickControl(page, /\d km/);
    await waitForText(page, 'Surfaces and directions');
  }),
  {
    ...definePlannerScene('route-planner-repeat-empty', async ({ page }) => {
      await clickControl(page, 'Repeat a ride');
      await waitForText(page, 'Nothing to repeat yet');
    }),
    email: DEMO_EMAILS.newcomer,
  },
  definePlannerScene('route-planner-new', async ({ page }) => {
    await tapMap(page, 'start', 'middle', 'end');
    await waitForText(page, 'Surfaces and directions');
  }),
  definePlannerScene('route-planner-refused', async ({ page }) => {
    await tapMap(page, 'start', 'lake');
    await waitForText(page, 'No route yet');
  }),
  {
    ...definePlannerScene(
      'route-planner',
      ({ page }) => waitForText(page, 'Est. time'),
      SAVED_ROUTE,
    ),
    hasAllStates: true,
  },
  definePlannerScene(
    'route-planner-details',
    ({ page }) => clickControl(page, 'Surfaces and directions'),
    SAVED_ROUTE,
  ),
  definePlannerScene(
    'route-planner-insert',
    async ({ page }) => {
      await page.getByLabel('Point 2').click();
      await clickControl(page, 'Add a point after this one');
    },
    SAVED_ROUTE,
  ),
];
