import type { LocalUser } from '../../../dev/backend/localUser';
import { runActivityTransaction } from '../../../functions/src/activities/activityTransaction';
import {
  MAX_BATCH_RECORDING_COUNT,
  storeRecordings,
} from '../../../functions/src/activities/storeRecordings';
import { firestore } from '../../../functions/src/common/firebaseApp';
import { readHistoryState, readSettledState } from '../../support/historyState';
import { buildTestItem, storeTestActivity } from '../../support/storeTestRecordings';
import { createTestUser } from '../../support/testBackend';

const ITEMS = Array.from({ length: MAX_BATCH_RECORDING_COUNT + 1 }, (_, index) =>
  buildTestItem({ startAt: new Date(Date.UTC(2026, 0, 1 + index)).toISOString(), durationSec: 30 }),
);

/** Imports `ITEMS` in a function that stops after its first transaction. */
async function importFirstBatch(user: LocalUser) {
  const runTransaction = firestore.runTransaction.bind(firestore);
  const spy = jest
    .spyOn(firestore, 'runTransaction')
    .mockImplementationOnce(runTransaction)
    .mockRejectedValueOnce(new Error('Function stopped'));
  await expect(storeRecordings(user.profile, ITEMS)).rejects.toThrow('Function stopped');
  spy.mockRestore();
}

describe('an import that stops between two batches', () => {
  let user: LocalUser;

  beforeEach(async () => {
    user = await createTestUser();
    await importFirstBatch(user);
  });

  test('leaves a summary row for each stored activity', async () => {
    const { activities, rows } = await readSettledState(user.uid);

    expect(activities).toHaveLength(MAX_BATCH_RECORDING_COUNT);
    expect(rows.map(({ activityId }) => activityId)).toEqual(activities.map(({ id }) => id));
  });

  test('stores each recording once when it is repeated', async () => {
    await storeRecordings(user.profile, ITEMS);

    const { activities } = await readSettledState(user.uid);
    expect(activities.map(({ startAt }) => startAt)).toEqual(
      ITEMS.map(({ recording }) => recording.startAt),
    );
  });
});

test('a function that stops before its commit changes nothing', async () => {
  const user = await createTestUser();
  const { id } = await storeTestActivity(user);
  const expectedState = await readSettledState(user.uid);

  const deletion = runActivityTransaction(user.profile, async (activities) => {
    await activities.deleteActivity((await activities.readActivity(id))!);
    activities.flush(2);
    throw new Error('Function stopped');
  });

  await expect(deletion).rejects.toThrow('Function stopped');
  expect(await readHistoryState(user.uid)).toEqual(expectedState);
});
