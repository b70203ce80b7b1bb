import 'react-native-get-random-values';
import {connectivity} from './connectivity';
import {database} from './database';
import {eventSource} from './eventSource';
import {files} from './files';
import {keyStore} from './keyStore';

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
