import { startOfDay, subDays, subHours } from 'date-fns';

import { planTraining, RIDER_WEEK, RUNNER_WEEK } from '../../region/trainingPlan';
import {
  addAccount,
  type ActivityVariant,
  type StandInActivity,
  type StandInState,
} from './standInAccount';

/** `rideCount` equal rides of about 35 minutes, one a day until yesterday, newest first. */
export function buildDailyRides(rideCount: number): StandInActivity[] {
  const latestStart = subHours(startOfDay(new Date()), 15);
  return Array.from({ length: rideCount }, (_, index) => ({
    id: index + 1,
    startAt: subDays(latestStart, index).toISOString(),
    courseId: 'lakeLoop',
    seed: 1,
  }));
}

const DEMO_ACCOUNTS = [
  { label: 'A month of rides', workouts: RIDER_WEEK, weekCount: 5 },
  { label: 'Three years of rides', workouts: RIDER_WEEK, weekCount: 156 },
  { label: 'A season of runs', workouts: RUNNER_WEEK, weekCount: 20 },
];

/** A few of every hundred activities are the kinds that a real history also holds. */
const VARIANT_BY_POSITION: Record<number, ActivityVariant> = {
  7: 'manual',
  23: 'otherSport',
  41: 'estimatedPower',
  97: 'corrupt',
};

/** Both sources get the same activities, so linking both shows how duplicates are merged. */
export function addDemoAccounts(state: StandInState): void {
  DEMO_ACCOUNTS.forEach(({ label, ...options }, accountIndex) => {
    const plans = planTraining({ ...options, now: new Date(), seed: 100 + accountIndex });
    const activities = plans.map((plan, index) => ({
      ...plan,
      id: plan.seed,
      variant: VARIANT_BY_POSITION[index % 100],
    }));
    addAccount(state, activities, label);
  });
}
