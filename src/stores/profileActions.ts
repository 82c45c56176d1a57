import { AppError, hasErrorCode } from '@tornante/core/api/AppError';
import { getDeviceDate } from '@tornante/core/time/localDate';
import type { ReanalysisStatus } from '@tornante/core/users/thresholdCallables';
import { applyUserDefaults, type NewUser, type UserPreferences } from '@tornante/core/users/user';
import { randomUUID } from 'expo-crypto';

import { getDeviceTimeZone } from '../config/deviceTimeZone';
import {
  createUser,
  fetchIsErasing,
  requestDataDeletion,
  updateUserPreferences,
  updateUserThresholds,
  watchReanalysisStatus,
  type ThresholdsUpdate,
} from '../services/userService';
import { getUid } from './accountStore';
import { reportIfUnexpected } from './crashReporting';
import { createLiveResourceStore } from './resources/resourceStore';
import { closeDeletedProfile, getUser, profileStore, setIsProfileNew } from './sessionStore';

export type ProfileDraft = Omit<NewUser, 'id' | 'authSubject' | 'createdAt' | 'timeZone'>;
export type ThresholdScope = ThresholdsUpdate['appliesTo'];

const ERASE_POLL_INTERVAL_MS = 2000;
const MAX_ERASE_POLL_COUNT = 30;

export const reanalysisStore = createLiveResourceStore<ReanalysisStatus | null>({
  name: 'reanalysis',
  retention: 'none',
  subscribe: (uid, _key, observer) => watchReanalysisStatus(uid, observer),
});

async function waitForErase(): Promise<void> {
  for (let pollCount = 0; pollCount < MAX_ERASE_POLL_COUNT; pollCount++) {
    if (!(await fetchIsErasing())) return;
    await new Promise((resolve) => setTimeout(resolve, ERASE_POLL_INTERVAL_MS));
  }
  throw new AppError(
    'eraseRunning',
    `The erase is still running after ${MAX_ERASE_POLL_COUNT} polls`,
  );
}

/** The rules refuse a new profile while the previous one is being erased, so this waits for that. */
export async function createProfile(draft: ProfileDraft): Promise<void> {
  const newUser: NewUser = {
    ...draft,
    id: randomUUID(),
    authSubject: getUid(),
    createdAt: new Date().toISOString(),
    timeZone: getDeviceTimeZone(),
  };
  setIsProfileNew(true);
  try {
    await createUser(newUser);
  } catch (error) {
    if (!hasErrorCode(error, 'forbidden')) throw error;
    await waitForErase();
    await createUser(newUser);
  }
  profileStore.setData(undefined, applyUserDefaults(newUser));
}

export function updatePreferences(changes: Partial<UserPreferences>): Promise<void> {
  return updateUserPreferences(getUid(), changes);
}

export function updateThresholds(
  changes: ThresholdsUpdate['changes'],
  appliesTo: ThresholdScope,
): Promise<void> {
  return updateUserThresholds({ changes, appliesTo, today: getDeviceDate(new Date()) });
}

/** Synced activities that name no time zone are dated in the one that the user's phone last had. */
export function syncTimeZone(): void {
  const timeZone = getDeviceTimeZone();
  if (getUser().timeZone !== timeZone) updatePreferences({ timeZone }).catch(reportIfUnexpected);
}

export async function deleteMyData(): Promise<void> {
  const userId = getUser().id;
  await requestDataDeletion();
  await closeDeletedProfile(userId);
}
