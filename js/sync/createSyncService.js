import {createEventStream} from '../api/createEventStream';
import {coalesceCalls} from './coalesceCalls';
import {createFileCache} from './createFileCache';
import {createSyncEngine} from './createSyncEngine';
import {createUploadQueue} from './createUploadQueue';
import {updateSyncState} from './syncSlice';

const FILE_OWNER_TYPES = ['scan', 'attachment', 'rejectedChange'];

/** Connects the sync engine, the event stream and the file queues, and runs them while enabled and connected. */
export function createSyncService({services, database, api, tokenStore, dispatch}) {
  const engine = createSyncEngine({services, database, api, dispatch});
  const eventStream = createEventStream({services, tokenStore, database});
  const fileCache = createFileCache({services, database, api});
  const uploadQueue = createUploadQueue({services, database, api, dispatch, onUploaded: engine.requestSync});
  // A file that cannot be removed now stays listed, and the next run removes it.
  const removeOrphanedFiles = coalesceCalls(() => fileCache.removeOrphanedFiles().catch(() => {}));
  let unsubscribeConnectivity = null;
  let isConnected = false;

  eventStream.subscribe('feed', engine.requestSync);
  // A request through the API client refreshes the token, or ends the session.
  eventStream.subscribe('denied', engine.requestSync);
  database.subscribe((changedTypes) => {
    const hasFileOwnerChanged = FILE_OWNER_TYPES.some((type) => changedTypes.has(type));
    if (hasFileOwnerChanged || changedTypes.has('outbox')) {
      uploadQueue.requestUploads();
    }
    if (hasFileOwnerChanged) {
      removeOrphanedFiles();
    }
  });

  function startTransfers() {
    eventStream.start();
    engine.start();
    uploadQueue.start();
  }

  function stopTransfers() {
    eventStream.stop();
    return Promise.all([engine.stop(), uploadQueue.stop()]);
  }

  function handleConnectivity(nextIsConnected) {
    dispatch(updateSyncState({isConnected: nextIsConnected, isServerReachable: true, progress: null}));
    if (nextIsConnected === isConnected) {
      return;
    }
    isConnected = nextIsConnected;
    if (isConnected) {
      startTransfers();
    } else {
      stopTransfers();
    }
  }

  return {
    engine,
    eventStream,
    fileCache,
    uploadQueue,

    enable() {
      unsubscribeConnectivity ??= services.connectivity.subscribe(handleConnectivity);
      removeOrphanedFiles();
    },

    /** Resolves once nothing writes to the database or to the files any more. */
    async disable() {
      unsubscribeConnectivity?.();
      unsubscribeConnectivity = null;
      isConnected = false;
      await Promise.all([stopTransfers(), fileCache.cancelDownloads(), removeOrphanedFiles()]);
    },

    /** Reconnects at once. The system closes the app's connections while it is suspended. */
    resume() {
      if (isConnected) {
        startTransfers();
      }
    },
  };
}
