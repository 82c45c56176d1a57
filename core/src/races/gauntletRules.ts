import type { Activity } from '../history/activity';
import type { Stream } from '../imports/recording';
import type { PrivacyOffset } from '../privacy/privacyZones';
import {
  findOwnEfforts,
  findSharedEfforts,
  type RecordedActivity,
} from '../segments/activityEfforts';
import { findBestEffort } from '../segments/matchSegment';
import { getEndMs, type Effort, type Segment, type TimeSpan } from '../segments/segment';
import type { Gauntlet, GauntletWindow } from './gauntlet';

/** Why an activity has no effort in a Gauntlet. */
export type MissReason =
  'private' | 'unranked' | 'otherSport' | 'incomplete' | 'privacyZone' | 'outsideWindow';

export type Evaluation =
  { effort: Effort; missReason: null } | { effort: null; missReason: MissReason };

function isInsideWindow(span: TimeSpan, { startsAt, endsAt }: GauntletWindow): boolean {
  return Date.parse(span.startAt) >= Date.parse(startsAt) && getEndMs(span) <= Date.parse(endsAt);
}

export function overlapsWindow(span: TimeSpan, { startsAt, endsAt }: GauntletWindow): boolean {
  return getEndMs(span) > Date.parse(startsAt) && Date.parse(span.startAt) < Date.parse(endsAt);
}

/** The activity's best effort inside the window, or the reason that it has none. */
export function evaluateActivity(
  gauntlet: Segment & GauntletWindow & Pick<Gauntlet, 'sport'>,
  activity: RecordedActivity & Pick<Activity, 'sport' | 'isPrivate' | 'unrankedReason'>,
  stream: Stream,
  offset: PrivacyOffset,
): Evaluation {
  const reject = (missReason: MissReason): Evaluation => ({ effort: null, missReason });
  if (activity.isPrivate) return reject('private');
  if (activity.unrankedReason !== null) return reject('unranked');
  if (activity.sport !== gauntlet.sport) return reject('otherSport');

  const efforts = findSharedEfforts(gauntlet, activity, stream, offset);
  if (efforts.length === 0) {
    const isHidden = findOwnEfforts(gauntlet, activity, stream).length > 0;
    return reject(isHidden ? 'privacyZone' : 'incomplete');
  }
  const effort = findBestEffort(efforts.filter((candidate) => isInsideWindow(candidate, gauntlet)));
  return effort ? { effort, missReason: null } : reject('outsideWindow');
}
