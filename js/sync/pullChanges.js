import partition from 'lodash/partition';
import {readValue, writeValue} from '../storage/keyValues';
import {deleteVisibleCopies, writeVisibleCopies} from '../storage/recordStore';
import {RECORD_TABLES} from '../storage/recordTables';
import {findPendingIds, rebuildLocalCopies, writeServerCopies} from './localCopies';
import {requeueUploadedFiles} from './localFiles';
import {deleteEntries, readAppliedSequences} from './outbox';

const FEED_POSITION_KEY = 'feedPosition';
const PULL_TIMEOUT_MS = 60_000;

/** isComplete is false until the device has reached the end of the feed once, and again after a reset. */
export async function readFeedPosition(reader) {
  return (await readValue(reader, FEED_POSITION_KEY)) ?? {cursor: '', isComplete: false};
}

/** Deletes every server copy after a restore of the server, and queues what the restore may have lost. */
async function resetServerCopies(transaction) {
  await deleteVisibleCopies(transaction);
  const rows = await transaction.query('UPDATE server_copies SET record_data = NULL RETURNING record_id');
  await rebuildLocalCopies(
    transaction,
    rows.map(({recordId}) => recordId),
  );
  // Sending an entry again is safe: the server applies a mutation id once.
  await transaction.execute('UPDATE outbox SET is_applied = 0');
  transaction.markChanged('outbox');
  await requeueUploadedFiles(transaction);
}

/**
 * Stores one page of the feed with its cursor. The last page also retires the applied outbox entries, which is
 * correct only because no push runs during a pull.
 */
export async function applyFeedPage(transaction, {changes, cursor, hasMore, isReset}) {
  if (isReset) {
    await resetServerCopies(transaction);
  }
  // A newer server may send record types that this version of the app does not store.
  const knownChanges = changes.filter(({type}) => type in RECORD_TABLES);
  const pendingIds = await findPendingIds(
    transaction,
    knownChanges.map(({id}) => id),
  );
  const [pendingChanges, otherChanges] = partition(knownChanges, ({id}) => pendingIds.has(id));
  await writeVisibleCopies(transaction, otherChanges);
  await writeServerCopies(transaction, pendingChanges);
  const retiredIds = hasMore ? [] : await deleteEntries(transaction, await readAppliedSequences(transaction));
  await rebuildLocalCopies(transaction, [...pendingIds, ...retiredIds]);

  const wasComplete = !isReset && (await readFeedPosition(transaction)).isComplete;
  const isComplete = wasComplete || !hasMore;
  await writeValue(transaction, FEED_POSITION_KEY, {cursor, isComplete});
  return {isComplete};
}

/**
 * Pulls to the end of the feed.
 * @param {(progress: {isComplete: boolean, isReset: boolean, receivedCount: number, totalCount: number}) => void} options.onPage
 */
export async function pullChanges({database, api, signal, onPage}) {
  async function fetchPage(since) {
    return (await api.get('/sync', {params: {since}, timeout: PULL_TIMEOUT_MS, signal})).data;
  }

  let receivedCount = 0;
  let page = await fetchPage((await readFeedPosition(database)).cursor);
  while (page) {
    const currentPage = page;
    // The next page downloads while this one is stored. allSettled lets the transaction end before a failure is thrown.
    const [download, storage] = await Promise.allSettled([
      page.hasMore ? fetchPage(page.cursor) : null,
      database.transaction((transaction) => applyFeedPage(transaction, currentPage)),
    ]);
    if (storage.status === 'rejected') {
      throw storage.reason;
    }
    receivedCount += page.changes.length;
    onPage({...storage.value, isReset: page.isReset, receivedCount, totalCount: receivedCount + page.remainingCount});
    if (download.status === 'rejected') {
      throw download.reason;
    }
    page = download.value;
  }
}
