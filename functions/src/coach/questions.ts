import { AppError } from '@tornante/core/api/AppError';
import type { CoachQuestion, CoachStatus } from '@tornante/core/coach/coachCallables';
import { getAnswerId, type CoachMessage } from '@tornante/core/coach/coachMessage';
import { buildChatMessages } from '@tornante/core/coach/coachPrompt';
import { computeCoachQuota } from '@tornante/core/coach/coachQuota';
import { getUserDocumentPath } from '@tornante/core/paths';
import { isPremium, type User } from '@tornante/core/users/user';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import * as logger from 'firebase-functions/logger';

import { readDocument } from '../common/documents';
import { firestore } from '../common/firebaseApp';
import { runUserTransaction } from '../common/users';
import { requestCompletion } from './chatCompletions';
import { readEarlierMessages, readTrainingSummary } from './coachContext';
import { isModelConfigured, readModelConfig } from './modelConfig';
import {
  addReservation,
  readLedger,
  refundReservation,
  settleReservation,
  writeLedger,
} from './questionLedger';

function getMessagePath(uid: string, messageId: string): string {
  return getUserDocumentPath(uid, 'coachMessages', messageId);
}

export async function readCoachStatus(user: User): Promise<CoachStatus> {
  const now = new Date();
  const { usage } = await readLedger(user, now);
  return {
    isAvailable: isModelConfigured(),
    quota: computeCoachQuota(usage, isPremium(user, now), now),
  };
}

function reserveQuestion(user: User, questionId: string): Promise<'reserved' | 'alreadyAnswered'> {
  const uid = user.authSubject;
  return runUserTransaction(user, async (transaction, currentUser) => {
    const now = new Date();
    const [ledger, storedQuestion] = await Promise.all([
      readLedger(currentUser, now, transaction),
      readDocument<CoachMessage>(getMessagePath(uid, questionId), transaction),
    ]);
    if (storedQuestion) return 'alreadyAnswered';
    if (ledger.reservations.some((reservation) => reservation.questionId === questionId)) {
      throw new AppError('coachStillAnswering', `questionId ${questionId} is already reserved`);
    }
    const { plan, limit, remainingCount } = computeCoachQuota(
      ledger.usage,
      isPremium(currentUser, now),
      now,
    );
    if (remainingCount === 0) {
      const code = plan === 'free' ? 'coachQuotaReached' : 'coachDailyCapReached';
      throw new AppError(code, `The ${plan} limit of ${limit} questions is reached`, { limit });
    }
    writeLedger(transaction, uid, addReservation(ledger, questionId, now));
    return 'reserved';
  });
}

function releaseQuestion(user: User, questionId: string): Promise<void> {
  return runUserTransaction(user, async (transaction, currentUser) => {
    const ledger = await readLedger(currentUser, new Date(), transaction);
    writeLedger(transaction, user.authSubject, refundReservation(ledger, questionId));
  });
}

async function answerReservedQuestion(
  user: User,
  { questionId, text }: CoachQuestion,
): Promise<void> {
  const uid = user.authSubject;
  const [summary, earlierMessages] = await Promise.all([
    readTrainingSummary(user, new Date()),
    readEarlierMessages(uid),
  ]);
  const completion = await requestCompletion(
    readModelConfig(),
    buildChatMessages(user, summary, earlierMessages, text),
  );

  await runUserTransaction(user, async (transaction, currentUser) => {
    const now = new Date();
    const ledger = await readLedger(currentUser, now, transaction);
    // Both are dated at the answer, so that simultaneous questions stay in pairs.
    const messages: CoachMessage[] = [
      {
        id: questionId,
        userId: uid,
        role: 'user',
        text,
        createdAt: addMilliseconds(now, -1).toISOString(),
        attachedSummary: null,
        isTruncated: false,
      },
      {
        id: getAnswerId(questionId),
        userId: uid,
        role: 'coach',
        createdAt: now.toISOString(),
        attachedSummary: summary,
        ...completion,
      },
    ];
    for (const message of messages) {
      transaction.set(firestore.doc(getMessagePath(uid, message.id)), message);
    }
    writeLedger(transaction, uid, settleReservation(ledger, questionId));
  });
}

/** Counts the question before the model is asked, and refunds it if no answer is stored. */
export async function answerQuestion(user: User, question: CoachQuestion): Promise<void> {
  if (!isModelConfigured()) throw new AppError('coachUnavailable', 'COACH_API_URL is not set');
  if ((await reserveQuestion(user, question.questionId)) === 'alreadyAnswered') return;
  try {
    await answerReservedQuestion(user, question);
  } catch (error) {
    logger.warn(`Refunding questionId ${question.questionId}: ${String(error)}`);
    await releaseQuestion(user, question.questionId);
    throw error;
  }
}
