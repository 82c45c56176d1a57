import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { compareEfforts } from '../segments/matchSegment';
import type { Effort, Segment } from '../segments/segment';
import { assignRanks } from '../social/ranking';
import type { Sport } from '../users/user';

export const MIN_GAUNTLET_NAME_LENGTH = 3;
export const MAX_GAUNTLET_NAME_LENGTH = 60;
export const MIN_GAUNTLET_LENGTH_M = 300;
export const MAX_GAUNTLET_LENGTH_M = 50_000;
export const MAX_GAUNTLET_WINDOW_DAYS = 92;
export const MAX_GAUNTLET_WINDOW_MS = MAX_GAUNTLET_WINDOW_DAYS * millisecondsInDay;
/** Upcoming and open ones, per group. */
export const MAX_ACTIVE_GAUNTLET_COUNT = 10;
/** Uploads count for this long after the window ends. */
export const UPLOAD_GRACE_HOURS = 48;
export const UPLOAD_GRACE_MS = UPLOAD_GRACE_HOURS * millisecondsInHour;

export type GauntletStatus = 'upcoming' | 'open' | 'closed';

export interface GauntletWindow {
  startsAt: string;
  endsAt: string;
}

export interface GauntletKey {
  groupId: string;
  gauntletId: string;
}

/** `groups/{groupId}/gauntlets/{gauntletId}/entries/{userId}`: a member's best effort. */
export interface GauntletEntry extends Effort {
  gauntletId: string;
  /** The member's uid. */
  userId: string;
  displayName: string;
  activityId: string;
}

export type GauntletLeader = Pick<
  GauntletEntry,
  'userId' | 'displayName' | 'activityId' | 'elapsedSec'
>;

/** `groups/{groupId}/gauntlets/{id}`. It does not name the activity that its segment came from. */
export interface Gauntlet extends Segment, GauntletWindow {
  id: string;
  groupId: string;
  name: string;
  /** The group's sport. Only activities of this sport enter. */
  sport: Sport;
  /** As of the last scheduled run. Screens use `getGauntletStatus`. */
  status: GauntletStatus;
  createdAt: string;
  /** True until the activities uploaded before the Gauntlet's creation have been matched. */
  isBackfilling: boolean;
  entrantCount: number;
  /** The entries that share the best time. */
  leaders: GauntletLeader[];
  /** When the scheduled function next has work here; null once it is closed and its medals are set. */
  nextUpdateAt: string | null;
  /** Members who led after the close and may still hold the medal. */
  formerLeaderUids: string[];
}

/** False once a Gauntlet's creator has been erased. Nothing can then be timed or mapped on it. */
export function hasSegment({ segmentPolyline }: Segment): boolean {
  return segmentPolyline !== '';
}

export function getGauntletStatus({ startsAt, endsAt }: GauntletWindow, now: Date): GauntletStatus {
  if (now.getTime() < Date.parse(startsAt)) return 'upcoming';
  return now.getTime() < Date.parse(endsAt) ? 'open' : 'closed';
}

export function getUploadDeadline({ endsAt }: GauntletWindow): Date {
  return new Date(Date.parse(endsAt) + UPLOAD_GRACE_MS);
}

export function isAcceptingUploads(window: GauntletWindow, now: Date): boolean {
  return now <= getUploadDeadline(window);
}

export interface Standing extends GauntletEntry {
  rank: number;
  /** Behind the leader. */
  gapSec: number;
}

/** Fastest first. Equal times share a rank, and the earlier effort is listed first. */
export function rankEntries(entries: GauntletEntry[]): Standing[] {
  const sortedEntries = [...entries].sort(compareEfforts);
  return assignRanks(sortedEntries, ({ elapsedSec }) => elapsedSec).map((entry) => ({
    ...entry,
    gapSec: entry.elapsedSec - sortedEntries[0].elapsedSec,
  }));
}
