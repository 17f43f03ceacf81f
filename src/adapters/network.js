import NetInfo from '@react-native-community/netinfo';

// NetInfo's reachability probe calls a third-party host. A failed sync already shows that the server is unreachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(isOnline)` with the current state and on each change. Returns the unsubscribe function. */
  subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
