import { encodePolyline, simplifyLine } from '../geometry/polyline';
import type { Stream } from '../imports/recording';
import { listPresentIndexes } from '../imports/streamChannels';

const MIN_TOLERANCE_M = 5;
const MAX_POINT_COUNT = 800;
/** Simplification is quadratic at worst, so a longer track is thinned first. */
const MAX_INPUT_POINT_COUNT = 6000;

/** An encoded polyline that is detailed enough for a map and small enough for a list row. */
export function buildTrackPolyline({ lat, lng }: Stream): string {
  if (!lat || !lng) return '';
  const indexes = listPresentIndexes(lat);
  const stride = Math.ceil(indexes.length / MAX_INPUT_POINT_COUNT);
  let line = indexes
    .filter((_, position) => position % stride === 0 || position === indexes.length - 1)
    .map((index) => ({ lat: lat[index], lng: lng[index] }));
  let toleranceM = MIN_TOLERANCE_M;
  do {
    line = simplifyLine(line, toleranceM);
    toleranceM *= 2;
  } while (line.length > MAX_POINT_COUNT);
  return encodePolyline(line);
}
