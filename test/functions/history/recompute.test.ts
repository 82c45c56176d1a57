import { runScheduledFunction } from '../../../dev/backend/scheduledFunctions';
import { removeActivity } from '../../../functions/src/activities/activityEdits';
import { storeRecordings } from '../../../functions/src/activities/storeRecordings';
import { subscribeToEvent, type DomainEvents } from '../../../functions/src/common/domainEvents';
import { firestore } from '../../../functions/src/common/firebaseApp';
import { setGauntletWinMedal } from '../../../functions/src/history/gauntletMedal';
import {
  finishHistoryImport,
  getHistoryVersionPath,
  type HistoryVersion,
} from '../../../functions/src/history/historyVersion';
import { recomputeHistory } from '../../../functions/src/history/recompute';
import { readHistoryState, readHistoryStatus, readSettledState } from '../../support/historyState';
import { buildTestItem, storeTestActivity } from '../../support/storeTestRecordings';
import { createTestUser, mergeAsAdmin, testAddresses } from '../../support/testBackend';

const onHistoryRecomputed = jest.fn<Promise<void>, [DomainEvents['historyRecomputed']]>(
  async () => {},
);
const onActivitiesChanged = jest.fn<Promise<void>, [DomainEvents['activitiesChanged']]>(
  async () => {},
);
subscribeToEvent('historyRecomputed', onHistoryRecomputed);
subscribeToEvent('activitiesChanged', onActivitiesChanged);

beforeEach(() => jest.clearAllMocks());

/** Delivers the user's latest history version in this process, where the handlers above listen. */
async function deliverLatestVersion(uid: string) {
  const snapshot = await firestore.doc(getHistoryVersionPath(uid)).get();
  await recomputeHistory(uid, snapshot.data() as HistoryVersion);
}

async function createImportingUser() {
  const user = await createTestUser();
  await storeRecordings(user.profile, [buildTestItem()], { isHistoryImport: true });
  return user;
}

test('activitiesChanged names the activities of that write only', async () => {
  const user = await createTestUser();
  await storeTestActivity(user, { startAt: '2026-05-04T08:00:00.000Z' });
  const { id } = await storeTestActivity(user, { startAt: '2026-05-05T08:00:00.000Z' });

  await deliverLatestVersion(user.uid);

  expect(onActivitiesChanged.mock.calls).toMatchObject([[{ activityIds: [id] }]]);
});

test('a failing leaderboard handler fails the trigger but does not hold up the other events', async () => {
  const user = await createImportingUser();
  onHistoryRecomputed.mockRejectedValueOnce(new Error('unavailable'));

  await expect(deliverLatestVersion(user.uid)).rejects.toThrow('unavailable');

  expect(onActivitiesChanged).toHaveBeenCalledTimes(1);
});

test('a later import does not rewrite an earlier activity', async () => {
  const user = await createTestUser();
  const { id } = await storeTestActivity(user, { startAt: '2026-05-04T08:00:00.000Z' });
  await readSettledState(user.uid);
  const reference = firestore.doc(`users/${user.uid}/activities/${id}`);
  const { updateTime } = await reference.get();

  await storeTestActivity(user, { startAt: '2026-05-05T08:00:00.000Z' });
  await readSettledState(user.uid);

  expect((await reference.get()).updateTime).toEqual(updateTime);
});

describe('a history import', () => {
  test('publishes its rows after each batch', async () => {
    const user = await createImportingUser();

    await deliverLatestVersion(user.uid);

    expect(onHistoryRecomputed.mock.calls).toMatchObject([
      [{ historyVersion: 1, rows: [{ movingSec: 360 }] }],
    ]);
  });

  test('has no scores or medals before it finishes', async () => {
    const user = await createImportingUser();

    await deliverLatestVersion(user.uid);

    expect(await readHistoryState(user.uid)).toMatchObject({
      activities: [{ score: null }],
      medals: [],
    });
  });

  test('settles when it finishes', async () => {
    const user = await createImportingUser();

    await finishHistoryImport(user.profile);

    expect((await readSettledState(user.uid)).medals).toHaveLength(3);
  });

  test('settles after its worker has crashed', async () => {
    const user = await createImportingUser();
    await mergeAsAdmin(getHistoryVersionPath(user.uid), {
      leaseExpiresAt: '2020-01-01T00:00:00.000Z',
    });

    await runScheduledFunction(testAddresses, 'resumeHistoryWork');

    expect((await readSettledState(user.uid)).medals).toHaveLength(3);
  });
});

describe('a Gauntlet medal', () => {
  async function createWinner() {
    const user = await createTestUser();
    const { id: activityId } = await storeTestActivity(user, { powerW: null });
    await readSettledState(user.uid);
    const win = { activityId, groupId: 'group', gauntletName: 'Hill climb', elapsedSec: 300 };
    await setGauntletWinMedal(user.profile, 'hill', win);
    return { user, activityId };
  }

  test('appears among the recent medals', async () => {
    const { user } = await createWinner();

    expect((await readHistoryStatus(user.uid)).recentMedals).toMatchObject([
      { kind: 'gauntletWin' },
    ]);
  });

  test('survives a recompute', async () => {
    const { user } = await createWinner();

    await deliverLatestVersion(user.uid);

    expect((await readHistoryState(user.uid)).medals).toMatchObject([{ gauntletId: 'hill' }]);
  });

  test('can be withdrawn', async () => {
    const { user } = await createWinner();

    await setGauntletWinMedal(user.profile, 'hill', null);

    expect((await readHistoryState(user.uid)).medals).toEqual([]);
  });

  test('goes with its activity', async () => {
    const { user, activityId } = await createWinner();

    await removeActivity(user.profile, activityId);

    expect((await readSettledState(user.uid)).medals).toEqual([]);
  });
});
