import {runTransaction} from './runTransaction';

const FILE_KEY = 'database';
// The file is in memory already, so a journal file would only copy pages. The cache has the phone's size.
const PRAGMAS = 'PRAGMA journal_mode = MEMORY; PRAGMA cache_size = -16384';

function createConnection(sqlite, saveFile) {
  // sql.js frees every prepared statement on export, so the cache is cleared with it.
  const statementsBySql = new Map();

  async function execute(sql, params = []) {
    if (!statementsBySql.has(sql)) {
      statementsBySql.set(sql, sqlite.prepare(sql));
    }
    const statement = statementsBySql.get(sql);
    try {
      statement.bind(params);
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      return rows;
    } finally {
      statement.reset();
    }
  }

  async function transaction(work) {
    await runTransaction(execute, work);
    if (saveFile) {
      statementsBySql.clear();
      await saveFile(sqlite.export());
    }
  }

  return {execute, transaction, close: async () => {}};
}

/**
 * Returns a database driver on sql.js. It does not encrypt.
 * @param {() => Promise<import('sql.js').SqlJsStatic>} loadSqlJs
 * @param {object} [storage] Receives the database file after each commit. Without it, the data lasts as long as the driver.
 */
export function createSqlJsDriver(loadSqlJs, storage) {
  let sqlite = null;

  return {
    async open() {
      const {Database} = await loadSqlJs();
      sqlite ??= new Database(await storage?.get(FILE_KEY));
      sqlite.run(PRAGMAS);
      return createConnection(sqlite, storage && ((bytes) => storage.set(FILE_KEY, bytes)));
    },

    async deleteFile() {
      sqlite?.close();
      sqlite = null;
      await storage?.delete(FILE_KEY);
    },
  };
}
