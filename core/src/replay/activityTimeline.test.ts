import { buildRoadStream } from '../../../test/support/raceTracks';
import type { Stream } from '../imports/recording';
import {
  buildActivityTimeline,
  getActivityReadout,
  getTimelineCoordinate,
} from './activityTimeline';

/** 800 s at 5 m/s, with an 8% climb from 200 to 600 s. */
function buildRide(overrides: Partial<Stream> = {}): Stream {
  return {
    ...buildRoadStream(
      [
        [0, 0],
        [4000, 0],
      ],
      { getSpeedMPerSec: () => 5 },
    ),
    ...overrides,
  };
}

function buildTimeline(overrides?: Partial<Stream>) {
  return buildActivityTimeline(buildRide(overrides))!;
}

function buildStop(durationSec: number) {
  const distanceM = buildRide().tSec.map(
    (tSec) => 5 * (tSec - Math.min(durationSec, Math.max(0, tSec - 100))),
  );
  return buildTimeline({ distanceM, powerW: null });
}

test('plays a ride without stops in real time', () => {
  expect(buildTimeline().durationSec).toBe(800);
});

test('shortens a long stop to 5 s', () => {
  expect(buildStop(300).durationSec).toBe(505);
});

test('plays a short stop in full', () => {
  expect(buildStop(4).durationSec).toBe(800);
});

test('shortens a timer pause to 5 s', () => {
  const tSec = buildRide().tSec.map((value) => (value > 100 ? value + 3600 : value));

  const timeline = buildTimeline({ tSec, pauses: [{ startSec: 100, endSec: 3700 }] });

  expect(timeline.durationSec).toBe(804);
});

test('shows the activity clock after a skipped stop', () => {
  expect(getActivityReadout(buildStop(300), 205).elapsedSec).toBe(500);
});

test('reads the live values on a climb', () => {
  expect(getActivityReadout(buildTimeline(), 400)).toEqual({
    elapsedSec: 400,
    distanceM: 2000,
    speedMPerSec: 5,
    gradePct: expect.closeTo(8),
    altM: 580,
    powerW: 240,
    hr: 150,
    cadence: null,
  });
});

test('plays a trainer ride whose distance stays at zero', () => {
  const timeline = buildTimeline({ distanceM: new Float64Array(801), powerW: null });

  expect(timeline.durationSec).toBe(800);
});

test('holds the marker at the first fix until GPS locks', () => {
  const { lat, lng } = buildRide();
  const timeline = buildTimeline({ lat: lat!.fill(NaN, 0, 20), lng: lng!.fill(NaN, 0, 20) });

  const coordinate = getTimelineCoordinate(
    { ...timeline, lat: timeline.lat!, lng: timeline.lng! },
    0,
  );

  expect(coordinate).toEqual({ lat: lat![20], lng: lng![20] });
});

test('has nothing to play without samples', () => {
  expect(buildActivityTimeline(buildRide({ tSec: new Float64Array() }))).toBeNull();
});
