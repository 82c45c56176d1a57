import { readFile } from 'node:fs/promises';

import { encodeFitActivity } from '../../dev/recordings/encodeFitActivity';
import { COURSES } from '../../dev/region/courses';
import { simulateRecording } from '../../dev/region/simulateRecording';
import { clickControl, openTab, waitForText } from '../../scripts/screenshots/scene';
import {
  isTextVisible,
  page,
  signUpNewUser,
  submitCredentials,
  submitProfile,
} from '../support/browserFlows';
import { createUserWithRoutes } from '../support/storedRoutes';
import { createTestUser } from '../support/testBackend';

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

test('a new user imports a ride and sees its map, numbers, zones and climb', async () => {
  await signUpNewUser();
  await submitProfile();
  await clickControl(page, 'Skip');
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
