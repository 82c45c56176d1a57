import { computeDistanceM, type Coordinate } from '../geometry/coordinate';
import { displaceCoordinate, type PlanePoint } from '../geometry/localPlane';
import { encodePolyline, simplifyTrack } from '../geometry/polyline';
import { extractTrack, type PositionStream, type TrackPoint } from '../geometry/track';
import type { TimeRange } from '../imports/recording';

/**
 * A zone is a circle whose centre lies at a secret offset from a track's end point. It hides
 * everything within 300 m of that point and nothing beyond 600 m, and fitting a circle to the
 * visible ends of many tracks yields the displaced centre, not the point itself.
 */
const ZONE_RADIUS_M = 450;
const MAX_OFFSET_M = 150;
export const MAX_HIDDEN_DISTANCE_M = ZONE_RADIUS_M + MAX_OFFSET_M;

const SHARED_LINE_TOLERANCE_M = 8;

/** Secret and stable per user: a new offset for each activity could be averaged away. */
export type PrivacyOffset = PlanePoint;

/** Uniform over the disc of allowed offsets. `getRandomFraction` returns values in [0, 1). */
export function createPrivacyOffset(getRandomFraction: () => number): PrivacyOffset {
  const lengthM = MAX_OFFSET_M * Math.sqrt(getRandomFraction());
  const angle = 2 * Math.PI * getRandomFraction();
  return { eastM: lengthM * Math.cos(angle), northM: lengthM * Math.sin(angle) };
}

function getEndPoints(track: TrackPoint[]): TrackPoint[] {
  return track.length === 0 ? [] : [track[0], track[track.length - 1]];
}

function isInsideZone(point: Coordinate, zoneCenters: Coordinate[]): boolean {
  return zoneCenters.some((center) => computeDistanceM(center, point) <= ZONE_RADIUS_M);
}

/**
 * The pieces of an activity's track that others may see, each of two or more points. `stream` is
 * the stored, uncropped one: zones surround the recorded and the cropped start and finish alike.
 */
export function trimTrack(
  stream: PositionStream,
  crop: TimeRange | null,
  offset: PrivacyOffset,
): TrackPoint[][] {
  const recordedTrack = extractTrack(stream);
  const track = crop ? extractTrack(stream, crop) : recordedTrack;
  const endPoints = [...getEndPoints(recordedTrack), ...(crop ? getEndPoints(track) : [])];
  const zoneCenters = endPoints.map((point) => displaceCoordinate(point, offset));

  const pieces: TrackPoint[][] = [[]];
  for (const point of track) {
    const piece = pieces[pieces.length - 1];
    if (!isInsideZone(point, zoneCenters)) piece.push(point);
    else if (piece.length > 0) pieces.push([]);
  }
  return pieces.filter((piece) => piece.length >= 2);
}

/** One simplified polyline per piece. Draw them as separate lines. */
export function encodeTrackPieces(pieces: Coordinate[][]): string[] {
  return simplifyTrack(pieces, SHARED_LINE_TOLERANCE_M).map((line) => encodePolyline(line));
}
