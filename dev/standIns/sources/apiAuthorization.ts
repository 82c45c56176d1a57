import type { Request, RequestHandler, Response } from 'express';

import {
  getAccount,
  removeTokenPairs,
  type StandInAccount,
  type StandInState,
} from './standInAccount';

const DEFAULT_REQUEST_LIMIT = 100_000;

type ApiHandler = (request: Request, response: Response, account: StandInAccount) => unknown;
type RateLimitHeaderBuilder = (
  requestCount: number,
  requestLimit: number,
) => Record<string, string>;

/** Returns a wrapper that checks the bearer token and the account's faults before a handler runs. */
export function createApiGuard(
  state: StandInState,
  buildRateLimitHeaders: RateLimitHeaderBuilder,
): (handleRequest: ApiHandler) => RequestHandler {
  return (handleRequest) => (request, response) => {
    const pair = state.tokenPairs.find(
      ({ accessToken }) => request.get('Authorization') === `Bearer ${accessToken}`,
    );
    if (!pair || pair.expiresAtMs <= Date.now()) {
      return response.status(401).json({ message: 'Authorization Error' });
    }
    const account = getAccount(state, pair.accountId);
    const { isDown, apiRequestLimit = DEFAULT_REQUEST_LIMIT } = account.faults;
    if (isDown) return response.sendStatus(503);

    const requestCount = ++account.counters.apiRequestCount;
    response.set(buildRateLimitHeaders(requestCount, apiRequestLimit));
    if (requestCount > apiRequestLimit) {
      return response.status(429).json({ message: 'Rate Limit Exceeded' });
    }
    removeTokenPairs(state, ({ refreshToken }) => refreshToken === pair.parentRefreshToken);
    return handleRequest(request, response, account);
  };
}

/** Ends all of the account's tokens, as a request from the app to revoke its access does. */
export function recordRevocation(state: StandInState, account: StandInAccount): void {
  account.counters.revocationCount += 1;
  removeTokenPairs(state, ({ accountId }) => accountId === account.id);
}
