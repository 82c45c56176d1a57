import { interpolateSeries } from '../numeric/sortedSearch';
import {
  areConcurrent,
  getCheckpointDistancesM,
  type Effort,
  type Segment,
} from '../segments/segment';

export const MAX_GHOST_COUNT = 4;

/** `together` starts everyone at once. `clock` keeps the real head starts of concurrent efforts. */
export type StartMode = 'together' | 'clock';

/** Efforts on one replay clock. Racer 0 is the reference that every gap is measured against. */
export interface RaceTimeline {
  durationSec: number;
  checkpointDistancesM: number[];
  /** Per racer, the replay time at each checkpoint. */
  racerTimesSec: number[][];
}

export function buildRaceTimeline(
  segment: Segment,
  reference: Effort,
  ghosts: Effort[],
  startMode: StartMode,
): RaceTimeline {
  const efforts = [reference, ...ghosts];
  const delaysSec = efforts.map((effort) =>
    startMode === 'clock' && areConcurrent(effort, reference)
      ? Math.round((Date.parse(effort.startAt) - Date.parse(reference.startAt)) / 1000)
      : 0,
  );
  const firstStartSec = Math.min(...delaysSec);
  const racerTimesSec = efforts.map(({ checkpointTimesSec }, racerIndex) =>
    checkpointTimesSec.map((timeSec) => timeSec + delaysSec[racerIndex] - firstStartSec),
  );
  return {
    durationSec: Math.max(...racerTimesSec.map((timesSec) => timesSec[timesSec.length - 1])),
    checkpointDistancesM: getCheckpointDistancesM(segment.lengthM),
    racerTimesSec,
  };
}

/** The racer's distance along the segment at `timeSec`. O(log n). */
export function getRacerDistanceM(race: RaceTimeline, racerIndex: number, timeSec: number): number {
  'worklet';
  return interpolateSeries(race.racerTimesSec[racerIndex], race.checkpointDistancesM, timeSec);
}

/**
 * How much later the racer passes the point where the reference is at `timeSec`. Negative if the
 * racer is ahead. Once the reference has finished, it is the gap at the finish.
 */
export function getGapSec(race: RaceTimeline, racerIndex: number, timeSec: number): number {
  const { checkpointDistancesM, racerTimesSec } = race;
  const distanceM = getRacerDistanceM(race, 0, timeSec);
  return (
    interpolateSeries(checkpointDistancesM, racerTimesSec[racerIndex], distanceM) -
    interpolateSeries(checkpointDistancesM, racerTimesSec[0], distanceM)
  );
}

/** The racer's gap at each checkpoint, with the sign of `getGapSec`. */
export function computeCheckpointGapsSec(race: RaceTimeline, racerIndex: number): number[] {
  const [referenceTimesSec] = race.racerTimesSec;
  return race.racerTimesSec[racerIndex].map((timeSec, index) => timeSec - referenceTimesSec[index]);
}
