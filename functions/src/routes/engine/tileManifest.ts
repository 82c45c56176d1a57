import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Bounds } from '@tornante/core/geometry/coordinate';

export const MANIFEST_FILE_NAME = 'manifest.json';

/** Written beside the tiles by `npm run build:routing-tiles`. */
export interface TileManifest {
  /** The extent of the roads and paths in the tiles. */
  bounds: Bounds;
}

export async function readTileManifest(tileDirectory: string): Promise<TileManifest> {
  return JSON.parse(await readFile(path.join(tileDirectory, MANIFEST_FILE_NAME), 'utf8'));
}
