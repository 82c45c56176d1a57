import { getGroupCollectionPath, type GroupCollection } from '@tornante/core/paths';
import type { TerritoryBlock } from '@tornante/core/territories/territory';
import type { Transaction } from 'firebase-admin/firestore';

import { processDocuments } from '../common/documents';
import { firestore } from '../common/firebaseApp';
import { ENQUEUE_CONCURRENCY, enqueueTask } from '../common/tasks';
import { readGroup } from '../social/access';
import { readGroupPasses } from './memberPasses';

const BLOCK_COLLECTIONS: GroupCollection[] = ['territoryTiles', 'territorySummaries'];

/** A commit may hold 10 MiB, and its encoding is larger than JSON. */
const MAX_COMMIT_JSON_LENGTH = 3_000_000;

export interface RebuildTask {
  groupId: string;
}

async function readStoredVersions(
  groupId: string,
  transaction: Transaction,
): Promise<Map<string, string>> {
  const snapshots = await Promise.all(
    BLOCK_COLLECTIONS.map((collection) =>
      transaction.get(
        firestore.collection(getGroupCollectionPath(groupId, collection)).select('version'),
      ),
    ),
  );
  return new Map(
    snapshots.flatMap(({ docs }) => docs).map((block) => [block.ref.path, block.get('version')]),
  );
}

/** Returns false if the changes did not all fit in this commit. */
function writeChanges(
  transaction: Transaction,
  documents: Map<string, TerritoryBlock>,
  storedVersions: Map<string, string>,
): boolean {
  let jsonLength = 0;
  for (const [path, block] of documents) {
    if (storedVersions.get(path) === block.version) continue;
    if (jsonLength > MAX_COMMIT_JSON_LENGTH) return false;
    jsonLength += JSON.stringify(block).length;
    transaction.set(firestore.doc(path), block);
  }
  for (const path of storedVersions.keys()) {
    if (!documents.has(path)) transaction.delete(firestore.doc(path));
  }
  return true;
}

/** Derives the group's tiles from its members' passes, and writes the blocks that differ. */
export async function rebuildTerritory(groupId: string, now: Date): Promise<void> {
  const { buildTerritoryDocuments } = await import('./territoryDocuments');
  let isComplete = false;
  while (!isComplete) {
    isComplete = await firestore.runTransaction(async (transaction) => {
      const members = await readGroupPasses(groupId, transaction);
      const storedVersions = await readStoredVersions(groupId, transaction);
      // A deleted group's passes stay readable until its subcollections have been deleted.
      const isGroupDeleted = !(await readGroup(groupId, transaction));
      const documents = buildTerritoryDocuments(groupId, isGroupDeleted ? [] : members, now);
      return writeChanges(transaction, documents, storedVersions);
    });
  }
}

export function enqueueRebuild(groupId: string): Promise<void> {
  return enqueueTask('rebuildGroupTerritory', { groupId } satisfies RebuildTask);
}

/** Queues each group in which a pass has expired or begun since its last rebuild. */
export function enqueueDueRebuilds(now: Date): Promise<void> {
  const query = firestore
    .collectionGroup('territorySummaries' satisfies GroupCollection)
    .where('nextChangeAt', '<=', now.toISOString())
    .select('groupId', 'nextChangeAt');
  return processDocuments(query, ENQUEUE_CONCURRENCY, (overview) =>
    enqueueRebuild(overview.get('groupId')),
  );
}
