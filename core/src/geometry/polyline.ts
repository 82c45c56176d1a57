import { decode, encode } from '@googlemaps/polyline-codec';
import simplify from 'simplify-js';

import { METERS_PER_DEGREE, RADIANS_PER_DEGREE, type Coordinate } from './coordinate';

const MAX_TRACK_POINT_COUNT = 800;
/** Simplification is quadratic at worst, so a longer track is thinned first. */
const MAX_INPUT_POINT_COUNT = 4000;

/** Google's encoded polyline format at precision 5 (about 1 m). */
export function encodePolyline(coordinates: Coordinate[]): string {
  return encode(coordinates);
}

export function decodePolyline(polyline: string, precision = 5): Coordinate[] {
  return decode(polyline, precision).map(([lat, lng]) => ({ lat, lng }));
}

/** Drops the coordinates that lie within about `toleranceM` of the simplified line. */
export function simplifyLine(coordinates: Coordinate[], toleranceM: number): Coordinate[] {
  if (coordinates.length === 0) return [];
  const lngScale = Math.cos(coordinates[0].lat * RADIANS_PER_DEGREE);
  const points = coordinates.map(({ lat, lng }) => ({ x: lng * lngScale, y: lat, lat, lng }));
  // simplify-js returns a subset of the objects that it was given.
  const keptPoints = simplify(points, toleranceM / METERS_PER_DEGREE) as typeof points;
  return keptPoints.map(({ lat, lng }) => ({ lat, lng }));
}

function countPoints(lines: Coordinate[][]): number {
  return lines.reduce((pointCount, line) => pointCount + line.length, 0);
}

/** Keeps both ends and every nth point, so that a track of `trackPointCount` is quick to simplify. */
export function thinTrack<Point>(
  points: ArrayLike<Point>,
  trackPointCount = points.length,
): Point[] {
  const stride = Math.ceil(trackPointCount / MAX_INPUT_POINT_COUNT);
  const keptPoints: Point[] = [];
  for (let index = 0; index < points.length - 1; index += stride) keptPoints.push(points[index]);
  if (points.length > 0) keptPoints.push(points[points.length - 1]);
  return keptPoints;
}

/** Simplifies the pieces of one track, by more than `minToleranceM` if they keep too many points. */
export function simplifyTrack(pieces: Coordinate[][], minToleranceM: number): Coordinate[][] {
  const pointCount = countPoints(pieces);
  let lines = pieces.map((piece) => thinTrack(piece, pointCount));
  // No tolerance removes the two ends of a piece.
  const maxPointCount = Math.max(MAX_TRACK_POINT_COUNT, 2 * pieces.length);
  for (let toleranceM = minToleranceM; ; toleranceM *= 2) {
    lines = lines.map((line) => simplifyLine(line, toleranceM));
    if (countPoints(lines) <= maxPointCount) return lines;
  }
}
