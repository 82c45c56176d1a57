import { screen, waitFor } from '@testing-library/react-native';
import { buildGroupInviteLink } from '@tornante/core/appLinks';
import { getUserCollectionPath } from '@tornante/core/paths';
import { computeLeaderboardValues } from '@tornante/core/social/leaderboardValues';
import {
  ACCEPT_FRIENDSHIP,
  CREATE_GROUP,
  DELETE_GROUP,
  GET_FRIEND_CODE,
  JOIN_GROUP,
  LEAVE_GROUP,
  REMOVE_FRIENDSHIP,
  REMOVE_GROUP_MEMBER,
  RENEW_INVITE_CODE,
  REQUEST_FRIENDSHIP,
} from '@tornante/core/social/socialCallables';
import { getDeviceDate } from '@tornante/core/time/localDate';
import { Share } from 'react-native';

import type { LocalUser } from '../../../dev/backend/localUser';
import {
  buildLeaderboardEntry,
  getFriendEntryPath,
} from '../../../functions/src/social/socialDocuments';
import { buildTestRow } from '../../support/buildTestRow';
import { dropNextRequest, dropNextResponse } from '../../support/networkFaults';
import { fillField, openScreen, pressControl, pressTab, renderApp } from '../../support/renderApp';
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

describe('leaderboards', () => {
  function setBensResult(distanceM: number) {
    const row = buildTestRow({ localDate: getDeviceDate(new Date()), distanceM, elevGainM: 750 });
    const entry = buildLeaderboardEntry(ben.profile, computeLeaderboardValues([row], new Date()));
    return writeAsAdmin({ [getFriendEntryPath(anna.uid, ben.uid)]: entry });
  }

  async function openFriendsBoard() {
    await createFriendship(anna, ben);
    await setBensResult(30_000);
    const app = await renderApp({ user: anna });
    await pressTab('Social');
    await screen.findByRole('button', { name: 'Rank 1, Ben, 30.0 km' });
    return app;
  }

  test('changing the metric and period needs no connection', async () => {
    const app = await openFriendsBoard();
    await app.setConnected(false);

    await pressControl('Elevation');
    await pressControl('Period: This week');
    await pressControl('This year', 'radio');

    expect(screen.getByRole('button', { name: 'Rank 1, Ben, 750 m' })).toBeOnTheScreen();
  });

  test('a board catches up when the connection returns', async () => {
    const app = await openFriendsBoard();
    await app.setConnected(false);
    await setBensResult(45_000);

    await app.setConnected(true);

    expect(await screen.findByRole('button', { name: 'Rank 1, Ben, 45.0 km' })).toBeOnTheScreen();
  });

  test('a running group has no power board', async () => {
    await createTestGroup(anna, [ben], { name: 'Lake Runners', sport: 'run' });
    await openFriendsBoard();

    await pressControl('Compare with: Friends');
    await pressControl('Lake Runners', 'radio');

    await screen.findAllByText('No runs');
    expect(screen.queryByRole('button', { name: '20 min power' })).not.toBeOnTheScreen();
  });
});

describe('friends', () => {
  test('a typed code leads to a request', async () => {
    const { friendCode } = await ben.call(GET_FRIEND_CODE, {});
    await renderApp({ user: anna });
    await openScreen('Friends');

    await pressControl('Enter a friend’s code');
    await fillField('Code or link', friendCode.toLowerCase());
    await pressControl('Continue');
    await pressControl('Add friend');

    expect(await screen.findByText(/Your request is waiting for Ben/)).toBeOnTheScreen();
  });

  test('a friend link pasted as a group code opens the friend invitation', async () => {
    const { friendCode } = await ben.call(GET_FRIEND_CODE, {});
    await renderApp({ user: anna });
    await openScreen('JoinGroup', { inviteCode: friendCode });

    await pressControl('Enter another code');
    await fillField('Code or link', `tornante://friend/${friendCode}`);
    await pressControl('Continue');

    expect(await screen.findByRole('button', { name: 'Add friend' })).toBeOnTheScreen();
  });

  test("accepting on a fellow member's profile reveals their activities", async () => {
    await createTestGroup(ben, [anna]);
    await createFriendship(ben, anna, 'pending');
    await renderApp({ user: anna });
    await openScreen('MemberProfile', { uid: ben.uid });
    await screen.findByText('Only friends of Ben can see their activities.');

    await pressControl('Accept Ben');

    expect(await screen.findByText('Nothing shared yet.')).toBeOnTheScreen();
  });
});

