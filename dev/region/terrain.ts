import { createNoise2D } from 'simplex-noise';

import { computePointDistanceM, type Point } from './projection';
import { createSeededRandom } from './seededRandom';

export interface LakeShape {
  name: string;
  center: Point;
  radiusXM: number;
  radiusYM: number;
  elevationM: number;
}

export const LAKE_SHAPES: LakeShape[] = [
  {
    name: 'Lago Serino',
    center: { x: -1600, y: -2900 },
    radiusXM: 2300,
    radiusYM: 950,
    elevationM: 272,
  },
  {
    name: 'Lago Piccolo',
    center: { x: 5000, y: -5100 },
    radiusXM: 620,
    radiusYM: 420,
    elevationM: 262,
  },
];

/** The escarpment that the hairpin road climbs: a plane of constant slope below a plateau. */
export const ESCARPMENT = { footY: 3500, widthM: 2700, slope: 0.2 };
export const HAIRPIN_AXIS_X = 1000;

const HILLS = [
  { center: { x: 5300, y: -300 }, heightM: 165, radiusM: 1150 },
  { center: { x: -9700, y: -1900 }, heightM: 215, radiusM: 1500 },
  { center: { x: 10_800, y: -8600 }, heightM: 120, radiusM: 1100 },
  { center: { x: 6500, y: 9000 }, heightM: 620, radiusM: 1500 },
  { center: { x: -7500, y: 9800 }, heightM: 480, radiusM: 1300 },
];

const VALLEY_FLOOR_M = 300;
const VALLEY_SLOPE = 0.007;

const sampleNoise = createNoise2D(createSeededRandom(7));

/** 0 at or below `start`, 1 at or above `end`, and smooth in between. */
function computeSmoothStep(start: number, end: number, value: number): number {
  const fraction = Math.min(1, Math.max(0, (value - start) / (end - start)));
  return fraction ** 2 * (3 - 2 * fraction);
}

/** max(0, valueM), with the corner rounded over about 100 m. */
function computeSoftRampM(valueM: number): number {
  return (valueM + Math.hypot(valueM, 60)) / 2;
}

function computeEscarpmentHeightM({ x, y }: Point): number {
  const irregularity = computeSmoothStep(900, 3000, Math.abs(x - HAIRPIN_AXIS_X));
  const offsetM = y - ESCARPMENT.footY + irregularity * 170 * sampleNoise(x / 5200, 40);
  return (
    ESCARPMENT.slope * (computeSoftRampM(offsetM) - computeSoftRampM(offsetM - ESCARPMENT.widthM))
  );
}

/** The distance of the shore from the center, relative to the lake's ellipse. */
function computeShoreRadius(lake: LakeShape, angleRad: number): number {
  const x = Math.cos(angleRad) + lake.elevationM;
  const y = Math.sin(angleRad);
  return 0.92 + 0.22 * sampleNoise(0.7 * x, 0.7 * y) + 0.03 * sampleNoise(2.5 * x, 2.5 * y);
}

export function buildShoreline(lake: LakeShape): Point[] {
  const vertexCount = 120;
  return Array.from({ length: vertexCount }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / vertexCount;
    const radius = computeShoreRadius(lake, angleRad);
    return {
      x: lake.center.x + radius * lake.radiusXM * Math.cos(angleRad),
      y: lake.center.y + radius * lake.radiusYM * Math.sin(angleRad),
    };
  });
}

function flattenAroundLake(elevationM: number, point: Point, lake: LakeShape): number {
  const ellipseRadius = Math.hypot(
    (point.x - lake.center.x) / lake.radiusXM,
    (point.y - lake.center.y) / lake.radiusYM,
  );
  const landWeight = computeSmoothStep(1.17, 2.2, ellipseRadius);
  return lake.elevationM + landWeight * (elevationM - lake.elevationM);
}

export function computeElevationM(point: Point): number {
  const { x, y } = point;
  let elevationM =
    VALLEY_FLOOR_M +
    VALLEY_SLOPE * y +
    computeEscarpmentHeightM(point) +
    13 * sampleNoise(x / 3600, y / 3600) +
    2.5 * sampleNoise(x / 1100, y / 1100);
  for (const { center, heightM, radiusM } of HILLS) {
    elevationM += heightM * Math.exp(-0.5 * (computePointDistanceM(point, center) / radiusM) ** 2);
  }
  for (const lake of LAKE_SHAPES) elevationM = flattenAroundLake(elevationM, point, lake);
  return elevationM;
}
