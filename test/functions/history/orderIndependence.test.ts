import fc from 'fast-check';

import type { LocalUser } from '../../../dev/backend/localUser';
import { removeActivity } from '../../../functions/src/activities/activityEdits';
import { storeRecordings } from '../../../functions/src/activities/storeRecordings';
import { recomputeHistory } from '../../../functions/src/history/recompute';
import { readSettledState } from '../../support/historyState';
import {
  buildTestItem,
  storeTestActivity,
  storeTestItem,
  type TestItemOptions,
} from '../../support/storeTestRecordings';
import { createTestUser } from '../../support/testBackend';

const PROPERTY_OPTIONS = { seed: 48, numRuns: 3, endOnFailure: true };

/** Four rides within 42 days around a new year, so that each score depends on the earlier ones. */
const RIDES = fc
  .array(
    fc.record({
      durationSec: fc.integer({ min: 300, max: 1500 }),
      powerW: fc.integer({ min: 180, max: 420 }),
      gradePct: fc.integer({ min: 0, max: 8 }),
    }),
    { minLength: 4, maxLength: 4 },
  )
  .map((efforts): TestItemOptions[] =>
    efforts.map((effort, index) => ({
      ...effort,
      speedMPerSec: 4,
      startAt: new Date(Date.UTC(2025, 11, 24 + 5 * index, 8)).toISOString(),
    })),
  );

/** Everything derived, with each random activity ID replaced by the activity's start. */
async function readDerivedData(uid: string) {
  const { activities, rows, bests, medals } = await readSettledState(uid);
  const scores = activities.map(({ id, score, scoreParts }) => ({ id, score, scoreParts }));
  const json = activities.reduce(
    (text, { id, startAt }) => text.replaceAll(id, startAt),
    JSON.stringify({ scores, rows, bests, medals }),
  );
  const derived: { medals: { id: string }[] } = JSON.parse(json);
  derived.medals.sort((a, b) => a.id.localeCompare(b.id));
  return derived;
}

async function deriveFromOneBatch(rides: TestItemOptions[]) {
  const user = await createTestUser();
  await storeRecordings(user.profile, rides.map(buildTestItem));
  return readDerivedData(user.uid);
}

async function storeAndSettleEach(user: LocalUser, rides: TestItemOptions[]) {
  for (const ride of rides) {
    await storeTestItem(user, ride);
    await readSettledState(user.uid);
  }
}

test('any import order gives the same derived data', async () => {
  const shuffledRides = RIDES.chain((rides) =>
    fc.shuffledSubarray(rides, { minLength: rides.length }),
  );
  await fc.assert(
    fc.asyncProperty(shuffledRides, async (rides) => {
      const user = await createTestUser();

      await storeAndSettleEach(user, rides);

      expect(await readDerivedData(user.uid)).toEqual(await deriveFromOneBatch(rides));
    }),
    PROPERTY_OPTIONS,
  );
});

test('repeated and reordered deliveries of the trigger give the same derived data', async () => {
  const versions = fc.shuffledSubarray([1, 1, 2, 3, 4, 4], { minLength: 6 });
  await fc.assert(
    fc.asyncProperty(RIDES, versions, async (rides, deliveredVersions) => {
      const user = await createTestUser();
      const activityIds: string[] = [];
      for (const ride of rides) activityIds.push((await storeTestActivity(user, ride)).id);

      for (const version of deliveredVersions) {
        await recomputeHistory(user.uid, {
          userId: user.profile.id,
          version,
          activityIds: [activityIds[version - 1]],
          leaseExpiresAt: null,
        });
      }

      expect(await readDerivedData(user.uid)).toEqual(await deriveFromOneBatch(rides));
    }),
    PROPERTY_OPTIONS,
  );
});

test('importing and then deleting a ride leaves the derived data as without it', async () => {
  await fc.assert(
    fc.asyncProperty(RIDES, fc.nat(3), async (rides, deletedIndex) => {
      const user = await createTestUser();
      await storeRecordings(user.profile, rides.map(buildTestItem));
      const { activities } = await readSettledState(user.uid);

      await removeActivity(user.profile, activities[deletedIndex].id);

      const otherRides = rides.filter((_, index) => index !== deletedIndex);
      expect(await readDerivedData(user.uid)).toEqual(await deriveFromOneBatch(otherRides));
    }),
    PROPERTY_OPTIONS,
  );
});

test('ten simultaneous imports lose nothing', async () => {
  const user = await createTestUser();
  const rides = Array.from({ length: 10 }, (_, index) => ({
    startAt: new Date(Date.UTC(2026, 4, 1 + index, 8)).toISOString(),
    powerW: 200 + 10 * index,
  }));

  await Promise.all(rides.map((ride) => storeTestItem(user, ride)));

  expect(await readDerivedData(user.uid)).toEqual(await deriveFromOneBatch(rides));
});

test('simultaneous imports of one file store it once', async () => {
  const user = await createTestUser();

  const results = await Promise.all([storeTestItem(user), storeTestItem(user)]);

  expect(results.map((result) => result.outcome).sort()).toEqual(['created', 'duplicate']);
});
