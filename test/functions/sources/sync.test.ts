import { SOURCE_PROVIDERS } from '@tornante/core/history/activity';
import { DELETE_ACTIVITY } from '@tornante/core/history/activityCallables';
import { UNLINK_SOURCE } from '@tornante/core/sources/sourceCallables';
import { addDays } from 'date-fns';
import { Transaction, WriteBatch } from 'firebase-admin/firestore';

import type { LocalUser } from '../../../dev/backend/localUser';
import { runScheduledFunction } from '../../../dev/backend/scheduledFunctions';
import { getRecording } from '../../../dev/standIns/sources/activityContent';
import { buildDailyRides } from '../../../dev/standIns/sources/generatedHistories';
import type { ActivityVariant } from '../../../dev/standIns/sources/standInAccount';
import { firestore } from '../../../functions/src/common/firebaseApp';
import { getLinkReferences } from '../../../functions/src/sources/sourceDocuments';
import { runSync } from '../../../functions/src/sources/sync/runSync';
import { DUE_IMMEDIATELY, requestSync } from '../../../functions/src/sources/sync/syncQueue';
import { importRecording } from '../../support/importRecording';
import {
  linkAndSyncTestSource,
  linkTestSource,
  listActivities,
  readSourceLink,
  runTestSync,
  waitForSourceLink,
} from '../../support/sourceFixtures';
import { createTestUser, testAddresses } from '../../support/testBackend';
import { waitUntil } from '../../support/waitUntil';

const SOURCE_A = 'activitySourceA';
const SOURCE_B = 'activitySourceB';

/** A time at which every pause has ended and every hourly sync is due. */
const getTomorrow = () => addDays(new Date(), 1);
const getKey = ({ uid }: LocalUser) => ({ uid, provider: SOURCE_A }) as const;

function buildRides(...variants: (ActivityVariant | undefined)[]) {
  return buildDailyRides(variants.length).map((ride, index) => ({
    ...ride,
    variant: variants[index],
  }));
}

async function listExternalIds(user: LocalUser) {
  return (await listActivities(user))
    .map(({ externalId }) => Number(externalId))
    .sort((a, b) => a - b);
}

describe('duplicates', () => {
  test('a ride from both sources and a file is one activity', async () => {
    const user = await createTestUser();
    const rides = buildDailyRides(1);
    await linkAndSyncTestSource(user, SOURCE_A, rides);
    await linkAndSyncTestSource(user, SOURCE_B, rides);
    await importRecording(user, getRecording(rides[0]));
    expect(await listActivities(user)).toHaveLength(1);
  });

  test('two sources that sync at the same time add no duplicate', async () => {
    const user = await createTestUser();
    const rides = buildDailyRides(3);
    const accounts = [];
    for (const provider of SOURCE_PROVIDERS) {
      accounts.push(await linkTestSource(user, provider, rides, { holdAfterDownloadCount: 0 }));
    }
    for (const account of accounts) {
      await waitUntil(async () => expect((await account.readCounters()).downloadCount).toBe(3));
    }

    await Promise.all(accounts.map((account) => account.setFaults({})));

    for (const provider of SOURCE_PROVIDERS)
      await waitForSourceLink(user, provider, { status: 'linked' });
    expect(await listActivities(user)).toHaveLength(3);
  });

  test('two tasks for one link download each ride once', async () => {
    const user = await createTestUser();
    const account = await linkAndSyncTestSource(user, SOURCE_A, []);
    await account.setActivities(buildDailyRides(3));

    const now = getTomorrow();
    await Promise.all([runSync(getKey(user), now), runSync(getKey(user), now)]);

    expect(await listExternalIds(user)).toEqual([1, 2, 3]);
    expect((await account.readCounters()).downloadCount).toBe(3);
  });

  test('a deleted ride comes back from neither source', async () => {
    const user = await createTestUser();
    const rides = buildDailyRides(1);
    await linkAndSyncTestSource(user, SOURCE_A, rides);
    const [{ id: activityId }] = await listActivities(user);
    await user.call(DELETE_ACTIVITY, { activityId });

    await user.call(UNLINK_SOURCE, { provider: SOURCE_A });
    for (const provider of SOURCE_PROVIDERS) await linkAndSyncTestSource(user, provider, rides);

    expect(await listActivities(user)).toEqual([]);
  });
});

