import { firebaseApp } from './firebaseApp';

/** `functionName` is the export name of an `onTaskDispatched` function. */
export async function enqueueTask(functionName: string, payload: object): Promise<void> {
  const { getFunctions } = await import('firebase-admin/functions');
  await getFunctions(firebaseApp).taskQueue(functionName).enqueue(payload);
}
