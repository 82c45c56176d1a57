import { v5 as createUuidV5 } from 'uuid';

/** The stores keep tokens with every purchase: changing this value would orphan them all. */
const ACCOUNT_TOKEN_NAMESPACE = '6f1c2a4e-93b7-4d58-8a0e-5c7d3b9e21f4';

/** The stores require a UUID. Deriving it from the uid lets it outlast "Delete my data". */
export function getAccountToken(uid: string): string {
  return createUuidV5(uid, ACCOUNT_TOKEN_NAMESPACE);
}
