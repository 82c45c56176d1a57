import fc from 'fast-check';

import {
  buildRoadSegment,
  buildRoadTrack,
  HAIRPIN_ROAD,
  HAIRPINS,
  SUMMIT,
  type RideOptions,
  type Road,
} from '../../../test/support/raceTracks';
import type { TrackPoint } from '../geometry/track';
import { findBestEffort, matchSegment } from './matchSegment';
import type { Segment } from './segment';

const START_AT = '2026-06-01T08:00:00.000Z';
const CLIMB = buildRoadSegment(HAIRPINS);
const CLIMB_DURATION_SEC = 600;
const DESCENT = [...HAIRPINS].reverse();
const SEEDS = Array.from({ length: 100 }, (_, index) => index + 1);
const INTERVALS_SEC = [1, 2, 3, 4, 5, 6, 7, 8];

function getTimesSec(segment: Segment, track: TrackPoint[]) {
  return matchSegment(segment, track, START_AT).map(({ elapsedSec }) => elapsedSec);
}

function timeRoad(segment: Segment, road: Road, options?: RideOptions) {
  return getTimesSec(segment, buildRoadTrack(road, options));
}

/** The efforts found in each of many noisy rides, which differ in their sampling phase. */
function timeNoisyRides(segment: Segment, road: Road, intervalSec: number, seeds = SEEDS) {
  return seeds.map((seed) =>
    timeRoad(segment, road, { seed, intervalSec, noiseM: 3, startM: (seed * 7.3) % 30 }),
  );
}

function countNoisyEfforts(segment: Segment, road: Road) {
  const counts = [1, 4, 8].flatMap((intervalSec) =>
    timeNoisyRides(segment, road, intervalSec, SEEDS.slice(0, 15)).map((times) => times.length),
  );
  return [...new Set(counts)];
}

function delayFrom(track: TrackPoint[], fromSec: number, delaySec: number) {
  return track.map((point) => ({
    ...point,
    tSec: point.tSec + (point.tSec > fromSec ? delaySec : 0),
  }));
}

describe.each(INTERVALS_SEC)('with 3 m of noise, sampled every %i s', (intervalSec) => {
  const timesSec = timeNoisyRides(CLIMB, HAIRPIN_ROAD, intervalSec);
  const errorsSec = timesSec
    .map(([timeSec]) => Math.abs(timeSec - CLIMB_DURATION_SEC))
    .sort((a, b) => a - b);

  test('finds exactly one effort in every ride', () => {
    expect(timesSec.filter((times) => times.length !== 1)).toEqual([]);
  });

  test('has a median error of at most 1 s', () => {
    expect(errorsSec[errorsSec.length / 2]).toBeLessThanOrEqual(1);
  });

  test('has a 95th percentile error of at most 3 s', () => {
    expect(errorsSec[Math.ceil(0.95 * errorsSec.length) - 1]).toBeLessThanOrEqual(3);
  });
});

test('misses no effort on a segment that was itself recorded with noise', () => {
  const counts = SEEDS.slice(0, 8).flatMap((seed) => {
    const options = {
      seed: 1000 + seed,
      noiseM: 3,
      intervalSec: seed,
      getSpeedMPerSec: () => 12 / 3.6,
    };
    return countNoisyEfforts(buildRoadSegment(HAIRPINS, options), HAIRPIN_ROAD);
  });

  expect(new Set(counts)).toEqual(new Set([1]));
});

test('interpolates the start between two samples', () => {
  const track = buildRoadTrack(HAIRPIN_ROAD, { intervalSec: 8 });

  const [effort] = matchSegment(CLIMB, track, START_AT);

  expect((Date.parse(effort.startAt) - Date.parse(START_AT)) / 1000).toBeCloseTo(300, 0);
});

test('gives checkpoint times that rise from 0 to the elapsed time', () => {
  fc.assert(
    fc.property(fc.nat(), fc.integer({ min: 1, max: 8 }), (seed, intervalSec) => {
      const track = buildRoadTrack(HAIRPIN_ROAD, { seed, intervalSec, noiseM: 3 });

      const [{ checkpointTimesSec, elapsedSec }] = matchSegment(CLIMB, track, START_AT);

      expect([0, ...checkpointTimesSec.slice(1, -1).sort((a, b) => a - b), elapsedSec]).toEqual(
        checkpointTimesSec,
      );
    }),
    { seed: 1, numRuns: 40 },
  );
});

describe('rejects', () => {
  test('the wrong direction', () => {
    expect(countNoisyEfforts(CLIMB, [...HAIRPIN_ROAD].reverse())).toEqual([0]);
  });

  test('a shortcut straight across the hairpins', () => {
    const road: Road = [[-1000, 0], [100, 0], [100, SUMMIT[1]], SUMMIT, [1200, SUMMIT[1]]];

    expect(countNoisyEfforts(CLIMB, road)).toEqual([0]);
  });

  test('a shortcut across a single hairpin', () => {
    const road: Road = [[-1000, 0], [150, 0], [150, 24], ...HAIRPIN_ROAD.slice(15)];

    expect(countNoisyEfforts(CLIMB, road)).toEqual([0]);
  });

  test('a shortcut taken with the GPS off', () => {
    const track = buildRoadTrack(HAIRPIN_ROAD).filter(({ tSec }) => tSec < 400 || tSec > 750);

    expect(getTimesSec(CLIMB, delayFrom(track, 400, -300))).toEqual([]);
  });

  test('a ride that ends 100 m before the finish', () => {
    const road: Road = [...HAIRPIN_ROAD.slice(0, -2), [SUMMIT[0] - 100, SUMMIT[1]]];

    expect(countNoisyEfforts(CLIMB, road)).toEqual([0]);
  });

  test('a ride that starts 40 m after the start', () => {
    expect(timeRoad(CLIMB, HAIRPIN_ROAD, { startM: 1040 })).toEqual([]);
  });

  test('a ride that joins two hairpins above the start and descends after the summit', () => {
    expect(countNoisyEfforts(CLIMB, [[-500, 24], ...HAIRPINS.slice(14), ...DESCENT])).toEqual([0]);
  });

  test('a ride that turns 100 m before the finish and descends', () => {
    const ascent: Road = [...HAIRPIN_ROAD.slice(0, -2), [SUMMIT[0] - 100, SUMMIT[1]]];

    expect(countNoisyEfforts(CLIMB, [...ascent, ...DESCENT.slice(1)])).toEqual([0]);
  });

  test('a start inside a long GPS gap', () => {
    const track = buildRoadTrack(HAIRPIN_ROAD).filter(({ tSec }) => tSec < 100 || tSec > 350);

    expect(getTimesSec(CLIMB, track)).toEqual([]);
  });

  test('a segment under 100 m', () => {
    const segment = buildRoadSegment([
      [0, 0],
      [80, 0],
    ]);

    expect(timeRoad(segment, HAIRPIN_ROAD)).toEqual([]);
  });
});

