import {randomUUID} from 'crypto';
import fs from 'fs';
import os from 'os';
import path from 'path';
import {findFreePorts} from '../scripts/stack/ports';
import {runMaintenanceQuery} from '../scripts/stack/postgres';
import {checkServerPrerequisites} from '../scripts/stack/prerequisites';
import {startServer} from '../scripts/stack/services';
import {readSettings, replaceDatabaseName} from '../scripts/stack/settings';

/** Covers compiling the server with an empty build cache. */
export const GO_SERVER_START_TIMEOUT_MS = 600_000;
/** Keeps this server's jobs away from a development server that uses the same Redis. */
const REDIS_DATABASE_INDEX = 14;

/** Starts the server's dev entry on a free port, with a temporary database and file directory. */
export async function startGoServer() {
  const {databaseUrl: sharedDatabaseUrl, redisUrl} = readSettings();
  await checkServerPrerequisites({databaseUrl: sharedDatabaseUrl, redisUrl});
  const databaseName = `trimline_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = replaceDatabaseName(sharedDatabaseUrl, databaseName);
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'trimline-server-'));
  const logPath = path.join(directory, 'server.log');
  const [apiPort, metricsPort] = await findFreePorts(2);
  const service = startServer(
    {apiPort, databaseUrl, redisUrl: replaceDatabaseName(redisUrl, REDIS_DATABASE_INDEX)},
    {
      environment: {METRICS_PORT: metricsPort, FILE_DIRECTORY: path.join(directory, 'files')},
      output: fs.openSync(logPath, 'w'),
    },
  );
  const readLog = () => fs.readFileSync(logPath, 'utf8');

  async function stop() {
    await service.stop();
    await runMaintenanceQuery(databaseUrl, `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
    fs.rmSync(directory, {recursive: true});
  }

  try {
    await service.waitUntilReady();
  } catch (error) {
    const log = readLog();
    await stop();
    throw new Error(`${error.message}\nServer output:\n${log}`);
  }
  return {url: `http://127.0.0.1:${apiPort}`, apiPort, metricsPort, stop};
}
