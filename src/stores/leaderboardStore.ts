import type { LeaderboardEntry } from '@tornante/core/social/leaderboard';

import { watchLeaderboard, type LeaderboardScope } from '../services/leaderboardService';
import { createLiveResourceStore } from './resources/resourceStore';

export const leaderboardStore = createLiveResourceStore<LeaderboardEntry[], LeaderboardScope>({
  name: 'leaderboard',
  retention: 'evictable',
  subscribe: watchLeaderboard,
});
