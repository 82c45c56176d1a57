import type { Coordinate } from '@tornante/core/geometry/coordinate';
import { simplifyLine } from '@tornante/core/geometry/polyline';
import { extractTrack } from '@tornante/core/geometry/track';
import type { Stream, TimeRange } from '@tornante/core/imports/recording';

const MAP_TOLERANCE_M = 5;

/** The simplified track inside `range`, or the whole track for null. Empty without GPS. */
export function selectMapCoordinates(stream: Stream, range: TimeRange | null): Coordinate[] {
  return simplifyLine(extractTrack(stream, range), MAP_TOLERANCE_M);
}

export function getSampleCoordinate({ lat, lng }: Stream, index: number): Coordinate | null {
  return lat && lng && !Number.isNaN(lat[index]) ? { lat: lat[index], lng: lng[index] } : null;
}
