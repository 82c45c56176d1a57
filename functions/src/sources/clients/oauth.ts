import { addSeconds } from 'date-fns/addSeconds';
import { z } from 'zod';

import type { SourceConfig } from '../sourceConfig';
import {
  assertSuccess,
  sendRequest,
  type RetryTimeReader,
  type SourceResponse,
} from './httpRequests';
import { parseResponse, readJson } from './responseParsing';
import type { SourceTokens } from './sourceClient';
import { SourceError } from './SourceError';

/** What differs between the sources' OAuth 2.0 servers. */
export interface OAuthDialect {
  scope: string;
  /** Matches the error body for a refused code or refresh token, but not for a wrong secret. */
  rejectedGrantSchema: z.ZodType;
  readRetryTime: RetryTimeReader;
}

export interface OAuthClient {
  buildAuthorizationUrl(state: string): string;
  /** `response` holds the fields that a source adds to the standard ones. */
  requestTokens(code: string): Promise<{ tokens: SourceTokens; response: SourceResponse }>;
  refreshTokens(refreshToken: string): Promise<SourceTokens>;
}

const tokenResponseSchema = z.object({
  access_token: z.string().min(1),
  refresh_token: z.string().min(1),
  expires_in: z.number(),
});

function parseTokens(response: SourceResponse): SourceTokens {
  const fields = parseResponse(tokenResponseSchema, response);
  return {
    accessToken: fields.access_token,
    refreshToken: fields.refresh_token,
    expiresAt: addSeconds(new Date(), fields.expires_in).toISOString(),
  };
}

export function createOAuthClient(config: SourceConfig, dialect: OAuthDialect): OAuthClient {
  async function sendGrant(grant: Record<string, string>): Promise<SourceResponse> {
    const credentials = { client_id: config.clientId, client_secret: config.clientSecret };
    const response = await sendRequest(`${config.oauthUrl}/token`, {
      method: 'POST',
      body: new URLSearchParams({ ...credentials, ...grant }),
    });
    const isRefusal = response.status === 400 || response.status === 401;
    if (isRefusal && dialect.rejectedGrantSchema.safeParse(readJson(response)).success) {
      throw new SourceError('grantRejected', `The source refused the ${grant.grant_type} grant`);
    }
    if (isRefusal) {
      throw new SourceError('unavailable', `The source refused client_id ${config.clientId}`);
    }
    assertSuccess(response, dialect.readRetryTime);
    return response;
  }

  return {
    buildAuthorizationUrl(state) {
      const query = new URLSearchParams({
        client_id: config.clientId,
        redirect_uri: config.callbackUrl,
        response_type: 'code',
        scope: dialect.scope,
        state,
      });
      return `${config.oauthUrl}/authorize?${query}`;
    },
    async requestTokens(code) {
      const grant = { grant_type: 'authorization_code', code, redirect_uri: config.callbackUrl };
      const response = await sendGrant(grant);
      return { tokens: parseTokens(response), response };
    },
    async refreshTokens(refreshToken) {
      return parseTokens(
        await sendGrant({ grant_type: 'refresh_token', refresh_token: refreshToken }),
      );
    },
  };
}
