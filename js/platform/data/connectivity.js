import NetInfo from '@react-native-community/netinfo';

// The app needs its own server only, so NetInfo's requests to a third-party host are turned off.
NetInfo.configure({reachabilityShouldRun: () => false});

export const connectivity = {
  /** Calls listener with the current state and with each change. An unknown state counts as connected. */
  subscribe: (listener) => NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false)),
};
