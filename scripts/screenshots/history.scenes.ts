import type { NewUser } from '@tornante/core/users/user';
import { subDays } from 'date-fns';
import type { Page } from 'playwright-core';

import { DEMO_EMAILS } from '../../dev/demo/demoLogins';
import { COURSES } from '../../dev/region/courses';
import { simulateRecording } from '../../dev/region/simulateRecording';
import { storeRecordings } from '../../functions/src/activities/storeRecordings';
import {
  clickControl,
  openScreen,
  openTab,
  waitForText,
  type Scene,
  type SceneContext,
} from './scene';
import { signInAsNewUser } from './sceneSetup';

/** A new user who has climbed the pass once for each of `agesDays`. */
async function signInWithRides(
  context: SceneContext,
  agesDays: number[],
  overrides: Partial<NewUser>,
): Promise<void> {
  const user = await signInAsNewUser(context, overrides);
  const items = agesDays.map((ageDays) => ({
    recording: simulateRecording({
      course: COURSES.hairpinOutAndBack,
      startAt: subDays(new Date(), ageDays).toISOString(),
      seed: ageDays + 1,
    }),
  }));
  await storeRecordings(user, items);
}

async function refocusHome(page: Page): Promise<void> {
  await openTab(page, 'Activities');
  await openTab(page, 'Home');
}

export const scenes: Scene[] = [
  {
    name: 'home',
    email: DEMO_EMAILS.rider,
    hasAllStates: true,
    fullHeight: 1840,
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
    fullHeight: 1600,
    prepare: ({ page }) => waitForText(page, 'Recent activities'),
  },
  {
    name: 'home-first-week',
    email: null,
    open: (context) => signInWithRides(context, [0, 1, 2, 3, 4], { ftpW: 200 }),
    prepare: ({ page }) => waitForText(page, 'Time to rest'),
  },
  {
    name: 'home-long-break',
    email: null,
    open: (context) => signInWithRides(context, [400], {}),
    prepare: ({ page }) => waitForText(page, 'Ease back in'),
  },
  {
    name: 'home-no-load',
    email: null,
    open: (context) => signInWithRides(context, [0], { ftpW: null, maxHr: null }),
    prepare: ({ page }) => waitForText(page, 'No training load yet'),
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
    name: 'power-bests-ftp-offer',
    email: null,
    async open(context: SceneContext): Promise<void> {
      await signInWithRides(context, [0, 120, 200], { ftpW: 170 });
      await openScreen(context.page, 'PowerBests');
    },
    prepare: ({ page }) => waitForText(page, 'Time to raise your FTP?'),
  },
  {
    name: 'power-bests-long-break',
    email: null,
    async open(context: SceneContext): Promise<void> {
      await signInWithRides(context, [400], {});
      await openScreen(context.page, 'PowerBests');
    },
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
