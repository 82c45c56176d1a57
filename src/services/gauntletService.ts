import { AppError } from '@tornante/core/api/AppError';
import {
  getGauntletEntriesPath,
  getGroupCollectionPath,
  getGroupDocumentPath,
} from '@tornante/core/paths';
import type { Gauntlet, GauntletEntry, GauntletKey } from '@tornante/core/races/gauntlet';
import {
  CANCEL_GAUNTLET,
  CREATE_GAUNTLET,
  DISQUALIFY_ENTRY,
  LIST_GAUNTLET_ATTEMPTS,
  type GauntletAttempt,
  type NewGauntlet,
} from '@tornante/core/races/raceCallables';
import { limit, orderBy } from 'firebase/firestore';

import { callFunction } from './callFunction';
import { watchDocument, watchDocuments, type Observer, type Unsubscribe } from './listeners';

const MAX_LISTED_GAUNTLET_COUNT = 30;

/** The latest end first. */
export function watchGroupGauntlets(groupId: string, observer: Observer<Gauntlet[]>): Unsubscribe {
  const constraints = [orderBy('endsAt', 'desc'), limit(MAX_LISTED_GAUNTLET_COUNT)];
  return watchDocuments(getGroupCollectionPath(groupId, 'gauntlets'), constraints, observer);
}

/** Reports `notFound` if the Gauntlet does not exist, or once it is cancelled. */
export function watchGauntlet(
  { groupId, gauntletId }: GauntletKey,
  observer: Observer<Gauntlet>,
): Unsubscribe {
  return watchDocument<Gauntlet>(getGroupDocumentPath(groupId, 'gauntlets', gauntletId), {
    onData: (gauntlet) =>
      gauntlet
        ? observer.onData(gauntlet)
        : observer.onError(new AppError('notFound', `Gauntlet ${gauntletId} does not exist`)),
    onError: observer.onError,
  });
}

export function watchGauntletEntries(
  { groupId, gauntletId }: GauntletKey,
  observer: Observer<GauntletEntry[]>,
): Unsubscribe {
  return watchDocuments(getGauntletEntriesPath(groupId, gauntletId), [], observer);
}

export async function fetchGauntletAttempts(key: GauntletKey): Promise<GauntletAttempt[]> {
  return (await callFunction(LIST_GAUNTLET_ATTEMPTS, key)).attempts;
}

/** Returns the new Gauntlet's ID. */
export async function createGauntlet(request: NewGauntlet): Promise<string> {
  return (await callFunction(CREATE_GAUNTLET, request)).gauntletId;
}

export function cancelGauntlet(key: GauntletKey): Promise<void> {
  return callFunction(CANCEL_GAUNTLET, key);
}

export function disqualifyEntry(
  groupId: string,
  { gauntletId, userId, activityId }: GauntletEntry,
): Promise<void> {
  return callFunction(DISQUALIFY_ENTRY, { groupId, gauntletId, memberUid: userId, activityId });
}
