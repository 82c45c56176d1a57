import type { User } from '@tornante/core/users/user';
import { useStore } from 'zustand';

import { getAdapters } from '../adapters/adapters';
import { watchAccount, type Account } from '../services/authService';
import { clearOfflineCache } from '../services/offlineCache';
import { watchUser } from '../services/userService';
import { accountStore, resetAccountStores } from './accountStore';
import { reportIfUnexpected, sendPendingCrashReport } from './crashReporting';
import { setDeviceConnected } from './networkStore';
import { createLiveResourceStore } from './resources/resourceStore';

export type Session =
  | { status: 'starting' | 'signedOut' | 'onboarding' }
  | { status: 'error'; error: unknown }
  | { status: 'ready'; user: User };

/** The signed-in user's profile; null until onboarding has created it. */
export const profileStore = createLiveResourceStore<User | null>({
  name: 'profile',
  retention: 'pinned',
  subscribe: (uid, _key, observer) => watchUser(uid, observer),
});

function switchAccount(account: Account | null | undefined): void {
  resetAccountStores();
  accountStore.setState({ account });
  if (account === null) clearOfflineCache().catch(reportIfUnexpected);
  if (account) {
    profileStore.activate();
    sendPendingCrashReport();
  }
}

/** Follows the network and the sign-in until the returned function is called. */
export function startSession(): () => void {
  const stopWatchingNetwork = getAdapters().networkStatus.subscribe(setDeviceConnected);
  const stopWatchingAccount = watchAccount(switchAccount);
  return () => {
    stopWatchingAccount();
    stopWatchingNetwork();
    switchAccount(undefined);
  };
}

export function useSession(): Session {
  const account = accountStore((state) => state.account);
  const profile = useStore(profileStore.entries, (entries) => entries[profileStore.getEntryId()]);
  if (account === null) return { status: 'signedOut' };
  if (!profile || profile.status === 'loading') return { status: 'starting' };
  if (profile.status === 'error') return profile;
  return profile.data ? { status: 'ready', user: profile.data } : { status: 'onboarding' };
}

/** The profile, live. Only screens behind onboarding may call it. `authSubject` is the uid. */
export function useUser(): User {
  const session = useSession();
  if (session.status !== 'ready')
    throw new Error(`useUser needs status ready, got ${session.status}`);
  return session.user;
}

/** `useUser` for code outside React. */
export function getUser(): User {
  const user = profileStore.getData();
  if (!user) throw new Error('getUser was called without a profile');
  return user;
}
