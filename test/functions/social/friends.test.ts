import { buildFriendInviteLink } from '@tornante/core/appLinks';
import { getUserCollectionPath } from '@tornante/core/paths';
import { getFriendRelation, type Friendship } from '@tornante/core/social/friendship';
import type { LeaderboardEntry } from '@tornante/core/social/leaderboard';
import {
  ACCEPT_FRIENDSHIP,
  GET_FRIEND_CODE,
  PREVIEW_FRIEND_CODE,
  REMOVE_FRIENDSHIP,
  REQUEST_FRIENDSHIP,
} from '@tornante/core/social/socialCallables';

import type { LocalUser } from '../../../dev/backend/localUser';
import { readFriendship, requireFriendship } from '../../../functions/src/social/access';
import { getFriendshipPath } from '../../../functions/src/social/socialDocuments';
import {
  createFriendship,
  createTestCode,
  createTestGroup,
  writeAsAdmin,
} from '../../support/socialFixtures';
import { createTestUser, listAsAdmin } from '../../support/testBackend';

let anna: LocalUser;
let ben: LocalUser;

beforeEach(async () => {
  [anna, ben] = await Promise.all([
    createTestUser({ displayName: 'Anna' }),
    createTestUser({ displayName: 'Ben' }),
  ]);
});

async function readRelations() {
  const friendships = [readFriendship(anna.uid, ben.uid), readFriendship(ben.uid, anna.uid)];
  return (await Promise.all(friendships)).map(getFriendRelation);
}

async function readBoardNames({ uid }: LocalUser) {
  const path = getUserCollectionPath(uid, 'leaderboardRows');
  return (await listAsAdmin<LeaderboardEntry>(path)).map((entry) => entry.displayName).sort();
}

function fillFriendList({ uid }: LocalUser, status: Friendship['status'], count: number) {
  const paths = Array.from({ length: count }, (_, index) => getFriendshipPath(uid, `uid-${index}`));
  return writeAsAdmin(Object.fromEntries(paths.map((path) => [path, { status }])));
}

describe('friend codes', () => {
  test('a user keeps the same code', async () => {
    const first = await anna.call(GET_FRIEND_CODE, {});

    expect(await anna.call(GET_FRIEND_CODE, {})).toEqual(first);
  });

  test('a preview gives only the uid and the name', async () => {
    const code = await anna.call(GET_FRIEND_CODE, {});

    const preview = await ben.call(PREVIEW_FRIEND_CODE, code);

    expect(preview).toEqual({ uid: anna.uid, displayName: 'Anna' });
  });

  test('a pasted link sends a request', async () => {
    const { friendCode } = await ben.call(GET_FRIEND_CODE, {});

    await anna.call(REQUEST_FRIENDSHIP, { friendCode: buildFriendInviteLink(friendCode) });

    expect(await readRelations()).toEqual(['requestSent', 'requestReceived']);
  });

  test('an unknown code is refused', async () => {
    const request = anna.call(REQUEST_FRIENDSHIP, { friendCode: createTestCode() });

    await expect(request).rejects.toMatchObject({ code: 'friendCodeUnknown' });
  });

  test('the own code is refused', async () => {
    const request = anna.call(REQUEST_FRIENDSHIP, await anna.call(GET_FRIEND_CODE, {}));

    await expect(request).rejects.toMatchObject({ code: 'ownFriendCode' });
  });
});

