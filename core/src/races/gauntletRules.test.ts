import { buildHairpinRide, buildRoadSegment, HAIRPINS } from '../../../test/support/raceTracks';
import { NO_ANALYSIS_EDITS } from '../analysis/activityAnalysis';
import { getGauntletStatus, rankEntries, type GauntletEntry } from './gauntlet';
import { evaluateActivity } from './gauntletRules';

const GAUNTLET = {
  ...buildRoadSegment(HAIRPINS),
  sport: 'ride' as const,
  startsAt: '2026-06-01T08:00:00.000Z',
  endsAt: '2026-06-01T12:00:00.000Z',
};

/** The effort starts 250 s after `startTime` and takes 500 s. */
function evaluateRide(
  startTime: string,
  overrides: Partial<Parameters<typeof evaluateActivity>[1]> = {},
  startM = 0,
) {
  const { stream, ...recording } = buildHairpinRide({
    startAt: `2026-06-01T${startTime}.000Z`,
    startM,
  });
  const activity = {
    recording,
    edits: NO_ANALYSIS_EDITS,
    sport: recording.sport,
    isPrivate: false,
    unrankedReason: null,
  };
  return evaluateActivity(GAUNTLET, { ...activity, ...overrides }, stream, { eastM: 0, northM: 0 });
}

test('counts an effort inside the window although the ride began before it', () => {
  expect(evaluateRide('07:57:00').effort?.elapsedSec).toBe(500);
});

test('refuses an effort that began before the window', () => {
  expect(evaluateRide('07:55:00').missReason).toBe('outsideWindow');
});

test('refuses an effort that finished after the window', () => {
  expect(evaluateRide('11:48:00').missReason).toBe('outsideWindow');
});

test.each([
  ['private', { isPrivate: true }],
  ['unranked', { unrankedReason: 'eBike' }],
  ['otherSport', { sport: 'run' }],
  ['incomplete', { edits: { ...NO_ANALYSIS_EDITS, crop: { startSec: 0, endSec: 600 } } }],
] as const)('names the reason %s', (expectedReason, overrides) => {
  expect(evaluateRide('09:00:00', overrides).missReason).toBe(expectedReason);
});

test('refuses an effort that begins inside the privacy zone', () => {
  expect(evaluateRide('09:00:00', {}, 800).missReason).toBe('privacyZone');
});

test.each([
  ['07:59:59.999', 'upcoming'],
  ['08:00:00.000', 'open'],
  ['12:00:00.000', 'closed'],
])('the status at %s is %s', (time, expectedStatus) => {
  expect(getGauntletStatus(GAUNTLET, new Date(`2026-06-01T${time}Z`))).toBe(expectedStatus);
});

test('gives equal times one rank', () => {
  const entries = [520, 500, 500].map(
    (elapsedSec) => ({ elapsedSec, startAt: GAUNTLET.startsAt }) as GauntletEntry,
  );

  expect(rankEntries(entries).map(({ rank, gapSec }) => [rank, gapSec])).toEqual([
    [1, 0],
    [1, 0],
    [3, 20],
  ]);
});
