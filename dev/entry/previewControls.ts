import { getAdapters } from '../../src/adapters/adapters';
import { unavailableBilling } from '../../src/adapters/billing';
import { navigationRef } from '../../src/navigation/navigationRef';
import { signInWithEmail, signOutAccount } from '../../src/services/authService';
import { clearOfflineCache } from '../../src/services/offlineCache';
import { resetAccountStores } from '../../src/stores/accountStore';
import { setDeviceConnected } from '../../src/stores/networkStore';
import { profileStore } from '../../src/stores/sessionStore';
import { createFakeBilling, type FakeBillingOptions } from '../adapters/fakeBilling';
import type { LocalAddresses } from '../backend/localAddresses';

/** Lets the screenshot script put the browser preview into a state directly. */
export interface PreviewControls {
  signIn(email: string, password: string): Promise<void>;
  signOut(): Promise<void>;
  /** Empties the stores and the offline cache, except for the profile. */
  forgetData(): Promise<void>;
  isNavigationReady(): boolean;
  navigate(name: string, params?: object): void;
  setDeviceConnected(isConnected: boolean): void;
  setBilling(options: FakeBillingOptions | 'unavailable'): void;
}

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}

export function createPreviewControls(addresses: LocalAddresses): PreviewControls {
  return {
    signIn: signInWithEmail,
    signOut: signOutAccount,
    async forgetData() {
      const profile = profileStore.getData();
      await clearOfflineCache();
      resetAccountStores();
      profileStore.setData(undefined, profile ?? null);
      profileStore.activate();
    },
    isNavigationReady: () =>
      navigationRef.isReady() && Boolean(navigationRef.getRootState()?.routeNames.includes('Main')),
    navigate: (name, params) =>
      navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } }),
    setDeviceConnected,
    setBilling(options) {
      getAdapters().billing =
        options === 'unavailable' ? unavailableBilling : createFakeBilling(addresses, options);
    },
  };
}
