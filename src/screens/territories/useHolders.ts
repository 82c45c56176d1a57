import { assignRanks } from '@tornante/core/social/ranking';
import type { TerritoryStanding } from '@tornante/core/territories/territory';
import { useMemo } from 'react';

import { useUser } from '../../stores/sessionStore';
import { useTheme } from '../../theme/useTheme';

/** The palette's first colors are the easiest to tell apart, so they go to the leading rivals. */
const DISTINCT_COLOR_COUNT = 5;

export interface Holder extends TerritoryStanding {
  rank: number;
  isOwn: boolean;
  color: string;
}

/** The user is orange, the leading rivals get a color each, and the others share a grey. */
export function useHolders(standings: TerritoryStanding[]): Holder[] {
  const { colors } = useTheme();
  const uid = useUser().authSubject;
  return useMemo(() => {
    const rivalUids = standings.map(({ userId }) => userId).filter((userId) => userId !== uid);
    // Sorted by uid, so that two rivals keep their colors when they swap ranks.
    const coloredUids = [
      ...rivalUids.slice(0, DISTINCT_COLOR_COUNT).sort(),
      ...rivalUids.slice(DISTINCT_COLOR_COUNT, colors.holders.length).sort(),
    ];
    const getRivalColor = (userId: string): string =>
      colors.holders[coloredUids.indexOf(userId)] ?? colors.medal.silver;
    return assignRanks(standings, ({ heldTileCount }) => heldTileCount).map((standing) => {
      const isOwn = standing.userId === uid;
      return { ...standing, isOwn, color: isOwn ? colors.primary : getRivalColor(standing.userId) };
    });
  }, [standings, uid, colors]);
}
