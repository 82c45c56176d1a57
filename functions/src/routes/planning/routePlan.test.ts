import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Coordinate } from '@tornante/core/geometry/coordinate';
import type { RouteRequest } from '@tornante/core/routes/route';
import { zipSync } from 'fflate';

import { encodeHgt } from '../../../../scripts/routingTiles/elevationCell';
import type { OsmEntity, OsmTags } from '../../../../scripts/routingTiles/osmEntity';
import { buildTiles } from '../../../../scripts/routingTiles/tileBuild';
import { writeOsmFile } from '../../../../scripts/routingTiles/writeOsmFile';
import { openRoutingEngine, type RoutingEngine } from '../engine/routingEngine';
import { computeRoutePlan } from './routePlan';

// The terrain rises northwards by 60 m per 0.01° (1,112 m). 0.01° eastwards is 779 m.
//
//   west ─── north ─── east          island ── islandEnd
//              │         ┆ track
//            south     barn ┄┄ hut (path)
const POINTS = {
  south: { lat: 45.5, lng: 10.51 },
  north: { lat: 45.52, lng: 10.51 },
  west: { lat: 45.52, lng: 10.5 },
  east: { lat: 45.52, lng: 10.52 },
  barn: { lat: 45.51, lng: 10.52 },
  hut: { lat: 45.51, lng: 10.53 },
  hairpin: { lat: 45.523, lng: 10.497 },
  summit: { lat: 45.523, lng: 10.502 },
  island: { lat: 45.52, lng: 10.58 },
  islandEnd: { lat: 45.52, lng: 10.59 },
};
type PointName = keyof typeof POINTS;
const WAYS: [PointName[], OsmTags][] = [
  [['south', 'north'], { highway: 'tertiary', name: 'Via Salita' }],
  [['west', 'north', 'east'], { highway: 'tertiary', name: 'Via Alta & Bella' }],
  [['west', 'hairpin', 'summit'], { highway: 'tertiary', name: 'Via Tornante' }],
  [['east', 'barn'], { highway: 'track' }],
  [['barn', 'hut'], { highway: 'path' }],
  [['island', 'islandEnd'], { highway: 'tertiary' }],
];
const { south, north, west, east, hut, hairpin, summit, island } = POINTS;
const HALFWAY_UP = { lat: 45.51, lng: 10.51 };

let directory: string;
let engine: RoutingEngine;

function listEntities(): OsmEntity[] {
  const getNodeId = (name: string) => Object.keys(POINTS).indexOf(name) + 1;
  return [
    ...Object.entries(POINTS).map(([name, { lat, lng }]): OsmEntity => ({
      type: 'node',
      id: getNodeId(name),
      lat,
      lon: lng,
    })),
    ...WAYS.map(([names, tags], index): OsmEntity => ({
      type: 'way',
      id: index + 1,
      refs: names.map(getNodeId),
      tags,
    })),
  ];
}

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'tornante-plan-'));
  const osmPath = path.join(directory, 'region.osm');
  await writeOsmFile(osmPath, listEntities());
  const samples = new Int16Array(1201 ** 2).map(
    (_, index) => (1200 - Math.floor(index / 1201)) * 5,
  );
  const archive = zipSync({ 'N45E010.hgt': encodeHgt({ size: 1201, samples }) }, { level: 0 });
  await writeFile(path.join(directory, 'N45E010.SRTMGL3.hgt.zip'), archive);
  const outputDirectory = path.join(directory, 'tiles');
  await buildTiles({ osmPath, elevationDirectory: directory, outputDirectory });
  engine = await openRoutingEngine(outputDirectory);
});

afterAll(() => rm(directory, { recursive: true }));

function planRoute(waypoints: Coordinate[], overrides?: Partial<RouteRequest>) {
  return computeRoutePlan(engine, { waypoints, surface: 'road', sport: 'ride', ...overrides });
}

async function listManeuvers(waypoints: Coordinate[]) {
  return (await planRoute(waypoints)).cues.map(({ maneuver }) => maneuver);
}

