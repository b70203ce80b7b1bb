import {createStore, del, get, keys, set} from 'idb-keyval';
import once from 'lodash/once';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import {createFakeDataServices} from './createFakeDataServices';
import {createSqlJsDriver} from './createSqlJsDriver';

const loadSqlJs = once(() => initSqlJs({locateFile: () => wasmUrl}));

/** Returns the data services of the preview. Each deviceName has an IndexedDB database of its own. */
export function createBrowserDataServices({deviceName}) {
  const store = createStore(`trimline-${deviceName}`, 'device');
  const storage = {
    get: (key) => get(key, store),
    set: (key, value) => set(key, value, store),
    delete: (key) => del(key, store),
    keys: () => keys(store),
  };
  const services = createFakeDataServices({
    apiBaseUrl: '/api',
    database: createSqlJsDriver(loadSqlJs, storage),
    storage,
  });

  const followBrowserConnectivity = () => services.connectivity.setOnline(navigator.onLine);
  window.addEventListener('online', followBrowserConnectivity);
  window.addEventListener('offline', followBrowserConnectivity);
  followBrowserConnectivity();
  return services;
}
