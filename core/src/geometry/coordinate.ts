export interface Coordinate {
  lat: number;
  lng: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Haversine distance. Takes scalars so that loops over a stream allocate nothing. */
export function computeHaversineM(lat1: number, lng1: number, lat2: number, lng2: number): number {
  const sinHalfLat = Math.sin(((lat2 - lat1) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLng = Math.sin(((lng2 - lng1) * RADIANS_PER_DEGREE) / 2);
  const cosProduct = Math.cos(lat1 * RADIANS_PER_DEGREE) * Math.cos(lat2 * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(sinHalfLat ** 2 + cosProduct * sinHalfLng ** 2));
}

export function computeDistanceM(from: Coordinate, to: Coordinate): number {
  return computeHaversineM(from.lat, from.lng, to.lat, to.lng);
}

/** The distance from the first coordinate to each coordinate, along the line. */
export function computeCumulativeDistancesM(coordinates: Coordinate[]): number[] {
  let totalM = 0;
  return coordinates.map((coordinate, index) => {
    totalM += index === 0 ? 0 : computeDistanceM(coordinates[index - 1], coordinate);
    return totalM;
  });
}

/** `coordinates` must not be empty. */
export function computeBounds(coordinates: Coordinate[]): Bounds {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const { lat, lng } of coordinates) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, lng);
    bounds.east = Math.max(bounds.east, lng);
  }
  return bounds;
}
