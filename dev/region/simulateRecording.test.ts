import { COURSES } from './courses';
import { advanceRideSpeedMps } from './motionModel';
import { simulateRecording } from './simulateRecording';
import { planTraining, RIDER_WEEK } from './trainingPlan';

const OPTIONS = { course: COURSES.lakeLoop, startAt: '2026-05-02T08:00:00.000Z', seed: 1 };

test('equal options give an equal recording', () => {
  expect(simulateRecording(OPTIONS)).toEqual(simulateRecording(OPTIONS));
});

test('250 W carries a 70 kg rider up 8% at 3.66 m/s', () => {
  // 3.66 m/s × (79 kg × 9.81 × 0.085 + 0.5 × 1.18 × 0.34 × 3.66²) N = 251 W
  const conditions = {
    powerW: 251,
    slope: 0.08,
    weightKg: 70,
    kind: 'road',
    turnRadiusM: Infinity,
  } as const;
  let speedMps = 0;
  for (let tSec = 0; tSec < 120; tSec++) speedMps = advanceRideSpeedMps(speedMps, conditions);
  expect(speedMps).toBeCloseTo(3.66, 2);
});

test('a stop is a pause without samples', () => {
  const { tSec, pauses } = simulateRecording({ ...OPTIONS, stopDurationSec: 600 }).stream;
  const [{ startSec }] = pauses;
  expect([tSec[startSec - 1], tSec[startSec]]).toEqual([startSec - 1, startSec + 600]);
});

test('a plan made on a Monday morning has an activity in that week', () => {
  const now = new Date(2026, 4, 4, 9);
  const plans = planTraining({ workouts: RIDER_WEEK, weekCount: 2, now, seed: 1 });
  expect(plans.at(-1)?.startAt).toBe(new Date(2026, 4, 4, 5).toISOString());
});
