import EventEmitter from 'eventemitter3';
import {addListener} from '../../../js/utilities/addListener';
import {createFakeFiles} from './createFakeFiles';
import {fetchEventSource} from './fetchEventSource';

function createFakeConnectivity() {
  const events = new EventEmitter();
  let isOnline = true;

  return {
    subscribe(listener) {
      listener(isOnline);
      return addListener(events, 'change', listener);
    },
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      events.emit('change', isOnline);
    },
  };
}

/** @param {object} options.storage A Map-like object, whose methods may be async, for the keys and the files. */
export function createFakeDataServices({apiBaseUrl, database, storage}) {
  return {
    apiBaseUrl,
    database,
    keyStore: {
      getItem: async (name) => (await storage.get(`key:${name}`)) ?? null,
      setItem: async (name, value) => storage.set(`key:${name}`, value),
      removeItem: async (name) => storage.delete(`key:${name}`),
    },
    files: createFakeFiles(storage),
    connectivity: createFakeConnectivity(),
    eventSource: fetchEventSource,
    random: {getBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount))},
    clock: {now: () => new Date()},
  };
}
