import { SOURCE_PROVIDERS } from '@tornante/core/history/activity';
import {
  getGroupPath,
  getUserDocumentPath,
  getUserPath,
  SERVER_COLLECTIONS,
} from '@tornante/core/paths';
import type { GauntletKey } from '@tornante/core/races/gauntlet';
import { getStoryId } from '@tornante/core/stories/story';
import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';

import { buildNewUser, type LocalUser } from '../../../dev/backend/localUser';
import { buildDailyRides } from '../../../dev/standIns/sources/generatedHistories';
import { isErasing, requestDeletion } from '../../../functions/src/account/deletion';
import { firestore } from '../../../functions/src/common/firebaseApp';
import { getHistoryVersionPath } from '../../../functions/src/history/historyVersion';
import { changeThresholds } from '../../../functions/src/history/thresholds';
import { getGauntletReference } from '../../../functions/src/races/gauntlets/gauntletDocuments';
import type { SocialChange } from '../../../functions/src/social/outbox';
import { removeLink } from '../../../functions/src/sources/linking';
import { getLinkReferences } from '../../../functions/src/sources/sourceDocuments';
import { createStories } from '../../../functions/src/stories/reconcileStories';
import { readSettledState } from '../../support/historyState';
import { buildNewGauntlet, createTestGauntlet, getInstant } from '../../support/raceFixtures';
import { createFriendship, createTestGroup } from '../../support/socialFixtures';
import {
  linkAndSyncTestSource,
  linkTestSource,
  waitForSourceLink,
} from '../../support/sourceFixtures';
import { createTestUser, mergeAsAdmin, readAsAdmin } from '../../support/testBackend';
import { waitUntil } from '../../support/waitUntil';
import { listFunctionNames, runFunction } from '../deployedFunctions';
import { storeRide } from '../races/storeRide';

/** The data of a document and of all its descendants, by path. */
async function readDocumentTree(reference: DocumentReference): Promise<Record<string, unknown>> {
  const [snapshot, collections] = await Promise.all([reference.get(), reference.listCollections()]);
  const children = await Promise.all(collections.map((collection) => collection.listDocuments()));
  const subtrees = await Promise.all(children.flat().map(readDocumentTree));
  return Object.assign({ [reference.path]: snapshot.data() }, ...subtrees);
}

