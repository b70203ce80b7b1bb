import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';
import {readVisibleCopies, writeVisibleCopies} from '../storage/recordStore';
import {IN_JSON_ARRAY} from '../storage/statements';

/** The local copy of a record is its server copy with the outbox's changes replayed on it, in order. */

const SERVER_COPY_COLUMNS = ['record_id', 'record_type', 'record_data'];

function applyChange(record, {create, patch, isDeletion}) {
  if (isDeletion) {
    return null;
  }
  // A record exists before its creation is replayed once the server has applied the creation.
  return create ? (record ?? create) : record && {...record, ...patch};
}

/** Returns the Set of those ids that have local changes. */
export async function findPendingIds(transaction, ids) {
  const rows = await transaction.query(`SELECT record_id FROM server_copies WHERE record_id ${IN_JSON_ARRAY}`, [
    JSON.stringify(ids),
  ]);
  return new Set(rows.map(({recordId}) => recordId));
}

/** @param {{type: string, id: string, record: object | null}[]} copies */
export function writeServerCopies(transaction, copies) {
  const rows = copies.map(({type, id, record}) => [id, type, record && JSON.stringify(record)]);
  return transaction.insertRows('server_copies', SERVER_COPY_COLUMNS, rows);
}

/** Applies new local changes to the visible copies, after setting aside the server copy of each record. */
export async function applyLocalChanges(transaction, changes) {
  const keys = uniqBy(changes, 'id');
  const recordsById = await readVisibleCopies(transaction, keys);
  const copies = keys.map(({type, id}) => ({type, id, record: recordsById.get(id) ?? null}));
  const pendingIds = await findPendingIds(
    transaction,
    keys.map(({id}) => id),
  );
  await writeServerCopies(
    transaction,
    copies.filter(({id}) => !pendingIds.has(id)),
  );
  const changesById = groupBy(changes, 'id');
  await writeVisibleCopies(
    transaction,
    copies.map(({type, id, record}) => ({
      type,
      id,
      record: changesById[id].reduce(applyChange, record),
      isPending: true,
    })),
  );
}

/** Recomputes the visible copies of records whose server copy or local changes have changed. */
export async function rebuildLocalCopies(transaction, recordIds) {
  if (recordIds.length === 0) {
    return;
  }
  const params = [JSON.stringify(recordIds)];
  const serverCopies = await transaction.query(`SELECT * FROM server_copies WHERE record_id ${IN_JSON_ARRAY}`, params);
  const changes = await transaction.query(
    `SELECT change_data AS data FROM local_changes WHERE record_id ${IN_JSON_ARRAY} ORDER BY sequence, rowid`,
    params,
  );
  const changesById = groupBy(changes, 'id');
  const copies = serverCopies.map(({recordType: type, recordId: id, record}) => ({
    type,
    id,
    record: (changesById[id] ?? []).reduce(applyChange, record),
    isPending: id in changesById,
  }));
  await writeVisibleCopies(transaction, copies);
  await transaction.execute(`DELETE FROM server_copies WHERE record_id ${IN_JSON_ARRAY}`, [
    JSON.stringify(copies.filter(({isPending}) => !isPending).map(({id}) => id)),
  ]);
}
