import { IMPORT_ACTIVITY_FILE } from '@tornante/core/history/activityCallables';
import type { Recording } from '@tornante/core/imports/recording';

import type { LocalUser } from '../../../dev/backend/localUser';
import { buildSteadyRecording } from '../../../dev/recordings/buildSteadyRecording';
import { encodeFitActivity } from '../../../dev/recordings/encodeFitActivity';
import { readStream } from '../../../functions/src/activities/activityDocuments';
import { readHistoryState, readSettledState } from '../../support/historyState';
import { createTestUser } from '../../support/testBackend';

function importBytes(user: LocalUser, bytes: Uint8Array, timeZone = 'UTC') {
  const contentBase64 = Buffer.from(bytes).toString('base64');
  return user.call(IMPORT_ACTIVITY_FILE, { fileName: 'ride.fit', contentBase64, timeZone });
}

function importAsFit(user: LocalUser, recording: Recording, timeZone?: string) {
  return importBytes(user, encodeFitActivity(recording), timeZone);
}

const SHORT_RIDE = buildSteadyRecording({ durationSec: 360, powerW: 200 });

test('an imported file becomes an analysed and scored activity', async () => {
  const user = await createTestUser({ ftpW: 250 });

  await importAsFit(user, buildSteadyRecording({ durationSec: 3600, powerW: 250 }));

  expect((await readSettledState(user.uid)).activities).toMatchObject([
    { npW: 250, tss: 100, score: 73, scoreParts: { load: 49.5, bests: 24, climbs: 0 } },
  ]);
});

test('the stream is stored under the activity ID', async () => {
  const user = await createTestUser();

  const { activities } = await importAsFit(user, SHORT_RIDE);

  const stream = await readStream(user.uid, activities[0].activityId);
  expect(stream?.powerW).toEqual(SHORT_RIDE.stream.powerW);
});

test('the same file again is reported as a duplicate of the first', async () => {
  const user = await createTestUser();
  const first = await importAsFit(user, SHORT_RIDE);

  const second = await importAsFit(user, SHORT_RIDE);

  expect(second.activities).toMatchObject([
    { outcome: 'duplicate', activityId: first.activities[0].activityId },
  ]);
});

test('the time zone of the request dates a file that states none', async () => {
  const user = await createTestUser({ timeZone: 'UTC' });
  const recording = buildSteadyRecording({ startAt: '2026-05-05T09:30:00.000Z', durationSec: 60 });

  await importAsFit(user, recording, 'Pacific/Honolulu');

  expect((await readHistoryState(user.uid)).activities[0].localDate).toBe('2026-05-04');
});

test('a refused file names its cause and stores nothing', async () => {
  const user = await createTestUser();

  const response = importBytes(user, Buffer.from('name,distance\nride,40'));

  await expect(response).rejects.toMatchObject({ code: 'fileFormatUnsupported' });
  expect((await readHistoryState(user.uid)).activities).toEqual([]);
});

test('an unknown time zone is an invalid request', async () => {
  const user = await createTestUser();

  await expect(importAsFit(user, SHORT_RIDE, 'Mars/Olympus')).rejects.toMatchObject({
    code: 'invalidRequest',
  });
});
