import {useEffect, useEffectEvent} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import {useSqlQuery} from '../storage/queryHooks';
import {useRuntime} from '../storage/RuntimeContext';
import {addListener} from '../utilities/addListener';
import {UNSENT_COUNT} from './unsentCount';

function selectSyncStatus({sync: {isConnected, isServerReachable, isFirstSync, progress, lastSyncAt}}) {
  return {isConnected, isOnline: isConnected && isServerReachable, isFirstSync, progress, lastSyncAt};
}

export function useSyncStatus() {
  const status = useSelector(selectSyncStatus, shallowEqual);
  const {data: counts} = useSqlQuery({
    types: ['outbox', 'localFile', 'rejectedChange'],
    sql: `SELECT ${UNSENT_COUNT} AS pending_count,
      (SELECT count(DISTINCT rejection_id) FROM rejected_changes) AS rejected_count`,
  });
  return {...status, pendingCount: 0, rejectedCount: 0, ...counts?.[0]};
}

/** Returns a function that runs one sync cycle and never rejects. */
export function useSyncNow() {
  return useRuntime().syncEngine.syncNow;
}

/** Calls listener with {recordId, record} for each record that the user reloads after a rejection. */
export function useReloadEvent(listener) {
  const {reloadEvents} = useRuntime();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => addListener(reloadEvents, 'reload', (event) => handleEvent(event)), [reloadEvents]);
}
