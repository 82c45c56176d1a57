import { buildRecordings, parseSummary, streamSetSchema } from './sourceARecordings';
import { parseWorkout } from './sourceBRecordings';
import type { ActivitySummary } from './summaryRecording';

describe('source A', () => {
  const entry = {
    sport_type: 'Ride',
    start_date: '2026-05-02T08:00:00Z',
    distance: 900,
    moving_time: 120,
  };
  const summary = parseSummary(entry) as ActivitySummary;

  test.each([
    [{ sport_type: 'EMountainBikeRide' }, { sport: 'ride', isEBike: true }],
    [{ sport_type: 'Hike' }, { sport: 'walk' }],
    [{ trainer: true }, { isVirtual: true }],
    [{ device_watts: false }, { isPowerEstimated: true }],
    [{ utc_offset: -25_200 }, { utcOffsetMin: -420 }],
    [{ utc_offset: 1e18 }, { utcOffsetMin: null }],
    [{ moving_time: 1e11 }, { deviceTotals: { movingSec: null } }],
  ])('reads %j as %j', (fields, expectedFields) => {
    expect(parseSummary({ ...entry, ...fields })).toMatchObject(expectedFields);
  });

  test('skips an unknown sport type', () => {
    expect(parseSummary({ ...entry, sport_type: 'Pickleball' })).toBeNull();
  });

  test('reads streams that are listed in an array, with null as a missing sample', () => {
    const streams = streamSetSchema.parse([
      { type: 'time', data: [0, 1, 2] },
      { type: 'watts', data: [200, null, 220] },
    ]);
    expect(buildRecordings(summary, streams)[0].stream.powerW).toEqual(
      new Float64Array([200, NaN, 220]),
    );
  });

  test('keeps the totals of an activity whose streams are empty', () => {
    expect(buildRecordings(summary, {})).toMatchObject([
      { isManual: true, deviceTotals: { distanceM: 900, movingSec: 120, elevGainM: null } },
    ]);
  });
});

describe('source B', () => {
  const entry = {
    starts: '2026-07-02T08:00:00.000Z',
    workout_type_id: 0,
    workout_summary: {
      distance_accum: '24909.71',
      ascent_accum: '0.0',
      time_zone: 'America/Denver',
    },
  };

  test('reads decimal strings, and zero as missing', () => {
    expect(parseWorkout(entry)?.summary.deviceTotals).toEqual({
      distanceM: 24_909.71,
      movingSec: null,
      elevGainM: null,
    });
  });

  test("takes the UTC offset from the workout's time zone", () => {
    expect(parseWorkout(entry)?.summary.utcOffsetMin).toBe(-360);
  });

  test('marks an e-bike ride', () => {
    expect(parseWorkout({ ...entry, workout_type_id: 64 })?.summary.isEBike).toBe(true);
  });

  test('skips a motorcycle ride', () => {
    expect(parseWorkout({ ...entry, workout_type_id: 17 })).toBeNull();
  });
});
