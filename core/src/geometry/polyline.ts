import { decode, encode } from '@googlemaps/polyline-codec';
import simplify from 'simplify-js';

import { METERS_PER_DEGREE, RADIANS_PER_DEGREE, type Coordinate } from './coordinate';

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
