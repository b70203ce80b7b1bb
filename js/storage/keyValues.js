/** Returns the JSON value stored under key, or null. `reader` is the database or a transaction. */
export async function readValue(reader, key) {
  const [row] = await reader.query('SELECT value AS value_data FROM key_values WHERE key = ?', [key]);
  return row?.value ?? null;
}

export function writeValue(transaction, key, value) {
  return transaction.insertRows('key_values', ['key', 'value'], [[key, JSON.stringify(value)]]);
}

/** Returns a redux-persist storage engine on the encrypted database. */
export function createPersistStorage(database) {
  return {
    getItem: (key) => readValue(database, key),
    setItem: (key, value) => database.transaction((transaction) => writeValue(transaction, key, value)),
    removeItem: (key) => database.transaction((transaction) => writeValue(transaction, key, null)),
  };
}
