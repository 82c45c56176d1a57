import type { Activity } from '../history/activity';
import type { PowerBestMedal, SportBestMedal } from '../history/medal';
import { getGroupCollectionPath, getUserCollectionPath } from '../paths';

/** `users/{userId}/stories/{id}`: one activity posted to one audience. The author may delete it. */
export interface Story {
  id: string;
  /** The author's uid. */
  userId: string;
  activityId: string;
  audience: 'friends' | 'group';
  groupId: string | null;
  createdAt: string;
}

/** A line that the card draws along its bottom edge. */
export interface StoryProfile {
  metric: 'elevation' | 'power';
  /** Evenly spaced: metres above the lowest point, or watts. */
  values: number[];
}

/** What an audience sees of an activity: no heart rate, score or point in a privacy zone. */
export interface StoryCard extends Pick<
  Activity,
  | 'name'
  | 'sport'
  | 'startAt'
  | 'localDate'
  | 'utcOffsetMin'
  | 'distanceM'
  | 'movingSec'
  | 'elevGainM'
  | 'avgPowerW'
  | 'unrankedReason'
> {
  /** The pieces of the track outside the privacy zones. */
  polylines: string[];
  profile: StoryProfile | null;
  medals: (PowerBestMedal | SportBestMedal)[];
}

/** The server's copy of a story in a feed, under the story's id. */
export interface FeedStory extends Story {
  authorName: string;
  card: StoryCard;
}

/** Deterministic, so that posting twice makes one story. A null `groupId` is the friends. */
export function getStoryId(uid: string, activityId: string, groupId: string | null): string {
  return `${uid}_${activityId}_${groupId ?? 'friends'}`;
}

/** A group's feed, or for a null `groupId` the feed of `uid` and their friends. */
export function getFeedPath(uid: string, groupId: string | null): string {
  return groupId === null
    ? getUserCollectionPath(uid, 'feed')
    : getGroupCollectionPath(groupId, 'feed');
}
