/** The tiles that one activity crossed, each once. */
export interface ActivityPasses {
  startAt: string;
  hexIds: string[];
  /** When the activity first entered each of `hexIds`, in seconds since `startAt`. */
  entrySec: number[];
}

export interface TileContest {
  holderUserId: string;
  passCount: number;
  passCountsByUid: Record<string, number>;
}

interface Contender {
  uid: string;
  passCount: number;
  lastPassMs: number;
}

function compareContenders(a: Contender, b: Contender): number {
  return b.passCount - a.passCount || a.lastPassMs - b.lastPassMs || (a.uid < b.uid ? -1 : 1);
}

/** The most passes hold a tile, and a tie goes to the member who reached the count first. */
export function resolveTileHolders(
  members: { uid: string; activities: ActivityPasses[] }[],
): Map<string, TileContest> {
  const contendersByHexId = new Map<string, Map<string, Contender>>();
  for (const { uid, activities } of members) {
    for (const { startAt, hexIds, entrySec } of activities) {
      const startMs = Date.parse(startAt);
      hexIds.forEach((hexId, index) => {
        const contenders = contendersByHexId.get(hexId) ?? new Map<string, Contender>();
        const { passCount = 0, lastPassMs = 0 } = contenders.get(uid) ?? {};
        contenders.set(uid, {
          uid,
          passCount: passCount + 1,
          lastPassMs: Math.max(lastPassMs, startMs + entrySec[index] * 1000),
        });
        contendersByHexId.set(hexId, contenders);
      });
    }
  }

  const contests = new Map<string, TileContest>();
  for (const [hexId, contenders] of contendersByHexId) {
    const ranking = [...contenders.values()].sort(compareContenders);
    contests.set(hexId, {
      holderUserId: ranking[0].uid,
      passCount: ranking[0].passCount,
      passCountsByUid: Object.fromEntries(ranking.map(({ uid, passCount }) => [uid, passCount])),
    });
  }
  return contests;
}
