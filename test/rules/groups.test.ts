import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { setUpRules } from './rulesEnvironment';

const { getClient, seedDocument } = setUpRules('groups');

function readGroup(uid: string | null, groupId: string) {
  return getDocFromServer(doc(getClient(uid), 'groups', groupId));
}

beforeAll(async () => {
  await seedDocument('groups/public', { private: false, ownerId: 'owner' });
  await seedDocument('groups/private', { private: true, ownerId: 'owner' });
  await seedDocument('groups/private/memberships/owner', { role: 'owner' });
  await seedDocument('groups/private/memberships/member', { role: 'member' });
});

test('a signed-in stranger reads a public group', () =>
  assertSucceeds(readGroup('stranger', 'public')));

test('a signed-out client cannot read a public group', () =>
  assertFails(readGroup(null, 'public')));

test('a member reads a private group', () => assertSucceeds(readGroup('member', 'private')));

test('a stranger cannot read a private group', () => assertFails(readGroup('stranger', 'private')));

test('a search restricted to public groups is allowed', () =>
  assertSucceeds(
    getDocsFromServer(
      query(collection(getClient('stranger'), 'groups'), where('private', '==', false)),
    ),
  ));

test('an unrestricted search is denied', () =>
  assertFails(getDocsFromServer(collection(getClient('stranger'), 'groups'))));

test('a client cannot create a group', () =>
  assertFails(setDoc(doc(getClient('owner'), 'groups/new'), { private: false, ownerId: 'owner' })));

test('the owner cannot delete the group directly', () =>
  assertFails(deleteDoc(doc(getClient('owner'), 'groups/private'))));

test('a member cannot become the group owner', () =>
  assertFails(updateDoc(doc(getClient('member'), 'groups/private'), { ownerId: 'member' })));

test('a member cannot change their role', () =>
  assertFails(
    updateDoc(doc(getClient('member'), 'groups/private/memberships/member'), { role: 'owner' }),
  ));

test('a stranger cannot add their own membership', () =>
  assertFails(
    setDoc(doc(getClient('stranger'), 'groups/public/memberships/stranger'), { role: 'member' }),
  ));

test('a removed member cannot read the board', async () => {
  await seedDocument('groups/private/removedMembers/removed', { userId: 'removed' });
  await assertFails(
    getDocsFromServer(collection(getClient('removed'), 'groups/private/leaderboardRows')),
  );
});
