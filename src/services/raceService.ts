import { AppError } from '@tornante/core/api/AppError';
import { getUserDocumentPath } from '@tornante/core/paths';
import { getClimbRaceId, type ClimbKey, type ClimbRace } from '@tornante/core/races/climbRace';
import {
  GET_FRIEND_REPLAY,
  OPEN_CLIMB_RACE,
  type FriendReplay,
} from '@tornante/core/races/raceCallables';

import { callFunction } from './callFunction';
import { watchDocument, type Observer, type Unsubscribe } from './listeners';

export interface FriendActivityKey {
  friendUid: string;
  activityId: string;
}

export function openClimbRace(key: ClimbKey): Promise<void> {
  return callFunction(OPEN_CLIMB_RACE, key);
}

/** Waits for `openClimbRace` to write the race, and reports `notFound` if it is deleted after that. */
export function watchClimbRace(
  uid: string,
  key: ClimbKey,
  observer: Observer<ClimbRace>,
): Unsubscribe {
  const path = getUserDocumentPath(uid, 'climbRaces', getClimbRaceId(key));
  let hasExisted = false;
  return watchDocument<ClimbRace>(path, {
    onData(race) {
      if (race) observer.onData(race);
      else if (hasExisted) observer.onError(new AppError('notFound', `${path} was deleted`));
      hasExisted = race !== null;
    },
    onError: observer.onError,
  });
}

export function fetchFriendReplay(key: FriendActivityKey): Promise<FriendReplay> {
  return callFunction(GET_FRIEND_REPLAY, key);
}
