/** Firestore collection paths. A document's path is `getDocumentPath(collectionPath, id)`. */

/** Subcollections of `users/{uid}` that their owner can read. */
export const OWNER_COLLECTIONS = [
  'activities',
  'streams',
  'yearSummaries',
  'status',
  'bests',
  'medals',
  'sourceLinks',
  'coachMessages',
  'friendships',
  'groupMemberships',
  'climbRaces',
  'routes',
  'stories',
  'leaderboardRows',
  'feed',
] as const;

/** Subcollections of `users/{uid}` that no client can read. */
export const SERVER_USER_COLLECTIONS = [
  'serverState',
  'sourceTokens',
  'tombstones',
  'sharedProfiles',
] as const;

/** Subcollections of `groups/{groupId}` that members can read. */
export const MEMBER_COLLECTIONS = [
  'memberships',
  'leaderboardRows',
  'feed',
  'territoryTiles',
  'territorySummaries',
  'invites',
  'gauntlets',
] as const;

/** Subcollections of `groups/{groupId}` that no client can read. */
export const SERVER_GROUP_COLLECTIONS = [
  'removedMembers',
  'territoryPasses',
  'gauntletEfforts',
  'disqualifications',
] as const;

/** Top-level collections that no client can read. */
export const SERVER_COLLECTIONS = {
  oauthStates: 'oauthStates',
  purchases: 'purchases',
  inviteCodes: 'inviteCodes',
  friendCodes: 'friendCodes',
  rateCounters: 'rateCounters',
  socialOutbox: 'socialOutbox',
  taskOutbox: 'taskOutbox',
  deletionRequests: 'deletionRequests',
} as const;

const USERS_PATH = 'users';
export const GROUPS_PATH = 'groups';

export type UserCollection = (typeof OWNER_COLLECTIONS | typeof SERVER_USER_COLLECTIONS)[number];
export type GroupCollection = (typeof MEMBER_COLLECTIONS | typeof SERVER_GROUP_COLLECTIONS)[number];

export function getDocumentPath(collectionPath: string, documentId: string): string {
  return `${collectionPath}/${documentId}`;
}

export function getUserPath(uid: string): string {
  return getDocumentPath(USERS_PATH, uid);
}

export function getUserCollectionPath(uid: string, collection: UserCollection): string {
  return `${getUserPath(uid)}/${collection}`;
}

export function getUserDocumentPath(
  uid: string,
  collection: UserCollection,
  documentId: string,
): string {
  return getDocumentPath(getUserCollectionPath(uid, collection), documentId);
}

export function getGroupPath(groupId: string): string {
  return getDocumentPath(GROUPS_PATH, groupId);
}

export function getGroupCollectionPath(groupId: string, collection: GroupCollection): string {
  return `${getGroupPath(groupId)}/${collection}`;
}

export function getGroupDocumentPath(
  groupId: string,
  collection: GroupCollection,
  documentId: string,
): string {
  return getDocumentPath(getGroupCollectionPath(groupId, collection), documentId);
}

export function getGauntletEntriesPath(groupId: string, gauntletId: string): string {
  return `${getGroupDocumentPath(groupId, 'gauntlets', gauntletId)}/entries`;
}
