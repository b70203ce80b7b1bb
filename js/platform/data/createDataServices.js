import NetInfo from '@react-native-community/netinfo';
import 'react-native-get-random-values';
import {database} from './database';
import {eventSource} from './eventSource';
import {files} from './files';
import {keyStore} from './keyStore';

// The app needs its own server only, so NetInfo's requests to a third-party host are turned off.
NetInfo.configure({reachabilityShouldRun: () => false});

const connectivity = {
  /** Calls listener with the current state and with each change. An unknown state counts as connected. */
  subscribe: (listener) => NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false)),
};

export function createDataServices({apiBaseUrl}) {
  return {
    apiBaseUrl,
    database,
    keyStore,
    files,
    connectivity,
    eventSource,
    random: {getBytes: (byteCount) => global.crypto.getRandomValues(new Uint8Array(byteCount))},
    clock: {now: () => new Date()},
  };
}
