import { getCheckpointDistancesM, type Effort, type Segment } from '../segments/segment';
import { findDecidingStretch } from './decidingStretch';
import {
  buildRaceTimeline,
  computeCheckpointGapsSec,
  getGapSec,
  getRacerDistanceM,
} from './raceTimeline';

const DISTANCES_M = getCheckpointDistancesM(2000);

/** The fraction of the ramp from 1,200 to 1,600 m that lies before `distanceM`. */
const getRampFraction = (distanceM: number) => Math.min(1, Math.max(0, (distanceM - 1200) / 400));

const SEGMENT: Segment = {
  segmentPolyline: '',
  lengthM: 2000,
  altitudesM: DISTANCES_M.map((distanceM) => 0.05 * distanceM + 16 * getRampFraction(distanceM)),
};

/** 500 s at a steady speed, plus the delay accumulated by each distance. */
function buildEffort(
  startTime: string,
  getDelaySec: (distanceM: number) => number = () => 0,
): Effort {
  const checkpointTimesSec = DISTANCES_M.map((distanceM) => distanceM / 4 + getDelaySec(distanceM));
  return {
    startAt: `2026-06-01T${startTime}.000Z`,
    elapsedSec: checkpointTimesSec.at(-1)!,
    checkpointTimesSec,
  };
}

const STEADY = buildEffort('08:00:00');
const SLOWER = buildEffort('15:00:00', (distanceM) => distanceM / 100);
const LATER = buildEffort('08:00:20');

describe('gaps', () => {
  test('a slower ghost is 20 s behind at the finish', () => {
    const race = buildRaceTimeline(SEGMENT, STEADY, [SLOWER], 'together');

    expect(getGapSec(race, 1, race.durationSec)).toBe(20);
  });

  test('a slower ghost is 10 s behind at halfway', () => {
    expect(getGapSec(buildRaceTimeline(SEGMENT, STEADY, [SLOWER], 'together'), 1, 250)).toBe(10);
  });

  test('a faster ghost has a negative gap', () => {
    expect(getGapSec(buildRaceTimeline(SEGMENT, SLOWER, [STEADY], 'together'), 1, 520)).toBe(-20);
  });

  test('a ghost that started 20 s later is 20 s behind in clock time', () => {
    expect(getGapSec(buildRaceTimeline(SEGMENT, STEADY, [LATER], 'clock'), 1, 520)).toBe(20);
  });

  test('a ghost that started 20 s later is level when all start together', () => {
    expect(getGapSec(buildRaceTimeline(SEGMENT, STEADY, [LATER], 'together'), 1, 500)).toBe(0);
  });

  test('a ghost from another time of day starts with the reference in clock time', () => {
    expect(getGapSec(buildRaceTimeline(SEGMENT, LATER, [STEADY, SLOWER], 'clock'), 2, 0)).toBe(0);
  });
});

test('lasts until the last racer finishes', () => {
  expect(buildRaceTimeline(SEGMENT, STEADY, [SLOWER], 'together').durationSec).toBe(520);
});

test('holds the reference on the start line while an earlier starter rides', () => {
  const race = buildRaceTimeline(SEGMENT, LATER, [STEADY], 'clock');

  expect([0, 1].map((racerIndex) => getRacerDistanceM(race, racerIndex, 10))).toEqual([0, 40]);
});

describe('the deciding stretch', () => {
  const slowOnRamp = buildEffort('09:00:00', (distanceM) => 14 * getRampFraction(distanceM));

  function findStretch(reference: Effort, rival: Effort) {
    const race = buildRaceTimeline(SEGMENT, reference, [rival], 'together');
    return findDecidingStretch(SEGMENT, computeCheckpointGapsSec(race, 1));
  }

  test('is the ramp on which the time was lost', () => {
    expect(findStretch(slowOnRamp, STEADY)).toEqual({
      startM: 1200,
      endM: 1600,
      gainSec: -14,
      gradePct: expect.closeTo(9),
      isWholeSegment: false,
    });
  });

  test('is where the winner gained, not where they lost', () => {
    const fastStarter = buildEffort(
      '09:00:00',
      (distanceM) => 14 * getRampFraction(distanceM) - Math.min(10, distanceM / 20),
    );

    expect(findStretch(STEADY, fastStarter)).toMatchObject({ startM: 1200, gainSec: 14 });
  });

  test('is the whole segment when the gap grew evenly', () => {
    expect(findStretch(STEADY, SLOWER)).toMatchObject({ isWholeSegment: true, gainSec: 20 });
  });

  test('does not exist in a dead heat', () => {
    expect(findStretch(STEADY, LATER)).toBeNull();
  });
});
