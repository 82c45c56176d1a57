import { MAX_GHOST_COUNT } from '../replay/raceTimeline';
import { compareEfforts } from '../segments/matchSegment';
import { areConcurrent, type Effort, type Segment } from '../segments/segment';
import type { Sport } from '../users/user';

export interface ClimbKey {
  activityId: string;
  climbIndex: number;
}

/** A friend's effort on the viewer's climb, or an earlier one of the viewer's. */
export interface Ghost extends Effort {
  /** `getActivityKey(userId, activityId)`: each activity gives at most one ghost. */
  id: string;
  userId: string;
  displayName: string;
  activityId: string;
}

/** `users/{uid}/climbRaces/{id}`, rewritten each time that the viewer opens the race. */
export interface ClimbRace extends Segment, ClimbKey {
  id: string;
  sport: Sport;
  ownEffort: Effort;
  /** Fastest first. */
  ghosts: Ghost[];
  /** True while friends' activities are being timed. */
  isMatching: boolean;
  /** Whose data and which activities the document copies, the viewer's first. For queries. */
  racerUids: string[];
  activityKeys: string[];
}

export function getClimbRaceId({ activityId, climbIndex }: ClimbKey): string {
  return `${activityId}_${climbIndex}`;
}

export function getActivityKey(uid: string, activityId: string): string {
  return `${uid}_${activityId}`;
}

/** The ghosts that rode with the reference if there are any, else those nearest to its time. */
export function selectDefaultGhosts<Item extends Effort>(
  reference: Effort,
  ghosts: Item[],
): Item[] {
  const concurrentGhosts = ghosts.filter((ghost) => areConcurrent(ghost, reference));
  const getMarginSec = ({ elapsedSec }: Item): number =>
    Math.abs(elapsedSec - reference.elapsedSec);
  return [...(concurrentGhosts.length > 0 ? concurrentGhosts : ghosts)]
    .sort((first, second) => getMarginSec(first) - getMarginSec(second))
    .slice(0, MAX_GHOST_COUNT)
    .sort(compareEfforts);
}
