import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import {RECORD_TABLES} from './recordTables';
import {IN_JSON_ARRAY} from './statements';

function createRow({id, record, isPending}, getters) {
  const row = [id, isPending ? 1 : 0, JSON.stringify(record)];
  getters.forEach((getValue) => row.push(getValue(record) ?? null));
  return row;
}

/**
 * Replaces the copies that screens show.
 * @param {{type: string, id: string, record: object | null, isPending?: boolean}[]} copies A null record deletes the row.
 */
export async function writeVisibleCopies(transaction, copies) {
  for (const [type, typeCopies] of Object.entries(groupBy(copies, 'type'))) {
    const {table, columns} = RECORD_TABLES[type];
    const getters = Object.values(columns);
    const [upserts, deletions] = partition(typeCopies, 'record');
    await transaction.insertRows(
      table,
      ['id', 'is_pending', 'data', ...Object.keys(columns)],
      upserts.map((copy) => createRow(copy, getters)),
    );
    if (deletions.length > 0) {
      await transaction.execute(`DELETE FROM ${table} WHERE id ${IN_JSON_ARRAY}`, [
        JSON.stringify(deletions.map(({id}) => id)),
      ]);
    }
    transaction.markChanged(type);
  }
}

/**
 * @param {{type: string, id: string}[]} keys
 * @returns {Promise<Map<string, object>>} The visible copies by id. A missing record has no entry.
 */
export async function readVisibleCopies(transaction, keys) {
  const recordsById = new Map();
  for (const [type, typeKeys] of Object.entries(groupBy(keys, 'type'))) {
    const records = await transaction.query(`SELECT data FROM ${RECORD_TABLES[type].table} WHERE id ${IN_JSON_ARRAY}`, [
      JSON.stringify(typeKeys.map(({id}) => id)),
    ]);
    records.forEach((record) => recordsById.set(record.id, record));
  }
  return recordsById;
}

export async function deleteVisibleCopies(transaction) {
  for (const [type, {table}] of Object.entries(RECORD_TABLES)) {
    await transaction.execute(`DELETE FROM ${table}`);
    transaction.markChanged(type);
  }
}
