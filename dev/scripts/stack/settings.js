const os = require('os');
const path = require('path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
const METRO_PORT = 8081;

/** Returns the development settings from the environment, with local defaults. */
function readSettings(environment = process.env) {
  return {
    apiPort: Number(environment.API_PORT ?? 8080),
    previewPort: Number(environment.PREVIEW_PORT ?? 8090),
    databaseUrl:
      environment.DATABASE_URL ?? `postgres://${os.userInfo().username}@127.0.0.1:5432/trimline_dev?sslmode=disable`,
    redisUrl: environment.REDIS_URL ?? 'redis://127.0.0.1:6379/0',
  };
}

/** Returns a PostgreSQL or Redis URL that names another database on the same server. */
function replaceDatabaseName(serverUrl, databaseName) {
  const url = new URL(serverUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

module.exports = {METRO_PORT, ROOT_DIRECTORY, readSettings, replaceDatabaseName};
