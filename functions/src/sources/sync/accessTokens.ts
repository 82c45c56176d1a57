import { isPast } from 'date-fns/isPast';
import { subMinutes } from 'date-fns/subMinutes';

import type { AccessTokenRunner, SourceClient } from '../clients/sourceClient';
import { isSourceError } from '../clients/SourceError';
import { enqueueRevocation } from '../revocation';
import { acquireLease, saveChanges, type SyncSession } from './syncSession';

const EXPIRY_MARGIN_MIN = 5;

/**
 * A refresh invalidates the old refresh token, so refreshes must not overlap. The lease excludes
 * other tasks, and within this task concurrent requests share one refresh.
 */
export function createAccessTokenRunner(
  session: SyncSession,
  client: SourceClient,
): AccessTokenRunner {
  const refreshByStaleToken = new Map<string, Promise<void>>();

  async function refreshAndSaveTokens(): Promise<void> {
    await acquireLease(session);
    const tokens = await client.refreshTokens(session.tokens.refreshToken);
    try {
      await saveChanges(session, { tokens });
    } catch (error) {
      // An unlink or an erase during the refresh has revoked only the old tokens.
      await enqueueRevocation({ ...session.key, tokens: { ...session.tokens, ...tokens } });
      throw error;
    }
  }

  function replaceAccessToken(staleToken: string): Promise<void> {
    const refresh = refreshByStaleToken.get(staleToken) ?? refreshAndSaveTokens();
    refreshByStaleToken.set(staleToken, refresh);
    return refresh;
  }

  return async (request) => {
    if (isPast(subMinutes(session.tokens.expiresAt, EXPIRY_MARGIN_MIN))) {
      await replaceAccessToken(session.tokens.accessToken);
    }
    const { accessToken } = session.tokens;
    try {
      return await request(accessToken);
    } catch (error) {
      if (!isSourceError(error, 'unauthorized')) throw error;
      await replaceAccessToken(accessToken);
      return request(session.tokens.accessToken);
    }
  };
}
