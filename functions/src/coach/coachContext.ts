import type { CoachMessage, SummarySection } from '@tornante/core/coach/coachMessage';
import { COACH_ACTIVITY_FIELDS, type CoachActivity } from '@tornante/core/coach/summaryInput';
import { buildTrainingSummary } from '@tornante/core/coach/trainingSummary';
import { getRecentPeriodStart } from '@tornante/core/history/fitness';
import { getUserCollectionPath } from '@tornante/core/paths';
import { getLocalDateInZone } from '@tornante/core/time/localDate';
import type { User } from '@tornante/core/users/user';

import { queryActivities } from '../activities/activityDocuments';
import { readDocuments } from '../common/documents';
import { firestore } from '../common/firebaseApp';
import { readSummaryRows } from '../history/summaryRows';

/** Three questions with their answers. */
const EARLIER_MESSAGE_COUNT = 6;

export async function readTrainingSummary(user: User, now: Date): Promise<SummarySection[]> {
  const today = getLocalDateInZone(now, user.timeZone);
  const [{ rows }, activities] = await Promise.all([
    readSummaryRows(user.authSubject),
    readDocuments<CoachActivity>(
      queryActivities(user.authSubject)
        .where('localDate', '>=', getRecentPeriodStart(today))
        .where('localDate', '<=', today)
        .orderBy('localDate', 'desc')
        .select(...COACH_ACTIVITY_FIELDS),
    ),
  ]);
  const pastRows = rows.filter(({ localDate }) => localDate <= today);
  return buildTrainingSummary({ user, today, rows: pastRows, activities });
}

/** Oldest first. */
export async function readEarlierMessages(uid: string): Promise<CoachMessage[]> {
  const messages = await readDocuments<CoachMessage>(
    firestore
      .collection(getUserCollectionPath(uid, 'coachMessages'))
      .orderBy('createdAt', 'desc')
      .limit(EARLIER_MESSAGE_COUNT),
  );
  return messages.reverse();
}
