import type { Coordinate } from '@tornante/core/geometry/coordinate';
import { getRacerDistanceM, type RaceTimeline } from '@tornante/core/replay/raceTimeline';
import { getLineCoordinate, type MeasuredLine } from '@tornante/core/segments/segment';
import { useDerivedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';

/** Where a racer is, on the UI thread. Both values are null for an empty lane. */
export interface RacerMotion {
  distanceM: DerivedValue<number | null>;
  position: DerivedValue<Coordinate | null>;
}

function useRacerMotion(
  timeline: RaceTimeline,
  line: MeasuredLine,
  timeSec: SharedValue<number>,
  racerIndex: number,
): RacerMotion {
  const distanceM = useDerivedValue(() =>
    racerIndex < timeline.racerTimesSec.length
      ? getRacerDistanceM(timeline, racerIndex, timeSec.get())
      : null,
  );
  const position = useDerivedValue(() => {
    const currentM = distanceM.get();
    return currentM === null ? null : getLineCoordinate(line, currentM);
  });
  return { distanceM, position };
}

/** One motion for the reference and one for each of the four ghost lanes. */
export function useRacerMotions(
  timeline: RaceTimeline,
  line: MeasuredLine,
  timeSec: SharedValue<number>,
): RacerMotion[] {
  return [
    useRacerMotion(timeline, line, timeSec, 0),
    useRacerMotion(timeline, line, timeSec, 1),
    useRacerMotion(timeline, line, timeSec, 2),
    useRacerMotion(timeline, line, timeSec, 3),
    useRacerMotion(timeline, line, timeSec, 4),
  ];
}
