import type { User } from '@tornante/core/users/user';
import { create, useStore } from 'zustand';

import { getAdapters } from '../adapters/adapters';
import { signOutAccount, watchAccount, type Account } from '../services/authService';
import { reconnectFirestore } from '../services/firebaseConnection';
import { clearOfflineCache } from '../services/offlineCache';
import { watchUser } from '../services/userService';
import { accountStore, createAccountScopedStore, resetAccountStores } from './accountStore';
import { reportIfUnexpected, sendPendingCrashReport } from './crashReporting';
import { needsReconnect, networkStore, setDeviceConnected } from './networkStore';
import { createLiveResourceStore, type ResourceStore } from './resources/resourceStore';

export type Session =
  | { status: 'starting' | 'signedOut' | 'onboarding' }
  | { status: 'error'; error: unknown }
  | { status: 'ready'; user: User; isNew: boolean };

/** The signed-in user's profile; null until onboarding has created it. */
export const profileStore: ResourceStore<User | null> = createLiveResourceStore({
  name: 'profile',
  retention: 'pinned',
  subscribe: (uid, _key, observer) =>
    watchUser(uid, {
      onData(user) {
        const openUser = profileStore.getData();
        // The deletion was requested on another device, or its response never arrived.
        const isDeleted = openUser && openUser.id !== user?.id && !onboardingStore.getState().isNew;
        if (isDeleted) closeDeletedProfile(openUser.id).catch(reportIfUnexpected);
        else observer.onData(user);
      },
      onError: observer.onError,
    }),
});

/** `isNew` lasts from the creation of the profile until onboarding's last step is closed. */
const onboardingStore = createAccountScopedStore(() => ({ isNew: false }));

/** Tells Sign-in why the last session ended. */
export const signOutReasonStore = create(() => ({ isProfileDeleted: false }));

export function setIsProfileNew(isNew: boolean): void {
  onboardingStore.setState({ isNew });
}

/** Signs out, which clears the offline cache, if `userId` is still the open profile's `User.id`. */
export async function closeDeletedProfile(userId: string): Promise<void> {
  if (profileStore.getData()?.id !== userId) return;
  signOutReasonStore.setState({ isProfileDeleted: true });
  await signOutAccount();
}

function switchAccount(account: Account | null | undefined): void {
  resetAccountStores();
  accountStore.setState({ account });
  if (account === null) {
    clearOfflineCache().catch(reportIfUnexpected);
    getAdapters().temporaryFiles.deleteAll().catch(reportIfUnexpected);
  }
  if (account) {
    signOutReasonStore.setState({ isProfileDeleted: false });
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
  const isNew = onboardingStore((state) => state.isNew);
  if (account === null) return { status: 'signedOut' };
  if (!profile || profile.status === 'loading') return { status: 'starting' };
  if (profile.status === 'error') return profile;
  return profile.data ? { status: 'ready', user: profile.data, isNew } : { status: 'onboarding' };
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
