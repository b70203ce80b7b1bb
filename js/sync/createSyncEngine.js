import {computeBackoffMs} from '../api/backoff';
import {coalesceCalls} from './coalesceCalls';
import {pullChanges} from './pullChanges';
import {pushChanges} from './pushChanges';
import {updateSyncState} from './syncSlice';

const POLL_INTERVAL_MS = 30_000;

function getSuccess(promise) {
  return promise.then(
    () => true,
    () => false,
  );
}

/** Runs sync cycles, one at a time, between start and stop. A cycle pushes the outbox, then pulls the feed. */
export function createSyncEngine({services: {clock, random}, database, api, dispatch}) {
  let abortController = null;
  let timer = null;
  let failureCount = 0;
  let hasPushFailed = false;
  let isRetryDue = false;

  function handlePage({isComplete, isReset, receivedCount, totalCount}) {
    if (isReset) {
      // The reset has queued the applied entries again.
      requestSync();
    }
    const progress = receivedCount < totalCount ? {receivedCount, totalCount} : null;
    dispatch(updateSyncState({isFirstSync: !isComplete, progress}));
  }

  function scheduleCycle(delayMs) {
    clearTimeout(timer);
    timer = setTimeout(syncNow, delayMs);
  }

  async function runCycle() {
    if (!abortController) {
      return;
    }
    const {signal} = abortController;
    const pull = () => getSuccess(pullChanges({database, api, signal, onPage: handlePage}));

    const isBackingOff = hasPushFailed && !isRetryDue;
    isRetryDue = false;
    // Pulling before a rejection is shown lets the conflict sheet show the version that won.
    const isPushed = !isBackingOff && (await getSuccess(pushChanges({database, api, signal, beforeRejection: pull})));
    const isPulled = await pull();
    if (signal.aborted) {
      return;
    }

    const isSynced = isPushed && isPulled;
    dispatch(
      updateSyncState({
        isServerReachable: isSynced,
        progress: null,
        ...(isSynced && {lastSyncAt: clock.now().toISOString()}),
      }),
    );
    if (!isBackingOff) {
      hasPushFailed = !isPushed;
      failureCount = isSynced ? 0 : failureCount + 1;
      scheduleCycle(isSynced ? POLL_INTERVAL_MS : computeBackoffMs(failureCount, random));
    }
  }

  const requestSync = coalesceCalls(runCycle);

  function syncNow() {
    isRetryDue = true;
    return requestSync();
  }

  return {
    /** Runs a cycle. After a failed push it only pulls, until the backoff has passed. Never rejects. */
    requestSync,
    /** Runs a full cycle without waiting for a backoff. Never rejects. */
    syncNow,
    start() {
      abortController ??= new AbortController();
      failureCount = 0;
      return syncNow();
    },
    /** Aborts the current request, and resolves once the engine has stopped writing to the database. */
    stop() {
      abortController?.abort();
      abortController = null;
      clearTimeout(timer);
      return requestSync();
    },
  };
}
