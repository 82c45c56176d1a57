import { computeCumulativeDistancesM, type Coordinate } from '../geometry/coordinate';
import { decodePolyline } from '../geometry/polyline';
import { findFloorIndex, interpolateSeries } from '../numeric/sortedSearch';
import type { RoutePlan, Surface } from './route';

/** A route's polyline as parallel arrays, for look-ups by distance. */
export interface RouteTrack {
  lat: number[];
  lng: number[];
  distanceM: number[];
  altM: number[];
}

export function buildRouteTrack({
  polyline,
  elevationProfile,
}: Pick<RoutePlan, 'polyline' | 'elevationProfile'>): RouteTrack {
  const coordinates = decodePolyline(polyline);
  const distanceM = computeCumulativeDistancesM(coordinates);
  return {
    lat: coordinates.map(({ lat }) => lat),
    lng: coordinates.map(({ lng }) => lng),
    distanceM,
    altM: distanceM.map((pointDistanceM) =>
      interpolateSeries(elevationProfile.distanceM, elevationProfile.altM, pointDistanceM),
    ),
  };
}

export function findNearestPointIndex({ distanceM }: RouteTrack, targetM: number): number {
  const index = findFloorIndex(distanceM, targetM);
  const isNextNearer =
    index + 1 < distanceM.length && distanceM[index + 1] - targetM < targetM - distanceM[index];
  return isNextNearer ? index + 1 : index;
}

export function getCoordinateAt(track: RouteTrack, targetM: number): Coordinate {
  return {
    lat: interpolateSeries(track.distanceM, track.lat, targetM),
    lng: interpolateSeries(track.distanceM, track.lng, targetM),
  };
}

function sliceTrack(track: RouteTrack, startM: number, endM: number): Coordinate[] {
  const coordinates = [getCoordinateAt(track, startM)];
  const lastIndex = findFloorIndex(track.distanceM, endM);
  for (let index = findFloorIndex(track.distanceM, startM) + 1; index <= lastIndex; index++) {
    coordinates.push({ lat: track.lat[index], lng: track.lng[index] });
  }
  return [...coordinates, getCoordinateAt(track, endM)];
}

/** One line for each stretch of the route that has `surface`. */
export function extractSurfaceLines(
  track: RouteTrack,
  sections: RoutePlan['surfaceSections'],
  surface: Surface,
): Coordinate[][] {
  return sections.flatMap((section, index) =>
    section.surface === surface
      ? [sliceTrack(track, index === 0 ? 0 : sections[index - 1].endM, section.endM)]
      : [],
  );
}
