import { readStream } from '../../../functions/src/activities/activityDocuments';
import { editActivity, removeActivity } from '../../../functions/src/activities/activityEdits';
import { storeRecordings } from '../../../functions/src/activities/storeRecordings';
import { readHistoryState } from '../../support/historyState';
import { buildTestItem, storeTestActivity, storeTestItem } from '../../support/storeTestRecordings';
import { createTestUser, listAsAdmin } from '../../support/testBackend';

const START_AT = '2026-05-04T08:00:00.000Z';
const LATER_START_AT = '2026-05-04T15:00:00.000Z';

test('two rides on one day both import', async () => {
  const user = await createTestUser();
  await storeTestItem(user, { startAt: START_AT });

  expect((await storeTestItem(user, { startAt: LATER_START_AT })).outcome).toBe('created');
});

test('a known externalId is skipped, even with another start time', async () => {
  const user = await createTestUser();
  await storeTestItem(user, { startAt: START_AT, source: { externalId: '7' } });

  const result = await storeTestItem(user, {
    startAt: LATER_START_AT,
    source: { externalId: '7' },
  });

  expect(result.outcome).toBe('duplicate');
});

test('the same externalId at another provider is another activity', async () => {
  const user = await createTestUser();
  await storeTestItem(user, { startAt: START_AT, source: { provider: 'activitySourceA' } });

  const result = await storeTestItem(user, {
    startAt: LATER_START_AT,
    source: { provider: 'activitySourceB' },
  });

  expect(result.outcome).toBe('created');
});

test('duplicates within one batch become one activity', async () => {
  const user = await createTestUser();
  const items = ['1', '2'].map((externalId) => buildTestItem({ source: { externalId } }));

  const results = await storeRecordings(user.profile, items);

  expect(results.map((result) => result.outcome)).toEqual(['created', 'duplicate']);
});

test('a duplicate is found across the new year', async () => {
  const user = await createTestUser();
  await storeTestItem(user, { startAt: '2025-12-31T23:59:50.000Z' });

  await storeTestItem(user, { startAt: '2026-01-01T00:00:10.000Z', hr: 140 });

  expect((await readHistoryState(user.uid)).rows).toMatchObject([{ localDate: '2026-01-01' }]);
});

test('a recording with more channels replaces the stream and keeps the ID', async () => {
  const user = await createTestUser();
  const { id } = await storeTestActivity(user, { powerW: null });

  const result = await storeTestItem(user, { powerW: 220, format: 'gpx' });

  expect(result).toMatchObject({ outcome: 'replaced', activity: { id, avgPowerW: 220 } });
  expect((await readStream(user.uid, id))?.powerW?.[0]).toBe(220);
});

test('a recording with fewer channels changes nothing', async () => {
  const user = await createTestUser();
  await storeTestItem(user, { powerW: 220 });

  const result = await storeTestItem(user, { powerW: null });

  expect(result).toMatchObject({ outcome: 'duplicate', activity: { avgPowerW: 220 } });
});

test('a replacement keeps the edits, and the crop keeps its instants', async () => {
  const user = await createTestUser();
  const { id } = await storeTestActivity(user, { startAt: START_AT });
  const crop = { startSec: 60, endSec: 300 };
  await editActivity(user.profile, id, { name: 'Lake loop', isPrivate: true, crop });

  const activity = await storeTestActivity(user, {
    startAt: '2026-05-04T07:59:40.000Z',
    hr: 140,
    name: 'Ride',
  });

  expect(activity).toMatchObject({
    name: 'Lake loop',
    isPrivate: true,
    startAt: '2026-05-04T08:01:00.000Z',
    elapsedSec: 240,
  });
});

test('the file of a cropped activity with a corrected sport is still a duplicate', async () => {
  const user = await createTestUser();
  const { id } = await storeTestActivity(user);
  await editActivity(user.profile, id, { sport: 'run', crop: { startSec: 0, endSec: 60 } });

  expect((await storeTestItem(user)).outcome).toBe('duplicate');
});

test('a worse copy that is private at its source makes the activity private', async () => {
  const user = await createTestUser();
  await storeTestItem(user);

  const activity = await storeTestActivity(user, { powerW: null, source: { isPrivate: true } });

  expect(activity).toMatchObject({ isPrivate: true, avgPowerW: 200 });
});

test('a repeated sync does not undo making an activity public', async () => {
  const user = await createTestUser();
  const { id } = await storeTestActivity(user, { source: { isPrivate: true } });
  await editActivity(user.profile, id, { isPrivate: false });

  expect((await storeTestActivity(user, { source: { isPrivate: true } })).isPrivate).toBe(false);
});

describe('after a deletion', () => {
  async function createUserWithDeletedActivity() {
    const user = await createTestUser();
    const { id } = await storeTestActivity(user, {
      startAt: START_AT,
      source: { externalId: '7' },
    });
    await removeActivity(user.profile, id);
    return user;
  }

  test('the tombstone holds the time span and no track', async () => {
    const user = await createUserWithDeletedActivity();

    expect(await listAsAdmin(`users/${user.uid}/tombstones`)).toEqual([
      {
        recordedSpan: { sport: 'ride', startEpochSec: 1_777_881_600, durationSec: 360 },
        sport: 'ride',
        sourceKeys: ['activitySourceA:7'],
      },
    ]);
  });

  test.each([
    ['its externalId', { startAt: LATER_START_AT, source: { externalId: '7' } }],
    ['another source', { startAt: START_AT, source: { provider: 'activitySourceB' as const } }],
  ])('a sync does not bring it back through %s', async (_title, options) => {
    const user = await createUserWithDeletedActivity();

    expect((await storeTestItem(user, options)).outcome).toBe('deleted');
  });

  test('importing the file by hand brings it back', async () => {
    const user = await createUserWithDeletedActivity();

    expect((await storeTestItem(user, { startAt: START_AT })).outcome).toBe('created');
  });
});
