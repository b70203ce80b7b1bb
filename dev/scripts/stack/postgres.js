const {Client} = require('pg');
const {replaceDatabaseName} = require('./settings');

/** Runs one statement in the `postgres` database of the server at databaseUrl. */
async function runMaintenanceQuery(databaseUrl, statement) {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 5000,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

module.exports = {runMaintenanceQuery};
