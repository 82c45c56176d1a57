import {
  getGroupDocumentPath,
  getUserDocumentPath,
  getUserPath,
  SERVER_COLLECTIONS,
} from '@tornante/core/paths';
import { doc, updateDoc } from 'firebase/firestore';

import type { LocalUser } from '../../../dev/backend/localUser';
import { handleNameChange } from '../../../functions/src/account/nameChanges';
import { firestore } from '../../../functions/src/common/firebaseApp';
import { readFriendship, readGroup } from '../../../functions/src/social/access';
import { getOrCreateFriendCode } from '../../../functions/src/social/accessCodes';
import { eraseSocialData } from '../../../functions/src/social/accountChanges';
import { removeMember } from '../../../functions/src/social/memberships';
import {
  getFriendEntryPath,
  getFriendshipPath,
  getMembershipPaths,
} from '../../../functions/src/social/socialDocuments';
import { createFriendship, createTestGroup } from '../../support/socialFixtures';
import { createTestUser, readAsAdmin } from '../../support/testBackend';
import { waitUntil } from '../../support/waitUntil';
import { runFunction } from '../deployedFunctions';

let anna: LocalUser;
let ben: LocalUser;

beforeEach(async () => {
  [anna, ben] = await Promise.all([createTestUser({ displayName: 'Anna' }), createTestUser()]);
});

test('a new display name reaches every copy', async () => {
  await createFriendship(anna, ben);
  const paths = getMembershipPaths((await createTestGroup(ben, [anna])).id, anna.uid);

  await updateDoc(doc(anna.firestore, getUserPath(anna.uid)), { displayName: 'Annika' });

  const copyPaths = [
    getFriendshipPath(ben.uid, anna.uid),
    getFriendEntryPath(ben.uid, anna.uid),
    paths.membership,
    paths.entry,
  ];
  await waitUntil(async () =>
    expect(await Promise.all(copyPaths.map(readAsAdmin))).toMatchObject([
      { friendName: 'Annika' },
      { displayName: 'Annika' },
      { displayName: 'Annika' },
      { displayName: 'Annika' },
    ]),
  );
});

describe('the sixth change of name in a day', () => {
  const readDelayRecord = () =>
    readAsAdmin(getUserDocumentPath(anna.uid, 'serverState', 'nameChange'));

  beforeEach(async () => {
    await createFriendship(anna, ben);
    for (let changeCount = 0; changeCount < 5; changeCount++) await handleNameChange(anna.uid);
    await updateDoc(doc(anna.firestore, getUserPath(anna.uid)), { displayName: 'Annika' });
    await waitUntil(async () => expect(await readDelayRecord()).toBeDefined());
  });

  test('leaves the copies as they are', async () => {
    expect(await readFriendship(ben.uid, anna.uid)).toMatchObject({ friendName: 'Anna' });
  });

  test('reaches the copies with the daily job', async () => {
    await runFunction('finishNameChanges');

    expect(await readFriendship(ben.uid, anna.uid)).toMatchObject({ friendName: 'Annika' });
  });

  test('is no longer due after the daily job', async () => {
    await runFunction('finishNameChanges');

    expect(await readDelayRecord()).toBeUndefined();
  });
});

describe('erasing a user', () => {
  async function eraseAnna() {
    await firestore.doc(getUserPath(anna.uid)).delete();
    await eraseSocialData(anna.uid);
  }

  test.each(['pending', 'accepted'] as const)('ends a friendship that is %s', async (status) => {
    await createFriendship(anna, ben, status);

    await eraseAnna();

    expect(await readFriendship(ben.uid, anna.uid)).toBeNull();
  });

  test('frees their friend code', async () => {
    const friendCode = await getOrCreateFriendCode(anna.profile);

    await eraseAnna();

    expect(await readAsAdmin(`${SERVER_COLLECTIONS.friendCodes}/${friendCode}`)).toBeUndefined();
  });

  test('passes their group on', async () => {
    const group = await createTestGroup(anna, [ben]);

    await eraseAnna();

    expect(await readGroup(group.id)).toMatchObject({ ownerId: ben.uid, memberCount: 1 });
  });

  test('deletes their group if it has no other member', async () => {
    const group = await createTestGroup(anna);

    await eraseAnna();

    expect(await readGroup(group.id)).toBeNull();
  });

  test('deletes the record of their removal from a group', async () => {
    const group = await createTestGroup(ben, [anna]);
    await removeMember(ben.profile, group.id, anna.uid);

    await eraseAnna();

    const path = getGroupDocumentPath(group.id, 'removedMembers', anna.uid);
    expect(await readAsAdmin(path)).toBeUndefined();
  });

  test('has delivered every change when it returns', async () => {
    await createFriendship(anna, ben);
    await createTestGroup(ben, [anna]);

    await eraseAnna();

    const undelivered = await firestore
      .collection(SERVER_COLLECTIONS.socialOutbox)
      .where('uids', 'array-contains', anna.uid)
      .get();
    expect(undelivered.size).toBe(0);
  });
});
