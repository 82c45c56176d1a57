import { computeDistanceM, type Coordinate } from '@tornante/core/geometry/coordinate';
import { encodePolyline } from '@tornante/core/geometry/polyline';
import { roundToDecimals } from '@tornante/core/numeric/statistics';

/** Exports carry one altitude per point, so a long straight needs points along it. */
const MAX_POINT_SPACING_M = 100;

const STORED_DECIMAL_COUNT = 5;

export interface RouteGeometry {
  polyline: string;
  distanceM: number;
  /** The distance along `polyline` of each of the given points. */
  shapeDistancesM: number[];
}

/** Measures the line at its stored precision, so that the app's distances agree with the cues. */
export function buildGeometry(shapePoints: Coordinate[]): RouteGeometry {
  const points: Coordinate[] = [];
  let distanceM = 0;

  function appendPoint(lat: number, lng: number): void {
    const point = {
      lat: roundToDecimals(lat, STORED_DECIMAL_COUNT),
      lng: roundToDecimals(lng, STORED_DECIMAL_COUNT),
    };
    const previous = points.at(-1);
    if (previous?.lat === point.lat && previous.lng === point.lng) return;
    distanceM += previous ? computeDistanceM(previous, point) : 0;
    points.push(point);
  }

  const shapeDistancesM = shapePoints.map((to, index) => {
    const from = shapePoints[Math.max(0, index - 1)];
    const stepCount = Math.max(1, Math.ceil(computeDistanceM(from, to) / MAX_POINT_SPACING_M));
    for (let step = 1; step <= stepCount; step++) {
      const fraction = step / stepCount;
      appendPoint(
        from.lat + (to.lat - from.lat) * fraction,
        from.lng + (to.lng - from.lng) * fraction,
      );
    }
    return distanceM;
  });
  return { polyline: encodePolyline(points), distanceM: Math.round(distanceM), shapeDistancesM };
}
