import { SOURCE_PROVIDERS } from '@tornante/core/history/activity';
import { getDocumentPath, getUserCollectionPath, SERVER_COLLECTIONS } from '@tornante/core/paths';
import {
  COMPLETE_SOURCE_LINK,
  LIST_SOURCES,
  UNLINK_SOURCE,
} from '@tornante/core/sources/sourceCallables';
import { TaskQueue } from 'firebase-admin/functions';
import { Timestamp } from 'firebase/firestore';

import {
  authorizeSourceAccount,
  linkSourceAccount,
} from '../../../dev/standIns/sources/controlClient';
import { buildDailyRides } from '../../../dev/standIns/sources/generatedHistories';
import { enqueueRemainingTasks } from '../../../functions/src/common/taskOutbox';
import { removeLink } from '../../../functions/src/sources/linking';
import {
  createTestSourceAccount,
  linkAndSyncTestSource,
  listActivities,
  readSourceLink,
  runTestSync,
  waitForSourceLink,
} from '../../support/sourceFixtures';
import { createTestUser, listAsAdmin, mergeAsAdmin } from '../../support/testBackend';
import { waitUntil } from '../../support/waitUntil';

test('lists the configured sources with their display names', async () => {
  const user = await createTestUser();
  expect(await user.call(LIST_SOURCES, {})).toEqual([
    { provider: 'activitySourceA', displayName: 'Ridelog' },
    { provider: 'activitySourceB', displayName: 'Headunit Cloud' },
  ]);
});

describe('the OAuth state', () => {
  const provider = 'activitySourceA';
  const expectedError = { code: 'sourceAuthorizationExpired' };

  async function authorizeNewUser() {
    const user = await createTestUser();
    const account = await createTestSourceAccount(provider, []);
    return { user, account, response: await authorizeSourceAccount(user, account) };
  }

  test('is refused from another user', async () => {
    const { response } = await authorizeNewUser();
    const otherUser = await createTestUser();
    await expect(otherUser.call(COMPLETE_SOURCE_LINK, response)).rejects.toMatchObject(
      expectedError,
    );
  });

  test('is refused the second time, even with a fresh code', async () => {
    const { user, account, response } = await authorizeNewUser();
    await user.call(COMPLETE_SOURCE_LINK, response);
    const { code } = await authorizeSourceAccount(user, account);
    await expect(user.call(COMPLETE_SOURCE_LINK, { ...response, code })).rejects.toMatchObject(
      expectedError,
    );
  });

  test('is refused once it has expired', async () => {
    const { user, response } = await authorizeNewUser();
    await mergeAsAdmin(getDocumentPath(SERVER_COLLECTIONS.oauthStates, response.state), {
      expiresAt: Timestamp.fromMillis(Date.now() - 1000),
    });
    await expect(user.call(COMPLETE_SOURCE_LINK, response)).rejects.toMatchObject(expectedError);
  });
});

describe.each(SOURCE_PROVIDERS)('%s', (provider) => {
  test('is not linked without access to activities', async () => {
    const user = await createTestUser();
    const account = await createTestSourceAccount(provider, []);
    const response = await authorizeSourceAccount(user, account, 'allowWithoutActivities');

    await expect(user.call(COMPLETE_SOURCE_LINK, response)).rejects.toMatchObject({
      code: 'sourceScopeMissing',
    });
    expect(await readSourceLink(user, provider)).toBeUndefined();
  });

  test('unlinking revokes and deletes the tokens', async () => {
    const user = await createTestUser();
    const account = await linkAndSyncTestSource(user, provider, []);

    await user.call(UNLINK_SOURCE, { provider });

    await waitUntil(async () => expect((await account.readCounters()).revocationCount).toBe(1));
    expect(await listAsAdmin(getUserCollectionPath(user.uid, 'sourceTokens'))).toEqual([]);
  });

  test('a rotated refresh token is stored for the next refresh', async () => {
    const user = await createTestUser();
    const account = await linkAndSyncTestSource(user, provider, []);
    await account.expireAccessTokens();
    await runTestSync(user, provider);
    await account.expireAccessTokens();

    expect(await runTestSync(user, provider)).toMatchObject({ status: 'linked' });
    expect((await account.readCounters()).refreshCount).toBe(2);
  });

  test('a revocation at the source sets the status revoked', async () => {
    const user = await createTestUser();
    const account = await linkAndSyncTestSource(user, provider, []);
    await account.revokeAccess();
    expect(await runTestSync(user, provider)).toMatchObject({
      status: 'revoked',
      nextSyncAt: null,
    });
  });

  test('an outage during a refresh pauses the sync instead of revoking the link', async () => {
    const user = await createTestUser();
    const account = await linkAndSyncTestSource(user, provider, []);
    await account.expireAccessTokens();
    await account.setFaults({ isDown: true });
    expect(await runTestSync(user, provider)).toMatchObject({
      status: 'syncing',
      pauseReason: 'unavailable',
    });
  });
});

test('unlinking keeps the imported activities', async () => {
  const user = await createTestUser();
  await linkAndSyncTestSource(user, 'activitySourceA', buildDailyRides(2));
  await user.call(UNLINK_SOURCE, { provider: 'activitySourceA' });
  expect(await listActivities(user)).toHaveLength(2);
});

test('linking again after an unlink downloads nothing twice', async () => {
  const user = await createTestUser();
  const account = await linkAndSyncTestSource(user, 'activitySourceA', buildDailyRides(2));
  await user.call(UNLINK_SOURCE, { provider: 'activitySourceA' });
  await waitUntil(async () => expect((await account.readCounters()).revocationCount).toBe(1));

  await linkSourceAccount(user, account);

  await waitForSourceLink(user, 'activitySourceA', { status: 'linked' });
  expect((await account.readCounters()).downloadCount).toBe(2);
});

test('the outbox job revokes the tokens of an unlink that could not queue its task', async () => {
  const user = await createTestUser();
  const account = await linkAndSyncTestSource(user, 'activitySourceA', []);
  jest.spyOn(TaskQueue.prototype, 'enqueue').mockRejectedValueOnce(new Error('Queue unavailable'));
  await removeLink(user.profile, 'activitySourceA');

  await enqueueRemainingTasks();

  await waitUntil(async () => expect((await account.readCounters()).revocationCount).toBe(1));
});

test('linking another athlete revokes the tokens of the first', async () => {
  const user = await createTestUser();
  const account = await linkAndSyncTestSource(user, 'activitySourceA', []);

  await linkAndSyncTestSource(user, 'activitySourceA', []);

  await waitUntil(async () => expect((await account.readCounters()).revocationCount).toBe(1));
});