describe('groups', () => {
  test('a new group can share its invite link', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderApp({ user: anna });
    await openScreen('CreateGroup');

    await fillField('Group name', 'Dawn Patrol');
    await pressControl('Create group');
    await pressControl('Invite');
    await pressControl('Share link');

    expect(share).toHaveBeenCalledWith({
      message: expect.stringMatching(/^Join Dawn Patrol on Tornante: tornante:\/\/join\/\w{8}\n/),
    });
  });

  test('a pasted invite link joins the group', async () => {
    const { inviteCode } = await createTestGroup(ben, [], { name: 'Dawn Patrol' });
    await renderApp({ user: anna });
    await pressTab('Social');
    await pressTab('Groups');

    await pressControl('Join with a code');
    await fillField('Code or link', buildGroupInviteLink(inviteCode));
    await pressControl('Continue');
    await pressControl('Join Dawn Patrol');

    await screen.findByText('Distance this week');
    expect(await screen.findByText('Cycling · Private · 2 members')).toBeOnTheScreen();
  });

  test('search ignores case and accents', async () => {
    const suffix = createTestCode();
    await createTestGroup(ben, [], { name: `Vélo ${suffix} Club`, private: false });
    await renderApp({ user: anna });
    await openScreen('GroupSearch');

    await fillField('Group name', `VELO ${suffix}`);

    await waitFor(() => {
      expect(screen.queryByText('Largest groups')).not.toBeOnTheScreen();
      expect(screen.getByText(`Vélo ${suffix} Club`)).toBeOnTheScreen();
    });
  });

  test('a public group is joined from its search result', async () => {
    const name = `Club ${createTestCode()}`;
    await createTestGroup(ben, [], { name, private: false });
    await renderApp({ user: anna });
    await openScreen('GroupSearch');

    await fillField('Group name', name);
    await pressControl(new RegExp(`^${name}`));
    await pressControl(`Join ${name}`);

    expect(await screen.findByText('Distance this week')).toBeOnTheScreen();
  });

  test('the owner removes a member', async () => {
    const group = await createTestGroup(anna, [ben]);
    await renderApp({ user: anna });
    await openScreen('GroupMembers', { groupId: group.id });

    await pressControl('Remove Ben from the group');
    await pressControl('Remove');

    expect(await screen.findByText('1 of 200 members')).toBeOnTheScreen();
  });

  test('an open group closes for a member who is removed', async () => {
    const group = await createTestGroup(ben, [anna]);
    await renderApp({ user: anna });
    await openScreen('Group', { groupId: group.id });
    await screen.findByText('Live');

    await ben.call(REMOVE_GROUP_MEMBER, { groupId: group.id, memberUid: anna.uid });

    expect(await screen.findByText('You’re not in this group')).toBeOnTheScreen();
  });

  test.each([
    ['Groups', /2 members/, 'No groups yet'],
    ['Leaderboards', /^Ben$/, 'It’s better with rivals'],
  ])(
    'the open %s tab drops a group that removes the user',
    async (tab, groupText, expectedText) => {
      const group = await createTestGroup(ben, [anna]);
      await renderApp({ user: anna });
      await pressTab('Social');
      await pressTab(tab);
      await screen.findByText(groupText);

      await ben.call(REMOVE_GROUP_MEMBER, { groupId: group.id, memberUid: anna.uid });

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );
});

