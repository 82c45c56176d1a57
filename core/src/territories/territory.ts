import { subMilliseconds } from 'date-fns/subMilliseconds';
import { millisecondsInDay } from 'date-fns/constants';

import type { Bounds } from '../geometry/coordinate';
import { getDocumentPath, getGroupCollectionPath, getGroupDocumentPath } from '../paths';

export const PASS_LIFETIME_DAYS = 30;

/** H3 resolutions. A tile is about 1 km across, and each level's cell has up to 49 children. */
export const TILE_RESOLUTION = 8;
export const RESOLUTION_STEP = 2;
export const TILE_PARENT_RESOLUTION = TILE_RESOLUTION - RESOLUTION_STEP;
export const TOP_RESOLUTION = 2;

export const TERRITORY_OVERVIEW_ID = 'overview';

interface Hexagon {
  hexId: string;
  /** An encoded polyline. The app has no H3 library, so the server supplies the shape. */
  vertices: string;
  holderUserId: string;
}

export interface TerritoryTile extends Hexagon {
  /** The holder's passes. */
  passCount: number;
  passCountsByUid: Record<string, number>;
}

/** A coarser cell. Its holder is the member who holds the most tiles inside it. */
export interface TerritoryArea extends Hexagon {
  resolution: number;
  /** The `version` of the block that lists this area's children. */
  version: string;
}

export type TerritoryCell = TerritoryTile | TerritoryArea;

/** The children of one area, stored together so that a viewport costs few reads. */
export interface TerritoryBlock {
  /** The area's `hexId`, or `TERRITORY_OVERVIEW_ID`. */
  id: string;
  groupId: string;
  cells: TerritoryCell[];
  /** A hash of the content. */
  version: string;
  updatedAt: string;
}

export interface TerritoryStanding {
  userId: string;
  displayName: string;
  heldTileCount: number;
  passedTileCount: number;
  /** Encloses the member's largest cluster of tiles, for the map to open on. */
  focusBounds: Bounds;
}

/** `groups/{id}/territorySummaries/overview`. It exists while the group has any pass. */
export interface TerritoryOverview extends TerritoryBlock {
  cells: TerritoryArea[];
  /** The members with a pass, descending by `heldTileCount`. */
  standings: TerritoryStanding[];
  /** When the next pass expires, or one that is dated in the future begins to count. */
  nextChangeAt: string;
}

export function isTile(cell: TerritoryCell): cell is TerritoryTile {
  return 'passCount' in cell;
}

export function getOverviewPath(groupId: string): string {
  return getGroupDocumentPath(groupId, 'territorySummaries', TERRITORY_OVERVIEW_ID);
}

/** The collection of the blocks that list the children of areas at `resolution`. */
export function getBlockCollectionPath(groupId: string, resolution: number): string {
  const holdsTiles = resolution === TILE_PARENT_RESOLUTION;
  return getGroupCollectionPath(groupId, holdsTiles ? 'territoryTiles' : 'territorySummaries');
}

export function getBlockPath(
  groupId: string,
  { hexId, resolution }: Pick<TerritoryArea, 'hexId' | 'resolution'>,
): string {
  return getDocumentPath(getBlockCollectionPath(groupId, resolution), hexId);
}

/** Activities that started at or before this instant no longer count. */
export function getPassCutoff(now: Date): string {
  return subMilliseconds(now, PASS_LIFETIME_DAYS * millisecondsInDay).toISOString();
}

/** A tie stays with the holder, so a challenger needs one pass more. Zero for the holder. */
export function countPassesToWin(tile: TerritoryTile, uid: string): number {
  return tile.holderUserId === uid ? 0 : tile.passCount - (tile.passCountsByUid[uid] ?? 0) + 1;
}
