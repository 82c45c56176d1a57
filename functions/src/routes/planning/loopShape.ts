import { computeDistanceM, type Coordinate } from '@tornante/core/geometry/coordinate';

export interface LoopLengths {
  distanceM: number;
  /** The part of `distanceM` on ways that the loop has already used, in either direction. */
  repeatedM: number;
}

function getPointKey({ lat, lng }: Coordinate): string {
  return `${lat},${lng}`;
}

export function measureLoop(points: Coordinate[]): LoopLengths {
  const usedSegmentKeys = new Set<string>();
  const lengths = { distanceM: 0, repeatedM: 0 };
  for (let index = 1; index < points.length; index++) {
    const [from, to] = [points[index - 1], points[index]];
    const segmentKey = [from, to].map(getPointKey).sort().join();
    const segmentM = computeDistanceM(from, to);
    lengths.distanceM += segmentM;
    if (usedSegmentKeys.has(segmentKey)) lengths.repeatedM += segmentM;
    usedSegmentKeys.add(segmentKey);
  }
  return lengths;
}

/** The number of segments at the end of `arrival` that `departure` goes straight back along. */
function countRetracedSegments(arrival: Coordinate[], departure: Coordinate[]): number {
  const maxCount = Math.min(arrival.length, departure.length) - 1;
  let count = 0;
  while (
    count < maxCount &&
    getPointKey(arrival[arrival.length - 2 - count]) === getPointKey(departure[count + 1])
  ) {
    count += 1;
  }
  return count;
}

/** Cuts each out-and-back of at most `maxSpurM` one way, where one leg meets the next. */
export function removeSpurs(legs: Coordinate[][], maxSpurM: number): Coordinate[][] {
  const lines = [...legs];
  for (let index = 1; index < lines.length; index++) {
    const [arrival, departure] = [lines[index - 1], lines[index]];
    const segmentCount = countRetracedSegments(arrival, departure);
    if (measureLoop(departure.slice(0, segmentCount + 1)).distanceM > maxSpurM) continue;
    lines[index - 1] = arrival.slice(0, arrival.length - segmentCount);
    lines[index] = departure.slice(segmentCount);
  }
  return lines;
}
