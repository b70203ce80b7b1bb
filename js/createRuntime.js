import EventEmitter from 'eventemitter3';
import {createSessionController} from './account/session/createSessionController';
import {selectSession} from './account/session/sessionSlice';
import {createApiClient} from './api/createApiClient';
import {openTokenStore} from './api/tokenStore';
import {createStore, resetState} from './createStore';
import {createQueryClient} from './storage/createQueryClient';
import {openDatabase} from './storage/openDatabase';
import {createSyncService} from './sync/createSyncService';
import {createWriter} from './sync/createWriter';
import {readFeedPosition} from './sync/pullChanges';
import {updateSyncState} from './sync/syncSlice';

function selectAuthor(state) {
  const {member, clinic} = selectSession(state);
  return {memberId: member.id, displayName: member.displayName, clinicId: clinic.id, clinicKind: clinic.kind};
}

/** Opens the device's data and wires the parts of the app that have no UI. Nothing syncs until `start`. */
export async function createRuntime(services) {
  const database = await openDatabase(services);
  const tokenStore = await openTokenStore(services.keyStore);
  const {store, persistor} = await createStore(database);
  const queryClient = createQueryClient(database);
  const api = createApiClient({
    baseUrl: services.apiBaseUrl,
    tokenStore,
    onAccessDenied: (code) => session.handleAccessDenied(code),
  });
  const sync = createSyncService({services, database, api, tokenStore, dispatch: store.dispatch});
  const writer = createWriter({
    services,
    database,
    getAuthor: () => selectAuthor(store.getState()),
    onWritten: sync.engine.requestSync,
  });

  async function eraseData() {
    store.dispatch(resetState());
    await persistor.flush();
    await database.erase();
    await services.files.removeAllFiles();
    queryClient.clear();
  }

  const session = createSessionController({
    store,
    database,
    api,
    tokenStore,
    files: services.files,
    stopSync: sync.disable,
    eraseData,
  });

  await session.restoreSession();
  await sync.fileCache.removeAbandonedFiles();
  // Exports and shared copies hold patient data outside the encrypted database.
  await services.files.removeTemporaryFiles();
  store.dispatch(updateSyncState({isFirstSync: !(await readFeedPosition(database)).isComplete}));

  /** Syncs whenever the session has an active membership. Returns the function that stops it. */
  function start() {
    let wasActive = false;
    function followSession() {
      const {isActive} = selectSession(store.getState());
      const hasBecomeActive = isActive && !wasActive;
      wasActive = isActive;
      if (hasBecomeActive) {
        sync.enable();
      }
    }
    const unsubscribe = store.subscribe(followSession);
    followSession();
    return () => {
      unsubscribe();
      return sync.disable();
    };
  }

  return {
    ...writer,
    database,
    store,
    queryClient,
    api,
    session,
    syncEngine: sync.engine,
    eventStream: sync.eventStream,
    fileCache: sync.fileCache,
    uploadQueue: sync.uploadQueue,
    reloadEvents: new EventEmitter(),
    start,
    resume: sync.resume,
    flushState: () => persistor.flush(),
  };
}
