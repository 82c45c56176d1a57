import { randomUUID } from 'node:crypto';

import { Router, type Request, type Response } from 'express';

import { renderConsentPage, renderReturnMessagePage } from './consentPage';
import { getAccount, removeTokenPairs, type StandInState, type TokenPair } from './standInAccount';

export const CLIENT_ID = 'tornante-local';
export const CLIENT_SECRET = 'local-client-secret';

export interface SourceServerOptions {
  state: StandInState;
  displayName: string;
  callbackUrl: string;
  /** The stand-in's own address. */
  origin: string;
}

/** What differs between the two stand-ins' OAuth servers. */
export interface OAuthBehavior {
  tokenLifetimeSec: number;
  /** What remains if the user unticks access to activities. */
  scopeWithoutActivities: string;
  reportsScopeInCallback: boolean;
  /** Otherwise the old pair lasts until the new one is first used. */
  revokesOldPairOnRefresh: boolean;
  buildErrorBody(resource: 'Application' | 'AuthorizationCode' | 'RefreshToken'): object;
  buildExchangeFields(pair: TokenPair): object;
}

type Grant = Pick<TokenPair, 'accountId' | 'scope' | 'parentRefreshToken'>;

export function createOAuthRouter(options: SourceServerOptions, behavior: OAuthBehavior): Router {
  const { state, displayName, callbackUrl } = options;
  const grantsByCode = new Map<string, Grant>();

  function decideConsent({ query, body }: Request): string {
    const parameters = new URLSearchParams({ state: String(query.state) });
    if (body.decision !== 'allow') return `${callbackUrl}?${parameters}&error=access_denied`;
    const code = randomUUID();
    const scope = body.grantsActivities ? String(query.scope) : behavior.scopeWithoutActivities;
    const accountId = getAccount(state, body.accountId).id;
    grantsByCode.set(code, { accountId, scope, parentRefreshToken: null });
    parameters.set('code', code);
    if (behavior.reportsScopeInCallback) parameters.set('scope', scope);
    return `${callbackUrl}?${parameters}`;
  }

  function sendTokens(response: Response, grant: Grant): void {
    const pair: TokenPair = {
      ...grant,
      accessToken: randomUUID(),
      refreshToken: randomUUID(),
      expiresAtMs: Date.now() + behavior.tokenLifetimeSec * 1000,
    };
    state.tokenPairs.push(pair);
    response.json({
      token_type: 'Bearer',
      access_token: pair.accessToken,
      refresh_token: pair.refreshToken,
      expires_in: behavior.tokenLifetimeSec,
      ...(grant.parentRefreshToken === null && behavior.buildExchangeFields(pair)),
    });
  }

  function exchangeCode(response: Response, code: string): unknown {
    const grant = grantsByCode.get(code);
    if (!grant) return response.status(400).json(behavior.buildErrorBody('AuthorizationCode'));
    grantsByCode.delete(code);
    return sendTokens(response, grant);
  }

  function refreshTokens(response: Response, refreshToken: string): unknown {
    const oldPair = state.tokenPairs.find((pair) => pair.refreshToken === refreshToken);
    if (!oldPair) return response.status(400).json(behavior.buildErrorBody('RefreshToken'));
    const account = getAccount(state, oldPair.accountId);
    if (account.faults.isDown) return response.sendStatus(503);
    account.counters.refreshCount += 1;
    if (behavior.revokesOldPairOnRefresh) removeTokenPairs(state, (pair) => pair === oldPair);
    return sendTokens(response, { ...oldPair, parentRefreshToken: refreshToken });
  }

  return Router()
    .use('/authorize', ({ query }, response, next) => {
      if (query.client_id === CLIENT_ID && query.redirect_uri === callbackUrl) next();
      else response.status(400).json(behavior.buildErrorBody('Application'));
    })
    .get('/authorize', (_request, response) => {
      response.send(renderConsentPage(displayName, state.accounts));
    })
    .post('/authorize', async (request, response) => {
      const redirectUrl = decideConsent(request);
      if (request.query.response_mode !== 'web_message') return response.redirect(redirectUrl);
      // A browser cannot follow the callback's redirect to the app's scheme, so read it here.
      const { headers } = await fetch(redirectUrl, { redirect: 'manual' });
      response.send(renderReturnMessagePage(String(headers.get('location'))));
    })
    .post('/token', ({ body }, response) => {
      if (body.client_id !== CLIENT_ID || body.client_secret !== CLIENT_SECRET) {
        response.status(401).json(behavior.buildErrorBody('Application'));
      } else if (body.grant_type === 'refresh_token') refreshTokens(response, body.refresh_token);
      else exchangeCode(response, body.code);
    });
}
