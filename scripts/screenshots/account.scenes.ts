import { randomUUID } from 'node:crypto';

import type { Page } from 'playwright-core';

import { LOCAL_PASSWORD } from '../../dev/backend/localUser';
import { DEMO_EMAILS } from '../../dev/demo/demoLogins';
import { runWithFailingBackend } from './backendFaults';
import { clickControl, openScreen, waitForText, type Scene, type SceneContext } from './scene';
import { signIn, signInAsNewUser } from './sceneSetup';

async function signUp(page: Page): Promise<void> {
  await clickControl(page, /Create an account/);
  await page.getByLabel('E-mail').fill(`${randomUUID()}@example.com`);
  await page.getByLabel('Password', { exact: true }).fill(LOCAL_PASSWORD);
  await clickControl(page, 'Create account');
  await page.getByLabel('Your name').fill('Marta Colombo');
}

async function submitNumbers(page: Page, ftp: string): Promise<void> {
  await signUp(page);
  await clickControl(page, 'Continue');
  await page.getByLabel('Weight').fill('61,5');
  await page.getByLabel('FTP').fill(ftp);
  await clickControl(page, 'Continue');
}

export const scenes: Scene[] = [
  {
    name: 'account-sign-in',
    email: null,
    prepare: ({ page }) => waitForText(page, 'Continue with Google'),
  },
  {
    name: 'account-sign-in-offline',
    email: null,
    prepare: ({ page }) => page.evaluate(() => window.previewControls.setDeviceConnected(false)),
  },
  {
    name: 'account-deleted',
    email: null,
    open: (context) => signInAsNewUser(context),
    async prepare({ page }: SceneContext): Promise<void> {
      await openScreen(page, 'Settings');
      await clickControl(page, 'Delete my data');
      await clickControl(page, 'Delete everything');
      await waitForText(page, 'Your data is being erased');
    },
  },
  {
    name: 'account-reset-password',
    email: null,
    open: ({ page }) => page.reload(),
    prepare: ({ page }) => clickControl(page, 'Forgot password?'),
  },
  {
    name: 'account-sign-up-invalid',
    email: null,
    async prepare({ page }: SceneContext): Promise<void> {
      await page.reload();
      await clickControl(page, /Create an account/);
      await clickControl(page, 'Create account');
      await waitForText(page, /look like an e-mail/);
    },
  },
  {
    name: 'account-onboarding-sport',
    email: null,
    open: ({ page }) => page.reload(),
    prepare: ({ page }) => signUp(page),
  },
  {
    name: 'account-onboarding-numbers',
    email: null,
    prepare: ({ page }) => submitNumbers(page, '2300'),
  },
  {
    name: 'account-onboarding-runner',
    email: null,
    open: ({ page }) => signUp(page),
    async prepare({ page }: SceneContext): Promise<void> {
      await clickControl(page, 'Run', 'radio');
      await clickControl(page, 'Miles', 'radio');
      await clickControl(page, 'Continue');
    },
  },
  {
    name: 'account-profile-error',
    email: null,
    prepare: (context) =>
      runWithFailingBackend(
        context,
        async () => {
          await signIn(context.page, DEMO_EMAILS.rider);
          await waitForText(context.page, 'We couldn’t load your profile');
        },
        { isProfileFailing: true },
      ),
  },
  {
    name: 'account-onboarding-sources',
    email: null,
    open: ({ page }) => submitNumbers(page, '230'),
    prepare: ({ page }) => waitForText(page, /^Link (?!a service)/),
  },
  {
    name: 'settings',
    email: DEMO_EMAILS.rider,
    hasAllStates: true,
    fullHeight: 1600,
    open: ({ page }) => openScreen(page, 'Settings'),
    prepare: ({ page }) => waitForText(page, 'Delete my data'),
  },
  {
    name: 'settings-delete',
    email: DEMO_EMAILS.rider,
    open: ({ page }) => openScreen(page, 'Settings'),
    prepare: ({ page }) => clickControl(page, 'Delete my data'),
  },
  {
    name: 'settings-sign-out-offline',
    email: DEMO_EMAILS.rider,
    open: ({ page }) => openScreen(page, 'Settings'),
    async prepare({ page }: SceneContext): Promise<void> {
      await page.evaluate(() => window.previewControls.setDeviceConnected(false));
      await clickControl(page, 'Sign out');
    },
  },
  {
    name: 'settings-thresholds',
    email: DEMO_EMAILS.rider,
    open: ({ page }) => openScreen(page, 'EditThresholds', { field: 'ftpW' }),
    prepare: ({ page }) => waitForText(page, 'All history'),
  },
  {
    name: 'settings-zones',
    email: DEMO_EMAILS.rider,
    fullHeight: 1500,
    open: ({ page }) => openScreen(page, 'EditZones'),
    prepare: ({ page }) => waitForText(page, 'All history'),
  },
  {
    name: 'settings-zones-invalid',
    email: DEMO_EMAILS.runner,
    fullHeight: 1400,
    open: ({ page }) => openScreen(page, 'EditZones'),
    prepare: ({ page }) => page.getByLabel('end of zone 3').fill('65'),
  },
  {
    name: 'settings-sport',
    email: DEMO_EMAILS.runner,
    open: ({ page }) => openScreen(page, 'Settings'),
    prepare: ({ page }) => clickControl(page, /^Main sport/),
  },
  {
    name: 'settings-name',
    email: DEMO_EMAILS.runner,
    open: ({ page }) => openScreen(page, 'Settings'),
    prepare: ({ page }) => clickControl(page, /^Name/),
  },
  {
    name: 'settings-drawer',
    email: DEMO_EMAILS.rider,
    prepare: ({ page }) => clickControl(page, 'Open menu'),
  },
];
