import type { Friendship } from '@tornante/core/social/friendship';
import type { MemberProfile } from '@tornante/core/social/memberProfile';
import type { FriendCodePreview } from '@tornante/core/social/socialCallables';

import {
  fetchFriendCode,
  fetchMemberProfile,
  previewFriendCode,
  watchFriendships,
} from '../services/friendService';
import { mapObserver } from '../services/listeners';
import { createLiveResourceStore, createResourceStore } from './resources/resourceStore';

export { acceptFriendship, removeFriendship, requestFriendship } from '../services/friendService';

/** Pending and accepted, by name. */
export const friendshipsStore = createLiveResourceStore<Friendship[]>({
  name: 'friendships',
  retention: 'evictable',
  subscribe: (uid, _key, observer) =>
    watchFriendships(
      uid,
      mapObserver(observer, (friendships) =>
        friendships.sort((a, b) => a.friendName.localeCompare(b.friendName)),
      ),
    ),
});

export const ownFriendCodeStore = createResourceStore<string>({
  name: 'ownFriendCode',
  retention: 'evictable',
  load: fetchFriendCode,
});

/** By friend code. */
export const friendCodePreviewStore = createResourceStore<FriendCodePreview, string>({
  name: 'friendCodePreview',
  retention: 'none',
  load: (_uid, friendCode) => previewFriendCode(friendCode),
});

/** By the member's uid. Never stored on the device, as the member can withdraw the access. */
export const memberProfileStore = createResourceStore<MemberProfile, string>({
  name: 'memberProfile',
  retention: 'none',
  load: (_uid, memberUid) => fetchMemberProfile(memberUid),
});
