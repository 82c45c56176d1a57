import { DEMO_EMAILS } from '../../dev/demo/demoLogins';
import {
  clickControl,
  openScreen,
  openTab,
  waitForText,
  type Scene,
  type SceneContext,
} from './scene';

function openSocial({ page }: SceneContext): Promise<void> {
  return openTab(page, 'Social');
}

async function openGroups(context: SceneContext): Promise<void> {
  await openSocial(context);
  await openTab(context.page, 'Groups');
}

function openGroupScreen(name: string): Scene['open'] {
  return ({ page, demo }) => openScreen(page, name, { groupId: demo.groupId });
}

async function openInvitation({ page }: SceneContext): Promise<void> {
  // The seed loads the server code, which needs the running backend's settings.
  const { DEMO_INVITE_CODE } = await import('../../dev/demo/seedSocial');
  await openScreen(page, 'JoinGroup', { inviteCode: DEMO_INVITE_CODE });
}

async function openFriendInvitation({ page, demo }: SceneContext): Promise<void> {
  const { getOrCreateFriendCode } = await import('../../functions/src/social/accessCodes');
  const friendCode = await getOrCreateFriendCode(demo.rider.profile);
  await openScreen(page, 'AddFriend', { friendCode });
}

const { rider, runner, newcomer } = DEMO_EMAILS;

export const scenes: Scene[] = [
  {
    name: 'social-board',
    email: rider,
    hasAllStates: true,
    fullHeight: 1100,
    open: openSocial,
    prepare: ({ page }) => waitForText(page, 'Live'),
  },
  {
    name: 'social-board-runner',
    email: runner,
    open: openSocial,
    prepare: ({ page }) => waitForText(page, 'Live'),
  },
  {
    name: 'social-board-empty',
    email: newcomer,
    open: openSocial,
    prepare: ({ page }) => waitForText(page, 'Add friends'),
  },
  {
    name: 'social-board-scopes',
    email: rider,
    open: openSocial,
    prepare: ({ page }) => clickControl(page, /Compare with/),
  },
  {
    name: 'social-groups',
    email: rider,
    hasAllStates: true,
    open: openGroups,
    prepare: ({ page }) => waitForText(page, /\d+\smembers/),
  },
  {
    name: 'social-groups-empty',
    email: newcomer,
    open: openGroups,
    prepare: ({ page }) => waitForText(page, 'No groups yet'),
  },
  {
    name: 'social-group',
    email: rider,
    hasAllStates: true,
    fullHeight: 1500,
    open: openGroupScreen('Group'),
    prepare: ({ page }) => waitForText(page, 'Live'),
  },
  {
    name: 'social-group-invite',
    email: rider,
    open: openGroupScreen('Group'),
    prepare: ({ page }) => clickControl(page, 'Invite').then(() => waitForText(page, 'Copy code')),
  },
  {
    name: 'social-group-board',
    email: rider,
    hasAllStates: true,
    open: openGroupScreen('GroupLeaderboard'),
    prepare: ({ page }) => waitForText(page, 'Live').then(() => clickControl(page, '20 min power')),
  },
  {
    name: 'social-group-members',
    email: rider,
    hasAllStates: true,
    open: openGroupScreen('GroupMembers'),
    prepare: ({ page }) => waitForText(page, 'Owner'),
  },
  {
    name: 'social-group-gone',
    email: newcomer,
    open: openGroupScreen('Group'),
    prepare: ({ page }) => waitForText(page, 'You’re not in this group'),
  },
  {
    name: 'social-group-search',
    email: rider,
    hasAllStates: true,
    open: ({ page }) => openScreen(page, 'GroupSearch'),
    prepare: ({ page }) => waitForText(page, 'Lakeside Gravel Collective'),
  },
  {
    name: 'social-group-search-empty',
    email: rider,
    open: ({ page }) => openScreen(page, 'GroupSearch'),
    async prepare({ page }: SceneContext): Promise<void> {
      await page.getByLabel('Group name').fill('Zoncolan');
      await waitForText(page, 'No groups found');
    },
  },
  {
    name: 'social-group-search-join',
    email: rider,
    open: ({ page }) => openScreen(page, 'GroupSearch'),
    prepare: ({ page }) => clickControl(page, /^Lakeside Gravel Collective/),
  },
  {
    name: 'social-group-menu',
    email: rider,
    open: openGroupScreen('Group'),
    prepare: ({ page }) => clickControl(page, 'Group options'),
  },
  {
    name: 'social-group-removal',
    email: rider,
    open: openGroupScreen('GroupMembers'),
    prepare: ({ page }) => clickControl(page, /^Remove /),
  },
  {
    name: 'social-group-stories',
    email: rider,
    hasAllStates: true,
    open: openGroupScreen('GroupStories'),
    prepare: ({ page }) => waitForText(page, 'Avg power'),
  },
  {
    name: 'social-group-create',
    email: rider,
    open: ({ page }) => openScreen(page, 'CreateGroup'),
    prepare: ({ page }) => page.getByLabel('Group name').fill('Dawn Patrol'),
  },
  {
    name: 'social-group-join',
    email: newcomer,
    hasAllStates: true,
    open: openInvitation,
    prepare: ({ page }) => waitForText(page, 'Falco Wheelers'),
  },
  {
    name: 'social-group-join-unknown',
    email: newcomer,
    open: ({ page }) => openScreen(page, 'JoinGroup', { inviteCode: 'ZZZZ9999' }),
    prepare: ({ page }) => waitForText(page, 'That code didn’t work'),
  },
  {
    name: 'social-friends',
    email: rider,
    hasAllStates: true,
    open: ({ page }) => openScreen(page, 'Friends'),
    prepare: ({ page }) => waitForText(page, 'Copy code'),
  },
  {
    name: 'social-friends-empty',
    email: newcomer,
    open: ({ page }) => openScreen(page, 'Friends'),
    prepare: ({ page }) => waitForText(page, 'Copy code'),
  },
  {
    name: 'social-friends-add',
    email: newcomer,
    hasAllStates: true,
    open: openFriendInvitation,
    prepare: ({ page }) => waitForText(page, /Friends share a leaderboard/),
  },
  {
    name: 'social-profile',
    email: rider,
    hasAllStates: true,
    fullHeight: 2100,
    open: ({ page, demo }) => openScreen(page, 'MemberProfile', { uid: demo.subscriber.uid }),
    prepare: ({ page }) => waitForText(page, 'Recent activities'),
  },
  {
    name: 'social-profile-own-runner',
    email: runner,
    open: ({ page, demo }) => openScreen(page, 'MemberProfile', { uid: demo.runner.uid }),
    prepare: ({ page }) => waitForText(page, 'Recent activities'),
  },
  {
    name: 'social-profile-hidden',
    email: newcomer,
    open: ({ page, demo }) => openScreen(page, 'MemberProfile', { uid: demo.rider.uid }),
    prepare: ({ page }) => waitForText(page, 'This profile isn’t shared with you'),
  },
  {
    name: 'social-profile-member',
    email: rider,
    fullHeight: 1400,
    open: ({ page, demo }) => openScreen(page, 'MemberProfile', { uid: demo.members.at(-1)?.uid }),
    prepare: ({ page }) => waitForText(page, 'Recent activities'),
  },
];
