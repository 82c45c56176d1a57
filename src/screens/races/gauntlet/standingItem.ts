import type { Standing } from '@tornante/core/races/gauntlet';
import { formatClock } from '@tornante/core/units/numberFormat';

import type { RankingItem } from '../../../components/leaderboard/rankingItem';
import { formatSignedGap } from '../gapFormat';

export function formatStanding(standing: Standing, viewerUid: string): RankingItem {
  return {
    id: standing.userId,
    name: standing.displayName,
    rank: standing.rank,
    valueText: formatClock(standing.elapsedSec),
    detail: standing.rank === 1 ? undefined : formatSignedGap(standing.gapSec),
    isOwn: standing.userId === viewerUid,
  };
}
