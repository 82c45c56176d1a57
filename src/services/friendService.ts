import { getUserCollectionPath } from '@tornante/core/paths';
import type { FriendRelation, Friendship } from '@tornante/core/social/friendship';
import { GET_MEMBER_PROFILE, type MemberProfile } from '@tornante/core/social/memberProfile';
import {
  ACCEPT_FRIENDSHIP,
  GET_FRIEND_CODE,
  PREVIEW_FRIEND_CODE,
  REMOVE_FRIENDSHIP,
  REQUEST_FRIENDSHIP,
  type FriendCodePreview,
  type FriendTarget,
} from '@tornante/core/social/socialCallables';

import { callFunction } from './callFunction';
import { watchDocuments, type Observer, type Unsubscribe } from './listeners';

export function watchFriendships(uid: string, observer: Observer<Friendship[]>): Unsubscribe {
  return watchDocuments(getUserCollectionPath(uid, 'friendships'), [], observer);
}

export async function fetchFriendCode(): Promise<string> {
  return (await callFunction(GET_FRIEND_CODE, {})).friendCode;
}

export function previewFriendCode(friendCode: string): Promise<FriendCodePreview> {
  return callFunction(PREVIEW_FRIEND_CODE, { friendCode });
}

export async function requestFriendship(target: FriendTarget): Promise<FriendRelation> {
  return (await callFunction(REQUEST_FRIENDSHIP, target)).relation;
}

export function acceptFriendship(friendUid: string): Promise<void> {
  return callFunction(ACCEPT_FRIENDSHIP, { friendUid });
}

export function removeFriendship(friendUid: string): Promise<void> {
  return callFunction(REMOVE_FRIENDSHIP, { friendUid });
}

export function fetchMemberProfile(uid: string): Promise<MemberProfile> {
  return callFunction(GET_MEMBER_PROFILE, { uid });
}
