import { AppError } from '@tornante/core/api/AppError';
import type { Activity } from '@tornante/core/history/activity';
import type { GauntletWinMedal } from '@tornante/core/history/medal';
import { selectPublicRows, type SummaryRow } from '@tornante/core/history/summaryRow';
import { getUserCollectionPath } from '@tornante/core/paths';
import {
  encodeTrackPieces,
  trimTrack,
  type PrivacyOffset,
} from '@tornante/core/privacy/privacyZones';
import type { JoinedGroup } from '@tornante/core/social/group';
import {
  computeAchievements,
  type MemberProfile,
  type SharedActivity,
} from '@tornante/core/social/memberProfile';
import { getLocalDateInZone } from '@tornante/core/time/localDate';
import type { User } from '@tornante/core/users/user';

import { readActivity, readStream } from '../activities/activityDocuments';
import { readDocuments } from '../common/documents';
import { firestore } from '../common/firebaseApp';
import { readUser } from '../common/users';
import { readSummaryRows } from '../history/summaryRows';
import { getPrivacyOffset } from '../privacy/privacyOffset';
import { areFriends, readCommonGroups } from './access';

const RECENT_ACTIVITY_COUNT = 8;

/** A win names its Gauntlet, so only the members of that Gauntlet's group see it. */
async function readGauntletMedals(uid: string, groups: JoinedGroup[]): Promise<GauntletWinMedal[]> {
  const medals = await readDocuments<GauntletWinMedal>(
    firestore.collection(getUserCollectionPath(uid, 'medals')).where('kind', '==', 'gauntletWin'),
  );
  return medals.filter((medal) => groups.some(({ groupId }) => groupId === medal.groupId));
}

async function createSharedActivity(
  activity: Activity,
  offset: PrivacyOffset,
): Promise<SharedActivity> {
  const stream = activity.polyline ? await readStream(activity.userId, activity.id) : null;
  return {
    id: activity.id,
    name: activity.name,
    sport: activity.sport,
    startAt: activity.startAt,
    localDate: activity.localDate,
    utcOffsetMin: activity.utcOffsetMin,
    movingSec: activity.movingSec,
    distanceM: activity.distanceM,
    elevGainM: activity.elevGainM,
    polylines: stream ? encodeTrackPieces(trimTrack(stream, activity.edits.crop, offset)) : [],
  };
}

async function readRecentActivities(member: User, rows: SummaryRow[]): Promise<SharedActivity[]> {
  const recentRows = selectPublicRows(rows).slice(-RECENT_ACTIVITY_COUNT).reverse();
  const [offset, activities] = await Promise.all([
    getPrivacyOffset(member),
    Promise.all(recentRows.map((row) => readActivity(member.authSubject, row.activityId))),
  ]);
  // An activity may have been deleted or made private since `rows` was read.
  return Promise.all(
    activities.flatMap((activity) =>
      activity && !activity.isPrivate ? [createSharedActivity(activity, offset)] : [],
    ),
  );
}

export async function readMemberProfile(viewer: User, uid: string): Promise<MemberProfile> {
  const [member, isFriend, commonGroups] = await Promise.all([
    readUser(uid),
    areFriends(viewer.authSubject, uid),
    readCommonGroups(viewer.authSubject, uid),
  ]);
  const canSeeActivities = isFriend || viewer.authSubject === uid;
  if (!member || (!canSeeActivities && commonGroups.length === 0)) {
    throw new AppError('forbidden', `uid ${uid} is neither a friend nor a fellow member`);
  }
  const [{ rows }, gauntletMedals] = await Promise.all([
    readSummaryRows(uid),
    readGauntletMedals(uid, commonGroups),
  ]);
  const today = getLocalDateInZone(new Date(), viewer.timeZone);
  return {
    uid,
    displayName: member.displayName,
    sport: member.sport,
    commonGroupNames: commonGroups.map(({ name }) => name),
    ...computeAchievements({ sport: member.sport, rows, gauntletMedals }, today, viewer.sport),
    recentActivities: canSeeActivities ? await readRecentActivities(member, rows) : null,
  };
}
