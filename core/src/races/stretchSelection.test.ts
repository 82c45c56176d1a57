import { buildRoadTrack } from '../../../test/support/raceTracks';
import type { Climb } from '../analysis/activityAnalysis';
import {
  findTappedDistanceM,
  measureTrack,
  moveStretchEdge,
  suggestStretch,
} from './stretchSelection';

/** 3 km out and 3 km back, with a point every 10 m. */
const TRACK = measureTrack(
  buildRoadTrack(
    [
      [0, 0],
      [3000, 0],
      [0, 0],
    ],
    { getSpeedMPerSec: () => 10 },
  ),
);

test.each([
  ['outbound', 500, 1000],
  ['return', 4500, 5000],
])(
  'a tap on a road ridden twice picks the %s pass when the edge is there',
  (_pass, currentM, expectedM) => {
    expect(findTappedDistanceM(TRACK, TRACK.points[100], currentM)).toBeCloseTo(expectedM, 0);
  },
);

test('a start moved past the finish takes the finish along', () => {
  expect(moveStretchEdge(TRACK, { startM: 1000, endM: 1500 }, 'startM', 2000)).toEqual({
    startM: 2000,
    endM: 2500,
  });
});

test('an edge stops at the end of the track', () => {
  expect(moveStretchEdge(TRACK, { startM: 1000, endM: 1500 }, 'startM', -50).startM).toBe(0);
});

test('suggests the hardest climb that is clear of the start', () => {
  const climbs = [
    { startIdx: 20, endIdx: 90, climbScore: 900 },
    { startIdx: 100, endIdx: 150, climbScore: 100 },
    { startIdx: 200, endIdx: 280, climbScore: 500 },
  ] as Climb[];

  expect(suggestStretch(TRACK, climbs)).toEqual({
    startM: expect.closeTo(2000, 0),
    endM: expect.closeTo(2800, 0),
  });
});

test('suggests the middle of a track without climbs', () => {
  expect(suggestStretch(TRACK, [])).toEqual({
    startM: expect.closeTo(2000, 0),
    endM: expect.closeTo(4000, 0),
  });
});
