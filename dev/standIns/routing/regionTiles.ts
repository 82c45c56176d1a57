import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import functionsPackage from '../../../functions/package.json';
import { MANIFEST_FILE_NAME } from '../../../functions/src/routes/engine/tileManifest';
import { PROJECT_DIRECTORY } from '../../../scripts/functionsBundle';
import {
  encodeHgt,
  getCellName,
  ONE_ARC_SECOND_SIZE,
  type ElevationGrid,
} from '../../../scripts/routingTiles/elevationCell';
import type { OsmEntity } from '../../../scripts/routingTiles/osmEntity';
import { buildTiles } from '../../../scripts/routingTiles/tileBuild';
import { writeOsmFile } from '../../../scripts/routingTiles/writeOsmFile';
import { generateRegion, type Region } from '../../region/generateRegion';

const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'artifacts/routing-tiles');
const BUILD_SOURCE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'scripts/routingTiles');

function listOsmEntities({ nodes, ways }: Region): OsmEntity[] {
  return [
    ...nodes.map(({ id, lat, lng }): OsmEntity => ({ type: 'node', id, lat, lon: lng })),
    ...ways.map(({ id, tags, nodes: wayNodes }): OsmEntity => {
      return { type: 'way', id, tags, refs: wayNodes.map((node) => node.id) };
    }),
  ];
}

/** The SRTM cell around the region. Samples outside the region's bounds stay at 0 m. */
function sampleTerrain({ bounds, getElevationM }: Region): ElevationGrid {
  const size = ONE_ARC_SECOND_SIZE;
  const samples = new Int16Array(size * size);
  for (let row = 0; row < size; row++) {
    const lat = Math.floor(bounds.south) + 1 - row / (size - 1);
    if (lat < bounds.south || lat > bounds.north) continue;
    for (let column = 0; column < size; column++) {
      const lng = Math.floor(bounds.west) + column / (size - 1);
      if (lng < bounds.west || lng > bounds.east) continue;
      samples[row * size + column] = Math.round(getElevationM(lat, lng));
    }
  }
  return { size, samples };
}

/** Covers everything that the tiles depend on: the ways, their terrain, the build and the engine. */
async function computeCacheKey(region: Region): Promise<string> {
  const hash = createHash('sha256')
    .update(JSON.stringify(region.ways))
    .update(region.nodes.map(({ lat, lng }) => region.getElevationM(lat, lng)).join())
    .update(functionsPackage.dependencies['@valhallajs/valhallajs']);
  for (const fileName of (await readdir(BUILD_SOURCE_DIRECTORY)).sort()) {
    hash.update(await readFile(path.join(BUILD_SOURCE_DIRECTORY, fileName)));
  }
  return hash.digest('hex').slice(0, 16);
}

async function buildRegionTiles(region: Region, outputDirectory: string): Promise<void> {
  const inputDirectory = await mkdtemp(path.join(tmpdir(), 'tornante-region-'));
  try {
    const osmPath = path.join(inputDirectory, 'region.osm');
    await writeOsmFile(osmPath, listOsmEntities(region));
    const hgtPath = path.join(inputDirectory, `${getCellName(region.center)}.hgt`);
    await writeFile(hgtPath, encodeHgt(sampleTerrain(region)));
    await buildTiles({ osmPath, elevationDirectory: inputDirectory, outputDirectory });
  } finally {
    await rm(inputDirectory, { recursive: true, force: true });
  }
}

/** The directory of the generated region's tiles. They are built once and then found on disk. */
export async function prepareRegionTiles(): Promise<string> {
  const region = generateRegion();
  const tileDirectory = path.join(CACHE_DIRECTORY, await computeCacheKey(region));
  const isBuilt = existsSync(path.join(tileDirectory, MANIFEST_FILE_NAME));
  if (!isBuilt) await buildRegionTiles(region, tileDirectory);
  return tileDirectory;
}
