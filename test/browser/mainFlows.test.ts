import { readFile } from 'node:fs/promises';

import type { Browser, Page } from 'playwright-core';

import { LOCAL_PASSWORD } from '../../dev/backend/localUser';
import { encodeFitActivity } from '../../dev/recordings/encodeFitActivity';
import { COURSES } from '../../dev/region/courses';
import { simulateRecording } from '../../dev/region/simulateRecording';
import { launchChromium, openPreviewPage } from '../../scripts/browser/chromium';
import { clickControl, openTab, waitForText } from '../../scripts/screenshots/scene';
import { createUserWithRoutes } from '../support/storedRoutes';
import { createTestEmail, createTestUser, testAddresses } from '../support/testBackend';

let browser: Browser;
let page: Page;
let pageErrors: string[];

function isTextVisible(text: string | RegExp) {
  return waitForText(page, text).then(() => true);
}

async function submitCredentials(email: string, buttonName: string) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(LOCAL_PASSWORD);
  await clickControl(page, buttonName);
}

async function signUpAndOnboard() {
  await clickControl(page, /Create an account/);
  await submitCredentials(createTestEmail(), 'Create account');
  await page.getByLabel('Your name').fill('Browser Rider');
  await clickControl(page, 'Continue');
  await page.getByLabel('Weight').fill('70');
  await page.getByLabel('FTP').fill('250');
  await clickControl(page, 'Continue');
  await clickControl(page, 'Skip');
}

async function importHairpinRide() {
  const recording = simulateRecording({
    course: COURSES.hairpinOutAndBack,
    startAt: '2026-06-01T08:00:00.000Z',
    seed: 1,
  });
  await clickControl(page, 'Import a file');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickControl(page, 'Choose files'),
  ]);
  await chooser.setFiles({
    name: 'ride.fit',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(encodeFitActivity(recording)),
  });
  await waitForText(page, 'Import finished');
}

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

test('a new user imports a ride and sees its map, numbers, zones and climb', async () => {
  await signUpAndOnboard();
  await importHairpinRide();

  await clickControl(page, /(Morning|Lunch|Afternoon|Evening|Night) ride/);

  await page.getByLabel('Map of the ride').waitFor();
  expect(await page.getByLabel(/^NP: \d+ W/).count()).toBe(1);
  expect(await page.getByLabel(/^TSS: \d+/).count()).toBe(1);
  expect(await isTextVisible('Time in zones')).toBe(true);
  expect(await isTextVisible('Climbs')).toBe(true);
});

test('the session survives a restart', async () => {
  await submitCredentials((await createTestUser()).email, 'Sign in');
  await waitForText(page, /No activities yet/);

  await page.reload();

  expect(await isTextVisible(/No activities yet/)).toBe(true);
});

test('a saved route exports without a network', async () => {
  await submitCredentials((await createUserWithRoutes(1)).email, 'Sign in');
  await openTab(page, 'Routes');
  await waitForText(page, 'Zigzag 0');
  await page.context().setOffline(true);

  await clickControl(page, /Zigzag 0/);
  await clickControl(page, 'Export');
  const [download] = await Promise.all([page.waitForEvent('download'), clickControl(page, /GPX/)]);

  expect(await readFile(await download.path(), 'utf8')).toContain('<name>Zigzag 0</name>');
});

test('the app reads again when the network returns', async () => {
  await submitCredentials((await createUserWithRoutes(1)).email, 'Sign in');
  await waitForText(page, /No activities yet/);
  await page.context().setOffline(true);
  await openTab(page, 'Routes');
  await waitForText(page, /You’re offline/);

  await page.context().setOffline(false);

  expect(await isTextVisible('Zigzag 0')).toBe(true);
});
