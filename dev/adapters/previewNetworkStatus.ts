import type { NetworkStatus } from '../../src/adapters/networkStatus';

export const previewNetworkStatus: NetworkStatus = {
  subscribe(onChange) {
    const listeners = new AbortController();
    window.addEventListener('online', () => onChange(true), listeners);
    window.addEventListener('offline', () => onChange(false), listeners);
    // The emulators are on this machine, so they answer even when `navigator.onLine` is false.
    onChange(true);
    return () => listeners.abort();
  },
};
