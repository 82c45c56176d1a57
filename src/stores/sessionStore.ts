import type { User } from '@tornante/core/users/user';
import { useStore } from 'zustand';

import { getAdapters } from '../adapters/adapters';
import { watchAccount, type Account } from '../services/authService';
import { reconnectFirestore } from '../services/firebaseConnection';
import { clearOfflineCache } from '../services/offlineCache';
import { watchUser } from '../services/userService';
import { accountStore, createAccountScopedStore, resetAccountStores } from './accountStore';
import { reportIfUnexpected, sendPendingCrashReport } from './crashReporting';
import { needsReconnect, networkStore, setDeviceConnected } from './networkStore';
import { createLiveResourceStore } from './resources/resourceStore';

export type Session =
  | { status: 'starting' | 'signedOut' | 'onboarding' }
  | { status: 'error'; error: unknown }
  | { status: 'ready'; user: User; isNew: boolean };

/** The signed-in user's profile; null until onboarding has created it. */
export const profileStore = createLiveResourceStore<User | null>({
  name: 'profile',
  retention: 'pinned',
  subscribe: (uid, _key, observer) => watchUser(uid, observer),
});

/**
 * `creating` lasts until onboarding's last step is closed, after the profile exists. `deleting`
 * lasts until the sign-out, after the profile is gone.
 */
type ProfileTransition = 'none' | 'creating' | 'deleting';

const transitionStore = createAccountScopedStore<{ transition: ProfileTransition }>(() => ({
  transition: 'none',
}));

export function setProfileTransition(transition: ProfileTransition): void {
  transitionStore.setState({ transition });
}

function switchAccount(account: Account | null | undefined): void {
  resetAccountStores();
  accountStore.setState({ account });
  if (account === null) {
    clearOfflineCache().catch(reportIfUnexpected);
    getAdapters().temporaryFiles.deleteAll().catch(reportIfUnexpected);
  }
  if (account) {
    profileStore.activate();
    sendPendingCrashReport();
  }
}

/** Follows the network and the sign-in until the returned function is called. */
export function startSession(): () => void {
  const stopWatchingNetwork = getAdapters().networkStatus.subscribe(setDeviceConnected);
  const stopReconnecting = networkStore.subscribe((state, previousState) => {
    if (needsReconnect(state, previousState)) reconnectFirestore().catch(reportIfUnexpected);
  });
  const stopWatchingAccount = watchAccount(switchAccount);
  return () => {
    stopWatchingAccount();
    stopReconnecting();
    stopWatchingNetwork();
    switchAccount(undefined);
  };
}

export function useSession(): Session {
  const account = accountStore((state) => state.account);
  const profile = useStore(profileStore.entries, (entries) => entries[profileStore.getEntryId()]);
  const transition = transitionStore((state) => state.transition);
  if (account === null) return { status: 'signedOut' };
  if (!profile || profile.status === 'loading') return { status: 'starting' };
  if (profile.status === 'error') return profile;
  if (profile.data)
    return { status: 'ready', user: profile.data, isNew: transition === 'creating' };
  return { status: transition === 'deleting' ? 'starting' : 'onboarding' };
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

/** Drops every copy of server data, in case one of them caused the crash, and reads it again. */
export function resetAfterCrash(): void {
  if (networkStore.getState().isDeviceConnected) clearOfflineCache().catch(reportIfUnexpected);
  switchAccount(accountStore.getState().account);
}
