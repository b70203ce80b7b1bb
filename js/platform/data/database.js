import {ANDROID_DATABASE_PATH, IOS_LIBRARY_PATH, isSQLCipher, open} from '@op-engineering/op-sqlite';
import {Platform} from 'react-native';
import {CONNECTION_PRAGMAS} from './connectionPragmas';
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
    for (const pragma of CONNECTION_PRAGMAS) {
      await connection.execute(pragma);
    }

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
