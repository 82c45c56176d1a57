// Cloud Tasks takes no part in a Firestore transaction. A task that must follow a commit is
// recorded in that transaction, and its record is deleted once the task is in its queue.
import { SERVER_COLLECTIONS } from '@tornante/core/paths';
import type { Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { processDocuments } from './documents';
import { firestore } from './firebaseApp';
import { ENQUEUE_CONCURRENCY, enqueueTask } from './tasks';

/** `taskOutbox/{id}`. */
export interface TaskRecord {
  id: string;
  functionName: string;
  payload: object;
}

const outbox = firestore.collection(SERVER_COLLECTIONS.taskOutbox);

/** Pass the result to `enqueueRecordedTask` after the commit. */
export function recordTask(
  transaction: Transaction,
  functionName: string,
  payload: object,
): TaskRecord {
  const record = { id: outbox.doc().id, functionName, payload };
  transaction.create(outbox.doc(record.id), record);
  return record;
}

async function moveToQueue({ id, functionName, payload }: TaskRecord): Promise<void> {
  await enqueueTask(functionName, payload);
  await outbox.doc(id).delete();
}

/** Never fails: the caller's work is committed, and `enqueueRemainingTasks` tries again. */
export function enqueueRecordedTask(record: TaskRecord): Promise<void> {
  return moveToQueue(record).catch((error) =>
    logger.error(`Enqueuing ${record.functionName} failed: ${error}`),
  );
}

export function enqueueRemainingTasks(): Promise<void> {
  return processDocuments(outbox, ENQUEUE_CONCURRENCY, (record) =>
    moveToQueue(record.data() as TaskRecord),
  );
}
