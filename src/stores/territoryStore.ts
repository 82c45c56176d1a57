import type { Bounds } from '@tornante/core/geometry/coordinate';
import type {
  TerritoryArea,
  TerritoryBlock,
  TerritoryCell,
  TerritoryOverview,
  TerritoryStanding,
} from '@tornante/core/territories/territory';
import { loadViewportCells } from '@tornante/core/territories/viewportCells';

import type { Observer, Unsubscribe } from '../services/listeners';
import { fetchTerritoryBlocks, watchTerritoryOverview } from '../services/territoryService';
import { createAccountScopedStore } from './accountStore';
import { observeAsMember } from './groupStore';
import { createLiveResourceStore } from './resources/resourceStore';

export interface Territory {
  /** Empty while nobody holds a tile. */
  standings: TerritoryStanding[];
  /** The cells in the map's viewport. */
  cells: TerritoryCell[];
}

const viewportStore = createAccountScopedStore<Record<string, Bounds | undefined>>(() => ({}));

/** Pass undefined when the group's map closes. */
export function setTerritoryViewport(groupId: string, viewport: Bounds | undefined): void {
  viewportStore.setState({ [groupId]: viewport });
}

/** Around the user's own tiles, or else the leader's. `standings` must not be empty. */
export function getHomeBounds(standings: TerritoryStanding[], uid: string): Bounds {
  return (standings.find(({ userId }) => userId === uid) ?? standings[0]).focusBounds;
}

function watchTerritory(uid: string, groupId: string, observer: Observer<Territory>): Unsubscribe {
  const blocksByHexId = new Map<string, TerritoryBlock>();
  let overview: TerritoryOverview | null | undefined;
  let latestRequestId = 0;

  async function loadChildren(areas: TerritoryArea[]): Promise<TerritoryCell[]> {
    const staleAreas = areas.filter(
      ({ hexId, version }) => blocksByHexId.get(hexId)?.version !== version,
    );
    for (const block of await fetchTerritoryBlocks(groupId, staleAreas)) {
      blocksByHexId.set(block.id, block);
    }
    return areas.flatMap(({ hexId }) => blocksByHexId.get(hexId)?.cells ?? []);
  }

  async function loadTerritory(): Promise<Territory> {
    if (!overview?.standings.length) return { standings: [], cells: [] };
    const { standings, cells: topAreas } = overview;
    const viewport = viewportStore.getState()[groupId] ?? getHomeBounds(standings, uid);
    return { standings, cells: await loadViewportCells(topAreas, viewport, loadChildren) };
  }

  function startLoad(): void {
    if (overview === undefined) return;
    const requestId = ++latestRequestId;
    loadTerritory().then(
      (territory) => requestId === latestRequestId && observer.onData(territory),
      (error: unknown) => requestId === latestRequestId && observer.onError(error),
    );
  }

  const stopWatchingViewport = viewportStore.subscribe(startLoad);
  const stopWatchingOverview = watchTerritoryOverview(groupId, {
    onData(data) {
      overview = data;
      startLoad();
    },
    onError: observer.onError,
  });
  return () => {
    latestRequestId += 1;
    stopWatchingViewport();
    stopWatchingOverview();
  };
}

/** By group ID. It follows both the group's changes and `setTerritoryViewport`. */
export const territoryStore = createLiveResourceStore<Territory, string>({
  name: 'territory',
  retention: 'evictable',
  subscribe: (uid, groupId, observer) =>
    watchTerritory(uid, groupId, observeAsMember(groupId, observer)),
});
