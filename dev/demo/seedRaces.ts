import type { Activity } from '@tornante/core/history/activity';
import { addDays, endOfDay, min, startOfDay } from 'date-fns';

import { queryActivities } from '../../functions/src/activities/activityDocuments';
import { readDocuments } from '../../functions/src/common/documents';
import { backfillGauntlet } from '../../functions/src/races/gauntlets/entryEvents';
import { startGauntlet } from '../../functions/src/races/gauntlets/ownerActions';
import { settleGauntlet } from '../../functions/src/races/gauntlets/settlement';
import type { LocalUser } from '../backend/localUser';
import type { DemoAthletes, DemoContext } from './demoContext';

const CLUB_RIDE_NAME = 'Saturday club ride';

/** The days are relative to today, and the fractions to the club ride's first climb. */
const GAUNTLET_PLANS = [
  { name: 'King of the Falco', firstDay: -8, lastDay: 4, startFraction: 0, endFraction: 1 },
  { name: 'Hairpin sprint', firstDay: -24, lastDay: -10, startFraction: 0.5, endFraction: 0.8 },
  { name: 'Valdorna ramp', firstDay: 6, lastDay: 12, startFraction: 0, endFraction: 0.25 },
];

/** The newest one. Its first climb is contested, because every demo rider was on it. */
export async function findClubRide({ uid }: LocalUser): Promise<Activity> {
  const rides = await readDocuments<Activity>(
    queryActivities(uid).where('name', '==', CLUB_RIDE_NAME),
  );
  return rides.sort((first, second) => second.startAt.localeCompare(first.startAt))[0];
}

/** An open, a closed and an upcoming Gauntlet in the rider's group. */
export async function seedRaces(
  _context: DemoContext,
  { rider }: DemoAthletes,
  groupId: string,
): Promise<void> {
  const { id: activityId, climbs } = await findClubRide(rider);
  const [climb] = climbs;
  const getClimbIndex = (fraction: number): number =>
    Math.round(climb.startIdx + fraction * (climb.endIdx - climb.startIdx));
  const now = new Date();

  for (const { name, firstDay, lastDay, startFraction, endFraction } of GAUNTLET_PLANS) {
    const startsAt = startOfDay(addDays(now, firstDay));
    const request = {
      groupId,
      name,
      activityId,
      startIdx: getClimbIndex(startFraction),
      endIdx: getClimbIndex(endFraction),
      startsAt: startsAt.toISOString(),
      endsAt: endOfDay(addDays(now, lastDay)).toISOString(),
    };
    // The server refuses a window that has ended, so a past one is created as of its first day.
    const createdAt = min([startsAt, now]);
    const key = { groupId, gauntletId: await startGauntlet(rider.profile, request, createdAt) };
    await backfillGauntlet(key);
    await settleGauntlet(key, now);
  }
}