describe('when the network drops', () => {
  async function pressAndAwaitFailure(name: string) {
    await pressControl(name);
    await screen.findByText(/^We couldn’t reach Tornante/);
  }

  async function openAsAnna(screenName: string, params?: object) {
    await renderApp({ user: anna });
    await openScreen(screenName, params);
  }

  test.each([
    ['request', dropNextRequest],
    ['response', dropNextResponse],
  ])('a group is created once after a lost %s', async (_lostPart, dropNext) => {
    await openAsAnna('CreateGroup');
    await fillField('Group name', 'Dawn Patrol');
    dropNext(CREATE_GROUP);
    await pressAndAwaitFailure('Create group');

    await pressControl('Create group');

    await screen.findByText('Distance this week');
    expect(await listAsAdmin(getUserCollectionPath(anna.uid, 'groupMemberships'))).toMatchObject([
      { name: 'Dawn Patrol' },
    ]);
  });

  test('a join whose response is lost offers to open the group', async () => {
    const { inviteCode } = await createTestGroup(ben, [], { name: 'Dawn Patrol' });
    await openAsAnna('JoinGroup', { inviteCode });
    dropNextResponse(JOIN_GROUP);

    await pressAndAwaitFailure('Join Dawn Patrol');

    expect(await screen.findByRole('button', { name: 'Open Dawn Patrol' })).toBeOnTheScreen();
  });

  test.each([
    ['Leave', LEAVE_GROUP],
    ['Delete', DELETE_GROUP],
  ])('"%s group" closes the group although its response is lost', async (verb, callable) => {
    const group = await createTestGroup(anna, [ben]);
    await openAsAnna('Group', { groupId: group.id });
    await pressControl('Group options');
    await pressControl(`${verb} group`);
    dropNextResponse(callable);

    await pressAndAwaitFailure(verb);

    expect(await screen.findByText('You’re not in this group')).toBeOnTheScreen();
  });

  test('a member’s removal can be repeated after a lost response', async () => {
    const group = await createTestGroup(anna, [ben]);
    await openAsAnna('GroupMembers', { groupId: group.id });
    await pressControl('Remove Ben from the group');
    dropNextResponse(REMOVE_GROUP_MEMBER);
    await pressAndAwaitFailure('Remove');

    await pressControl('Remove');

    await waitFor(() => expect(screen.queryByText(/Ben/)).not.toBeOnTheScreen());
  });

  test('an invite code can be renewed again after a lost response', async () => {
    const group = await createTestGroup(anna);
    await openAsAnna('GroupMembers', { groupId: group.id });
    await pressControl('Invite');
    await pressControl('Get a new code');
    dropNextResponse(RENEW_INVITE_CODE);
    await pressAndAwaitFailure('New code');

    await pressControl('New code');

    expect(await screen.findByText('The group has a new code')).toBeOnTheScreen();
  });

  test('a friend request whose response is lost shows as sent', async () => {
    await openAsAnna('AddFriend', await ben.call(GET_FRIEND_CODE, {}));
    dropNextResponse(REQUEST_FRIENDSHIP);

    await pressAndAwaitFailure('Add friend');

    expect(await screen.findByText(/Your request is waiting for Ben/)).toBeOnTheScreen();
  });

  test('an acceptance whose response is lost still reveals the friend’s activities', async () => {
    await createTestGroup(ben, [anna]);
    await createFriendship(ben, anna, 'pending');
    await openAsAnna('MemberProfile', { uid: ben.uid });
    dropNextResponse(ACCEPT_FRIENDSHIP);

    await pressAndAwaitFailure('Accept Ben');

    expect(await screen.findByText('Nothing shared yet.')).toBeOnTheScreen();
  });

  test('a friend’s removal can be repeated after a lost request', async () => {
    await createFriendship(anna, ben);
    await openAsAnna('Friends');
    await pressControl('Remove Ben from friends');
    dropNextRequest(REMOVE_FRIENDSHIP);
    await pressAndAwaitFailure('Remove');

    await pressControl('Remove');

    expect(await screen.findByText('No friends yet')).toBeOnTheScreen();
  });
});
