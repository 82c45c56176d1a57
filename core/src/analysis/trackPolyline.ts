import { encodePolyline, simplifyTrack, thinTrack } from '../geometry/polyline';
import type { Stream } from '../imports/recording';
import { listPresentIndexes } from '../imports/streamChannels';

const MIN_TOLERANCE_M = 5;

/** An encoded polyline that is detailed enough for a map and small enough for a list row. */
export function buildTrackPolyline({ lat, lng }: Stream): string {
  if (!lat || !lng) return '';
  const track = thinTrack(listPresentIndexes(lat)).map((index) => ({
    lat: lat[index],
    lng: lng[index],
  }));
  const [line] = simplifyTrack([track], MIN_TOLERANCE_M);
  return encodePolyline(line);
}
