import { ASK_COACH } from '@tornante/core/coach/coachCallables';
import { countQuestion, refundQuestion, type CoachUsage } from '@tornante/core/coach/coachQuota';
import { getUserDocumentPath, getUserPath } from '@tornante/core/paths';
import type { User } from '@tornante/core/users/user';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { Transaction } from 'firebase-admin/firestore';

import { readCoachCounter } from '../account/deletion';
import { readDocument } from '../common/documents';
import { firestore } from '../common/firebaseApp';

/** A question that is counted but not answered yet. */
interface Reservation {
  questionId: string;
  reservedAt: string;
}

export interface QuestionLedger {
  usage: CoachUsage;
  reservations: Reservation[];
}

/** `users/{uid}/serverState/coach`. The month's count is on the User. */
interface CoachState extends Pick<CoachUsage, 'day' | 'dayCount'> {
  reservations: Reservation[];
}

const INITIAL_STATE: CoachState = { day: null, dayCount: 0, reservations: [] };

function getStatePath(uid: string): string {
  return getUserDocumentPath(uid, 'serverState', 'coach');
}

export function addReservation(
  ledger: QuestionLedger,
  questionId: string,
  now: Date,
): QuestionLedger {
  return {
    usage: countQuestion(ledger.usage, now),
    reservations: [...ledger.reservations, { questionId, reservedAt: now.toISOString() }],
  };
}

/** Ends a reservation and leaves its question counted. */
export function settleReservation(ledger: QuestionLedger, questionId: string): QuestionLedger {
  const reservations = ledger.reservations.filter((other) => other.questionId !== questionId);
  return { ...ledger, reservations };
}

export function refundReservation(ledger: QuestionLedger, questionId: string): QuestionLedger {
  const reservation = ledger.reservations.find((other) => other.questionId === questionId);
  if (!reservation) return ledger;
  const usage = refundQuestion(ledger.usage, new Date(reservation.reservedAt));
  return settleReservation({ ...ledger, usage }, questionId);
}

/** Refunds each reservation that has outlived its function, which must have crashed. */
export async function readLedger(
  user: User,
  now: Date,
  transaction?: Transaction,
): Promise<QuestionLedger> {
  const [{ coachQuestionMonth: month, coachQuestionsThisMonth: monthCount }, state] =
    await Promise.all([
      readCoachCounter(user, transaction),
      readDocument<CoachState>(getStatePath(user.authSubject), transaction),
    ]);
  const { reservations, ...dayCount } = state ?? INITIAL_STATE;
  return reservations
    .filter(({ reservedAt }) => differenceInSeconds(now, reservedAt) > ASK_COACH.timeoutSec)
    .reduce((ledger, { questionId }) => refundReservation(ledger, questionId), {
      usage: { month, monthCount, ...dayCount },
      reservations,
    });
}

export function writeLedger(
  transaction: Transaction,
  uid: string,
  { usage: { month, monthCount, day, dayCount }, reservations }: QuestionLedger,
): void {
  transaction.update(firestore.doc(getUserPath(uid)), {
    coachQuestionMonth: month,
    coachQuestionsThisMonth: monthCount,
  });
  transaction.set(firestore.doc(getStatePath(uid)), {
    day,
    dayCount,
    reservations,
  } satisfies CoachState);
}
