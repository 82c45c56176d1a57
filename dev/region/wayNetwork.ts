import type { Coordinate } from '@tornante/core/geometry/coordinate';

import { convertToCoordinate, type Point } from './projection';
import {
  HAIRPIN_ROAD_POINTS,
  VILLAGE_CONNECTIONS,
  VILLAGE_POINTS,
  type VillageConnection,
  type VillageName,
  type WayKind,
} from './regionLayout';
import { buildCurve, buildRing, type CurveStyle } from './wayGeometry';

export interface RegionNode extends Coordinate {
  /** A positive OSM id. Ways that meet share the node. */
  id: number;
}

export interface RegionWay {
  id: number;
  name: string;
  kind: WayKind;
  /** OSM tags, `name` included. */
  tags: Record<string, string>;
  nodes: RegionNode[];
  /**
   * The villages that the way connects, or null for a cross lane. A road ends at them; an unpaved
   * way ends on that road, just outside them.
   */
  villages: { from: VillageName; to: VillageName } | null;
}

interface WayOutline extends Pick<RegionWay, 'name' | 'kind' | 'villages'> {
  /** Ways meet where they hold the same `Point` object. */
  points: Point[];
}

const TAGS_BY_KIND: Record<WayKind, Record<string, string>> = {
  road: { highway: 'tertiary', surface: 'asphalt' },
  gravel: { highway: 'track', surface: 'compacted' },
  trail: { highway: 'footway', surface: 'dirt', bicycle: 'yes' },
};

const STYLE_BY_KIND: Record<WayKind, CurveStyle> = {
  road: { offsetM: 0, meanderAmplitudeM: 290, meanderWavelengthM: 2500 },
  gravel: { offsetM: 640, meanderAmplitudeM: 200, meanderWavelengthM: 1600 },
  trail: { offsetM: -560, meanderAmplitudeM: 130, meanderWavelengthM: 1000 },
};
const CROSS_LANE_STYLE: CurveStyle = { offsetM: 0, meanderAmplitudeM: 30, meanderWavelengthM: 600 };

const PARK_CENTER: Point = { x: 2600, y: -2350 };

function selectPoint(points: Point[], fraction: number): Point {
  return points[Math.round((points.length - 1) * fraction)];
}

/** The fractions of a road at which its unpaved alternatives leave and rejoin it. */
const BRANCH_FRACTIONS = { gravel: [0.05, 0.9], trail: [0.09, 0.95] };

function buildConnectionWays({ from, to, offsetM, wayNames }: VillageConnection): WayOutline[] {
  const villages = { from, to };
  const roadStyle = { ...STYLE_BY_KIND.road, offsetM };
  const roadPoints = buildCurve(VILLAGE_POINTS[from], VILLAGE_POINTS[to], roadStyle);
  const ways: WayOutline[] = [{ name: wayNames.road, kind: 'road', villages, points: roadPoints }];

  for (const kind of ['gravel', 'trail'] as const) {
    const name = wayNames[kind];
    if (name === undefined) continue;
    const [start, end] = BRANCH_FRACTIONS[kind].map((fraction) =>
      selectPoint(roadPoints, fraction),
    );
    const style = { ...STYLE_BY_KIND[kind], offsetM: 0.7 * offsetM + STYLE_BY_KIND[kind].offsetM };
    const points = buildCurve(start, end, style);
    const laneFraction = kind === 'gravel' ? 0.4 : 0.6;
    const laneStart = selectPoint(roadPoints, laneFraction);
    ways.push(
      { name, kind, villages, points },
      {
        name: kind === 'gravel' ? `Carrareccia di ${from}` : `Mulattiera di ${to}`,
        kind,
        villages: null,
        points: buildCurve(laneStart, selectPoint(points, laneFraction), CROSS_LANE_STYLE),
      },
    );
  }
  return ways;
}

function buildWayOutlines(): WayOutline[] {
  return [
    ...VILLAGE_CONNECTIONS.flatMap(buildConnectionWays),
    {
      name: 'Strada del Falco',
      kind: 'road',
      villages: { from: 'Valdorna', to: 'Passo del Falco' },
      points: HAIRPIN_ROAD_POINTS,
    },
    {
      name: 'Anello del Parco',
      kind: 'trail',
      villages: { from: 'Borgo Serino', to: 'Borgo Serino' },
      points: buildRing(VILLAGE_POINTS['Borgo Serino'], PARK_CENTER),
    },
  ];
}

export function buildWayNetwork(): { nodes: RegionNode[]; ways: RegionWay[] } {
  const nodeByPoint = new Map<Point, RegionNode>();
  const getNode = (point: Point): RegionNode => {
    const node = nodeByPoint.get(point) ?? {
      id: nodeByPoint.size + 1,
      ...convertToCoordinate(point),
    };
    nodeByPoint.set(point, node);
    return node;
  };
  const ways = buildWayOutlines().map(({ points, ...way }, index) => ({
    ...way,
    id: index + 1,
    tags: { ...TAGS_BY_KIND[way.kind], name: way.name },
    nodes: points.map(getNode),
  }));
  return { nodes: [...nodeByPoint.values()], ways };
}
