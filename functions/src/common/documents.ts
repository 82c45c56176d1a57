import type { Query, Transaction } from 'firebase-admin/firestore';

import { firestore } from './firebaseApp';

/** For documents that a user's simultaneous calls all write. The default is 5 attempts. */
export const CONTENDED_TRANSACTION_OPTIONS = { maxAttempts: 12 };

/** The document at `path`, or null if it does not exist. */
export async function readDocument<Data>(
  path: string,
  transaction?: Transaction,
): Promise<Data | null> {
  const reference = firestore.doc(path);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return (snapshot.data() as Data | undefined) ?? null;
}

export async function readDocuments<Data>(
  query: Query,
  transaction?: Transaction,
): Promise<Data[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((document) => document.data() as Data);
}

/** Deletes every document that `query` matches, without their subcollections. */
export async function deleteDocuments(query: Query): Promise<void> {
  const snapshot = await query.select().get();
  const writer = firestore.bulkWriter();
  await Promise.all([...snapshot.docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
}
