import { decodePolyline } from '@tornante/core/geometry/polyline';
import {
  CLIMB_CELL_RESOLUTION,
  type Activity,
  type StoredClimb,
} from '@tornante/core/history/activity';
import { passesSegmentStart } from '@tornante/core/segments/matchSegment';
import { areConcurrent, type Segment } from '@tornante/core/segments/segment';
import { millisecondsInDay } from 'date-fns/constants';
import type { Query } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { queryActivities } from '../../activities/activityDocuments';
import { readDocuments } from '../../common/documents';
import { listFriendUids } from '../../social/access';

/** Another device can put the foot of the same climb some way off. Two rings reach about 2 km. */
const CELL_RING_COUNT = 2;
const MAX_SCANNED_ACTIVITY_COUNT = 20;
const MAX_FRIEND_CANDIDATE_COUNT = 40;
const MAX_OWN_CANDIDATE_COUNT = 5;
const QUERY_CONCURRENCY = 25;

interface ClimbSearch {
  viewerActivity: Activity;
  segment: Segment;
  cells: string[];
}

function queryClimbActivities(uid: string, { viewerActivity, cells }: ClimbSearch): Query {
  return queryActivities(uid)
    .where('climbStartCells', 'array-contains-any', cells)
    .where('sport', '==', viewerActivity.sport)
    .orderBy('startAt', 'desc')
    .limit(MAX_SCANNED_ACTIVITY_COUNT);
}

/** The ranked activities that pass the segment's start, by descending ascent rate near it. */
function rankCandidates(activities: Activity[], { segment, cells }: ClimbSearch): Activity[] {
  const isNearby = ({ startCell }: StoredClimb): boolean => cells.includes(startCell ?? '');
  const getAscentRate = ({ climbs }: Activity): number =>
    Math.max(...climbs.filter(isNearby).map(({ vamMPerHour }) => vamMPerHour));
  return activities
    .filter(
      ({ unrankedReason, polyline }) => !unrankedReason && passesSegmentStart(segment, polyline),
    )
    .sort((first, second) => getAscentRate(second) - getAscentRate(first));
}

/** The activity that the friend did together with the viewer, then their fastest other one. */
async function findFriendCandidates(friendUid: string, search: ClimbSearch): Promise<Activity[]> {
  const query = queryClimbActivities(friendUid, search);
  const activities = await readDocuments<Activity>(query);
  if (activities.length === MAX_SCANNED_ACTIVITY_COUNT) {
    // The newest activities may not reach back to the viewer's day.
    const dayAfter = new Date(Date.parse(search.viewerActivity.startAt) + millisecondsInDay);
    const oldestStartAt = activities[activities.length - 1].startAt;
    const endAt = [dayAfter.toISOString(), oldestStartAt].sort()[0];
    activities.push(...(await readDocuments<Activity>(query.where('startAt', '<', endAt))));
  }
  const candidates = rankCandidates(
    activities.filter(({ isPrivate }) => !isPrivate),
    search,
  );
  const isConcurrent = (activity: Activity): boolean =>
    areConcurrent(activity, search.viewerActivity);
  return [
    ...candidates.filter(isConcurrent).slice(0, 1),
    ...candidates.filter((activity) => !isConcurrent(activity)).slice(0, 1),
  ];
}

async function findOwnCandidates(search: ClimbSearch): Promise<Activity[]> {
  const { userId, startAt } = search.viewerActivity;
  const query = queryClimbActivities(userId, search).where('startAt', '<', startAt);
  return rankCandidates(await readDocuments<Activity>(query), search).slice(
    0,
    MAX_OWN_CANDIDATE_COUNT,
  );
}

/** A bounded number of the viewer's and their friends' activities that may hold the segment. */
export async function findCandidates(
  viewerActivity: Activity,
  segment: Segment,
): Promise<Activity[]> {
  const { gridDisk, latLngToCell } = await import('h3-js');
  const [{ lat, lng }] = decodePolyline(segment.segmentPolyline);
  const cells = gridDisk(latLngToCell(lat, lng, CLIMB_CELL_RESOLUTION), CELL_RING_COUNT);
  const search = { viewerActivity, segment, cells };

  const [ownCandidates, candidatesByFriend] = await Promise.all([
    findOwnCandidates(search),
    pMap(await listFriendUids(viewerActivity.userId), (uid) => findFriendCandidates(uid, search), {
      concurrency: QUERY_CONCURRENCY,
    }),
  ]);
  // Past the limit, company on the day comes first, and every friend before anyone's second.
  const getPriority = (activity: Activity, index: number): number =>
    areConcurrent(activity, viewerActivity) ? -1 : index;
  const friendCandidates = candidatesByFriend
    .flatMap((activities) =>
      activities.map((activity, index) => ({ activity, priority: getPriority(activity, index) })),
    )
    .sort((first, second) => first.priority - second.priority)
    .slice(0, MAX_FRIEND_CANDIDATE_COUNT);
  return [...ownCandidates, ...friendCandidates.map(({ activity }) => activity)];
}
