import NetInfo from '@react-native-community/netinfo';

export interface NetworkStatus {
  /** Reports the current state and every change. Returns the function that unsubscribes. */
  subscribe(onChange: (isConnected: boolean) => void): () => void;
}

export const deviceNetworkStatus: NetworkStatus = {
  subscribe(onChange) {
    // Firestore shows whether the backend is reachable, so NetInfo need not poll an outside host.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
  },
};
