import type { Recording } from '@tornante/core/imports/recording';

import type { LocalUser } from '../../../dev/backend/localUser';
import { buildSteadyRecording } from '../../../dev/recordings/buildSteadyRecording';
import { readStream } from '../../../functions/src/activities/activityDocuments';
import { readHistoryState, readSettledState } from '../../support/historyState';
import { importFileBytes, importRecording } from '../../support/importRecording';
import { createTestUser } from '../../support/testBackend';

function importInTimeZone(user: LocalUser, recording: Recording, timeZone: string) {
  return importRecording({ ...user, profile: { ...user.profile, timeZone } }, recording);
}

const SHORT_RIDE = buildSteadyRecording({ durationSec: 360, powerW: 200 });

test('an imported file becomes an analysed and scored activity', async () => {
  const user = await createTestUser({ ftpW: 250 });

  await importRecording(user, buildSteadyRecording({ durationSec: 3600, powerW: 250 }));

  expect((await readSettledState(user.uid)).activities).toMatchObject([
    { npW: 250, tss: 100, score: 73, scoreParts: { load: 49.5, bests: 24, climbs: 0 } },
  ]);
});

test('the stream is stored under the activity ID', async () => {
  const user = await createTestUser();

  const { activityId } = await importRecording(user, SHORT_RIDE);

  const stream = await readStream(user.uid, activityId);
  expect(stream?.powerW).toEqual(SHORT_RIDE.stream.powerW);
});

test('the same file again is reported as a duplicate of the first', async () => {
  const user = await createTestUser();
  const first = await importRecording(user, SHORT_RIDE);

  const second = await importRecording(user, SHORT_RIDE);

  expect(second).toMatchObject({ outcome: 'duplicate', activityId: first.activityId });
});

test('the time zone of the request dates a file that states none', async () => {
  const user = await createTestUser({ timeZone: 'UTC' });
  const recording = buildSteadyRecording({ startAt: '2026-05-05T09:30:00.000Z', durationSec: 60 });

  await importInTimeZone(user, recording, 'Pacific/Honolulu');

  expect((await readHistoryState(user.uid)).activities[0].localDate).toBe('2026-05-04');
});

test('a refused file names its cause and stores nothing', async () => {
  const user = await createTestUser();

  const response = importFileBytes(user, 'rides.csv', Buffer.from('name,distance\nride,40'));

  await expect(response).rejects.toMatchObject({ code: 'fileFormatUnsupported' });
  expect((await readHistoryState(user.uid)).activities).toEqual([]);
});

test('an unknown time zone is an invalid request', async () => {
  const user = await createTestUser();

  await expect(importInTimeZone(user, SHORT_RIDE, 'Mars/Olympus')).rejects.toMatchObject({
    code: 'invalidRequest',
  });
});

test('an upload over 20 MB is refused with the limit, even as plain XML', async () => {
  const user = await createTestUser();
  const bytes = Buffer.from('<gpx></gpx>'.padEnd(20 * 1024 * 1024 + 1));

  await expect(importFileBytes(user, 'large.gpx', bytes)).rejects.toMatchObject({
    code: 'fileTooLarge',
    parameters: { limitMb: 20 },
  });
});
