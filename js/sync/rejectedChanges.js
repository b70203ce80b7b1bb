import {findDependentEntries} from './findDependentEntries';
import {rebuildLocalCopies} from './localCopies';
import {deleteEntries} from './outbox';

function getOrderId({recordType, mutation}) {
  return recordType === 'order' ? mutation.recordId : (mutation.payload.orderId ?? null);
}

/** Moves an outbox entry and its dependents to rejected_changes, and reverts their local changes. */
export async function rejectEntry(transaction, sequence, code) {
  const [rejectedEntry, ...laterEntries] = await transaction.query(
    `SELECT sequence, record_type, order_number, mutation_data,
       (SELECT json_group_array(json(change_data)) FROM local_changes WHERE sequence = outbox.sequence) AS changes_data
     FROM outbox WHERE sequence >= ? ORDER BY sequence`,
    [sequence],
  );
  const entries = [rejectedEntry, ...findDependentEntries(rejectedEntry, laterEntries)];
  await transaction.insertRows(
    'rejected_changes',
    [
      'id',
      'rejection_id',
      'record_type',
      'record_id',
      'order_id',
      'order_number',
      'mutation_type',
      'code',
      'mutation_data',
    ],
    entries
      // An audit entry holds nothing that the user wrote.
      .filter(({changes}) => changes.length > 0)
      .map((entry) => [
        entry.mutation.id,
        rejectedEntry.mutation.id,
        entry.recordType,
        entry.mutation.recordId,
        getOrderId(entry),
        entry.orderNumber,
        entry.mutation.type,
        code,
        JSON.stringify(entry.mutation),
      ]),
  );
  const sequences = entries.map((entry) => entry.sequence);
  await rebuildLocalCopies(transaction, await deleteEntries(transaction, sequences));
  transaction.markChanged('rejectedChange');
}

function executeRejectionStatement(database, sql, rejectionId) {
  return database.transaction(async (transaction) => {
    await transaction.execute(`${sql} WHERE rejection_id = ?`, [rejectionId]);
    transaction.markChanged('rejectedChange');
  });
}

/** Keeps a rejection in the list without opening its sheet again. */
export function markRejectionAnnounced(database, rejectionId) {
  return executeRejectionStatement(database, 'UPDATE rejected_changes SET is_announced = 1', rejectionId);
}

export function dismissRejection(database, rejectionId) {
  return executeRejectionStatement(database, 'DELETE FROM rejected_changes', rejectionId);
}
