import type { ConsentDecision, SourceAccount } from '../../dev/standIns/sources/controlClient';
import type { SourceAuthorization } from '../../src/adapters/sourceAuthorization';

/** Answers the stand-in's consent page as `account`. Without one, the user closes the page. */
export function createFakeSourceAuthorization(
  account?: SourceAccount,
  decision?: ConsentDecision,
): SourceAuthorization {
  return {
    authorize: async (authorizationUrl) =>
      account?.submitConsent(authorizationUrl, decision) ?? null,
  };
}
