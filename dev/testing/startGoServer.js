import {execFile, spawn} from 'child_process';
import {randomUUID} from 'crypto';
import {once} from 'events';
import fs from 'fs';
import os from 'os';
import path from 'path';
import {promisify} from 'util';
import {findFreePorts, isPortOpen} from '../scripts/stack/ports';
import {runMaintenanceQuery} from '../scripts/stack/postgres';
import {checkServerPrerequisites} from '../scripts/stack/prerequisites';
import {ROOT_DIRECTORY, readSettings, replaceDatabaseName} from '../scripts/stack/settings';
import {waitUntil} from './waitUntil';

/** Covers compiling the server with an empty build cache. */
export const GO_SERVER_START_TIMEOUT_MS = 600_000;
/** Keeps this server's jobs away from a development server that uses the same Redis. */
const REDIS_DATABASE_INDEX = 14;
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const BINARY_PATH = path.join(ROOT_DIRECTORY, 'build/test-server');

/**
 * Starts the server's dev entry on a free port, with a temporary database and file directory. The server is a direct
 * child process, so Ctrl-C stops it too.
 */
export async function startGoServer() {
  const {databaseUrl, redisUrl} = readSettings();
  await checkServerPrerequisites({databaseUrl, redisUrl});
  await promisify(execFile)('go', ['build', '-buildvcs=false', '-o', BINARY_PATH, './dev'], {cwd: SERVER_DIRECTORY});

  const databaseName = `trimline_test_${randomUUID().slice(0, 8)}`;
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'trimline-server-'));
  const logPath = path.join(directory, 'server.log');
  const logDescriptor = fs.openSync(logPath, 'w');
  const [apiPort, metricsPort] = await findFreePorts(2);
  const child = spawn(BINARY_PATH, {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', logDescriptor, logDescriptor],
    env: {
      ...process.env,
      API_PORT: apiPort,
      METRICS_PORT: metricsPort,
      DATABASE_URL: replaceDatabaseName(databaseUrl, databaseName),
      REDIS_URL: replaceDatabaseName(redisUrl, REDIS_DATABASE_INDEX),
      FILE_DIRECTORY: path.join(directory, 'files'),
    },
  });
  const exit = once(child, 'exit');

  async function stop() {
    child.kill('SIGINT');
    await exit;
    await runMaintenanceQuery(databaseUrl, `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
    fs.closeSync(logDescriptor);
    fs.rmSync(directory, {recursive: true});
  }

  await waitUntil(() => child.exitCode !== null || isPortOpen(apiPort), {timeoutMs: GO_SERVER_START_TIMEOUT_MS});
  if (child.exitCode !== null) {
    const log = fs.readFileSync(logPath, 'utf8');
    await stop();
    throw new Error(`the server exited with code ${child.exitCode} at start:\n${log}`);
  }
  return {url: `http://127.0.0.1:${apiPort}`, apiPort, metricsPort, stop};
}
