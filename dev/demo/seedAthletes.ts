import { setTimeout as delay } from 'node:timers/promises';

import { HISTORY_STATUS_ID, type HistoryStatus } from '@tornante/core/history/historyStatus';
import { getUserDocumentPath } from '@tornante/core/paths';

import { storeRecordings } from '../../functions/src/activities/storeRecordings';
import { readDocument } from '../../functions/src/common/documents';
import type { LocalUser } from '../backend/localUser';
import { planTraining, simulatePlan } from '../region/trainingPlan';
import type { DemoAthletes, DemoContext } from './demoContext';
import { DEMO_EMAILS } from './demoLogins';
import {
  MEMBER_PROFILES,
  RIDER_PROFILE,
  RUNNER_PROFILE,
  SUBSCRIBER_PROFILE,
  type DemoProfile,
} from './demoProfiles';

const SETTLE_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 250;

const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

async function seedAthlete(
  context: DemoContext,
  profile: DemoProfile,
  seed: number,
): Promise<LocalUser> {
  const { email, athlete, workouts, weekCount } = profile;
  const user = await context.createUser(email, { ...athlete, timeZone, ...profile.user });
  const plans = planTraining({ workouts, weekCount, seed, now: new Date() });
  await storeRecordings(
    user.profile,
    plans.map((plan) => ({ recording: simulatePlan(plan, athlete) })),
  );
  return user;
}

/** Scores and medals come from a trigger, and the later seed steps read them. */
async function waitUntilSettled({ uid }: LocalUser): Promise<void> {
  const path = getUserDocumentPath(uid, 'status', HISTORY_STATUS_ID);
  const deadlineMs = Date.now() + SETTLE_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const status = await readDocument<HistoryStatus>(path);
    if (status?.settledVersion === status?.historyVersion) return;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`The history of uid ${uid} did not settle within ${SETTLE_TIMEOUT_MS} ms`);
}

/** Every rider has climbed the hairpin road on each recent Saturday, all starting together. */
export async function seedAthletes(context: DemoContext): Promise<DemoAthletes> {
  const profiles = [RIDER_PROFILE, SUBSCRIBER_PROFILE, RUNNER_PROFILE, ...MEMBER_PROFILES];
  const users: LocalUser[] = [];
  // One at a time: each concurrent trigger costs the Functions emulator a process.
  for (const profile of profiles) users.push(await seedAthlete(context, profile, users.length + 1));
  for (const user of users) await waitUntilSettled(user);

  const [rider, subscriber, runner, ...members] = users;
  const newcomer = await context.createUser(DEMO_EMAILS.newcomer, {
    displayName: 'Sam Rivera',
    timeZone,
  });
  return { rider, subscriber, runner, newcomer, members };
}
