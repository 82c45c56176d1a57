import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  getGauntletEntriesPath,
  getGroupCollectionPath,
  getUserCollectionPath,
  MEMBER_COLLECTIONS,
  OWNER_COLLECTIONS,
  SERVER_COLLECTIONS,
  SERVER_GROUP_COLLECTIONS,
  SERVER_USER_COLLECTIONS,
} from '@tornante/core/paths';
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { setUpRules } from './rulesEnvironment';

const { getClient, seedDocument } = setUpRules('collections');

const ownerPaths = OWNER_COLLECTIONS.map((name) => getUserCollectionPath('owner', name));
const memberPaths = [
  ...MEMBER_COLLECTIONS.map((name) => getGroupCollectionPath('club', name)),
  getGauntletEntriesPath('club', 'gauntlet'),
];
const serverPaths = [
  ...SERVER_USER_COLLECTIONS.map((name) => getUserCollectionPath('owner', name)),
  ...SERVER_GROUP_COLLECTIONS.map((name) => getGroupCollectionPath('club', name)),
  ...Object.values(SERVER_COLLECTIONS),
  'unknownCollection',
];
const deletablePaths = [
  getUserCollectionPath('owner', 'routes'),
  getUserCollectionPath('owner', 'stories'),
];

function listAs(uid: string | null, collectionPath: string) {
  return getDocsFromServer(collection(getClient(uid), collectionPath));
}

// The user "owner" also owns the public group, and is a friend of "other".
beforeAll(async () => {
  await seedDocument('groups/club', { private: false, ownerId: 'owner' });
  await seedDocument('groups/club/memberships/owner', { role: 'owner' });
  await seedDocument('users/owner/friendships/other', { status: 'accepted' });
});

describe.each([...ownerPaths, ...memberPaths])('%s', (path) => {
  test('can be read by its owner or a member', () => assertSucceeds(listAs('owner', path)));

  test.each(['other', null])('cannot be read by uid %s', (uid) => assertFails(listAs(uid, path)));
});

test.each(serverPaths)('%s cannot be read by any client', (path) =>
  assertFails(getDocFromServer(doc(getClient('owner'), path, 'owner'))),
);

describe.each([...ownerPaths, ...memberPaths, ...serverPaths])('a document in %s', (path) => {
  test('cannot be created by a client', () =>
    assertFails(setDoc(doc(getClient('owner'), path, 'new'), { name: 'Name' })));

  test('cannot have a value changed by a client', async () => {
    await seedDocument(`${path}/stored`, { name: 'Name', value: 1 });
    await assertFails(updateDoc(doc(getClient('owner'), path, 'stored'), { value: 2 }));
  });
});

test.each(
  [...ownerPaths, ...memberPaths, ...serverPaths].filter((path) => !deletablePaths.includes(path)),
)('a document in %s cannot be deleted by a client', (path) =>
  assertFails(deleteDoc(doc(getClient('owner'), path, 'owner'))),
);

describe.each(deletablePaths)('a document in %s', (path) => {
  test('can be deleted by its owner', () =>
    assertSucceeds(deleteDoc(doc(getClient('owner'), path, 'stored'))));

  test.each(['other', null])('cannot be deleted by uid %s', (uid) =>
    assertFails(deleteDoc(doc(getClient(uid), path, 'stored'))),
  );
});

describe('renaming a route', () => {
  const renameRoute = (uid: string, name: unknown) =>
    updateDoc(doc(getClient(uid), 'users/owner/routes/route'), { name });

  beforeEach(() => seedDocument('users/owner/routes/route', { name: 'Lake loop' }));

  test('is allowed for its owner', () => assertSucceeds(renameRoute('owner', 'Café & col')));

  test('is denied for another user', () => assertFails(renameRoute('other', 'Mine now')));

  test.each(['', ' ', 'a'.repeat(81), 7, null])('is denied with the name %j', (name) =>
    assertFails(renameRoute('owner', name)),
  );
});
