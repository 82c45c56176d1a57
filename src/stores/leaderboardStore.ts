import type { LeaderboardEntry } from '@tornante/core/social/leaderboard';

import { watchLeaderboard, type LeaderboardScope } from '../services/leaderboardService';
import { observeAsMember } from './groupStore';
import { createLiveResourceStore } from './resources/resourceStore';

export const leaderboardStore = createLiveResourceStore<LeaderboardEntry[], LeaderboardScope>({
  name: 'leaderboard',
  retention: 'evictable',
  subscribe: (uid, scope, observer) =>
    watchLeaderboard(uid, scope, observeAsMember(scope.groupId, observer)),
});
