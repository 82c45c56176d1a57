import { AppError, hasErrorCode } from '@tornante/core/api/AppError';

import type { Observer, Unsubscribe } from '../../services/listeners';
import { reportIfUnexpected } from '../crashReporting';
import { networkStore, setDisconnected } from '../networkStore';

const RECONNECT_DELAY_MS = 5000;
const SERVER_FAULT_RETRY_DELAY_MS = 30_000;

export interface ResourceConnection {
  /** Subscribes again. Resolves at the first value or error. */
  restart(): Promise<void>;
  close(): void;
}

/** Null if the failure is final: a refusal, or a fault that the screen shows as its error state. */
function getRetryDelayMs(error: unknown, hasData: boolean): number | null {
  if (hasErrorCode(error, 'offline', 'timeout')) return RECONNECT_DELAY_MS;
  const isServerFault =
    !(error instanceof AppError) || hasErrorCode(error, 'serviceUnavailable', 'internal');
  return isServerFault && hasData ? SERVER_FAULT_RETRY_DELAY_MS : null;
}

/**
 * Keeps one subscription alive: it pauses while the device is offline, retries while the server
 * does not answer or fails behind data that is still shown, and tells the network store about both.
 */
export function openResourceConnection<Data>(
  id: string,
  subscribe: (observer: Observer<Data>) => Unsubscribe,
  observer: Observer<Data>,
  hasData: () => boolean,
): ResourceConnection {
  let unsubscribe: Unsubscribe | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const pendingRestarts: (() => void)[] = [];

  function resolveRestarts(): void {
    for (const resolve of pendingRestarts.splice(0)) resolve();
  }

  function stopSubscription(): void {
    clearTimeout(retryTimer);
    unsubscribe?.();
    unsubscribe = undefined;
  }

  function handleData(data: Data): void {
    clearTimeout(retryTimer);
    setDisconnected(id, false);
    observer.onData(data);
    resolveRestarts();
  }

  function handleError(error: unknown): void {
    clearTimeout(retryTimer);
    const retryDelayMs = getRetryDelayMs(error, hasData());
    if (retryDelayMs !== null) retryTimer = setTimeout(startSubscription, retryDelayMs);
    setDisconnected(id, retryDelayMs !== null);
    reportIfUnexpected(error);
    observer.onError(error);
    resolveRestarts();
  }

  function startSubscription(): void {
    stopSubscription();
    if (networkStore.getState().isDeviceConnected) {
      unsubscribe = subscribe({ onData: handleData, onError: handleError });
    } else {
      observer.onError(new AppError('offline', 'The device is offline'));
      resolveRestarts();
    }
  }

  const stopWatchingNetwork = networkStore.subscribe((state, previousState) => {
    if (state.isDeviceConnected !== previousState.isDeviceConnected) startSubscription();
  });
  startSubscription();

  return {
    restart: () =>
      new Promise((resolve) => {
        pendingRestarts.push(resolve);
        startSubscription();
      }),
    close() {
      stopWatchingNetwork();
      stopSubscription();
      setDisconnected(id, false);
      resolveRestarts();
    },
  };
}
