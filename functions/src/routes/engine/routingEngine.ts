import type { Bounds } from '@tornante/core/geometry/coordinate';
import type { Actor } from '@valhallajs/valhallajs';

import { readTileManifest } from './tileManifest';
import { buildValhallaConfig } from './valhallaConfig';

export interface RoutingEngine {
  actor: Actor;
  bounds: Bounds;
}

/** Call it once per process and directory: the native actors behind an engine are never freed. */
export async function openRoutingEngine(tileDirectory: string): Promise<RoutingEngine> {
  const { bounds } = await readTileManifest(tileDirectory);
  // Imported here, as it throws on a platform without its binary and no other function needs it.
  const { Actor } = await import('@valhallajs/valhallajs');
  return { actor: new Actor(buildValhallaConfig(tileDirectory)), bounds };
}
