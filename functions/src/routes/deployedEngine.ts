import path from 'node:path';

import { AppError } from '@tornante/core/api/AppError';
import type { Bounds } from '@tornante/core/geometry/coordinate';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { openRoutingEngine, type RoutingEngine } from './engine/routingEngine';
import { readTileManifest } from './engine/tileManifest';

const environmentSchema = z.object({
  /** Absolute, or relative to the functions package. */
  ROUTING_TILE_DIRECTORY: z.string().min(1).default('routing-tiles'),
});

let enginePromise: Promise<RoutingEngine> | undefined;

function getTileDirectory(): string {
  return path.resolve(environmentSchema.parse(process.env).ROUTING_TILE_DIRECTORY);
}

function rethrowAsUnavailable(error: unknown): never {
  logger.error('Cannot load the routing engine or ROUTING_TILE_DIRECTORY', error);
  throw new AppError('routingUnavailable', 'The routing engine or its tiles failed to load');
}

/** The engine of this process, opened on first use. */
export function getDeployedEngine(): Promise<RoutingEngine> {
  enginePromise ??= openRoutingEngine(getTileDirectory()).catch(rethrowAsUnavailable);
  return enginePromise;
}

export async function readDeployedBounds(): Promise<Bounds> {
  const { bounds } = await readTileManifest(getTileDirectory()).catch(rethrowAsUnavailable);
  return bounds;
}
