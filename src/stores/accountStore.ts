import { create, type StateCreator, type StoreApi, type UseBoundStore } from 'zustand';

import type { Account } from '../services/authService';

interface AccountState {
  /** Undefined until the stored sign-in has been read. */
  account: Account | null | undefined;
}

export const accountStore = create<AccountState>(() => ({ account: undefined }));

const resetCallbacks: (() => void)[] = [];

/** The signed-in user's uid. Only code behind the sign-in screen may call it. */
export function getUid(): string {
  const { account } = accountStore.getState();
  if (!account) throw new Error('getUid was called without a signed-in account');
  return account.uid;
}

/** `reset` runs whenever the account changes, so that nothing of one account reaches the next. */
export function onAccountReset(reset: () => void): void {
  resetCallbacks.push(reset);
}

export function resetAccountStores(): void {
  for (const reset of resetCallbacks) reset();
}

/** A zustand store that returns to its initial state whenever the account changes. */
export function createAccountScopedStore<State>(
  initializer: StateCreator<State>,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>(initializer);
  onAccountReset(() => store.setState(store.getInitialState(), true));
  return store;
}
