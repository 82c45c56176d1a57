import type { Query, QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { firestore } from './firebaseApp';

export const PAGE_SIZE = 500;
/** Firestore's limit on the values of an `in` or `array-contains-any` filter. */
const MAX_FILTER_VALUE_COUNT = 30;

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

/** One query per chunk of `values` that a list filter can hold. */
export function splitListQuery(values: string[], buildQuery: (chunk: string[]) => Query): Query[] {
  const queries: Query[] = [];
  for (let index = 0; index < values.length; index += MAX_FILTER_VALUE_COUNT) {
    queries.push(buildQuery(values.slice(index, index + MAX_FILTER_VALUE_COUNT)));
  }
  return queries;
}

/**
 * The results of a query that can match more documents than fit in memory. A `select` must include
 * the fields of its range filters, which the cursor needs.
 */
export async function* readPages(query: Query): AsyncGenerator<QueryDocumentSnapshot[]> {
  let pageQuery = query.limit(PAGE_SIZE);
  for (;;) {
    const { docs } = await pageQuery.get();
    yield docs;
    if (docs.length < PAGE_SIZE) return;
    pageQuery = pageQuery.startAfter(docs[docs.length - 1]);
  }
}

/** Runs `processDocument` on every result, a page at a time, then fails if any of the calls did. */
export async function processDocuments(
  query: Query,
  concurrency: number,
  processDocument: (document: QueryDocumentSnapshot) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  for await (const page of readPages(query)) {
    await pMap(page, (document) => processDocument(document).catch((error) => errors.push(error)), {
      concurrency,
    });
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} documents failed, first with ${errors[0]}`);
  }
}

/** Deletes every document that an equality `query` matches, without their subcollections. */
export async function deleteDocuments(query: Query): Promise<void> {
  for await (const page of readPages(query.select())) {
    const writer = firestore.bulkWriter();
    await Promise.all([...page.map(({ ref }) => writer.delete(ref)), writer.close()]);
  }
}
