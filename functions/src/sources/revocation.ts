// Revocation is a task, so that an outage at the source delays neither unlinking nor an erase.
import type { Transaction } from 'firebase-admin/firestore';

import { readDocument } from '../common/documents';
import { recordTask, type TaskRecord } from '../common/taskOutbox';
import { enqueueTask } from '../common/tasks';
import { createSourceClient } from './clients/createSourceClient';
import { isSourceError } from './clients/SourceError';
import { getLinkReferences, type LinkKey, type StoredTokens } from './sourceDocuments';

const REVOCATION_FUNCTION_NAME = 'revokeSourceAccess';

export interface RevocationTask extends LinkKey {
  tokens: StoredTokens;
}

/** For the transaction that deletes or replaces the stored tokens. */
export function recordRevocation(transaction: Transaction, task: RevocationTask): TaskRecord {
  return recordTask(transaction, REVOCATION_FUNCTION_NAME, task);
}

/** For tokens that were never stored. */
export function enqueueRevocation(task: RevocationTask): Promise<void> {
  return enqueueTask(REVOCATION_FUNCTION_NAME, task);
}

export async function revokeAccess({ tokens, ...key }: RevocationTask): Promise<void> {
  const currentTokens = await readDocument<StoredTokens>(getLinkReferences(key).tokens.path);
  // A revocation can cover all of an athlete's tokens, so it must not follow a new link.
  if (currentTokens?.externalAthleteId === tokens.externalAthleteId) return;
  try {
    await createSourceClient(key.provider).revokeTokens(tokens);
  } catch (error) {
    const isAlreadyRevoked = isSourceError(error, 'grantRejected');
    if (!isAlreadyRevoked) throw error;
  }
}
