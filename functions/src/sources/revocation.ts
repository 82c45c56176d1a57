import { readDocument } from '../common/documents';
import { readUser } from '../common/users';
import { enqueueTask } from '../common/tasks';
import { createSourceClient } from './clients/createSourceClient';
import { isSourceError } from './clients/SourceError';
import { getLinkReferences, type LinkKey, type StoredTokens } from './sourceDocuments';

export interface RevocationTask extends LinkKey {
  tokens: StoredTokens;
}

/** A task, so that an outage at the source delays neither unlinking nor an erase. */
export function enqueueRevocation(key: LinkKey, tokens: StoredTokens): Promise<void> {
  return enqueueTask('revokeSourceAccess', { ...key, tokens } satisfies RevocationTask);
}

/** A revocation can cover all of an athlete's tokens, so it must not follow a new link. */
async function isAthleteLinkedAgain({ tokens, ...key }: RevocationTask): Promise<boolean> {
  const currentTokens = await readDocument<StoredTokens>(getLinkReferences(key).tokens.path);
  const isSameAthlete = currentTokens?.externalAthleteId === tokens.externalAthleteId;
  // During an erase the tokens outlast the profile for a moment.
  return isSameAthlete && (await readUser(key.uid)) !== null;
}

export async function revokeAccess(task: RevocationTask): Promise<void> {
  if (await isAthleteLinkedAgain(task)) return;
  try {
    await createSourceClient(task.provider).revokeTokens(task.tokens);
  } catch (error) {
    const isAlreadyRevoked = isSourceError(error, 'grantRejected');
    if (!isAlreadyRevoked) throw error;
  }
}