describe('a planned route', () => {
  test('follows the roads instead of the straight line', async () => {
    expect((await planRoute([south, east])).distanceM).toBeCloseTo(2224 + 779, -1);
  });

  test('gains the height of the terrain', async () => {
    expect(await planRoute([south, north])).toMatchObject({
      elevGainM: expect.closeTo(120, -0.6),
      elevLossM: 0,
    });
  });

  test('loses on the way back what it gained', async () => {
    const { elevGainM, elevLossM } = await planRoute([south, north, south]);

    expect(elevLossM).toBe(elevGainM);
  });

  test('has a profile from its start to its end', async () => {
    const { elevationProfile, distanceM } = await planRoute([south, north]);

    expect([elevationProfile.distanceM[0], elevationProfile.distanceM.at(-1)]).toEqual([
      0,
      distanceM,
    ]);
  });

  test('tells road, gravel and trail apart', async () => {
    const { surfaceBreakdown } = await planRoute([north, hut], { surface: 'trail' });

    expect(surfaceBreakdown).toEqual({
      road: expect.closeTo(779, -1),
      gravel: expect.closeTo(1112, -1),
      trail: expect.closeTo(779, -1),
    });
  });

  test('counts the surface of a spur in both directions', async () => {
    const waypoints = [north, { lat: 45.515, lng: 10.52 }, north];

    const { surfaceBreakdown } = await planRoute(waypoints, { surface: 'gravel' });

    expect(surfaceBreakdown.gravel).toBeCloseTo(1112, -1);
  });

  test('is the same with a repeated waypoint', async () => {
    const { snappedWaypoints, ...expectedPlan } = await planRoute([south, east]);

    expect(await planRoute([south, south, east])).toMatchObject(expectedPlan);
  });

  test('says where on the road each waypoint lies', async () => {
    const { snappedWaypoints } = await planRoute([south, { lat: 45.51, lng: 10.512 }, north]);

    expect(snappedWaypoints).toEqual([south, HALFWAY_UP, north]);
  });

  test('may have 100 waypoints', async () => {
    const waypoints = Array.from({ length: 100 }, (_, index) => (index % 2 ? east : south));

    expect((await planRoute(waypoints)).distanceM).toBeCloseTo(99 * 3003, -3);
  });
});

describe('cues', () => {
  test('name the turn, its street and its distance', async () => {
    expect((await planRoute([south, east])).cues[1]).toEqual({
      distM: 2224,
      maneuver: 'right',
      text: 'Turn right onto Via Alta & Bella',
      label: 'Via Alta & Bella',
    });
  });

  test('keep a turn that has a waypoint on its junction', async () => {
    expect(await listManeuvers([south, north, west])).toEqual(['start', 'left', 'finish']);
  });

  test('say nothing at a waypoint along the way', async () => {
    expect(await listManeuvers([south, HALFWAY_UP, north])).toEqual(['start', 'finish']);
  });

  test('say nothing at a waypoint on a bend', async () => {
    expect(await listManeuvers([west, hairpin, summit])).toEqual(['start', 'finish']);
  });

  test('announce turning around at a waypoint', async () => {
    expect(await listManeuvers([south, HALFWAY_UP, south])).toEqual(['start', 'uTurn', 'finish']);
  });

  test('do not tell a runner to walk', async () => {
    const { cues } = await planRoute([south, north], { sport: 'run' });

    expect(cues[0].text).toBe('Head north on Via Salita');
  });
});

describe('a refusal', () => {
  test('names the waypoint that is far from any road', async () => {
    await expect(planRoute([south, south, { lat: 45.5, lng: 10.56 }, east])).rejects.toMatchObject({
      code: 'waypointOffRoad',
      parameters: { waypointNumber: 3 },
    });
  });

  test('names the waypoint outside the region', async () => {
    await expect(planRoute([south, { lat: 48.86, lng: 2.35 }])).rejects.toMatchObject({
      code: 'waypointOutsideRegion',
      parameters: { waypointNumber: 2 },
    });
  });

  test('names the two waypoints without a path', async () => {
    await expect(planRoute([south, east, island, west])).rejects.toMatchObject({
      code: 'routeNoPath',
      parameters: { previousNumber: 2, waypointNumber: 3 },
    });
  });

  test('names the limit of a run whose path, but not its straight line, is too long', async () => {
    const waypoints = Array.from({ length: 40 }, (_, index) => (index % 2 ? east : south));

    await expect(planRoute(waypoints, { sport: 'run' })).rejects.toMatchObject({
      code: 'routeTooLong',
      parameters: { maxDistanceM: 100_000 },
    });
  });

  test('says that two waypoints are on one spot', async () => {
    await expect(planRoute([HALFWAY_UP, HALFWAY_UP])).rejects.toMatchObject({
      code: 'routeTooShort',
    });
  });
});
