import {
  ASK_COACH,
  GET_COACH_STATUS,
  type CoachQuestion,
  type CoachStatus,
} from '@tornante/core/coach/coachCallables';
import type { CoachMessage } from '@tornante/core/coach/coachMessage';
import { getUserCollectionPath } from '@tornante/core/paths';
import { limit, orderBy } from 'firebase/firestore';

import { callFunction } from './callFunction';
import { watchDocuments, type Observer, type Unsubscribe } from './listeners';

/** The latest `messageCount` messages, newest first. */
export function watchCoachMessages(
  uid: string,
  messageCount: number,
  observer: Observer<CoachMessage[]>,
): Unsubscribe {
  return watchDocuments(
    getUserCollectionPath(uid, 'coachMessages'),
    [orderBy('createdAt', 'desc'), limit(messageCount)],
    observer,
  );
}

export function fetchCoachStatus(): Promise<CoachStatus> {
  return callFunction(GET_COACH_STATUS, {});
}

export function sendCoachQuestion(question: CoachQuestion): Promise<void> {
  return callFunction(ASK_COACH, question);
}
