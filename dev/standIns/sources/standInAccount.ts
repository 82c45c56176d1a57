import type { ActivityPlan } from '../../region/trainingPlan';

export type ActivityVariant =
  /** Totals without samples. */
  | 'manual'
  /** Source A only: the power stream is the source's own estimate. */
  | 'estimatedPower'
  | 'otherSport'
  /** Source B only: a workout without a summary. */
  | 'planned'
  /** The download succeeds with content that cannot be decoded. */
  | 'corrupt'
  /** The download always returns status 500. */
  | 'failing';

export interface StandInActivity extends ActivityPlan {
  id: number;
  isPrivate?: boolean;
  variant?: ActivityVariant;
}

export interface AccountFaults {
  /** API requests past this `apiRequestCount` get 429. Per account, so tests stay independent. */
  apiRequestLimit?: number;
  /** Every API and token request gets 503. */
  isDown?: boolean;
  /** Downloads past this `downloadCount` get no response until the fault is cleared. */
  holdAfterDownloadCount?: number;
}

export interface AccountCounters {
  apiRequestCount: number;
  downloadCount: number;
  /** File downloads that carried an Authorization header. */
  authorizedDownloadCount: number;
  refreshCount: number;
  /** Revocations that the app requested. */
  revocationCount: number;
}

/** An athlete at a source stand-in. */
export interface StandInAccount {
  id: number;
  /** The consent page offers the accounts that have a label. */
  label: string | null;
  activities: StandInActivity[];
  faults: AccountFaults;
  counters: AccountCounters;
}

export interface TokenPair {
  accountId: number;
  accessToken: string;
  refreshToken: string;
  expiresAtMs: number;
  scope: string;
  /** The refresh token that this pair was issued for. */
  parentRefreshToken: string | null;
}

export interface StandInState {
  accounts: StandInAccount[];
  tokenPairs: TokenPair[];
}

export function addAccount(
  state: StandInState,
  activities: StandInActivity[],
  label: string | null = null,
): StandInAccount {
  const counters = {
    apiRequestCount: 0,
    downloadCount: 0,
    authorizedDownloadCount: 0,
    refreshCount: 0,
    revocationCount: 0,
  };
  const account = { id: state.accounts.length + 1, label, activities, faults: {}, counters };
  state.accounts.push(account);
  return account;
}

export function getAccount(state: StandInState, accountId: unknown): StandInAccount {
  const account = state.accounts.find(({ id }) => id === Number(accountId));
  if (!account) throw new RangeError(`accountId ${accountId} does not exist`);
  return account;
}

export function removeTokenPairs(
  state: StandInState,
  isRemoved: (pair: TokenPair) => boolean,
): void {
  state.tokenPairs = state.tokenPairs.filter((pair) => !isRemoved(pair));
}

export function sortNewestFirst(activities: StandInActivity[]): StandInActivity[] {
  return [...activities].sort((a, b) => b.startAt.localeCompare(a.startAt));
}
