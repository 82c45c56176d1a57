import { AppError } from '@tornante/core/api/AppError';
import { create } from 'zustand';

interface NetworkState {
  isDeviceConnected: boolean;
  /** The open reads and listeners that the server has stopped answering. */
  disconnectedIds: string[];
}

export const networkStore = create<NetworkState>(() => ({
  isDeviceConnected: true,
  disconnectedIds: [],
}));

function selectIsOffline({ isDeviceConnected, disconnectedIds }: NetworkState): boolean {
  return !isDeviceConnected || disconnectedIds.length > 0;
}

/** True when the device has just regained its network, or the server has just stopped answering. */
export function needsReconnect(state: NetworkState, previousState: NetworkState): boolean {
  if (!state.isDeviceConnected) return false;
  return (
    !previousState.isDeviceConnected || (selectIsOffline(state) && !selectIsOffline(previousState))
  );
}

export function useIsOffline(): boolean {
  return networkStore(selectIsOffline);
}

export function setDeviceConnected(isDeviceConnected: boolean): void {
  networkStore.setState({ isDeviceConnected });
}

export function setDisconnected(id: string, isDisconnected: boolean): void {
  const { disconnectedIds } = networkStore.getState();
  if (disconnectedIds.includes(id) === isDisconnected) return;
  networkStore.setState({
    disconnectedIds: isDisconnected
      ? [...disconnectedIds, id]
      : disconnectedIds.filter((other) => other !== id),
  });
}

/** Writes are refused while offline, never queued. */
export function requireOnline(): void {
  if (selectIsOffline(networkStore.getState())) throw new AppError('offline', 'The app is offline');
}
