import { extractTrack } from '../geometry/track';
import type { Activity } from '../history/activity';
import type { Stream } from '../imports/recording';
import { trimTrack, type PrivacyOffset } from '../privacy/privacyZones';
import { matchSegment } from './matchSegment';
import type { Effort, Segment } from './segment';

export type RecordedActivity = Pick<Activity, 'recording' | 'edits'>;

/** Every effort of the activity, for its owner's eyes. */
export function findOwnEfforts(
  segment: Segment,
  activity: RecordedActivity,
  stream: Stream,
): Effort[] {
  return matchSegment(
    segment,
    extractTrack(stream, activity.edits.crop),
    activity.recording.startAt,
  );
}

/**
 * The efforts that others may see: those wholly outside the privacy zones. Otherwise a series of
 * segments could probe where the track ends.
 */
export function findSharedEfforts(
  segment: Segment,
  activity: RecordedActivity,
  stream: Stream,
  offset: PrivacyOffset,
): Effort[] {
  return trimTrack(stream, activity.edits.crop, offset).flatMap((piece) =>
    matchSegment(segment, piece, activity.recording.startAt),
  );
}
