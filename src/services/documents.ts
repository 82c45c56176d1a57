import { AppError } from '@tornante/core/api/AppError';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  runTransaction,
  type DocumentData,
  type DocumentReference,
  type Query,
  type QueryConstraint,
  type Transaction,
} from 'firebase/firestore';
import pTimeout from 'p-timeout';

import { getConnection } from './firebaseConnection';
import { rethrowAsAppError } from './firebaseErrors';

// The SDK's plain reads resolve empty while offline and its plain writes queue. These functions
// use the server-only variants, so that being offline is an error.

export const REQUEST_TIMEOUT_MS = 15_000;

function awaitResponse<Result>(request: Promise<Result>, path: string): Promise<Result> {
  return pTimeout(request, {
    milliseconds: REQUEST_TIMEOUT_MS,
    message: new AppError('timeout', `No response for ${path} within ${REQUEST_TIMEOUT_MS} ms`),
  }).catch(rethrowAsAppError);
}

export function buildReference(path: string): DocumentReference {
  return doc(getConnection().firestore, path);
}

export function buildQuery(collectionPath: string, constraints: QueryConstraint[]): Query {
  return query(collection(getConnection().firestore, collectionPath), ...constraints);
}

/** The document at `path`, or null if it does not exist. */
export async function fetchDocument<Data>(path: string): Promise<Data | null> {
  const snapshot = await awaitResponse(getDocFromServer(buildReference(path)), path);
  return (snapshot.data() as Data | undefined) ?? null;
}

export async function fetchDocuments<Data>(
  collectionPath: string,
  constraints: QueryConstraint[] = [],
): Promise<Data[]> {
  const snapshot = await awaitResponse(
    getDocsFromServer(buildQuery(collectionPath, constraints)),
    collectionPath,
  );
  return snapshot.docs.map((document) => document.data() as Data);
}

function commitWrite(
  path: string,
  write: (transaction: Transaction, reference: DocumentReference) => void,
): Promise<void> {
  const commit = runTransaction(
    getConnection().firestore,
    async (transaction) => write(transaction, buildReference(path)),
    // A retry could commit after the user has been told that the write failed.
    { maxAttempts: 1 },
  );
  return awaitResponse(commit, path);
}

export function createDocument(path: string, data: DocumentData): Promise<void> {
  return commitWrite(path, (transaction, reference) => transaction.set(reference, data));
}

export function updateDocument(path: string, fields: DocumentData): Promise<void> {
  return commitWrite(path, (transaction, reference) => transaction.update(reference, fields));
}

export function deleteDocument(path: string): Promise<void> {
  return commitWrite(path, (transaction, reference) => transaction.delete(reference));
}
