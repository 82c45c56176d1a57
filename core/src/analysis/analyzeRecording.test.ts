import { buildSteadyRecording } from '../../../dev/recordings/buildSteadyRecording';
import { buildThresholds } from '../../../dev/recordings/buildThresholds';
import { createEmptyStream } from '../imports/streamChannels';
import { NO_ANALYSIS_EDITS } from './activityAnalysis';
import { analyzeRecording } from './analyzeRecording';

const THRESHOLDS = buildThresholds({ ftpW: 250, maxHr: 200, thresholdPaceSecPerKm: 300 });
const NO_POWER = { avgPowerW: null, npW: null, powerCurveW: null, powerZoneSec: null };

describe('training stress', () => {
  test.each([3599, 3600])(
    '%i s at 250 W with FTP 250 gives NP 250, IF 1 and TSS 100',
    (durationSec) => {
      expect(
        analyzeRecording(buildSteadyRecording({ durationSec, powerW: 250 }), THRESHOLDS),
      ).toMatchObject({
        npW: 250,
        intensityFactor: 1,
        tss: 100,
        tssSource: 'power',
      });
    },
  );

  test('without FTP it is estimated from the time in heart-rate zones', () => {
    const ride = buildSteadyRecording({ powerW: 250, hr: (tSec) => (tSec < 1800 ? 130 : 170) });

    expect(analyzeRecording(ride, { ...THRESHOLDS, ftpW: null })).toMatchObject({
      hrZoneSec: [0, 1800, 0, 1800, 0],
      tss: 62.5,
      tssSource: 'heartRate',
    });
  });

  test('without power and heart rate it is empty', () => {
    expect(analyzeRecording(buildSteadyRecording(), THRESHOLDS)).toMatchObject({
      tss: null,
      tssSource: null,
    });
  });

  test('a pause adds no time and does not lower NP', () => {
    const ride = buildSteadyRecording({ powerW: (tSec) => (tSec < 1800 ? 250 : 0) });
    const stream = { ...ride.stream, pauses: [{ startSec: 1800, endSec: 3600 }] };

    expect(analyzeRecording({ ...ride, stream }, THRESHOLDS)).toMatchObject({
      movingSec: 1800,
      npW: 250,
      tss: 50,
    });
  });
});

describe('power', () => {
  test('coasting counts toward the average, and dropouts do not', () => {
    const ride = buildSteadyRecording({
      powerW: (tSec) => [300, 0, null][Math.floor(tSec / 1200)],
    });

    expect(analyzeRecording(ride, THRESHOLDS)).toMatchObject({ avgPowerW: 150, workKj: 360 });
  });

  test.each([{ sport: 'run' as const }, { isPowerEstimated: true }])(
    'counts for nothing with %j',
    (metadata) => {
      expect(
        analyzeRecording(buildSteadyRecording({ powerW: 250, ...metadata }), THRESHOLDS),
      ).toMatchObject(NO_POWER);
    },
  );

  test('counts for nothing when the user ignores it', () => {
    const edits = { ...NO_ANALYSIS_EDITS, isPowerIgnored: true };

    expect(
      analyzeRecording(buildSteadyRecording({ powerW: 250 }), THRESHOLDS, edits),
    ).toMatchObject(NO_POWER);
  });
});

describe('totals', () => {
  const DEVICE_TOTALS = { distanceM: 29_000, movingSec: 3590, elevGainM: 300 };

  test('plausible device totals are used', () => {
    const ride = buildSteadyRecording({ gradePct: 1, deviceTotals: DEVICE_TOTALS });

    expect(analyzeRecording(ride, THRESHOLDS)).toMatchObject(DEVICE_TOTALS);
  });

  test('device totals that the samples contradict are not', () => {
    const deviceTotals = { distanceM: 900_000, movingSec: 36_000, elevGainM: 0 };

    expect(
      analyzeRecording(buildSteadyRecording({ gradePct: 1, deviceTotals }), THRESHOLDS),
    ).toMatchObject({
      distanceM: 28_800,
      movingSec: 3600,
      elevGainM: 288,
    });
  });

  test('altitude noise under 2 m is no ascent', () => {
    const ride = buildSteadyRecording({
      gradePct: (distanceM) => (distanceM % 320 < 160 ? 1 : -1),
    });

    expect(analyzeRecording(ride, THRESHOLDS).elevGainM).toBe(0);
  });

  test('a manual activity has its stated totals and is unranked', () => {
    const metadata = { isManual: true, deviceTotals: DEVICE_TOTALS };
    const recording = { ...buildSteadyRecording(metadata), stream: createEmptyStream() };

    expect(analyzeRecording(recording, THRESHOLDS)).toMatchObject({
      ...DEVICE_TOTALS,
      elapsedSec: 3590,
      polyline: '',
      unrankedReason: 'manual',
    });
  });

  test('a crop moves the start and replaces the device totals', () => {
    const edits = { ...NO_ANALYSIS_EDITS, crop: { startSec: 600, endSec: 3000 } };

    expect(
      analyzeRecording(buildSteadyRecording({ deviceTotals: DEVICE_TOTALS }), THRESHOLDS, edits),
    ).toMatchObject({
      startAt: '2026-05-04T08:10:00.000Z',
      movingSec: 2400,
      distanceM: 19_200,
    });
  });
});

test('the climbs of a cropped ride index the uncropped stream', () => {
  const ride = buildSteadyRecording({ gradePct: (distanceM) => (distanceM < 16_000 ? 0 : 5) });
  const edits = { ...NO_ANALYSIS_EDITS, crop: { startSec: 1000, endSec: 3600 } };

  expect(analyzeRecording(ride, THRESHOLDS, edits).climbs).toMatchObject([
    { startIdx: expect.closeTo(2000, -1), startDistanceM: expect.closeTo(8000, -2) },
  ]);
});

test('a run at threshold pace is in pace zone 4', () => {
  const run = buildSteadyRecording({ sport: 'run', durationSec: 600, distanceM: 2000 });

  expect(analyzeRecording(run, THRESHOLDS).paceZoneSec).toEqual([0, 0, 0, 600, 0]);
});

test.each([
  [{}, null],
  [{ isVirtual: true }, 'virtual'],
  [{ isEBike: true }, 'eBike'],
  [{ speedMPerSec: 25 }, 'implausibleSpeed'],
])('a ride with %j has the unranked reason %s', (options, expectedReason) => {
  expect(analyzeRecording(buildSteadyRecording(options), THRESHOLDS).unrankedReason).toBe(
    expectedReason,
  );
});
