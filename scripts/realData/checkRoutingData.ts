import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { routeRequestSchema, type RoutePlan } from '@tornante/core/routes/route';
import { z } from 'zod';

import { SetupError } from '../../dev/backend/prerequisites';
import {
  openRoutingEngine,
  type RoutingEngine,
} from '../../functions/src/routes/engine/routingEngine';
import { computeRoutePlan } from '../../functions/src/routes/planning/routePlan';
import { buildTiles } from '../routingTiles/tileBuild';

const METRICS = ['distanceM', 'elevGainM', 'unpavedPct'] as const;

const expectedRouteSchema = routeRequestSchema.extend({
  id: z.string(),
  waypoints: z.array(
    z.object({ lat: z.number(), lon: z.number() }).transform(({ lat, lon }) => ({ lat, lng: lon })),
  ),
  retagged: z.object({
    bounds: z.partialRecord(z.enum(METRICS), z.tuple([z.number(), z.number()])),
  }),
});
const expectedFileSchema = z.object({ routes: z.array(expectedRouteSchema).min(1) });
type ExpectedRoute = z.infer<typeof expectedRouteSchema>;

function measurePlan(plan: RoutePlan): Record<(typeof METRICS)[number], number> {
  const { distanceM, elevGainM, surfaceBreakdown } = plan;
  const unpavedPct = Math.round((1 - surfaceBreakdown.road / distanceM) * 100);
  return { distanceM, elevGainM, unpavedPct };
}

async function checkRoute(engine: RoutingEngine, expected: ExpectedRoute): Promise<string[]> {
  const measured = measurePlan(await computeRoutePlan(engine, expected));
  const failures = METRICS.flatMap((metric) => {
    const [min, max] = expected.retagged.bounds[metric] ?? [-Infinity, Infinity];
    const value = measured[metric];
    return value >= min && value <= max
      ? []
      : `${expected.id}: ${metric} must be ${min} to ${max}, got ${value}`;
  });
  console.log(
    `${failures.length > 0 ? 'FAIL' : 'ok  '} ${expected.id} ${JSON.stringify(measured)}`,
  );
  return failures;
}

async function findOsmPath(directory: string): Promise<string> {
  const fileNames = (await readdir(directory)).filter((name) => /\.(pbf|osm)$/.test(name));
  if (fileNames.length !== 1) {
    throw new SetupError(`${directory} must hold one OSM extract, found ${fileNames.length}`);
  }
  return path.join(directory, fileNames[0]);
}

/**
 * Builds tiles from the extract and elevation files in `directory`, and plans each route of its
 * `expected.json`. Returns a message for every value outside its `retagged` bounds.
 */
export async function checkRoutingData(directory: string): Promise<string[]> {
  const expectedJson = await readFile(path.join(directory, 'expected.json'), 'utf8');
  const { routes } = expectedFileSchema.parse(JSON.parse(expectedJson));
  const osmPath = await findOsmPath(directory);
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'tornante-tiles-'));
  try {
    await buildTiles({ osmPath, elevationDirectory: directory, outputDirectory });
    const engine = await openRoutingEngine(outputDirectory);
    const failures: string[] = [];
    for (const route of routes) {
      const routeFailures = await checkRoute(engine, route).catch((error: unknown) => [
        `${route.id}: ${String(error)}`,
      ]);
      failures.push(...routeFailures);
    }
    return failures;
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}
