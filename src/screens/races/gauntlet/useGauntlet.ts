import {
  rankEntries,
  type Gauntlet,
  type GauntletKey,
  type Standing,
} from '@tornante/core/races/gauntlet';
import { useMemo } from 'react';

import { useResource, type ResourceView } from '../../../hooks/useResource';
import { gauntletEntriesStore, gauntletStore } from '../../../stores/gauntletStore';

export interface GauntletWithStandings {
  gauntlet: Gauntlet;
  standings: Standing[];
}

/** A Gauntlet and its live standings as one resource. Each keeps its identity until it changes. */
export function useGauntlet({
  groupId,
  gauntletId,
}: GauntletKey): ResourceView<GauntletWithStandings> {
  const gauntlet = useResource(gauntletStore, { groupId, gauntletId });
  const entries = useResource(gauntletEntriesStore, { groupId, gauntletId });
  const standings = useMemo(
    () => (entries.status === 'ready' ? rankEntries(entries.data) : []),
    [entries],
  );

  function refreshBoth(): void {
    gauntlet.refresh();
    entries.refresh();
  }

  if (gauntlet.status !== 'ready') return { ...gauntlet, refresh: refreshBoth };
  if (entries.status !== 'ready') return { ...entries, refresh: refreshBoth };
  return { ...entries, refresh: refreshBoth, data: { gauntlet: gauntlet.data, standings } };
}
