import { isAcceptingUploads, type GauntletKey } from '@tornante/core/races/gauntlet';
import { evaluateActivity } from '@tornante/core/races/gauntletRules';
import type { AttemptOutcome, GauntletAttempt } from '@tornante/core/races/raceCallables';
import type { Effort } from '@tornante/core/segments/segment';
import type { User } from '@tornante/core/users/user';

import { readStream } from '../../activities/activityDocuments';
import { getPrivacyOffset } from '../../privacy/privacyOffset';
import { requireMembership } from '../../social/access';
import { findNearbyActivities } from './entries';
import { isDisqualified, readMemberAttempts, requireGauntlet } from './gauntletDocuments';

const MAX_ATTEMPT_COUNT = 20;

/** Tells a member what became of each of their activities near the segment. */
export async function explainAttempts(
  user: User,
  key: GauntletKey,
  now: Date,
): Promise<GauntletAttempt[]> {
  const uid = user.authSubject;
  await requireMembership(key.groupId, uid);
  const gauntlet = await requireGauntlet(key);
  const [activities, { efforts, disqualifications }, offset] = await Promise.all([
    findNearbyActivities(uid, gauntlet),
    readMemberAttempts(key, uid),
    getPrivacyOffset(user),
  ]);

  function getEffortOutcome(activityId: string, effort: Effort): AttemptOutcome {
    if (isDisqualified({ ...effort, activityId }, disqualifications)) return 'disqualified';
    if (efforts.some((stored) => stored.activityId === activityId)) return 'counted';
    return isAcceptingUploads(gauntlet, now) ? 'pending' : 'uploadedLate';
  }

  const attempts = await Promise.all(
    activities.slice(0, MAX_ATTEMPT_COUNT).map(async (activity) => {
      const stream = await readStream(uid, activity.id);
      if (!stream) return [];
      const { effort, missReason } = evaluateActivity(gauntlet, activity, stream, offset);
      return {
        activityId: activity.id,
        startAt: activity.startAt,
        outcome: effort ? getEffortOutcome(activity.id, effort) : missReason,
        elapsedSec: effort?.elapsedSec ?? null,
      };
    }),
  );
  return attempts.flat();
}