describe('hill repeats', () => {
  const road: Road = [[-1000, 0], ...HAIRPINS, ...DESCENT, [-50, 0], ...HAIRPIN_ROAD.slice(1)];

  test('give one effort per ascent', () => {
    expect(countNoisyEfforts(CLIMB, road)).toEqual([2]);
  });

  test('rank the faster ascent first', () => {
    const track = buildRoadTrack(road, {
      getSpeedMPerSec: (distanceM) => (distanceM < 4000 ? 4 : 5),
    });

    expect(findBestEffort(matchSegment(CLIMB, track, START_AT))?.elapsedSec).toBe(400);
  });
});

describe('a loop', () => {
  const lap: Road = [
    [200, 0],
    [200, 200],
    [-100, 200],
    [-100, 0],
    [0, 0],
  ];
  const loop = buildRoadSegment([[0, 0], ...lap]);

  test('is timed on every lap', () => {
    expect(timeRoad(loop, [[-500, 0], ...lap, ...lap, ...lap, [150, 0]])).toEqual([300, 300, 300]);
  });

  test('is not finished by passing its start', () => {
    expect(
      countNoisyEfforts(loop, [
        [-500, 0],
        [1000, 0],
      ]),
    ).toEqual([0]);
  });

  test('does not count in reverse', () => {
    expect(countNoisyEfforts(loop, [[-500, 0] as Road[0], ...lap, ...lap].reverse())).toEqual([0]);
  });
});

describe('an out-and-back', () => {
  const outAndBack = buildRoadSegment([
    [0, 0],
    [1000, 0],
    [0, 0],
  ]);

  test('is timed over both legs', () => {
    expect(
      timeRoad(outAndBack, [
        [-500, 0],
        [1000, 0],
        [-500, 0],
      ]),
    ).toEqual([600]);
  });

  test('is found in every noisy ride', () => {
    expect(
      countNoisyEfforts(outAndBack, [
        [-500, 0],
        [1000, 0],
        [-500, 0],
      ]),
    ).toEqual([1]);
  });

  test('rejects an early turn', () => {
    expect(
      countNoisyEfforts(outAndBack, [
        [-500, 0],
        [900, 0],
        [-500, 0],
      ]),
    ).toEqual([0]);
  });
});

test('counts a stop on the segment', () => {
  expect(getTimesSec(CLIMB, delayFrom(buildRoadTrack(HAIRPIN_ROAD), 500, 120))).toEqual([720]);
});

test('does not count a wait on the start line', () => {
  expect(getTimesSec(CLIMB, delayFrom(buildRoadTrack(HAIRPIN_ROAD), 301, 120))).toEqual([600]);
});

test('does not count a rest just before the finish line', () => {
  expect(getTimesSec(CLIMB, delayFrom(buildRoadTrack(HAIRPIN_ROAD), 898, 120))).toEqual([600]);
});

test('times only the second attempt after a return to the start', () => {
  const road: Road = [[-1000, 0], [200, 0], [-100, 0], ...HAIRPIN_ROAD.slice(1)];

  expect(timeRoad(CLIMB, road)).toEqual([600]);
});

test('bridges a tunnel without GPS', () => {
  const segment = buildRoadSegment([
    [0, 0],
    [2000, 0],
  ]);
  const track = buildRoadTrack([
    [-1000, 0],
    [3000, 0],
  ]);

  expect(
    getTimesSec(
      segment,
      track.filter(({ tSec }) => tSec < 400 || tSec > 650),
    ),
  ).toEqual([600]);
});

test('bridges 150 m on which the GPS drifts off the road', () => {
  const road: Road = [
    [-1000, 0],
    [900, 0],
    [920, 45],
    [1030, 45],
    [1050, 0],
    [3000, 0],
  ];

  expect(
    countNoisyEfforts(
      buildRoadSegment([
        [0, 0],
        [2000, 0],
      ]),
      road,
    ),
  ).toEqual([1]);
});

test('ignores a position spike', () => {
  const track = buildRoadTrack(HAIRPIN_ROAD);
  track[500].lat += 0.02;

  expect(getTimesSec(CLIMB, track)).toEqual([600]);
});

test('follows a fast descent that is sampled every 8 s', () => {
  const options = { intervalSec: 8, getSpeedMPerSec: () => 10 };

  expect(timeRoad(buildRoadSegment(DESCENT), [...HAIRPIN_ROAD].reverse(), options)).toEqual([200]);
});
