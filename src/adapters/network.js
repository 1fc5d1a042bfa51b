import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a third-party host. The app contacts only its own server, which may be
// on a network without internet access.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /**
   * Calls `listener(isConnected)` with the current state and then on each network change, so a
   * value can repeat. An unknown state counts as connected. Returns the unsubscriber.
   */
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