describe('with a friend, a group, a Gauntlet and a story', () => {
  let user: LocalUser;
  let friend: LocalUser;
  let gauntletKey: GauntletKey;
  let firstVersion: DocumentSnapshot;
  let deletedStory: DocumentSnapshot;
  let nameChange: { before: DocumentSnapshot; after: DocumentSnapshot };

  async function deliverSocialChange(change: SocialChange) {
    const record = await firestore.collection(SERVER_COLLECTIONS.socialOutbox).add(change);
    await runFunction('onSocialChangeRecorded', { document: record.path });
  }

  const DELIVERIES = Object.entries({
    reanalyzeActivities: () => runFunction('reanalyzeActivities', { data: user.profile }),
    onHistoryVersionWritten: () =>
      runFunction('onHistoryVersionWritten', {
        params: { uid: user.uid },
        data: { after: firstVersion },
      }),
    onUserUpdated: () =>
      runFunction('onUserUpdated', { params: { uid: user.uid }, data: nameChange }),
    'onSocialChangeRecorded for a friendship': () =>
      deliverSocialChange({ kind: 'friendship', uids: [user.uid, friend.uid] }),
    'onSocialChangeRecorded for a membership': () =>
      deliverSocialChange({ kind: 'membership', uids: [user.uid], groupId: gauntletKey.groupId }),
    'onSocialChangeRecorded for an owner’s departure': () =>
      deliverSocialChange({
        kind: 'membership',
        uids: ['former-owner'],
        groupId: gauntletKey.groupId,
        wasOwner: true,
      }),
    'onSocialChangeRecorded for the deletion of another group': () =>
      deliverSocialChange({ kind: 'groupDeletion', uids: [user.uid], groupId: 'deleted-group' }),
    onStoryDeleted: () => runFunction('onStoryDeleted', { data: deletedStory }),
    onGauntletCreated: async () => {
      // The earlier delivery stopped before its last write.
      await getGauntletReference(gauntletKey).update({ isBackfilling: true });
      await runFunction('onGauntletCreated', { params: gauntletKey });
    },
    rebuildGroupTerritory: () =>
      runFunction('rebuildGroupTerritory', { data: { groupId: gauntletKey.groupId } }),
  });

  function readAllDocuments() {
    const paths = [
      getUserPath(user.uid),
      getUserPath(friend.uid),
      getGroupPath(gauntletKey.groupId),
    ];
    return Promise.all(paths.map((path) => readDocumentTree(firestore.doc(path))));
  }

  beforeAll(async () => {
    [user, friend] = await Promise.all([createTestUser(), createTestUser()]);
    await createFriendship(user, friend);
    const { id: groupId } = await createTestGroup(user, [friend]);
    const activityId = await storeRide(user, { startAt: getInstant(-5) });
    firstVersion = await firestore.doc(getHistoryVersionPath(user.uid)).get();
    gauntletKey = await createTestGauntlet(user, buildNewGauntlet(groupId, activityId));

    await createStories(user.profile, activityId, [null, groupId]);
    const storyId = getStoryId(user.uid, activityId, groupId);
    deletedStory = await firestore.doc(getUserDocumentPath(user.uid, 'stories', storyId)).get();
    await deletedStory.ref.delete();

    const before = await firestore.doc(getUserPath(user.uid)).get();
    await before.ref.update({ displayName: 'Annika' });
    nameChange = { before, after: await before.ref.get() };

    await changeThresholds(user.profile, {
      changes: { ftpW: 321 },
      today: '2026-01-01',
      appliesTo: 'allHistory',
    });

    // After these first deliveries, those that the emulator still has to make change nothing.
    for (const [, deliver] of DELIVERIES) await deliver();
    await readSettledState(user.uid);
  }, 200_000);

  test('this file covers every deployed trigger and task', () => {
    const coveredNames = new Set([
      ...DELIVERIES.map(([description]) => description.split(' ')[0]),
      ...['runSourceSync', 'revokeSourceAccess', 'eraseUserData'],
    ]);

    expect([...coveredNames].sort()).toEqual(listFunctionNames('eventTrigger', 'taskQueueTrigger'));
  });

  test.each(DELIVERIES)('a second delivery of %s changes no document', async (_name, deliver) => {
    const expectedDocuments = await readAllDocuments();

    await deliver();

    expect(await readAllDocuments()).toEqual(expectedDocuments);
  });
});

test('simultaneous deliveries of runSourceSync download each activity once', async () => {
  const user = await createTestUser();
  const account = await linkTestSource(user, 'activitySourceA', buildDailyRides(2));
  const task = { data: { uid: user.uid, provider: 'activitySourceA' } };

  await Promise.all([runFunction('runSourceSync', task), runFunction('runSourceSync', task)]);

  await waitForSourceLink(user, 'activitySourceA', { status: 'linked' });
  expect((await account.readCounters()).downloadCount).toBe(2);
});

test.each(SOURCE_PROVIDERS)(
  'a second delivery of revokeSourceAccess for %s succeeds',
  async (provider) => {
    const user = await createTestUser();
    const key = { uid: user.uid, provider };
    const account = await linkAndSyncTestSource(user, provider, []);
    const tokens = await readAsAdmin(getLinkReferences(key).tokens.path);
    await removeLink(user.profile, provider);
    await waitUntil(async () => expect((await account.readCounters()).revocationCount).toBe(1));

    const delivery = runFunction('revokeSourceAccess', { data: { ...key, tokens } });

    await expect(delivery).resolves.toBeUndefined();
  },
);

test('a second delivery of eraseUserData keeps the profile of a user who started again', async () => {
  const user = await createTestUser();
  await requestDeletion(user.uid);
  await waitUntil(async () => expect(await isErasing(user.uid)).toBe(false));
  const newProfile = buildNewUser(user.uid);
  await mergeAsAdmin(getUserPath(user.uid), newProfile);

  await runFunction('eraseUserData', { data: { uid: user.uid } });

  expect(await readAsAdmin(getUserPath(user.uid))).toEqual(newProfile);
});
