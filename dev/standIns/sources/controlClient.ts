import type { SourceProvider } from '@tornante/core/history/activity';
import {
  BEGIN_SOURCE_LINK,
  authorizationResponseSchema,
  COMPLETE_SOURCE_LINK,
  type AuthorizationResponse,
} from '@tornante/core/sources/sourceCallables';

import type { LocalAddresses } from '../../backend/localAddresses';
import type { LocalUser } from '../../backend/localUser';
import type { AccountCounters, AccountFaults, StandInActivity } from './standInAccount';

export const SOURCE_DISPLAY_NAMES: Record<SourceProvider, string> = {
  activitySourceA: 'Ridelog',
  activitySourceB: 'Headunit Cloud',
};

/** What the athlete answers on the consent page. */
export type ConsentDecision = 'allow' | 'allowWithoutActivities' | 'deny';

/** A handle on an athlete's account at a running stand-in. */
export interface SourceAccount {
  provider: SourceProvider;
  setActivities(activities: StandInActivity[]): Promise<void>;
  /** Replaces all earlier faults. */
  setFaults(faults: AccountFaults): Promise<void>;
  /** Withdraws the app's access, as the athlete can in the source's own settings. */
  revokeAccess(): Promise<void>;
  expireAccessTokens(): Promise<void>;
  readCounters(): Promise<AccountCounters>;
  /** Submits the consent page and follows the redirects up to the app's link, which it returns. */
  submitConsent(authorizationUrl: string, decision?: ConsentDecision): Promise<string>;
}

export function getSourceOrigin({ host, ports }: LocalAddresses, provider: SourceProvider): string {
  return `http://${host}:${ports[provider]}`;
}

async function readRedirect(url: string, init?: RequestInit): Promise<string> {
  const response = await fetch(url, { ...init, redirect: 'manual' });
  const location = response.headers.get('location');
  if (!location) throw new Error(`${url} returned status ${response.status} without a redirect`);
  return location;
}

export async function createSourceAccount(
  addresses: LocalAddresses,
  provider: SourceProvider,
  activities: StandInActivity[],
): Promise<SourceAccount> {
  async function sendControlRequest<Result>(
    method: string,
    path: string,
    body?: object,
  ): Promise<Result> {
    const url = `${getSourceOrigin(addresses, provider)}/control/accounts${path}`;
    const headers = { 'Content-Type': 'application/json' };
    const response = await fetch(url, { method, headers, body: JSON.stringify(body) });
    if (!response.ok) throw new Error(`${method} ${url} returned status ${response.status}`);
    return response.json();
  }

  const id = await sendControlRequest<number>('POST', '', { activities });
  return {
    provider,
    setActivities: (newActivities) =>
      sendControlRequest('PATCH', `/${id}`, { activities: newActivities }),
    setFaults: (faults) => sendControlRequest('PATCH', `/${id}`, { faults }),
    revokeAccess: () => sendControlRequest('DELETE', `/${id}/tokens`),
    expireAccessTokens: () => sendControlRequest('POST', `/${id}/token-expiry`),
    readCounters: () => sendControlRequest('GET', `/${id}/counters`),
    async submitConsent(authorizationUrl, decision = 'allow') {
      const callbackUrl = await readRedirect(authorizationUrl, {
        method: 'POST',
        headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
        body: new URLSearchParams({
          accountId: String(id),
          decision: decision === 'deny' ? 'deny' : 'allow',
          grantsActivities: decision === 'allow' ? 'on' : '',
        }).toString(),
      });
      return readRedirect(callbackUrl);
    },
  };
}

/** Runs the OAuth flow up to the request that would complete the link. */
export async function authorizeSourceAccount(
  user: LocalUser,
  account: SourceAccount,
  decision?: ConsentDecision,
): Promise<AuthorizationResponse> {
  const { authorizationUrl } = await user.call(BEGIN_SOURCE_LINK, { provider: account.provider });
  const returnUrl = new URL(await account.submitConsent(authorizationUrl, decision));
  return authorizationResponseSchema.parse(Object.fromEntries(returnUrl.searchParams));
}

/** Links `account` as the app does, which starts a sync. */
export async function linkSourceAccount(user: LocalUser, account: SourceAccount): Promise<void> {
  await user.call(COMPLETE_SOURCE_LINK, await authorizeSourceAccount(user, account));
}