describe('requests', () => {
  test('a fellow member can send one without a code', async () => {
    await createTestGroup(anna, [ben]);

    const response = await anna.call(REQUEST_FRIENDSHIP, { friendUid: ben.uid });

    expect(response).toEqual({ relation: 'requestSent' });
  });

  test('a stranger cannot send one without a code', async () => {
    const request = anna.call(REQUEST_FRIENDSHIP, { friendUid: ben.uid });

    await expect(request).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('a pending one shares no leaderboard entry', async () => {
    await anna.call(REQUEST_FRIENDSHIP, await ben.call(GET_FRIEND_CODE, {}));

    expect([await readBoardNames(anna), await readBoardNames(ben)]).toEqual([[], []]);
  });

  test('a pending one grants no access', async () => {
    await createFriendship(anna, ben, 'pending');

    await expect(requireFriendship(anna.uid, ben.uid)).rejects.toMatchObject({
      code: 'notFriends',
    });
  });

  test('two opposite ones make a friendship', async () => {
    await createFriendship(anna, ben, 'pending');

    await ben.call(REQUEST_FRIENDSHIP, await anna.call(GET_FRIEND_CODE, {}));

    expect(await readRelations()).toEqual(['friends', 'friends']);
  });

  test('repeating one does not accept it', async () => {
    await createFriendship(anna, ben, 'pending');

    await anna.call(REQUEST_FRIENDSHIP, await ben.call(GET_FRIEND_CODE, {}));

    expect(await readRelations()).toEqual(['requestSent', 'requestReceived']);
  });

  test('accepting puts both users on both boards', async () => {
    await createFriendship(anna, ben, 'pending');

    await ben.call(ACCEPT_FRIENDSHIP, { friendUid: anna.uid });

    expect([await readBoardNames(anna), await readBoardNames(ben)]).toEqual([
      ['Anna', 'Ben'],
      ['Anna', 'Ben'],
    ]);
  });

  test('the sender cannot accept', async () => {
    await createFriendship(anna, ben, 'pending');

    const acceptance = anna.call(ACCEPT_FRIENDSHIP, { friendUid: ben.uid });

    await expect(acceptance).rejects.toMatchObject({ code: 'friendRequestMissing' });
  });

  test('a stranger cannot accept', async () => {
    const acceptance = anna.call(ACCEPT_FRIENDSHIP, { friendUid: ben.uid });

    await expect(acceptance).rejects.toMatchObject({ code: 'friendRequestMissing' });
  });

  test('declining removes both sides', async () => {
    await createFriendship(anna, ben, 'pending');

    await ben.call(REMOVE_FRIENDSHIP, { friendUid: anna.uid });

    expect(await readRelations()).toEqual(['none', 'none']);
  });
});

test('ending a friendship takes each user off the board of the other', async () => {
  await createFriendship(anna, ben);

  await anna.call(REMOVE_FRIENDSHIP, { friendUid: ben.uid });

  expect([await readBoardNames(anna), await readBoardNames(ben)]).toEqual([['Anna'], ['Ben']]);
});

test('a user with 500 friends gains no more through an earlier request', async () => {
  await createFriendship(anna, ben, 'pending');
  await fillFriendList(anna, 'accepted', 500);

  const acceptance = ben.call(ACCEPT_FRIENDSHIP, { friendUid: anna.uid });

  await expect(acceptance).rejects.toMatchObject({
    code: 'otherFriendLimitReached',
    parameters: { limit: 500 },
  });
});

describe('a user with 200 pending requests', () => {
  beforeEach(() => createTestGroup(anna, [ben]));

  test('cannot send another', async () => {
    await fillFriendList(anna, 'pending', 200);

    await expect(anna.call(REQUEST_FRIENDSHIP, { friendUid: ben.uid })).rejects.toMatchObject({
      code: 'requestLimitReached',
      parameters: { limit: 200 },
    });
  });

  test('cannot be sent another', async () => {
    await fillFriendList(anna, 'pending', 200);

    await expect(ben.call(REQUEST_FRIENDSHIP, { friendUid: anna.uid })).rejects.toMatchObject({
      code: 'otherRequestLimitReached',
    });
  });

  test('can accept one of them', async () => {
    await fillFriendList(anna, 'pending', 199);
    await createFriendship(ben, anna, 'pending');

    await anna.call(ACCEPT_FRIENDSHIP, { friendUid: ben.uid });

    expect(await readRelations()).toEqual(['friends', 'friends']);
  });
});
