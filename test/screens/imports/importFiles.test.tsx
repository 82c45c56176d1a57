import { screen } from '@testing-library/react-native';
import { IMPORT_ACTIVITY_FILE } from '@tornante/core/history/activityCallables';
import { getUserCollectionPath } from '@tornante/core/paths';
import { zipSync } from 'fflate';

import { buildSteadyRecording } from '../../../dev/recordings/buildSteadyRecording';
import { encodeFitActivity } from '../../../dev/recordings/encodeFitActivity';
import { encodeGpxActivity } from '../../../dev/recordings/encodeGpxActivity';
import { dropNextRequest, dropNextResponse } from '../../support/networkFaults';
import { openScreen, pressControl, renderApp } from '../../support/renderApp';
import { createTestUser, listAsAdmin } from '../../support/testBackend';

const fit = encodeFitActivity(buildSteadyRecording({ durationSec: 60 }));
const gpx = encodeGpxActivity(
  buildSteadyRecording({ durationSec: 60, name: 'Lake loop', startAt: '2026-05-05T08:00:00.000Z' }),
);

test('each file gets its result, and an imported activity opens', async () => {
  const app = await renderApp({ user: await createTestUser() });
  app.setFilesToPick([
    { name: 'lake.gpx', bytes: gpx },
    { name: 'notes.txt', bytes: Buffer.from('notes') },
    { name: 'empty.gpx', bytes: Buffer.from('<gpx></gpx>') },
  ]);
  await openScreen('ImportFiles');

  await pressControl('Choose files');

  expect(await screen.findByText('Import finished')).toBeOnTheScreen();
  expect(screen.getByText('This is not a FIT, GPX or TCX file.')).toBeOnTheScreen();
  expect(screen.getByText('Nothing was recorded in this file.')).toBeOnTheScreen();
  await pressControl('Lake loop');
  expect(await screen.findByText('Moving time')).toBeOnTheScreen();
});

test('an archive imports its activities and ignores the rest', async () => {
  const user = await createTestUser();
  const app = await renderApp({ user });
  const route = Buffer.from('<gpx><rte><rtept/><rtept/></rte></gpx>');
  const bytes = zipSync({
    'a/1.fit': fit,
    'a/2.gpx': gpx,
    'routes/3.gpx': route,
    'photo.jpg': fit,
  });
  app.setFilesToPick([{ name: 'export.zip', bytes }]);
  await openScreen('ImportFiles');

  await pressControl('Choose files');

  expect(await screen.findByText('Import finished')).toBeOnTheScreen();
  expect(screen.queryByText(/3\.gpx|photo/)).not.toBeOnTheScreen();
  expect(await listAsAdmin(getUserCollectionPath(user.uid, 'activities'))).toHaveLength(2);
});

describe('an import that loses the network', () => {
  async function startImportAndDisconnect() {
    const user = await createTestUser();
    let finishReading = () => {};
    const reading = new Promise<void>((resolve) => (finishReading = resolve));
    const file = {
      name: 'ride.fit',
      byteCount: fit.length,
      readBytes: () => reading.then(() => fit),
    };
    const app = await renderApp({
      user,
      adapters: { filePicker: { pickFiles: async () => [file] } },
    });
    await openScreen('ImportFiles');
    await pressControl('Choose files');
    await screen.findByText('Importing 1 of 1');
    app.setConnected(false);
    finishReading();
    await screen.findByText('Import paused');
    app.setConnected(true);
    return user;
  }

  test('resumes with the same file', async () => {
    const user = await startImportAndDisconnect();

    await pressControl('Resume');

    expect(await screen.findByText('Import finished')).toBeOnTheScreen();
    expect(await listAsAdmin(getUserCollectionPath(user.uid, 'activities'))).toHaveLength(1);
  });

  test('does not say “offline” after the connection returns', async () => {
    await startImportAndDisconnect();

    expect(screen.queryByText(/offline/)).not.toBeOnTheScreen();
  });

  test('can be stopped', async () => {
    await startImportAndDisconnect();

    await pressControl('Stop');

    expect(await screen.findByText('1 file was left out.')).toBeOnTheScreen();
  });
});

describe('an import that pauses at the first of two files', () => {
  async function startImportUntilPaused() {
    const user = await createTestUser();
    const app = await renderApp({ user });
    app.setFilesToPick([
      { name: 'ride.fit', bytes: fit },
      { name: 'lake.gpx', bytes: gpx },
    ]);
    await openScreen('ImportFiles');
    await pressControl('Choose files');
    await screen.findByText('Import paused');
    return user;
  }

  test('imports only the second file after “Skip this file”', async () => {
    dropNextRequest(IMPORT_ACTIVITY_FILE);
    const user = await startImportUntilPaused();

    await pressControl('Skip this file');

    await screen.findByText('Import finished');
    expect(screen.getByText(/^You skipped this file/)).toBeOnTheScreen();
    expect(await listAsAdmin(getUserCollectionPath(user.uid, 'activities'))).toMatchObject([
      { name: 'Lake loop' },
    ]);
  });

  test('stores the first file once, although its response was lost', async () => {
    dropNextResponse(IMPORT_ACTIVITY_FILE);
    const user = await startImportUntilPaused();

    await pressControl('Resume');

    await screen.findByText('Import finished');
    expect(await listAsAdmin(getUserCollectionPath(user.uid, 'activities'))).toHaveLength(2);
  });

  test('can be reopened from Home', async () => {
    dropNextRequest(IMPORT_ACTIVITY_FILE);
    await startImportUntilPaused();
    await pressControl('Back');

    await pressControl('Import paused');

    expect(await screen.findByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });
});
