import {combineSlices, configureStore, createAction} from '@reduxjs/toolkit';
import {FLUSH, PAUSE, PERSIST, PURGE, REGISTER, REHYDRATE, persistReducer, persistStore} from 'redux-persist';
import {sessionSlice} from './account/session/sessionSlice';
import {createPersistStorage} from './storage/keyValues';
import {preferencesSlice} from './storage/preferencesSlice';
import {draftsSlice} from './sync/draftsSlice';
import {syncSlice} from './sync/syncSlice';

const PERSIST_THROTTLE_MS = 100;

/** Returns every slice to its initial state. */
export const resetState = createAction('resetState');

const combinedReducer = combineSlices(sessionSlice, syncSlice, draftsSlice, preferencesSlice);

function reduceRoot(state, action) {
  return combinedReducer(resetState.match(action) ? undefined : state, action);
}

/** Resolves once the drafts and preferences have been read from the database. */
export async function createStore(database) {
  const persistConfig = {
    key: 'state',
    storage: createPersistStorage(database),
    whitelist: [draftsSlice.name, preferencesSlice.name],
    throttle: PERSIST_THROTTLE_MS,
    // The default timeout would rehydrate an empty state over a slow read, and lose the drafts.
    timeout: 0,
  };
  const store = configureStore({
    reducer: persistReducer(persistConfig, reduceRoot),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        immutableCheck: false,
        serializableCheck: {ignoredActions: [FLUSH, PAUSE, PERSIST, PURGE, REGISTER, REHYDRATE], ignoreState: true},
      }),
  });
  let persistor;
  await new Promise((resolve) => {
    persistor = persistStore(store, null, resolve);
  });
  return {store, persistor};
}
