import { DELETE_MY_DATA, GET_DELETION_STATE } from '@tornante/core/account/accountCallables';
import { getUserDocumentPath, getUserPath } from '@tornante/core/paths';
import {
  REANALYSIS_STATUS_ID,
  UPDATE_THRESHOLDS,
  type ReanalysisStatus,
} from '@tornante/core/users/thresholdCallables';
import {
  applyUserDefaults,
  type NewUser,
  type User,
  type UserDocument,
  type UserPreferences,
} from '@tornante/core/users/user';
import type { z } from 'zod';

import { callFunction } from './callFunction';
import { createDocument, updateDocument } from './documents';
import { mapObserver, watchDocument, type Observer, type Unsubscribe } from './listeners';

export type ThresholdsUpdate = z.input<typeof UPDATE_THRESHOLDS.requestSchema>;

export function watchUser(uid: string, observer: Observer<User | null>): Unsubscribe {
  return watchDocument<UserDocument>(
    getUserPath(uid),
    mapObserver(observer, (document) => document && applyUserDefaults(document)),
  );
}

export function createUser(newUser: NewUser): Promise<void> {
  return createDocument(getUserPath(newUser.authSubject), newUser);
}

export function updateUserPreferences(
  uid: string,
  changes: Partial<UserPreferences>,
): Promise<void> {
  return updateDocument(getUserPath(uid), changes);
}

export function updateUserThresholds(update: ThresholdsUpdate): Promise<void> {
  return callFunction(UPDATE_THRESHOLDS, update);
}

export function requestDataDeletion(): Promise<void> {
  return callFunction(DELETE_MY_DATA, {});
}

export async function fetchIsErasing(): Promise<boolean> {
  return (await callFunction(GET_DELETION_STATE, {})).isErasing;
}

export function watchReanalysisStatus(
  uid: string,
  observer: Observer<ReanalysisStatus | null>,
): Unsubscribe {
  return watchDocument(getUserDocumentPath(uid, 'status', REANALYSIS_STATUS_ID), observer);
}
