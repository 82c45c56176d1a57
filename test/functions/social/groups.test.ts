import {
  getGauntletEntriesPath,
  getGroupCollectionPath,
  getGroupPath,
  GROUPS_PATH,
} from '@tornante/core/paths';
import { MAX_GROUP_MEMBER_COUNT, MAX_GROUPS_PER_USER } from '@tornante/core/social/group';
import {
  CREATE_GROUP,
  DELETE_GROUP,
  JOIN_GROUP,
  LEAVE_GROUP,
  PREVIEW_INVITE_CODE,
  REMOVE_GROUP_MEMBER,
  RENEW_INVITE_CODE,
} from '@tornante/core/social/socialCallables';
import { collection, getDocsFromServer, query, where } from 'firebase/firestore';

import type { LocalUser } from '../../../dev/backend/localUser';
import { firestore } from '../../../functions/src/common/firebaseApp';
import { listGroupIds, readGroup, readMemberships } from '../../../functions/src/social/access';
import { CODE_LOOKUP_LIMIT, consumeCodeLookup } from '../../../functions/src/social/accessCodes';
import { beginMembership } from '../../../functions/src/social/memberships';
import { getMembershipPaths } from '../../../functions/src/social/socialDocuments';
import {
  createPlaceholderUser,
  createTestCode,
  createTestGroup,
  writeAsAdmin,
  type TestGroup,
} from '../../support/socialFixtures';
import { createTestUser, mergeAsAdmin, readAsAdmin } from '../../support/testBackend';
import { waitUntil } from '../../support/waitUntil';

const SETTINGS = { name: 'Falco Wheelers', sport: 'ride', private: true } as const;

let owner: LocalUser;
let member: LocalUser;
let stranger: LocalUser;
let group: TestGroup;

beforeEach(async () => {
  [owner, member, stranger] = await Promise.all(
    ['Owner', 'Member', 'Stranger'].map((displayName) => createTestUser({ displayName })),
  );
  group = await createTestGroup(owner, [member]);
});

async function readRoles(groupId = group.id) {
  return (await readMemberships(groupId)).map(({ displayName, role }) => [displayName, role]);
}

describe('creating', () => {
  test('makes the creator the owner', async () => {
    const request = { ...SETTINGS, inviteCode: createTestCode() };

    const { groupId } = await stranger.call(CREATE_GROUP, request);

    expect(await readRoles(groupId)).toEqual([['Stranger', 'owner']]);
  });

  test('keeps the invite code out of the searchable document', async () => {
    const inviteCode = createTestCode();
    const { groupId } = await owner.call(CREATE_GROUP, { ...SETTINGS, private: false, inviteCode });

    const { docs } = await getDocsFromServer(
      query(
        collection(stranger.firestore, GROUPS_PATH),
        where('private', '==', false),
        where('id', '==', groupId),
      ),
    );

    expect(docs.map((document) => document.data())).toEqual([
      {
        ...SETTINGS,
        private: false,
        id: groupId,
        searchName: 'falco wheelers',
        ownerId: owner.uid,
        memberCount: 1,
        createdAt: expect.any(String),
      },
    ]);
  });

  test('refuses the invite code of another group', async () => {
    const creation = stranger.call(CREATE_GROUP, { ...SETTINGS, inviteCode: group.inviteCode });

    await expect(creation).rejects.toMatchObject({ code: 'inviteCodeTaken' });
  });
});

describe('joining', () => {
  test('an invite code previews its group', async () => {
    const preview = await stranger.call(PREVIEW_INVITE_CODE, { inviteCode: group.inviteCode });

    expect(preview).toEqual({ ...SETTINGS, id: group.id, name: 'Test Group', memberCount: 2 });
  });

  test('accepts a code typed in lower case with a space', async () => {
    const inviteCode = group.inviteCode.toLowerCase().replace(/^..../, '$& ');

    await stranger.call(JOIN_GROUP, { inviteCode });

    expect(await listGroupIds(stranger.uid)).toEqual([group.id]);
  });

  test('a public group needs no code', async () => {
    const publicGroup = await createTestGroup(owner, [], { private: false });

    await stranger.call(JOIN_GROUP, { groupId: publicGroup.id });

    expect(await listGroupIds(stranger.uid)).toEqual([publicGroup.id]);
  });

  test('a private group cannot be joined by its ID', async () => {
    const joining = stranger.call(JOIN_GROUP, { groupId: group.id });

    await expect(joining).rejects.toMatchObject({ code: 'notFound' });
  });

  test('joining again does not change the member count', async () => {
    await member.call(JOIN_GROUP, { inviteCode: group.inviteCode });

    expect(await readGroup(group.id)).toMatchObject({ memberCount: 2 });
  });

  test('of three racing joins, only one becomes the 200th member', async () => {
    const [firstMember, ...otherMembers] = Array.from({ length: MAX_GROUP_MEMBER_COUNT - 1 }, () =>
      createPlaceholderUser(),
    );
    const { id, inviteCode } = await createTestGroup(firstMember, otherMembers);

    const outcomes = await Promise.all(
      [owner, member, stranger].map(({ profile }) =>
        beginMembership(profile, { inviteCode }).then(
          () => 'joined',
          (error) => error.code,
        ),
      ),
    );

    expect(outcomes.sort()).toEqual(['groupFull', 'groupFull', 'joined']);
    expect(await readMemberships(id)).toHaveLength(200);
  });

  test('a 51st group is refused', async () => {
    const paths = Array.from(
      { length: MAX_GROUPS_PER_USER },
      (_, index) => getMembershipPaths(`group-${index}`, stranger.uid).joinedGroup,
    );
    await writeAsAdmin(Object.fromEntries(paths.map((path) => [path, {}])));

    const joining = stranger.call(JOIN_GROUP, { inviteCode: group.inviteCode });

    await expect(joining).rejects.toMatchObject({ code: 'groupLimitReached' });
  });
});

