import { getGroupCollectionPath, getGroupDocumentPath } from '@tornante/core/paths';
import type { ActivityPasses } from '@tornante/core/territories/tileHolders';
import type { Transaction } from 'firebase-admin/firestore';

import { readDocuments } from '../common/documents';
import { firestore } from '../common/firebaseApp';

export interface StoredActivityPasses extends ActivityPasses {
  activityId: string;
}

/** `groups/{id}/territoryPasses/{uid}`. It exists only while the user is a member. */
export interface MemberPasses {
  uid: string;
  displayName: string;
  /** Newest first. */
  activities: StoredActivityPasses[];
}

export function getMemberPassesPath(groupId: string, uid: string): string {
  return getGroupDocumentPath(groupId, 'territoryPasses', uid);
}

export function readGroupPasses(
  groupId: string,
  transaction: Transaction,
): Promise<MemberPasses[]> {
  const query = firestore.collection(getGroupCollectionPath(groupId, 'territoryPasses'));
  return readDocuments<MemberPasses>(query, transaction);
}
