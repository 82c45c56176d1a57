import { AppError } from '@tornante/core/api/AppError';
import { extractTrack } from '@tornante/core/geometry/track';
import { getUserDocumentPath } from '@tornante/core/paths';
import { getClimbRaceId, type ClimbKey, type ClimbRace } from '@tornante/core/races/climbRace';
import { findOwnEfforts } from '@tornante/core/segments/activityEfforts';
import { MIN_SEGMENT_LENGTH_M } from '@tornante/core/segments/matchSegment';
import { areConcurrent, buildSegment } from '@tornante/core/segments/segment';
import type { User } from '@tornante/core/users/user';
import pMap from 'p-map';

import { readDocument } from '../../common/documents';
import { firestore } from '../../common/firebaseApp';
import { runUserTransaction } from '../../common/users';
import { requireRankedTrack, type ActivityWithStream } from '../activityTracks';
import { findCandidates } from './candidates';
import { isActivityUnchanged, replaceGhosts, selectCurrentGhosts, timeGhost } from './ghosts';

const MATCH_CONCURRENCY = 8;

/** The race on one of the activity's climbs, without ghosts. */
function buildClimbRace({ activity, stream }: ActivityWithStream, climbIndex: number): ClimbRace {
  const climb = activity.climbs.at(climbIndex);
  if (!climb) throw new AppError('notFound', `Activity ${activity.id} has no climb ${climbIndex}`);
  const range = { startSec: stream.tSec[climb.startIdx], endSec: stream.tSec[climb.endIdx] };
  const segment = buildSegment(extractTrack(stream, range), stream, [climb]);
  if (segment.lengthM < MIN_SEGMENT_LENGTH_M) {
    throw new AppError(
      'segmentTooShort',
      `lengthM ${segment.lengthM} is under ${MIN_SEGMENT_LENGTH_M}`,
    );
  }

  // The viewer is timed by the matcher like everyone else, on the lap that this climb is.
  const climbSpan = {
    startAt: new Date(Date.parse(activity.recording.startAt) + range.startSec * 1000).toISOString(),
    elapsedSec: range.endSec - range.startSec,
  };
  const ownEffort = findOwnEfforts(segment, activity, stream).find((effort) =>
    areConcurrent(effort, climbSpan),
  );
  if (!ownEffort) {
    throw new AppError('segmentNotTimeable', `Climb ${climbIndex} does not match its own track`);
  }
  const key = { activityId: activity.id, climbIndex };
  return {
    id: getClimbRaceId(key),
    ...key,
    ...segment,
    sport: activity.sport,
    ownEffort,
    ghosts: [],
    isMatching: true,
    racerUids: [],
    activityKeys: [],
  };
}

/** Writes the race twice: at once with the viewer's effort, and again with the ghosts. */
export async function openRace(viewer: User, { activityId, climbIndex }: ClimbKey): Promise<void> {
  const uid = viewer.authSubject;
  const recorded = await requireRankedTrack(uid, activityId);
  const race = buildClimbRace(recorded, climbIndex);
  const reference = firestore.doc(getUserDocumentPath(uid, 'climbRaces', race.id));

  await runUserTransaction(viewer, async (transaction) => {
    const stored = await readDocument<ClimbRace>(reference.path, transaction);
    if (stored?.segmentPolyline === race.segmentPolyline) return;
    if (await isActivityUnchanged(recorded.activity, transaction)) {
      transaction.set(reference, replaceGhosts(uid, race, []));
    }
  });

  const timedGhosts = await pMap(
    await findCandidates(recorded.activity, race),
    (candidate) => timeGhost(uid, race, candidate),
    { concurrency: MATCH_CONCURRENCY },
  );
  await runUserTransaction(viewer, async (transaction) => {
    if (!(await isActivityUnchanged(recorded.activity, transaction))) {
      throw new AppError('notFound', `Activity ${activityId} changed while its race was timed`);
    }
    const ghosts = await selectCurrentGhosts(uid, timedGhosts, transaction);
    transaction.set(reference, replaceGhosts(uid, { ...race, isMatching: false }, ghosts));
  });
}
