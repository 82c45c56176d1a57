import type { Stream, TimeRange } from '../imports/recording';
import type { Coordinate } from './coordinate';

/** One GPS fix of a stream. */
export interface TrackPoint extends Coordinate {
  tSec: number;
  /** The sample's index in the stream. */
  index: number;
}

export type PositionStream = Pick<Stream, 'tSec' | 'lat' | 'lng'>;

/** The samples that have a position and lie inside `crop`. Empty without GPS. */
export function extractTrack(
  { tSec, lat, lng }: PositionStream,
  crop: TimeRange | null = null,
): TrackPoint[] {
  if (!lat || !lng) return [];
  const track: TrackPoint[] = [];
  for (let index = 0; index < tSec.length; index++) {
    const isCropped = crop !== null && (tSec[index] < crop.startSec || tSec[index] > crop.endSec);
    if (isCropped || Number.isNaN(lat[index] + lng[index])) continue;
    track.push({ lat: lat[index], lng: lng[index], tSec: tSec[index], index });
  }
  return track;
}
