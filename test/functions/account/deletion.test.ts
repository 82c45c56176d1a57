import { DELETE_MY_DATA, GET_DELETION_STATE } from '@tornante/core/account/accountCallables';
import { getUserDocumentPath, getUserPath } from '@tornante/core/paths';
import { getAuth } from 'firebase-admin/auth';
import { TaskQueue } from 'firebase-admin/functions';
import { doc, setDoc } from 'firebase/firestore';

import { buildNewUser, type LocalUser } from '../../../dev/backend/localUser';
import { runScheduledFunction } from '../../../dev/backend/scheduledFunctions';
import { isErasing, requestDeletion } from '../../../functions/src/account/deletion';
import { firebaseApp } from '../../../functions/src/common/firebaseApp';
import { runUserTransaction } from '../../../functions/src/common/users';
import {
  createTestUser,
  mergeAsAdmin,
  readAsAdmin,
  testAddresses,
} from '../../support/testBackend';
import { waitUntil } from '../../support/waitUntil';

const EXPIRED_REQUEST = { requestedAt: '2020-01-01T00:00:00.000Z' };

async function deleteAndWait(user: LocalUser) {
  await user.call(DELETE_MY_DATA, {});
  await waitUntil(async () =>
    expect(await user.call(GET_DELETION_STATE, {})).toEqual({ isErasing: false }),
  );
}

function startAgain(user: LocalUser) {
  return setDoc(doc(user.firestore, getUserPath(user.uid)), buildNewUser(user.uid));
}

test('erases the documents under the profile', async () => {
  const user = await createTestUser();
  const medalPath = getUserDocumentPath(user.uid, 'medals', 'medal');
  await mergeAsAdmin(medalPath, { kind: 'powerBest' });

  await deleteAndWait(user);

  expect(await readAsAdmin(medalPath)).toBeUndefined();
});

test('keeps only the state and the coach count in the request', async () => {
  const user = await createTestUser();
  await mergeAsAdmin(getUserPath(user.uid), {
    coachQuestionsThisMonth: 4,
    coachQuestionMonth: '2027-01',
  });

  await deleteAndWait(user);

  expect(await readAsAdmin(`deletionRequests/${user.uid}`)).toEqual({
    state: 'erased',
    requestedAt: expect.any(String),
    coachQuestionsThisMonth: 4,
    coachQuestionMonth: '2027-01',
  });
});

test('refuses a write of work that started before the user deleted and started again', async () => {
  const user = await createTestUser();
  await deleteAndWait(user);
  await startAgain(user);

  const staleWork = runUserTransaction(user.profile, () => undefined);

  await expect(staleWork).rejects.toMatchObject({ code: 'profileMissing' });
});

test('the outbox job starts an erase that could not be queued', async () => {
  const { uid } = await createTestUser();
  jest.spyOn(TaskQueue.prototype, 'enqueue').mockRejectedValueOnce(new Error('Queue unavailable'));
  await requestDeletion(uid);

  await runScheduledFunction(testAddresses, 'flushTaskOutbox');

  await waitUntil(async () => expect(await isErasing(uid)).toBe(false));
});

test('the daily job finishes an erase whose task was lost', async () => {
  const medalPath = getUserDocumentPath('interrupted-erase', 'medals', 'medal');
  await mergeAsAdmin(medalPath, { kind: 'powerBest' });
  await mergeAsAdmin('deletionRequests/interrupted-erase', {
    state: 'erasing',
    requestedAt: new Date().toISOString(),
  });

  await runScheduledFunction(testAddresses, 'finishDeletions');

  await waitUntil(async () => expect(await readAsAdmin(medalPath)).toBeUndefined());
});

test('the daily job removes an expired request and its sign-in', async () => {
  const user = await createTestUser();
  await deleteAndWait(user);
  await mergeAsAdmin(`deletionRequests/${user.uid}`, EXPIRED_REQUEST);

  await runScheduledFunction(testAddresses, 'finishDeletions');

  expect(await readAsAdmin(`deletionRequests/${user.uid}`)).toBeUndefined();
  await expect(getAuth(firebaseApp).getUser(user.uid)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('the daily job keeps the sign-in of a user who started again', async () => {
  const user = await createTestUser();
  await deleteAndWait(user);
  await startAgain(user);
  await mergeAsAdmin(`deletionRequests/${user.uid}`, EXPIRED_REQUEST);

  await runScheduledFunction(testAddresses, 'finishDeletions');

  await expect(getAuth(firebaseApp).getUser(user.uid)).resolves.toMatchObject({
    email: user.email,
  });
});

test('the daily job removes an expired request whose sign-in is already gone', async () => {
  const requestPath = 'deletionRequests/without-sign-in';
  await mergeAsAdmin(requestPath, { state: 'erased', ...EXPIRED_REQUEST });

  await runScheduledFunction(testAddresses, 'finishDeletions');

  expect(await readAsAdmin(requestPath)).toBeUndefined();
});
