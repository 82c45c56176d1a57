import { METERS_PER_DEGREE, RADIANS_PER_DEGREE, type Coordinate } from './coordinate';

/** A displacement on the plane that touches the earth at an origin. Accurate over tens of km. */
export interface PlanePoint {
  eastM: number;
  northM: number;
}

/** Maps a longitude or a difference of longitudes into [-180, 180]. */
function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

function getMetersPerLngDegree({ lat }: Coordinate): number {
  return METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

export function projectToPlane(origin: Coordinate, { lat, lng }: Coordinate): PlanePoint {
  return {
    eastM: wrapLongitude(lng - origin.lng) * getMetersPerLngDegree(origin),
    northM: (lat - origin.lat) * METERS_PER_DEGREE,
  };
}

export function displaceCoordinate(origin: Coordinate, { eastM, northM }: PlanePoint): Coordinate {
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lng: wrapLongitude(origin.lng + eastM / getMetersPerLngDegree(origin)),
  };
}
