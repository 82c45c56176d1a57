import type { Page } from 'playwright-core';

import { DEMO_EMAILS } from '../../dev/demo/demoLogins';
import { clickControl, openTab, waitForText, type Scene, type SceneContext } from './scene';

function openCoach({ page }: SceneContext): Promise<void> {
  return openTab(page, 'Coach');
}

async function askQuestion(page: Page, text: string, expectedText: RegExp): Promise<void> {
  await page.getByLabel('Your question').fill(text);
  await clickControl(page, 'Send');
  await waitForText(page, expectedText);
}

export const scenes: Scene[] = [
  {
    name: 'coach',
    email: DEMO_EMAILS.rider,
    hasAllStates: true,
    open: openCoach,
    prepare: ({ page }) => waitForText(page, /free questions left/),
  },
  {
    name: 'coach-empty',
    email: DEMO_EMAILS.newcomer,
    open: openCoach,
    prepare: ({ page }) => waitForText(page, /free questions left/),
  },
  {
    name: 'coach-summary',
    email: DEMO_EMAILS.subscriber,
    fullHeight: 3200,
    open: openCoach,
    prepare: ({ page }) => clickControl(page, 'See what the coach read'),
  },
  {
    name: 'coach-quota',
    email: DEMO_EMAILS.runner,
    open: openCoach,
    prepare: ({ page }) => waitForText(page, 'See Premium'),
  },
  {
    name: 'coach-failed',
    email: DEMO_EMAILS.subscriber,
    open: openCoach,
    prepare: ({ page }) => askQuestion(page, 'Am I ready to race? #overloaded', /couldn’t answer/),
  },
  {
    name: 'coach-waiting',
    email: DEMO_EMAILS.subscriber,
    open: openCoach,
    prepare: ({ page }) => askQuestion(page, 'Am I ready to race? #timeout', /^Reading your/),
  },
];
