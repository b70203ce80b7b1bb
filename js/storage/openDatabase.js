import EventEmitter from 'eventemitter3';
import pLimit from 'p-limit';
import {addListener} from '../utilities/addListener';
import {migrateSchema} from './migrateSchema';
import {RECORD_TABLES} from './recordTables';
import {insertRows, mapRow} from './statements';

const ENCRYPTION_KEY_NAME = 'databaseKey';
const ENCRYPTION_KEY_BYTE_COUNT = 32;

async function openConnection({database: driver, keyStore, random}) {
  let encryptionKey = await keyStore.getItem(ENCRYPTION_KEY_NAME);
  if (encryptionKey === null) {
    // A file that outlived its key cannot be decrypted.
    await driver.deleteFile();
    const bytes = random.getBytes(ENCRYPTION_KEY_BYTE_COUNT);
    encryptionKey = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
    await keyStore.setItem(ENCRYPTION_KEY_NAME, encryptionKey);
  }
  const connection = await driver.open(encryptionKey);
  await migrateSchema(connection);
  return connection;
}

function createTransaction(execute, changedTypes) {
  return {
    execute,
    query: async (sql, params) => (await execute(sql, params)).map(mapRow),
    insertRows: (table, columns, rows) => insertRows(execute, table, columns, rows),
    markChanged: (type) => changedTypes.add(type),
  };
}

/** Opens and migrates the device database. Operations run one at a time, so a query never reads uncommitted rows. */
export async function openDatabase(services) {
  let connection = await openConnection(services);
  const runExclusively = pLimit(1);
  const events = new EventEmitter();

  async function query(sql, params) {
    return (await runExclusively(() => connection.execute(sql, params))).map(mapRow);
  }

  return {
    query,

    async getRecord(type, id) {
      const [record] = await query(`SELECT data, is_pending FROM ${RECORD_TABLES[type].table} WHERE id = ?`, [id]);
      return record ?? null;
    },

    /** Runs work in one transaction. Calling the database itself from work deadlocks: use the argument. */
    async transaction(work) {
      const changedTypes = new Set();
      let result;
      await runExclusively(() =>
        connection.transaction(async (execute) => {
          result = await work(createTransaction(execute, changedTypes));
        }),
      );
      if (changedTypes.size > 0) {
        events.emit('change', changedTypes);
      }
      return result;
    },

    /** Calls listener with the Set of changed types after each commit. Returns the unsubscribe function. */
    subscribe: (listener) => addListener(events, 'change', listener),

    /** Destroys the key and the file, and opens an empty database under a new key. */
    erase: () =>
      runExclusively(async () => {
        await services.keyStore.removeItem(ENCRYPTION_KEY_NAME);
        await connection.close();
        connection = await openConnection(services);
      }),
  };
}
