import type { SourceProvider } from '@tornante/core/history/activity';
import { getUserCollectionPath } from '@tornante/core/paths';
import type { Transaction } from 'firebase-admin/firestore';

import { splitListQuery } from '../common/documents';
import { firestore } from '../common/firebaseApp';

export function getSourceKey(provider: SourceProvider, externalId: string): string {
  return `${provider}:${externalId}`;
}

/** The ID of the document in `collection` that holds each of `sourceKeys`, where there is one. */
export async function findIdsBySourceKey(
  uid: string,
  collection: 'activities' | 'tombstones',
  sourceKeys: string[],
  transaction: Transaction,
): Promise<Map<string, string>> {
  const idsBySourceKey = new Map<string, string>();
  const queries = splitListQuery(sourceKeys, (keys) =>
    firestore
      .collection(getUserCollectionPath(uid, collection))
      .where('sourceKeys', 'array-contains-any', keys)
      .select('sourceKeys'),
  );
  for (const query of queries) {
    for (const document of (await transaction.get(query)).docs) {
      for (const key of document.get('sourceKeys')) idsBySourceKey.set(key, document.id);
    }
  }
  return idsBySourceKey;
}
