import type { Coordinate } from '../geometry/coordinate';
import { encodePolyline, simplifyLine } from '../geometry/polyline';

const MIN_TOLERANCE_M = 5;
const MAX_POINT_COUNT = 800;
/** Simplification is quadratic at worst, so a longer track is thinned first. */
const MAX_INPUT_POINT_COUNT = 8000;

/** An encoded polyline that is detailed enough for a map and small enough for a list row. */
export function buildTrackPolyline(coordinates: Coordinate[]): string {
  const stride = Math.ceil(coordinates.length / MAX_INPUT_POINT_COUNT);
  let line = coordinates.filter(
    (_, index) => index % stride === 0 || index === coordinates.length - 1,
  );
  let toleranceM = MIN_TOLERANCE_M;
  do {
    line = simplifyLine(line, toleranceM);
    toleranceM *= 2;
  } while (line.length > MAX_POINT_COUNT);
  return encodePolyline(line);
}
