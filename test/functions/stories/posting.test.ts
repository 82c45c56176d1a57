import { computeDistanceM } from '@tornante/core/geometry/coordinate';
import { decodePolyline } from '@tornante/core/geometry/polyline';
import { getUserDocumentPath } from '@tornante/core/paths';
import { getFeedPath } from '@tornante/core/stories/story';
import { POST_STORY, PREVIEW_STORY } from '@tornante/core/stories/storyCallables';
import { collection, deleteDoc, doc, getDocsFromServer } from 'firebase/firestore';

import type { LocalUser } from '../../../dev/backend/localUser';
import { createFriendship, createTestGroup } from '../../support/socialFixtures';
import { storeTestActivity } from '../../support/storeTestRecordings';
import { createTestUser } from '../../support/testBackend';
import { listFriendFeed, listGroupFeed, listStories } from './storyFixtures';

const HOME = { lat: 46, lng: 10 };

describe('a story posted to friends and a group', () => {
  let author: LocalUser;
  let friend: LocalUser;
  let pendingFriend: LocalUser;
  let member: LocalUser;
  let groupId: string;
  let activityId: string;

  beforeAll(async () => {
    [author, friend, pendingFriend, member] = await Promise.all([
      createTestUser({ displayName: 'Anna' }),
      createTestUser(),
      createTestUser(),
      createTestUser(),
    ]);
    await createFriendship(author, friend);
    await createFriendship(pendingFriend, author, 'pending');
    groupId = (await createTestGroup(member, [author])).id;
    await storeTestActivity(author, {
      startAt: '2026-05-01T08:00:00.000Z',
      powerW: 400,
      source: { isPrivate: true },
    });
    activityId = (await storeTestActivity(author, { start: HOME, hr: 147, powerW: 200 })).id;
    await author.call(POST_STORY, { activityId, groupIds: [null, groupId] });
  });

  test('reaches the author, the friend and the group', async () => {
    const feeds = await Promise.all([
      listFriendFeed(author),
      listFriendFeed(friend),
      listGroupFeed(groupId),
    ]);

    const expectedStory = { authorName: 'Anna', card: { distanceM: 2880, movingSec: 360 } };
    expect(feeds).toMatchObject([[expectedStory], [expectedStory], [expectedStory]]);
  });

  test('reaches neither a pending friend nor the friends feed of a fellow member', async () => {
    expect(await Promise.all([pendingFriend, member].map(listFriendFeed))).toEqual([[], []]);
  });

  test('holds the card of the preview', async () => {
    const [{ card }] = await listFriendFeed(friend);

    expect(await author.call(PREVIEW_STORY, { activityId })).toEqual(card);
  });

  test('holds no point within 300 m of the start or the finish', async () => {
    const copies = [...(await listFriendFeed(friend)), ...(await listGroupFeed(groupId))];

    const distancesFromStartM = copies
      .flatMap(({ card }) => card.polylines.flatMap((polyline) => decodePolyline(polyline)))
      .map((point) => computeDistanceM(HOME, point));
    expect(distancesFromStartM).toHaveLength(4);
    expect(Math.min(...distancesFromStartM)).toBeGreaterThan(299);
    expect(Math.max(...distancesFromStartM)).toBeLessThan(2880 - 299);
  });

  test('holds no heart rate, score, threshold or untrimmed track', async () => {
    expect(JSON.stringify(await listFriendFeed(friend))).not.toMatch(
      /Hr"|"score|"thresholds|"polyline"/,
    );
  });

  test('holds the medals of the public history, which a stronger private ride does not take away', async () => {
    const [{ card }] = await listFriendFeed(friend);

    expect(card.medals).toMatchObject(
      [5, 60, 300].map((durationSec) => ({ durationSec, value: 200 })),
    );
  });

  test('is not doubled by posting again', async () => {
    const stories = await listStories(author);

    await author.call(POST_STORY, { activityId, groupIds: [null, null, groupId] });

    expect(await listStories(author)).toEqual(stories);
  });

  test('cannot be read in the group feed by a friend outside the group', async () => {
    const feed = collection(friend.firestore, getFeedPath(friend.uid, groupId));

    await expect(getDocsFromServer(feed)).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('cannot be deleted by a friend', async () => {
    const [{ id }] = await listFriendFeed(friend);

    const deletion = deleteDoc(
      doc(friend.firestore, getUserDocumentPath(author.uid, 'stories', id)),
    );

    await expect(deletion).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('gives nobody else a preview of its activity', async () => {
    await expect(friend.call(PREVIEW_STORY, { activityId })).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  test('lets nobody else post its activity', async () => {
    await expect(friend.call(POST_STORY, { activityId, groupIds: [null] })).rejects.toMatchObject({
      code: 'notFound',
    });
  });
});

test('posting to a group of others posts nowhere', async () => {
  const [stranger, owner] = await Promise.all([createTestUser(), createTestUser()]);
  const group = await createTestGroup(owner);
  const activity = await storeTestActivity(stranger);

  const request = stranger.call(POST_STORY, {
    activityId: activity.id,
    groupIds: [null, group.id],
  });

  await expect(request).rejects.toMatchObject({ code: 'notGroupMember' });
  expect(await listStories(stranger)).toEqual([]);
});

test('a private activity cannot be posted', async () => {
  const author = await createTestUser();
  const activity = await storeTestActivity(author, { source: { isPrivate: true } });

  const request = author.call(POST_STORY, { activityId: activity.id, groupIds: [null] });

  await expect(request).rejects.toMatchObject({ code: 'activityIsPrivate' });
});
