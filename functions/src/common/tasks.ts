import { firebaseApp } from './firebaseApp';

/** For a scheduled job that enqueues a task per document. */
export const ENQUEUE_CONCURRENCY = 50;

/** `functionName` is the export name of an `onTaskDispatched` function. */
export async function enqueueTask(functionName: string, payload: object): Promise<void> {
  const { getFunctions } = await import('firebase-admin/functions');
  await getFunctions(firebaseApp).taskQueue(functionName).enqueue(payload);
}
