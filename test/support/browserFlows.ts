import type { Browser, Page } from 'playwright-core';

import { LOCAL_PASSWORD } from '../../dev/backend/localUser';
import { launchChromium, openPreviewPage } from '../../scripts/browser/chromium';
import { clickControl, waitForText } from '../../scripts/screenshots/scene';
import { createTestEmail, testAddresses } from './testBackend';

/** Each test of the importing file gets a new page, and fails if that page reports a crash. */
export let page: Page;
let browser: Browser;
let pageErrors: string[];

beforeAll(async () => {
  browser = await launchChromium();
});
beforeEach(async () => {
  page = await openPreviewPage(browser, testAddresses);
  pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.message));
  page.on(
    'console',
    (message) => message.text().startsWith('Crash report') && pageErrors.push(message.text()),
  );
});
afterEach(async () => {
  await page.close();
  expect(pageErrors).toEqual([]);
});
afterAll(() => browser.close());

export function isTextVisible(text: string | RegExp) {
  return waitForText(page, text).then(() => true);
}

export async function submitCredentials(email: string, buttonName: string) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(LOCAL_PASSWORD);
  await clickControl(page, buttonName);
}

export async function signUpNewUser() {
  await clickControl(page, /Create an account/);
  await submitCredentials(createTestEmail(), 'Create account');
}

/** Fills in the onboarding steps before "Link activity source". */
export async function submitProfile() {
  await page.getByLabel('Your name').fill('Browser Rider');
  await clickControl(page, 'Continue');
  await page.getByLabel('Weight').fill('70');
  await page.getByLabel('FTP').fill('250');
  await clickControl(page, 'Continue');
}
