import { getUserDocumentPath, getUserPath, SERVER_COLLECTIONS } from '@tornante/core/paths';
import { getStoryId } from '@tornante/core/stories/story';
import { deleteDoc, doc, updateDoc } from 'firebase/firestore';

import type { LocalUser } from '../../../dev/backend/localUser';
import { editActivity, removeActivity } from '../../../functions/src/activities/activityEdits';
import { publishEvent } from '../../../functions/src/common/domainEvents';
import { firestore } from '../../../functions/src/common/firebaseApp';
import { endFriendship } from '../../../functions/src/social/friends';
import { deleteOwnedGroup } from '../../../functions/src/social/groups';
import { removeMember } from '../../../functions/src/social/memberships';
import { getFriendshipPath } from '../../../functions/src/social/socialDocuments';
import { createStories } from '../../../functions/src/stories/reconcileStories';
import { createFriendship, createTestGroup } from '../../support/socialFixtures';
import { storeTestActivity } from '../../support/storeTestRecordings';
import { createTestUser } from '../../support/testBackend';
import { waitUntil } from '../../support/waitUntil';
import { runFunction } from '../deployedFunctions';
import { listFriendFeed, listGroupFeed, listStories } from './storyFixtures';

let author: LocalUser;
/** The author's friend, and the owner of the group. */
let reader: LocalUser;
let groupId: string;
let activityId: string;

beforeEach(async () => {
  [author, reader] = await Promise.all([createTestUser(), createTestUser()]);
  await createFriendship(author, reader);
  groupId = (await createTestGroup(reader, [author])).id;
  activityId = (await storeTestActivity(author)).id;
  await createStories(author.profile, activityId, [null, groupId]);
});

function waitForCounts(expectedCounts: { stories: number; friendFeed: number; groupFeed: number }) {
  return waitUntil(async () =>
    expect({
      stories: (await listStories(author)).length,
      friendFeed: (await listFriendFeed(reader)).length,
      groupFeed: (await listGroupFeed(groupId)).length,
    }).toEqual(expectedCounts),
  );
}

function waitForBothCopies(expectedCopy: object) {
  return waitUntil(async () =>
    expect([...(await listFriendFeed(reader)), ...(await listGroupFeed(groupId))]).toMatchObject([
      expectedCopy,
      expectedCopy,
    ]),
  );
}

test('deleting one story removes only its copies', async () => {
  const storyId = getStoryId(author.uid, activityId, null);

  await deleteDoc(doc(author.firestore, getUserDocumentPath(author.uid, 'stories', storyId)));

  await waitForCounts({ stories: 1, friendFeed: 0, groupFeed: 1 });
});

test('deleting the activity removes its stories', async () => {
  await removeActivity(author.profile, activityId);

  await waitForCounts({ stories: 0, friendFeed: 0, groupFeed: 0 });
});

test('making the activity private removes its stories', async () => {
  await editActivity(author.profile, activityId, { isPrivate: true });

  await waitForCounts({ stories: 0, friendFeed: 0, groupFeed: 0 });
});

test('editing the activity refreshes the cards', async () => {
  await editActivity(author.profile, activityId, {
    name: 'Col',
    crop: { startSec: 0, endSec: 300 },
  });

  await waitForBothCopies({ card: { name: 'Col', distanceM: 2400 } });
});

test('a new display name reaches the copies', async () => {
  await updateDoc(doc(author.firestore, getUserPath(author.uid)), { displayName: 'Annika' });

  await waitForBothCopies({ authorName: 'Annika' });
});

test('a late event does not restore an earlier display name', async () => {
  await updateDoc(doc(author.firestore, getUserPath(author.uid)), { displayName: 'Annika' });
  await waitForBothCopies({ authorName: 'Annika' });

  await publishEvent('displayNameChanged', { user: author.profile });

  expect(await listFriendFeed(reader)).toMatchObject([{ authorName: 'Annika' }]);
});

test('an ex-friend loses the story', async () => {
  await endFriendship(reader.profile, author.uid);

  await waitForCounts({ stories: 2, friendFeed: 0, groupFeed: 1 });
});

test('the outbox job takes the story from an ex-friend after the trigger has failed', async () => {
  const invalidChange = { kind: 'friendship', uids: ['invalid/uid', 'invalid/uid'] };
  const record = await firestore.collection(SERVER_COLLECTIONS.socialOutbox).add(invalidChange);
  await firestore.doc(getFriendshipPath(author.uid, reader.uid)).delete();
  await record.update({ uids: [author.uid, reader.uid] });

  await runFunction('flushSocialOutbox');

  expect(await listFriendFeed(reader)).toEqual([]);
});

test('a new friend gets the recent story', async () => {
  const newFriend = await createTestUser();
  await createFriendship(author, newFriend);

  await publishEvent('friendshipChanged', { uid: author.uid, friendUid: newFriend.uid });

  expect(await listFriendFeed(newFriend)).toMatchObject([{ activityId, audience: 'friends' }]);
});

test('a removed member’s story leaves the group', async () => {
  await removeMember(reader.profile, groupId, author.uid);

  await waitForCounts({ stories: 1, friendFeed: 1, groupFeed: 0 });
});

test('a removed member cannot post to the group again', async () => {
  await removeMember(reader.profile, groupId, author.uid);

  await expect(createStories(author.profile, activityId, [groupId])).rejects.toMatchObject({
    code: 'notGroupMember',
  });
});

test('deleting the group removes the story posted to it', async () => {
  await deleteOwnedGroup(reader.profile, groupId);

  await waitForCounts({ stories: 1, friendFeed: 1, groupFeed: 0 });
});

test('erasing the author removes every copy', async () => {
  await firestore.doc(getUserPath(author.uid)).delete();

  await publishEvent('userErasing', { uid: author.uid });

  expect([...(await listFriendFeed(reader)), ...(await listGroupFeed(groupId))]).toEqual([]);
});