describe('interruptions', () => {
  /** The list request and two downloads succeed. */
  async function linkUntilRateLimited(user: LocalUser) {
    const account = await linkTestSource(user, SOURCE_A, buildDailyRides(4), {
      apiRequestLimit: 3,
    });
    await waitForSourceLink(user, SOURCE_A, { pauseReason: 'rateLimited' });
    await account.setFaults({});
    return account;
  }

  test('the newest 20 rides are stored before any other is requested', async () => {
    const user = await createTestUser();
    const account = await linkTestSource(user, SOURCE_A, buildDailyRides(21), {
      holdAfterDownloadCount: 20,
    });
    await waitUntil(async () => expect((await account.readCounters()).downloadCount).toBe(21));
    const externalIds = await listExternalIds(user);
    await account.setFaults({});
    expect(externalIds).toEqual(Array.from({ length: 20 }, (_, index) => index + 1));
  });

  test('a rate-limited sync resumes at its stored time with nothing lost', async () => {
    const user = await createTestUser();
    await linkUntilRateLimited(user);
    const pausedLink = await readSourceLink(user, SOURCE_A);

    await runSync(getKey(user), new Date(String(pausedLink?.nextSyncAt)));

    expect(await listExternalIds(user)).toEqual([1, 2, 3, 4]);
    expect(await readSourceLink(user, SOURCE_A)).toMatchObject({
      status: 'linked',
      counts: { importedCount: 4, skippedCount: 0, failedCount: 0 },
    });
  });

  test('pressing Sync does not end a rate-limit pause', async () => {
    const user = await createTestUser();
    await linkUntilRateLimited(user);
    expect(await runTestSync(user, SOURCE_A)).toMatchObject({ pauseReason: 'rateLimited' });
  });

  test('pressing Sync during a download leaves the running task its lease', async () => {
    const user = await createTestUser();
    const account = await linkTestSource(user, SOURCE_A, buildDailyRides(1), {
      holdAfterDownloadCount: 0,
    });
    await waitUntil(async () => expect((await account.readCounters()).downloadCount).toBe(1));
    const expectedLink = await readSourceLink(user, SOURCE_A);

    await requestSync(user.profile, SOURCE_A);

    const link = await readSourceLink(user, SOURCE_A);
    await account.setFaults({});
    expect(link).toEqual(expectedLink);
  });

  test('the scheduled job finishes a sync that crashed between storing a batch and recording it', async () => {
    const user = await createTestUser();
    await linkUntilRateLimited(user);
    const references = getLinkReferences(getKey(user));
    await references.state.update({ processedIds: [] });
    await references.link.update({ pauseReason: null, nextSyncAt: DUE_IMMEDIATELY });

    await runScheduledFunction(testAddresses, 'queueDueSourceSyncs');

    await waitForSourceLink(user, SOURCE_A, { status: 'linked' });
    expect(await listExternalIds(user)).toEqual([1, 2, 3, 4]);
  });

  test('a task that runs out of time hands the run to the next task', async () => {
    const user = await createTestUser();
    const account = await linkAndSyncTestSource(user, SOURCE_A, []);
    await account.setActivities(
      buildRides(...Array<ActivityVariant>(20).fill('otherSport'), undefined),
    );

    await runSync(getKey(user), getTomorrow(), 0);

    await waitForSourceLink(user, SOURCE_A, { status: 'linked' });
    expect(await listExternalIds(user)).toEqual([21]);
  });

  test('concurrent downloads share one token refresh', async () => {
    const user = await createTestUser();
    const activities = buildRides('manual', ...Array<ActivityVariant>(10).fill('corrupt'));
    const account = await linkTestSource(user, SOURCE_A, activities, { holdAfterDownloadCount: 0 });
    await waitUntil(async () => expect((await account.readCounters()).downloadCount).toBe(5));

    await account.expireAccessTokens();
    await account.setFaults({});

    await waitForSourceLink(user, SOURCE_A, { status: 'linked' });
    expect((await account.readCounters()).refreshCount).toBe(1);
  });

  test('a sync that outlives an unlink does not restore the link', async () => {
    const user = await createTestUser();
    const account = await linkAndSyncTestSource(user, SOURCE_A, []);
    await account.setActivities(buildDailyRides(1));
    await account.setFaults({ holdAfterDownloadCount: 0 });
    const runningSync = runSync(getKey(user), getTomorrow());
    await waitUntil(async () => expect((await account.readCounters()).downloadCount).toBe(1));

    await user.call(UNLINK_SOURCE, { provider: SOURCE_A });
    await account.setFaults({});
    await runningSync;

    expect(await readSourceLink(user, SOURCE_A)).toBeUndefined();
  });
});

describe.each(SOURCE_PROVIDERS)('%s', (provider) => {
  test('counts an unreadable activity and another sport, and imports the rest', async () => {
    const user = await createTestUser();
    await linkAndSyncTestSource(
      user,
      provider,
      buildRides('corrupt', 'otherSport', 'manual', undefined),
    );
    expect((await readSourceLink(user, provider))?.counts).toEqual({
      importedCount: 2,
      skippedCount: 1,
      failedCount: 1,
    });
  });

  test('a later sync finds a ride that was uploaded late', async () => {
    const user = await createTestUser();
    const rides = buildDailyRides(10);
    const account = await linkAndSyncTestSource(user, provider, [rides[0]]);
    await account.setActivities([rides[0], rides[9]]);
    await runTestSync(user, provider);
    expect(await listExternalIds(user)).toEqual([1, 10]);
  });
});

