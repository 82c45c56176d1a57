import { AppError } from '@tornante/core/api/AppError';
import { extractTrack } from '@tornante/core/geometry/track';
import { trimTrack } from '@tornante/core/privacy/privacyZones';
import { MAX_GAUNTLET_LENGTH_M, MIN_GAUNTLET_LENGTH_M } from '@tornante/core/races/gauntlet';
import type { NewGauntlet } from '@tornante/core/races/raceCallables';
import { matchSegment } from '@tornante/core/segments/matchSegment';
import { buildSegment, type Segment } from '@tornante/core/segments/segment';
import type { User } from '@tornante/core/users/user';

import { assertShareable } from '../../activities/activityDocuments';
import { getPrivacyOffset } from '../../privacy/privacyOffset';
import { requireRankedTrack } from '../activityTracks';

/** A stretch of the owner's activity that the group may see and that can be timed. */
export async function cutSegment(
  owner: User,
  { activityId, startIdx, endIdx }: NewGauntlet,
): Promise<Segment> {
  const { activity, stream } = await requireRankedTrack(owner.authSubject, activityId);
  assertShareable(activity, activityId);

  const points = extractTrack(stream, activity.edits.crop).filter(
    ({ index }) => index >= startIdx && index <= endIdx,
  );
  const segment = buildSegment(points, stream, activity.climbs);
  const { lengthM } = segment;
  if (lengthM < MIN_GAUNTLET_LENGTH_M || lengthM > MAX_GAUNTLET_LENGTH_M) {
    throw new AppError(
      lengthM < MIN_GAUNTLET_LENGTH_M ? 'segmentTooShort' : 'segmentTooLong',
      `lengthM must be ${MIN_GAUNTLET_LENGTH_M} to ${MAX_GAUNTLET_LENGTH_M}, got ${lengthM}`,
    );
  }

  const [firstPoint, lastPoint] = [points[0], points[points.length - 1]];
  const visiblePiece = trimTrack(stream, activity.edits.crop, await getPrivacyOffset(owner)).find(
    (piece) =>
      piece[0].index <= firstPoint.index && piece[piece.length - 1].index >= lastPoint.index,
  );
  if (!visiblePiece) {
    throw new AppError(
      'segmentInPrivacyZone',
      `Samples ${startIdx} to ${endIdx} enter a privacy zone`,
    );
  }
  if (matchSegment(segment, visiblePiece, activity.recording.startAt).length === 0) {
    throw new AppError(
      'segmentNotTimeable',
      `Samples ${startIdx} to ${endIdx} do not match their own track`,
    );
  }
  return segment;
}
