import {ANDROID_DATABASE_PATH, IOS_LIBRARY_PATH, isSQLCipher, open} from '@op-engineering/op-sqlite';
import {Platform} from 'react-native';
import {createProtectedDirectory, removePath} from './directories';

// A directory of its own, so that one flag excludes the database and its journal files from backups.
const DIRECTORY = `${Platform.OS === 'ios' ? IOS_LIBRARY_PATH : ANDROID_DATABASE_PATH}/trimline-database`;

/** The SQLCipher driver. */
export const database = {
  async open(encryptionKey) {
    // Without SQLCipher, op-sqlite ignores encryptionKey and writes plaintext.
    if (!isSQLCipher()) {
      throw new Error('op-sqlite was built without SQLCipher: set "op-sqlite": {"sqlcipher": true} in package.json');
    }
    await createProtectedDirectory(DIRECTORY);
    const connection = open({name: 'trimline.db', location: DIRECTORY, encryptionKey});
    await connection.execute('PRAGMA journal_mode = WAL');
    await connection.execute('PRAGMA synchronous = FULL');
    // 16 MB holds the search indexes of 50,000 orders, which SQLCipher would otherwise decrypt for each search.
    await connection.execute('PRAGMA cache_size = -16384');

    return {
      execute: async (sql, params) => (await connection.execute(sql, params)).rows,
      transaction: (work) =>
        connection.transaction((transaction) =>
          work(async (sql, params) => (await transaction.execute(sql, params)).rows),
        ),
      close: () => connection.closeAsync(),
    };
  },

  deleteFile: () => removePath(DIRECTORY),
};
