import {
  computeCumulativeDistancesM,
  computeDistanceM,
  type Coordinate,
} from '../geometry/coordinate';
import { decodePolyline } from '../geometry/polyline';
import { interpolateSeries } from '../numeric/sortedSearch';

const MIN_LEG_LENGTH_M = 250;
/** Enough to hold the router to the track, and few enough to edit on a phone. */
const MAX_LEG_COUNT = 20;
/** A track that ends this near to its start becomes a closed loop. */
const MAX_LOOP_GAP_M = 200;

/** Evenly spaced waypoints along `polyline`, which must not be empty. */
export function sampleWaypoints(polyline: string): Coordinate[] {
  const points = decodePolyline(polyline);
  const [start, finish] = [points[0], points[points.length - 1]];
  const distancesM = computeCumulativeDistancesM(points);
  const totalM = distancesM[distancesM.length - 1];
  const legCount = Math.min(MAX_LEG_COUNT, Math.floor(totalM / MIN_LEG_LENGTH_M));
  const [lats, lngs] = [points.map(({ lat }) => lat), points.map(({ lng }) => lng)];

  const waypoints = [start];
  for (let index = 1; index < legCount; index++) {
    const targetM = (totalM * index) / legCount;
    waypoints.push({
      lat: interpolateSeries(distancesM, lats, targetM),
      lng: interpolateSeries(distancesM, lngs, targetM),
    });
  }
  return [...waypoints, computeDistanceM(start, finish) <= MAX_LOOP_GAP_M ? start : finish];
}
