import type { GroupSettings } from '@tornante/core/social/group';
import { subDays, subHours } from 'date-fns';

import { storeRecordings } from '../../functions/src/activities/storeRecordings';
import { generateAccessCode, getOrCreateFriendCode } from '../../functions/src/social/accessCodes';
import { acceptFriendRequest, sendFriendRequest } from '../../functions/src/social/friends';
import { createOwnedGroup } from '../../functions/src/social/groups';
import { beginMembership } from '../../functions/src/social/memberships';
import type { LocalUser } from '../backend/localUser';
import { COURSES } from '../region/courses';
import { DEFAULT_ATHLETE, simulateRecording } from '../region/simulateRecording';
import type { DemoAthletes, DemoContext } from './demoContext';

/** The code of the main demo group, for trying "Join with a code". */
export const DEMO_INVITE_CODE = 'FALC2468';

const RUNNER_NAMES = ['Nadia Ferrante', 'Owen Hartley', 'Yuki Tanabe'];
const RUN_COURSES = [COURSES.shoreRun, COURSES.parkRun, COURSES.lakeRun, COURSES.chestnutRun];
const RUN_COUNT = 5;
const RIDER_FRIEND_COUNT = 5;

async function createRunner(context: DemoContext, index: number): Promise<LocalUser> {
  const athlete = { ...DEFAULT_ATHLETE, thresholdPaceSecPerKm: 255 + 20 * index };
  const runner = await context.createUser(`club-runner-${index + 1}@example.com`, {
    ...athlete,
    displayName: RUNNER_NAMES[index],
    sport: 'run',
    ftpW: null,
  });
  const lastStart = subHours(new Date(), 3 + index);
  const items = Array.from({ length: RUN_COUNT }, (_, runIndex) => ({
    recording: simulateRecording({
      athlete,
      sport: 'run',
      course: RUN_COURSES[(index + runIndex) % RUN_COURSES.length],
      startAt: subDays(lastStart, runIndex * (2 + index)).toISOString(),
      seed: 100 * index + runIndex,
    }),
  }));
  await storeRecordings(runner.profile, items);
  return runner;
}

async function sendRequest(sender: LocalUser, recipient: LocalUser): Promise<void> {
  const friendCode = await getOrCreateFriendCode(recipient.profile);
  await sendFriendRequest(sender.profile, { friendCode });
}

async function addFriends(user: LocalUser, friends: LocalUser[]): Promise<void> {
  for (const friend of friends) {
    await sendRequest(user, friend);
    await acceptFriendRequest(friend.profile, user.uid);
  }
}

async function createGroupOf(
  [owner, ...members]: LocalUser[],
  settings: GroupSettings,
  inviteCode = generateAccessCode(),
): Promise<string> {
  const groupId = await createOwnedGroup(owner.profile, { ...settings, inviteCode });
  for (const member of members) await beginMembership(member.profile, { inviteCode });
  return groupId;
}

/** Returns the main group, which `rider` owns and `subscriber` and all `members` belong to. */
export async function seedSocial(
  context: DemoContext,
  { rider, subscriber, runner, members }: DemoAthletes,
): Promise<{ groupId: string }> {
  const clubRunners = await Promise.all(
    RUNNER_NAMES.map((_, index) => createRunner(context, index)),
  );

  await addFriends(rider, [subscriber, ...members.slice(0, RIDER_FRIEND_COUNT)]);
  await addFriends(subscriber, members.slice(0, 3));
  await addFriends(runner, clubRunners);
  await sendRequest(clubRunners[0], rider);

  const groupId = await createGroupOf(
    [rider, subscriber, ...members],
    { name: 'Falco Wheelers', sport: 'ride', private: true },
    DEMO_INVITE_CODE,
  );
  await createGroupOf([subscriber, ...members.slice(2, 5), rider], {
    name: 'Sunday Espresso Ride',
    sport: 'ride',
    private: false,
  });
  await createGroupOf(members.slice(1, 5), {
    name: 'Lakeside Gravel Collective',
    sport: 'ride',
    private: false,
  });
  await createGroupOf([runner, ...clubRunners], {
    name: 'Borgo Serino Runners',
    sport: 'run',
    private: false,
  });
  return { groupId };
}