test('a later sync of a long history lists one page and downloads nothing', async () => {
  const user = await createTestUser();
  const account = await linkAndSyncTestSource(
    user,
    SOURCE_A,
    buildRides(...Array<ActivityVariant>(210).fill('otherSport')),
  );
  const { apiRequestCount } = await account.readCounters();
  await runTestSync(user, SOURCE_A);
  expect((await account.readCounters()).apiRequestCount).toBe(apiRequestCount + 1);
});

test('a sync state in the format of release 1.0 still syncs', async () => {
  const user = await createTestUser();
  const account = await linkAndSyncTestSource(user, SOURCE_A, []);
  const legacyFields = { leaseId: 'crashed-task', syncedThrough: new Date().toISOString() };
  await getLinkReferences(getKey(user)).state.update(legacyFields);
  await account.setActivities(buildDailyRides(1));

  await runTestSync(user, SOURCE_A);

  expect(await listExternalIds(user)).toEqual([1]);
});

describe('an hourly sync that finds nothing new', () => {
  let user: LocalUser;

  beforeEach(async () => {
    user = await createTestUser();
    await linkAndSyncTestSource(user, SOURCE_A, []);
    await getLinkReferences(getKey(user)).state.update({ syncedThrough: '2099-01-01' });
  });

  afterEach(() => jest.restoreAllMocks());

  async function countSyncOperations() {
    const readSpies = [
      jest.spyOn(firestore, 'getAll'),
      jest.spyOn(Transaction.prototype, 'get'),
      jest.spyOn(Transaction.prototype, 'getAll'),
    ];
    const writeSpies = (['set', 'update'] as const).map((name) =>
      jest.spyOn(WriteBatch.prototype, name),
    );
    await runSync(getKey(user), new Date('2099-01-01T12:00:00Z'));
    return {
      readCount: readSpies.flatMap(({ mock }) => mock.calls.flat()).length,
      writeCount: writeSpies.reduce((sum, { mock }) => sum + mock.calls.length, 0),
    };
  }

  test('costs 4 reads and 1 write', async () => {
    expect(await countSyncOperations()).toEqual({ readCount: 4, writeCount: 1 });
  });

  test('costs 2 more writes with a token refresh', async () => {
    await getLinkReferences(getKey(user)).tokens.update({ expiresAt: '2020-01-01T00:00:00.000Z' });

    expect(await countSyncOperations()).toEqual({ readCount: 4, writeCount: 3 });
  });

  test('refreshes the token once when two tasks run at the same time', async () => {
    const account = await linkAndSyncTestSource(user, SOURCE_B, []);
    await account.expireAccessTokens();
    const key = { uid: user.uid, provider: SOURCE_B } as const;
    const now = getTomorrow();

    await Promise.all([runSync(key, now), runSync(key, now)]);

    expect((await account.readCounters()).refreshCount).toBe(1);
  });
});

describe('a ride whose download keeps failing', () => {
  async function syncUntilDeferred(user: LocalUser) {
    const account = await linkTestSource(user, SOURCE_A, buildRides('failing', undefined));
    await waitForSourceLink(user, SOURCE_A, { pauseReason: 'unavailable' });
    await runTestSync(user, SOURCE_A);
    return { account, link: await runTestSync(user, SOURCE_A) };
  }

  test('is counted as failed at the third attempt, and the sync completes', async () => {
    const { link } = await syncUntilDeferred(await createTestUser());
    expect(link).toMatchObject({ status: 'linked', counts: { importedCount: 1, failedCount: 1 } });
  });

  test('is imported by a later sync once it downloads', async () => {
    const user = await createTestUser();
    const { account } = await syncUntilDeferred(user);
    await account.setActivities(buildDailyRides(2));
    await runTestSync(user, SOURCE_A);
    expect(await listExternalIds(user)).toEqual([1, 2]);
  });
});

test('an activity that is private at the source imports as private', async () => {
  const user = await createTestUser();
  await linkAndSyncTestSource(user, SOURCE_A, [{ ...buildDailyRides(1)[0], isPrivate: true }]);
  expect(await listActivities(user)).toMatchObject([{ isPrivate: true }]);
});

test('estimated power gives no normalized power', async () => {
  const user = await createTestUser();
  await linkAndSyncTestSource(user, SOURCE_A, buildRides('estimatedPower'));
  expect(await listActivities(user)).toMatchObject([{ npW: null, tssSource: 'heartRate' }]);
});
