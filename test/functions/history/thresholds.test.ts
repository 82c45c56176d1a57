import { getUserDocumentPath, getUserPath } from '@tornante/core/paths';
import {
  REANALYSIS_STATUS_ID,
  UPDATE_THRESHOLDS,
  type ReanalysisStatus,
} from '@tornante/core/users/thresholdCallables';
import type { Thresholds } from '@tornante/core/users/user';

import type { LocalUser } from '../../../dev/backend/localUser';
import { storeRecordings } from '../../../functions/src/activities/storeRecordings';
import { runUserTransaction } from '../../../functions/src/common/users';
import { resumeExpiredLeases } from '../../../functions/src/history/expiredLeases';
import { continueReanalysis } from '../../../functions/src/history/reanalysis';
import {
  planJob,
  writeJob,
  type ReanalysisJob,
} from '../../../functions/src/history/reanalysisJob';
import { readSettledState } from '../../support/historyState';
import { buildTestItem, storeTestActivity } from '../../support/storeTestRecordings';
import { createTestUser, mergeAsAdmin, readAsAdmin } from '../../support/testBackend';
import { waitUntil } from '../../support/waitUntil';

const TODAY = '2026-05-31';

/** Six minutes at 250 W: 10 TSS at FTP 250, and 2.5 TSS at FTP 500. */
function buildRideOptions(dayOfMonth: number) {
  return { startAt: new Date(Date.UTC(2026, 4, dayOfMonth, 8)).toISOString(), powerW: 250 };
}

function storeRides(user: LocalUser, daysOfMonth: number[]) {
  return storeRecordings(user.profile, daysOfMonth.map(buildRideOptions).map(buildTestItem));
}

function updateThresholds(
  user: LocalUser,
  changes: Partial<Thresholds>,
  appliesTo: 'fromToday' | 'allHistory' = 'fromToday',
) {
  return user.call(UPDATE_THRESHOLDS, { changes, today: TODAY, appliesTo });
}

function waitUntilReanalyzed(uid: string) {
  return waitUntil(async () => {
    const status = await readAsAdmin<ReanalysisStatus>(
      getUserDocumentPath(uid, 'status', REANALYSIS_STATUS_ID),
    );
    expect(status?.state).toBe('finished');
    return status;
  });
}

async function readReanalyzedTss(uid: string) {
  await waitUntilReanalyzed(uid);
  return (await readSettledState(uid)).activities.map((activity) => activity.tss);
}

test('an FTP change applies to today’s ride and leaves earlier TSS alone', async () => {
  const user = await createTestUser({ ftpW: 250 });
  await storeRides(user, [30, 31]);

  await updateThresholds(user, { ftpW: 500 });

  expect(await readReanalyzedTss(user.uid)).toEqual([10, 2.5]);
});

test('an earlier ride that is imported after an FTP change uses the earlier FTP', async () => {
  const user = await createTestUser({ ftpW: 250 });
  await updateThresholds(user, { ftpW: 500 });

  const activity = await storeTestActivity(user, buildRideOptions(30));

  expect(activity).toMatchObject({ tss: 10, thresholds: { ftpW: 250 } });
});

test('the first FTP gives earlier rides their TSS', async () => {
  const user = await createTestUser({ ftpW: null });
  await storeRides(user, [1]);

  await updateThresholds(user, { ftpW: 250 });

  expect(await readReanalyzedTss(user.uid)).toEqual([10]);
});

test('a change to all history re-analyses every page of activities and reports the count', async () => {
  const user = await createTestUser({ ftpW: 250 });
  await storeRides(
    user,
    Array.from({ length: 30 }, (_, index) => index + 1),
  );

  await updateThresholds(user, { ftpW: 500 }, 'allHistory');

  expect(await readReanalyzedTss(user.uid)).toEqual(Array(30).fill(2.5));
  expect(await waitUntilReanalyzed(user.uid)).toMatchObject({ processedCount: 30, totalCount: 30 });
});

test('a task that reaches its page limit hands the re-analysis to the next task', async () => {
  const user = await createTestUser({ ftpW: 250 });
  const daysOfMonth = Array.from({ length: 26 }, (_, index) => index + 1);
  await storeRides(user, daysOfMonth);
  await mergeAsAdmin(getUserPath(user.uid), { ftpW: 500 });
  await runUserTransaction(user.profile, async (transaction) =>
    writeJob(transaction, user.uid, (await planJob(transaction, user.profile, null))!),
  );

  await continueReanalysis(user.profile, 1);

  expect(await readReanalyzedTss(user.uid)).toEqual(daysOfMonth.map(() => 2.5));
});

test('an interrupted re-analysis resumes after its cursor', async () => {
  const user = await createTestUser({ ftpW: 250 });
  await storeRides(user, [1, 2]);
  const [, newer] = (await readSettledState(user.uid)).activities;
  await mergeAsAdmin(getUserPath(user.uid), { ftpW: 500 });
  await mergeAsAdmin(getUserDocumentPath(user.uid, 'serverState', 'reanalysis'), {
    userId: user.profile.id,
    leaseExpiresAt: '2020-01-01T00:00:00.000Z',
    fromDate: null,
    cursor: [newer.localDate, newer.id],
    processedCount: 1,
    totalCount: 2,
  } satisfies ReanalysisJob);

  await resumeExpiredLeases(new Date());

  expect(await readReanalyzedTss(user.uid)).toEqual([2.5, 10]);
});

test.each([
  ['an FTP out of range', { ftpW: 5000 }],
  ['descending zone bounds', { hrZoneBoundsPct: [90, 80, 70, 60] }],
  ['a server-written field', { premiumUntil: '2099-01-01' } as Partial<Thresholds>],
])('%s is an invalid request', async (_title, changes) => {
  const user = await createTestUser();

  await expect(updateThresholds(user, changes)).rejects.toMatchObject({ code: 'invalidRequest' });
});
