import type { Recording } from '@tornante/core/imports/recording';
import type { Sport } from '@tornante/core/users/user';
import {
  addDays,
  addMinutes,
  differenceInWeeks,
  isSameISOWeek,
  startOfISOWeek,
  startOfSecond,
  subHours,
  subWeeks,
} from 'date-fns';

import { COURSES, type CourseId } from './courses';
import { createSeededRandom, drawElement, drawUniform } from './seededRandom';
import {
  buildIntervalSteps,
  simulateIndoorRide,
  simulateRecording,
  type SimulatedAthlete,
} from './simulateRecording';

/** Everything that determines a simulated activity, as JSON. */
export interface ActivityPlan {
  startAt: string;
  /** `trainer` is an indoor interval session. */
  courseId: CourseId | 'trainer';
  seed: number;
  name?: string;
  sport?: Sport;
  intensity?: number;
  stopDurationSec?: number;
}

/** One recurring workout of a training week. */
export interface WeeklyWorkout extends Pick<ActivityPlan, 'name' | 'sport' | 'stopDurationSec'> {
  /** 0 is Monday. */
  weekdayIndex: number;
  startHour: number;
  /** Each week draws one. */
  courseIds: ActivityPlan['courseId'][];
  intensity: number;
  /** Never skipped, and starts on the minute, so that everyone's recordings overlap in time. */
  isGroupWorkout?: boolean;
}

export const CLUB_RIDE: WeeklyWorkout = {
  weekdayIndex: 5,
  startHour: 8.5,
  courseIds: ['passLoop'],
  intensity: 0.74,
  name: 'Saturday club ride',
  isGroupWorkout: true,
};

export const RIDER_WEEK: WeeklyWorkout[] = [
  { weekdayIndex: 1, startHour: 18, courseIds: ['trainer', 'hairpinOutAndBack'], intensity: 0.72 },
  { weekdayIndex: 2, startHour: 12.25, courseIds: ['lakeLoop', 'gravelLoop'], intensity: 0.6 },
  { weekdayIndex: 3, startHour: 7, courseIds: ['eastHillLoop', 'westHillLoop'], intensity: 0.74 },
  CLUB_RIDE,
  {
    weekdayIndex: 6,
    startHour: 9,
    courseIds: ['granFondo', 'granFondo', 'valleyLoop'],
    intensity: 0.64,
    stopDurationSec: 1080,
  },
];

export const RUNNER_WEEK: WeeklyWorkout[] = [
  { weekdayIndex: 0, startHour: 7, courseIds: ['parkRun'], intensity: 0.78, sport: 'run' },
  { weekdayIndex: 2, startHour: 18, courseIds: ['shoreRun'], intensity: 0.94, sport: 'run' },
  { weekdayIndex: 3, startHour: 12.5, courseIds: ['parkRun'], intensity: 0.38, sport: 'walk' },
  {
    weekdayIndex: 5,
    startHour: 8,
    courseIds: ['chestnutRun', 'lakeRun'],
    intensity: 0.83,
    sport: 'run',
  },
];

/** The chance of skipping a workout, from this week back: three build weeks follow a rest week. */
const SKIP_PROBABILITIES = [0, 0.1, 0.2, 0.55];
const INTENSITY_GAIN_OVER_PLAN = 0.1;
/** The latest group workout is the hardest, so that it sets new bests. */
const PEAK_INTENSITY_FACTOR = 1.08;
/** Longer than any course takes, so that no activity ends in the future. */
const MAX_DURATION_HOURS = 4;

export interface TrainingOptions {
  workouts: WeeklyWorkout[];
  /** The current week included. */
  weekCount: number;
  now: Date;
  seed: number;
}

/** The activities up to `now`, oldest first, at hours of this machine's time zone. */
export function planTraining({ workouts, weekCount, now, seed }: TrainingOptions): ActivityPlan[] {
  const random = createSeededRandom(seed);
  const latestStart = subHours(now, MAX_DURATION_HOURS);
  const plans: ActivityPlan[] = [];

  function addPlan(workout: WeeklyWorkout, start: Date): void {
    const { weekdayIndex, startHour, courseIds, isGroupWorkout, intensity, ...fields } = workout;
    const ageWeeks = differenceInWeeks(latestStart, start);
    const progression = 1 - (INTENSITY_GAIN_OVER_PLAN * ageWeeks) / weekCount;
    const peakFactor = isGroupWorkout && ageWeeks === 0 ? PEAK_INTENSITY_FACTOR : 1;
    plans.push({
      ...fields,
      startAt: startOfSecond(start).toISOString(),
      courseId: drawElement(random, courseIds),
      seed: seed * 10_000 + plans.length,
      intensity: intensity * progression * peakFactor * drawUniform(random, 0.97, 1.03),
    });
  }

  for (let weeksAgo = weekCount - 1; weeksAgo >= 0; weeksAgo--) {
    const weekStart = subWeeks(startOfISOWeek(now), weeksAgo);
    const skipProbability = SKIP_PROBABILITIES[weeksAgo % SKIP_PROBABILITIES.length];
    for (const workout of workouts) {
      const { weekdayIndex, startHour, isGroupWorkout } = workout;
      if (!isGroupWorkout && random() < skipProbability) continue;
      const delayMin = drawUniform(random, 0, isGroupWorkout ? 1 : 40);
      const start = addMinutes(addDays(weekStart, weekdayIndex), startHour * 60 + delayMin);
      if (start <= latestStart) addPlan(workout, start);
    }
  }
  // Early in the week its first workout moves forward, so that the weekly boards are not empty.
  const isWeekEmpty = !plans.some(({ startAt }) => isSameISOWeek(startAt, now));
  if (isWeekEmpty && isSameISOWeek(latestStart, now)) addPlan(workouts[0], latestStart);
  return plans;
}

export function simulatePlan(plan: ActivityPlan, athlete?: SimulatedAthlete): Recording {
  const { courseId, ...options } = plan;
  if (courseId !== 'trainer')
    return simulateRecording({ ...options, athlete, course: COURSES[courseId] });
  const effort = { durationSec: 240, intensity: 1.5 * (plan.intensity ?? 0.7) };
  return simulateIndoorRide({ ...options, athlete, steps: buildIntervalSteps(5, effort) });
}
