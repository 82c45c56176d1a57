import { createHash } from 'node:crypto';

import { computeBounds, type Bounds, type Coordinate } from '@tornante/core/geometry/coordinate';
import { encodePolyline } from '@tornante/core/geometry/polyline';
import {
  getBlockPath,
  getOverviewPath,
  getPassCutoff,
  PASS_LIFETIME_DAYS,
  RESOLUTION_STEP,
  TERRITORY_OVERVIEW_ID,
  TILE_PARENT_RESOLUTION,
  TOP_RESOLUTION,
  type TerritoryArea,
  type TerritoryBlock,
  type TerritoryCell,
  type TerritoryOverview,
  type TerritoryStanding,
  type TerritoryTile,
} from '@tornante/core/territories/territory';
import { resolveTileHolders } from '@tornante/core/territories/tileHolders';
import { millisecondsInDay } from 'date-fns/constants';
import { cellToBoundary, cellToParent, gridDisk } from 'h3-js';

import type { MemberPasses } from './memberPasses';

/** A member's focus covers the areas within this many steps of their densest one: about 20 km. */
const FOCUS_RING_COUNT = 1;

function groupItems<Item>(items: Item[], getKey: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** `groups` must not be empty. A tie goes to the first. */
function findLargestGroupKey(groups: Map<string, unknown[]>): string {
  return [...groups].reduce((a, b) => (b[1].length > a[1].length ? b : a))[0];
}

function getVertices(hexId: string): Coordinate[] {
  return cellToBoundary(hexId).map(([lat, lng]) => ({ lat, lng }));
}

function addVersion<Content extends object>(
  content: Content,
  now: Date,
): Content & Pick<TerritoryBlock, 'version' | 'updatedAt'> {
  const version = createHash('sha256').update(JSON.stringify(content)).digest('base64url');
  return { ...content, version: version.slice(0, 16), updatedAt: now.toISOString() };
}

function computeFocusBounds(hexIds: string[]): Bounds {
  const hexIdsByArea = groupItems(hexIds, (hexId) => cellToParent(hexId, TILE_PARENT_RESOLUTION));
  const nearbyAreaIds = gridDisk(findLargestGroupKey(hexIdsByArea), FOCUS_RING_COUNT);
  return computeBounds(
    nearbyAreaIds.flatMap((areaId) => hexIdsByArea.get(areaId) ?? []).flatMap(getVertices),
  );
}

function buildStandings(members: MemberPasses[], tiles: TerritoryTile[]): TerritoryStanding[] {
  const tilesByHolder = groupItems(tiles, (tile) => tile.holderUserId);
  return members
    .flatMap(({ uid, displayName, activities }) => {
      const passedHexIds = [...new Set(activities.flatMap(({ hexIds }) => hexIds))];
      if (passedHexIds.length === 0) return [];
      const heldHexIds = (tilesByHolder.get(uid) ?? []).map(({ hexId }) => hexId);
      return {
        userId: uid,
        displayName,
        heldTileCount: heldHexIds.length,
        passedTileCount: passedHexIds.length,
        focusBounds: computeFocusBounds(heldHexIds.length > 0 ? heldHexIds : passedHexIds),
      };
    })
    .sort((a, b) => b.heldTileCount - a.heldTileCount);
}

/** The next start or expiry of an activity, or null if every activity has expired. */
function findNextChange(members: MemberPasses[], now: Date): string | null {
  const changesMs = members
    .flatMap(({ activities }) => activities.map(({ startAt }) => Date.parse(startAt)))
    .flatMap((startMs) => [startMs, startMs + PASS_LIFETIME_DAYS * millisecondsInDay])
    .filter((changeMs) => changeMs > now.getTime());
  if (changesMs.length === 0) return null;
  return new Date(changesMs.reduce((a, b) => Math.min(a, b))).toISOString();
}

/** Every territory document of a group by path, children before parents. */
export function buildTerritoryDocuments(
  groupId: string,
  storedMembers: MemberPasses[],
  now: Date,
): Map<string, TerritoryBlock> {
  const documents = new Map<string, TerritoryBlock>();
  const nextChangeAt = findNextChange(storedMembers, now);
  if (!nextChangeAt) return documents;

  const [cutoff, nowInstant] = [getPassCutoff(now), now.toISOString()];
  const members = storedMembers.map((member) => ({
    ...member,
    activities: member.activities.filter(
      ({ startAt }) => startAt > cutoff && startAt <= nowInstant,
    ),
  }));
  const tiles: TerritoryTile[] = [...resolveTileHolders(members)]
    .sort(([hexIdA], [hexIdB]) => (hexIdA < hexIdB ? -1 : 1))
    .map(([hexId, contest]) => ({
      hexId,
      vertices: encodePolyline(getVertices(hexId)),
      ...contest,
    }));

  function buildLevel(children: TerritoryCell[], resolution: number): TerritoryArea[] {
    const getAreaId = ({ hexId }: TerritoryCell) => cellToParent(hexId, resolution);
    const tilesByArea = groupItems(tiles, getAreaId);
    return [...groupItems(children, getAreaId)].map(([hexId, cells]) => {
      const block = addVersion({ id: hexId, groupId, cells }, now);
      documents.set(getBlockPath(groupId, { hexId, resolution }), block);
      const tilesByHolder = groupItems(tilesByArea.get(hexId) ?? [], (tile) => tile.holderUserId);
      return {
        hexId,
        resolution,
        vertices: encodePolyline(getVertices(hexId)),
        holderUserId: findLargestGroupKey(tilesByHolder),
        version: block.version,
      };
    });
  }

  let resolution = TILE_PARENT_RESOLUTION;
  let areas = buildLevel(tiles, resolution);
  while (resolution > TOP_RESOLUTION) {
    resolution -= RESOLUTION_STEP;
    areas = buildLevel(areas, resolution);
  }
  const overview: TerritoryOverview = addVersion(
    {
      id: TERRITORY_OVERVIEW_ID,
      groupId,
      cells: areas,
      standings: buildStandings(members, tiles),
      nextChangeAt,
    },
    now,
  );
  return documents.set(getOverviewPath(groupId), overview);
}
