import { getAnalyzedStream } from '@tornante/core/analysis/analyzeRecording';
import { AppError } from '@tornante/core/api/AppError';
import type { Stream } from '@tornante/core/imports/recording';
import { encodeStream } from '@tornante/core/imports/streamCodec';
import { encodeTrackPieces, trimTrack } from '@tornante/core/privacy/privacyZones';
import { joinVisiblePieces } from '@tornante/core/privacy/sharedStream';
import type { FriendReplay } from '@tornante/core/races/raceCallables';
import { isPremium, type User } from '@tornante/core/users/user';

import { readUser } from '../common/users';
import { getPrivacyOffset } from '../privacy/privacyOffset';
import { requireFriendship } from '../social/access';
import { requireActivityWithStream, type ActivityWithStream } from './activityTracks';

async function selectVisibleSamples(
  owner: User,
  { activity, stream }: ActivityWithStream,
): Promise<{ stream: Stream; polylines: string[] }> {
  const analyzedStream = getAnalyzedStream({ ...activity.recording, stream }, activity.edits);
  if (!stream.lat) return { stream: analyzedStream, polylines: [] };

  const pieces = trimTrack(stream, activity.edits.crop, await getPrivacyOffset(owner));
  if (pieces.length === 0) {
    throw new AppError('trackFullyHidden', `Activity ${activity.id} lies inside its privacy zones`);
  }
  const powerW = analyzedStream.powerW && stream.powerW;
  return {
    stream: joinVisiblePieces({ ...stream, powerW }, pieces),
    polylines: encodeTrackPieces(pieces),
  };
}

export async function buildFriendReplay(
  viewer: User,
  friendUid: string,
  activityId: string,
): Promise<FriendReplay> {
  await requireFriendship(viewer.authSubject, friendUid);
  if (!isPremium(viewer, new Date())) {
    throw new AppError('premiumRequired', `uid ${viewer.authSubject} has no premium subscription`);
  }
  const [friend, recorded] = await Promise.all([
    readUser(friendUid),
    requireActivityWithStream(friendUid, activityId),
  ]);
  // A private activity gets the answer of a missing one, so that its existence stays private too.
  if (!friend || recorded.activity.isPrivate) {
    throw new AppError('notFound', `Activity ${activityId} does not exist`);
  }

  const { stream, polylines } = await selectVisibleSamples(friend, recorded);
  const streamBytes = encodeStream({ ...stream, hr: null, cadence: null });
  const { name, sport, startAt, utcOffsetMin } = recorded.activity;
  return {
    friendName: friend.displayName,
    name,
    sport,
    startAt,
    utcOffsetMin,
    polylines,
    streamBase64: Buffer.from(streamBytes).toString('base64'),
  };
}