test('every call that tests a code is refused once the look-ups are used up', async () => {
  for (let count = 0; count < CODE_LOOKUP_LIMIT.maxCallCount; count++) {
    await consumeCodeLookup(owner.uid);
  }
  const inviteCode = createTestCode();

  const results = await Promise.allSettled([
    owner.call(PREVIEW_INVITE_CODE, { inviteCode }),
    owner.call(JOIN_GROUP, { inviteCode }),
    owner.call(CREATE_GROUP, { ...SETTINGS, inviteCode }),
    owner.call(RENEW_INVITE_CODE, { groupId: group.id, inviteCode }),
  ]);

  expect(results).toMatchObject(Array(4).fill({ reason: { code: 'rateLimited' } }));
});

describe('leaving', () => {
  test('removes the membership and the leaderboard entry', async () => {
    await member.call(LEAVE_GROUP, { groupId: group.id });

    const paths = Object.values(getMembershipPaths(group.id, member.uid));
    expect(await Promise.all(paths.map(readAsAdmin))).toEqual([undefined, undefined, undefined]);
  });

  test('by a stranger changes nothing', async () => {
    await stranger.call(LEAVE_GROUP, { groupId: group.id });

    expect(await readGroup(group.id)).toMatchObject({ memberCount: 2 });
  });

  test('by the owner passes the group to the longest-standing member', async () => {
    await stranger.call(JOIN_GROUP, { inviteCode: group.inviteCode });

    await owner.call(LEAVE_GROUP, { groupId: group.id });

    expect(await readGroup(group.id)).toMatchObject({ ownerId: member.uid, memberCount: 2 });
    expect(await readRoles()).toEqual([
      ['Member', 'owner'],
      ['Stranger', 'member'],
    ]);
  });

  test('by the last member deletes the group', async () => {
    const { id } = await createTestGroup(owner);

    await owner.call(LEAVE_GROUP, { groupId: id });

    expect(await readGroup(id)).toBeNull();
  });
});

describe('a removed member', () => {
  beforeEach(async () => {
    group = await createTestGroup(owner, [member], { private: false });
    await owner.call(REMOVE_GROUP_MEMBER, { groupId: group.id, memberUid: member.uid });
  });

  test('cannot read the leaderboard', async () => {
    const path = getGroupCollectionPath(group.id, 'leaderboardRows');

    const reading = getDocsFromServer(collection(member.firestore, path));

    await expect(reading).rejects.toThrow();
  });

  test('cannot rejoin by the old code', async () => {
    const joining = member.call(JOIN_GROUP, { inviteCode: group.inviteCode });

    await expect(joining).rejects.toMatchObject({ code: 'removedFromGroup' });
  });

  test('cannot rejoin by search', async () => {
    const joining = member.call(JOIN_GROUP, { groupId: group.id });

    await expect(joining).rejects.toMatchObject({ code: 'removedFromGroup' });
  });

  test('can rejoin by a renewed code', async () => {
    const inviteCode = createTestCode();
    await owner.call(RENEW_INVITE_CODE, { groupId: group.id, inviteCode });

    expect(await member.call(JOIN_GROUP, { inviteCode })).toEqual({ groupId: group.id });
  });
});

describe.each([
  ['a member', () => member, 'notGroupOwner'],
  ['a stranger', () => stranger, 'notGroupMember'],
])('%s', (_description, getCaller, code) => {
  test('cannot remove a member', async () => {
    const request = { groupId: group.id, memberUid: owner.uid };

    await expect(getCaller().call(REMOVE_GROUP_MEMBER, request)).rejects.toMatchObject({ code });
  });

  test('cannot renew the code', async () => {
    const request = { groupId: group.id, inviteCode: createTestCode() };

    await expect(getCaller().call(RENEW_INVITE_CODE, request)).rejects.toMatchObject({ code });
  });

  test('cannot delete the group', async () => {
    const request = { groupId: group.id };

    await expect(getCaller().call(DELETE_GROUP, request)).rejects.toMatchObject({ code });
  });
});

test('renewing the code invalidates the old one', async () => {
  await owner.call(RENEW_INVITE_CODE, { groupId: group.id, inviteCode: createTestCode() });

  const joining = stranger.call(JOIN_GROUP, { inviteCode: group.inviteCode });

  await expect(joining).rejects.toMatchObject({ code: 'inviteCodeUnknown' });
});

describe('deleting', () => {
  test('takes the group off the list of every member', async () => {
    await owner.call(DELETE_GROUP, { groupId: group.id });

    expect([await listGroupIds(owner.uid), await listGroupIds(member.uid)]).toEqual([[], []]);
  });

  test('removes everything under the group', async () => {
    await mergeAsAdmin(`${getGauntletEntriesPath(group.id, 'gauntlet')}/entry`, { elapsedSec: 1 });

    await owner.call(DELETE_GROUP, { groupId: group.id });

    await waitUntil(async () =>
      expect(await firestore.doc(getGroupPath(group.id)).listCollections()).toEqual([]),
    );
  });
});
