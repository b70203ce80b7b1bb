import {IN_JSON_ARRAY} from '../storage/statements';
import {applyLocalChanges} from './localCopies';
import {queueStagedFiles} from './localFiles';

const MAX_BATCH_BYTE_COUNT = 1_900_000;

/** Appends the entries of a MutationBatch and applies their local changes. */
export async function enqueueEntries(transaction, entries) {
  const [{nextSequence}] = await transaction.query(
    'SELECT coalesce(max(sequence), 0) + 1 AS next_sequence FROM outbox',
  );
  await transaction.insertRows(
    'outbox',
    ['sequence', 'record_type', 'record_id', 'order_number', 'mutation_data'],
    entries.map(({recordType, orderNumber = null, mutation}, index) => [
      nextSequence + index,
      recordType,
      mutation.recordId,
      orderNumber,
      JSON.stringify(mutation),
    ]),
  );
  await transaction.insertRows(
    'local_changes',
    ['sequence', 'record_id', 'change_data'],
    entries.flatMap(({changes}, index) =>
      changes.map((change) => [nextSequence + index, change.id, JSON.stringify(change)]),
    ),
  );
  const changes = entries.flatMap((entry) => entry.changes);
  await applyLocalChanges(transaction, changes);
  await queueStagedFiles(transaction, changes);
  transaction.markChanged('outbox');
}

/**
 * Returns the oldest unsent entries that fit in one request, and at least one if any is unsent.
 * @returns {Promise<{sequence: number, id: string, json: string}[]>} json is the serialized mutation.
 */
export async function readUnsentEntries(database, maxCount) {
  const entries = await database.query(
    `SELECT sequence, mutation_data ->> 'id' AS id, mutation_data AS json, octet_length(mutation_data) AS byte_count
     FROM outbox WHERE is_applied = 0 ORDER BY sequence LIMIT ?`,
    [maxCount],
  );
  let totalByteCount = 0;
  return entries.filter(({byteCount}, index) => {
    totalByteCount += byteCount;
    return index === 0 || totalByteCount <= MAX_BATCH_BYTE_COUNT;
  });
}

export async function markEntriesApplied(transaction, sequences) {
  await transaction.execute(`UPDATE outbox SET is_applied = 1 WHERE sequence ${IN_JSON_ARRAY}`, [
    JSON.stringify(sequences),
  ]);
  transaction.markChanged('outbox');
}

export async function readAppliedSequences(reader) {
  const rows = await reader.query('SELECT sequence FROM outbox WHERE is_applied = 1');
  return rows.map(({sequence}) => sequence);
}

/** Deletes entries and returns the ids of the records that they changed. The caller must rebuild those records. */
export async function deleteEntries(transaction, sequences) {
  if (sequences.length === 0) {
    return [];
  }
  const params = [JSON.stringify(sequences)];
  const rows = await transaction.query(
    `DELETE FROM local_changes WHERE sequence ${IN_JSON_ARRAY} RETURNING record_id`,
    params,
  );
  await transaction.execute(`DELETE FROM outbox WHERE sequence ${IN_JSON_ARRAY}`, params);
  transaction.markChanged('outbox');
  return rows.map(({recordId}) => recordId);
}
