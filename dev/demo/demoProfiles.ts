import type { NewUser } from '@tornante/core/users/user';

import type { CourseId } from '../region/courses';
import type { SimulatedAthlete } from '../region/simulateRecording';
import { CLUB_RIDE, RIDER_WEEK, RUNNER_WEEK, type WeeklyWorkout } from '../region/trainingPlan';
import { DEMO_EMAILS } from './demoLogins';

export interface DemoProfile {
  email: string;
  user: Partial<NewUser>;
  athlete: SimulatedAthlete;
  workouts: WeeklyWorkout[];
  weekCount: number;
}

export const RIDER_PROFILE: DemoProfile = {
  email: DEMO_EMAILS.rider,
  user: { displayName: 'Marta Keller' },
  athlete: { weightKg: 64, ftpW: 238, maxHr: 189, thresholdPaceSecPerKm: 285 },
  workouts: RIDER_WEEK,
  weekCount: 24,
};

export const SUBSCRIBER_PROFILE: DemoProfile = {
  email: DEMO_EMAILS.subscriber,
  user: { displayName: 'Davide Rota' },
  athlete: { weightKg: 74, ftpW: 274, maxHr: 184, thresholdPaceSecPerKm: 280 },
  workouts: RIDER_WEEK.slice(2),
  weekCount: 14,
};

export const RUNNER_PROFILE: DemoProfile = {
  email: DEMO_EMAILS.runner,
  user: { displayName: 'Hannah Brooks', sport: 'run', units: 'imperial', ftpW: null },
  athlete: { weightKg: 58, ftpW: 190, maxHr: 192, thresholdPaceSecPerKm: 275 },
  workouts: RUNNER_WEEK,
  weekCount: 16,
};

const MEMBER_WEEK_COUNT = 4;

function defineMember(
  displayName: string,
  { weightKg, ftpW }: Pick<SimulatedAthlete, 'weightKg' | 'ftpW'>,
  workouts: WeeklyWorkout[],
): DemoProfile {
  return {
    email: `${displayName.split(' ')[0].toLowerCase()}@example.com`,
    user: { displayName },
    athlete: {
      weightKg,
      ftpW,
      maxHr: 186,
      thresholdPaceSecPerKm: Math.round((1080 * weightKg) / ftpW),
    },
    workouts: [...workouts, CLUB_RIDE],
    weekCount: MEMBER_WEEK_COUNT,
  };
}

/** Each member favours other roads, so that territories have several holders. */
function defineRides(courseId: CourseId, weekdayIndexes: number[]): WeeklyWorkout[] {
  return weekdayIndexes.map((weekdayIndex) => ({
    weekdayIndex,
    startHour: 7,
    courseIds: [courseId],
    intensity: 0.7,
  }));
}

const WEEKLY_RUN = RUNNER_WEEK[1];

export const MEMBER_PROFILES: DemoProfile[] = [
  defineMember('Luca Ferrari', { weightKg: 68, ftpW: 262 }, defineRides('eastHillLoop', [0, 3])),
  defineMember('Sofia Lindqvist', { weightKg: 59, ftpW: 224 }, defineRides('westHillLoop', [1, 4])),
  defineMember('Tom Okafor', { weightKg: 82, ftpW: 301 }, defineRides('valleyLoop', [0, 2])),
  defineMember(
    'Chiara Bonetti',
    { weightKg: 55, ftpW: 218 },
    defineRides('hairpinOutAndBack', [2]),
  ),
  defineMember('Jonas Weber', { weightKg: 77, ftpW: 255 }, defineRides('gravelLoop', [1, 3])),
  defineMember('Amara Diallo', { weightKg: 63, ftpW: 209 }, [
    ...defineRides('lakeLoop', [0]),
    WEEKLY_RUN,
  ]),
  defineMember('Kenji Mori', { weightKg: 66, ftpW: 231 }, [WEEKLY_RUN]),
  defineMember(
    'Isabel Fernández de la Torre',
    { weightKg: 61, ftpW: 186 },
    defineRides('lakeLoop', [4]),
  ),
];
