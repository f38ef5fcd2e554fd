import { addEventListener, configure } from '@react-native-community/netinfo';

export interface Connectivity {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

// By default NetInfo polls a Google address on iOS, for a field that the app does not read.
configure({ reachabilityShouldRun: () => false });

export const deviceConnectivity: Connectivity = {
  subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
};
