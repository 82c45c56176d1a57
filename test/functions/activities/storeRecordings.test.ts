import { encodeYearSummary, MAX_ACTIVITY_COUNT_PER_YEAR } from '@tornante/core/history/yearSummary';
import { createEmptyStream } from '@tornante/core/imports/streamChannels';
import { getUserDocumentPath } from '@tornante/core/paths';
import { latLngToCell } from 'h3-js';

import type { LocalUser } from '../../../dev/backend/localUser';
import { storeRecordings } from '../../../functions/src/activities/storeRecordings';
import { buildStoredRow } from '../../support/buildStoredRow';
import { readHistoryState, readSettledState } from '../../support/historyState';
import { buildTestItem, storeTestActivity } from '../../support/storeTestRecordings';
import { createTestUser, listAsAdmin, mergeAsAdmin } from '../../support/testBackend';

test.each([
  ['23:30 far west of UTC', 'Pacific/Honolulu', '2026-05-05T09:30:00.000Z', '2026-05-04'],
  ['00:30 far east of UTC', 'Pacific/Kiritimati', '2026-05-04T10:30:00.000Z', '2026-05-05'],
  ['23:30 before daylight saving', 'Europe/Rome', '2026-03-28T22:30:00.000Z', '2026-03-28'],
  ['00:30 after daylight saving', 'Europe/Rome', '2026-03-29T22:30:00.000Z', '2026-03-30'],
])('a ride at %s gets its local date', async (_title, timeZone, startAt, expectedDate) => {
  const user = await createTestUser({ timeZone });

  expect((await storeTestActivity(user, { startAt })).localDate).toBe(expectedDate);
});

test('the UTC offset of the recording takes precedence over the time zone', async () => {
  const user = await createTestUser({ timeZone: 'Europe/Rome' });

  const activity = await storeTestActivity(user, {
    startAt: '2026-05-05T09:30:00.000Z',
    utcOffsetMin: -600,
  });

  expect(activity.localDate).toBe('2026-05-04');
});

test('a ride on New Year’s morning goes into the summary of the local year', async () => {
  const user = await createTestUser({ timeZone: 'Pacific/Auckland' });

  await storeTestActivity(user, { startAt: '2025-12-31T19:00:00.000Z' });

  expect(await listAsAdmin(`users/${user.uid}/yearSummaries`)).toMatchObject([{ year: 2026 }]);
});

test('an activity that is private at its source is stored as private', async () => {
  const user = await createTestUser();

  await storeTestActivity(user, { source: { isPrivate: true } });

  expect((await readHistoryState(user.uid)).rows).toMatchObject([{ isPrivate: true }]);
});

test('a climb stores the H3 cell of its start', async () => {
  const user = await createTestUser();

  const activity = await storeTestActivity(user, {
    start: { lat: 46, lng: 10 },
    speedMPerSec: 4,
    gradePct: 7,
  });

  expect(activity.climbStartCells).toEqual([latLngToCell(46, 10, 8)]);
});

test('e-bike power sets no best', async () => {
  const user = await createTestUser();

  await storeTestActivity(user, { isEBike: true });

  expect((await readSettledState(user.uid)).bests).toEqual([]);
});

test('a manual activity without samples is stored from its totals', async () => {
  const user = await createTestUser();
  const item = buildTestItem({
    isManual: true,
    deviceTotals: { distanceM: 20_000, movingSec: 3000, elevGainM: null },
    source: {},
  });

  await storeRecordings(user.profile, [
    { ...item, recording: { ...item.recording, stream: createEmptyStream() } },
  ]);

  expect((await readSettledState(user.uid)).rows).toMatchObject([
    { distanceM: 20_000, isRanked: false },
  ]);
});

describe('a full year', () => {
  const items = ['2025-06-01', '2026-06-01'].map((date) =>
    buildTestItem({ startAt: `${date}T08:00:00.000Z` }),
  );
  let user: LocalUser;

  beforeEach(async () => {
    user = await createTestUser();
    const rows = Array.from({ length: MAX_ACTIVITY_COUNT_PER_YEAR }, (_, index) =>
      buildStoredRow('2025-01-01', { activityId: `earlier${index}` }),
    );
    await mergeAsAdmin(
      getUserDocumentPath(user.uid, 'yearSummaries', '2025'),
      encodeYearSummary(2025, rows, 0),
    );
  });

  test('rejects its item with the limit, and the rest of the batch is stored', async () => {
    // The seeded rows have no activity documents to score, so settlement stays deferred.
    const results = await storeRecordings(user.profile, items, { isHistoryImport: true });

    expect(results).toMatchObject([
      {
        outcome: 'rejected',
        error: { code: 'yearLimitReached', parameters: { year: 2025, maxCount: 1500 } },
      },
      { outcome: 'created' },
    ]);
  });

  test('fails an atomic import, which stores nothing', async () => {
    const results = storeRecordings(user.profile, [...items].reverse(), { isAtomic: true });

    await expect(results).rejects.toMatchObject({ code: 'yearLimitReached' });
    expect((await readHistoryState(user.uid)).activities).toEqual([]);
  });
});

test('a stream that does not fit in a document is rejected', async () => {
  const user = await createTestUser();
  const { recording } = buildTestItem({ durationSec: 140_000 });
  // Random values do not compress.
  const buildNoise = (range: number) => recording.stream.tSec.map(() => range * Math.random());
  const stream = {
    ...recording.stream,
    lat: buildNoise(80),
    lng: buildNoise(170),
    altM: buildNoise(5000),
  };

  const results = await storeRecordings(user.profile, [{ recording: { ...recording, stream } }]);

  expect(results).toMatchObject([{ outcome: 'rejected', error: { code: 'streamTooLarge' } }]);
});

test('an import that started before the user deleted their data stores nothing', async () => {
  const user = await createTestUser();

  const results = storeRecordings({ ...user.profile, id: 'earlier-id' }, [buildTestItem()]);

  await expect(results).rejects.toMatchObject({ code: 'profileMissing' });
});
