import type { Bounds } from '@tornante/core/geometry/coordinate';
import { findFloorIndex } from '@tornante/core/numeric/sortedSearch';

import { SetupError } from '../../dev/backend/prerequisites';
import { getCellName } from './elevationCell';
import type { OsmEntity, OsmWay } from './osmEntity';
import { readOsmFile } from './readOsmFile';
import { retagWay } from './retagWay';
import { writeOsmFile } from './writeOsmFile';

export interface RoadNetwork {
  bounds: Bounds;
  /** The elevation cells that hold a road or path. */
  cellNames: string[];
}

/** A sorted array, since a country has more nodes than a `Set` can hold. */
function createIdLookup(ids: number[]): (id: number) => boolean {
  const sortedIds = Float64Array.from(ids).sort();
  return (id) => sortedIds[findFloorIndex(sortedIds, id)] === id;
}

function isRoad({ tags }: OsmWay): boolean {
  return tags?.highway !== undefined;
}

function isFerry({ tags }: OsmWay): boolean {
  return tags?.route === 'ferry';
}

async function readNodeIds(osmPath: string): Promise<{ roadIds: number[]; ferryIds: number[] }> {
  const roadIds: number[] = [];
  const ferryIds: number[] = [];
  for await (const entity of readOsmFile(osmPath)) {
    if (entity.type !== 'way') continue;
    if (isRoad(entity)) roadIds.push(...entity.refs);
    else if (isFerry(entity)) ferryIds.push(...entity.refs);
  }
  return { roadIds, ferryIds };
}

/** Copies the roads, paths, ferries and relations of `osmPath` to `outputPath`, retagged. */
export async function extractRoadNetwork(
  osmPath: string,
  outputPath: string,
): Promise<RoadNetwork> {
  const { roadIds, ferryIds } = await readNodeIds(osmPath);
  const isRoadNode = createIdLookup(roadIds);
  const isFerryNode = createIdLookup(ferryIds);
  const cellNames = new Set<string>();
  const bounds = { south: 90, west: 180, north: -90, east: -180 };

  async function* selectEntities(): AsyncGenerator<OsmEntity> {
    for await (const entity of readOsmFile(osmPath)) {
      if (entity.type === 'relation') {
        yield entity;
      } else if (entity.type === 'way') {
        if (isRoad(entity) || isFerry(entity))
          yield { ...entity, tags: retagWay(entity.tags ?? {}) };
      } else if (isRoadNode(entity.id)) {
        cellNames.add(getCellName({ lat: entity.lat, lng: entity.lon }));
        bounds.south = Math.min(bounds.south, entity.lat);
        bounds.north = Math.max(bounds.north, entity.lat);
        bounds.west = Math.min(bounds.west, entity.lon);
        bounds.east = Math.max(bounds.east, entity.lon);
        yield entity;
      } else if (isFerryNode(entity.id)) {
        yield entity;
      }
    }
  }

  await writeOsmFile(outputPath, selectEntities());
  if (cellNames.size === 0) throw new SetupError(`${osmPath} holds no roads or paths`);
  return { bounds, cellNames: [...cellNames].sort() };
}
