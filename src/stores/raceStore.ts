import type { ClimbKey, ClimbRace } from '@tornante/core/races/climbRace';
import type { FriendReplay } from '@tornante/core/races/raceCallables';

import {
  fetchFriendReplay,
  openClimbRace,
  watchClimbRace,
  type FriendActivityKey,
} from '../services/raceService';
import { createLiveResourceStore, createResourceStore } from './resources/resourceStore';

export const climbRaceStore = createLiveResourceStore<ClimbRace, ClimbKey>({
  name: 'climbRace',
  retention: 'evictable',
  subscribe: watchClimbRace,
});

/** The request that fills `climbRaceStore`. Only its status matters. */
export const ghostSearchStore = createResourceStore<void, ClimbKey>({
  name: 'ghostSearch',
  retention: 'none',
  load: (_uid, key) => openClimbRace(key),
});

/** Never cached on the device: the friendship or the subscription may end. */
export const friendReplayStore = createResourceStore<FriendReplay, FriendActivityKey>({
  name: 'friendReplay',
  retention: 'none',
  load: (_uid, key) => fetchFriendReplay(key),
});
