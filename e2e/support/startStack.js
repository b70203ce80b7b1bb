import {randomUUID} from 'crypto';
import fs from 'fs';
import os from 'os';
import path from 'path';
import {findFreePorts} from '../../dev/scripts/stack/ports';
import {runMaintenanceQuery} from '../../dev/scripts/stack/postgres';
import {checkServerPrerequisites} from '../../dev/scripts/stack/prerequisites';
import {startPreview, startServer} from '../../dev/scripts/stack/services';
import {ROOT_DIRECTORY, readSettings, replaceDatabaseName} from '../../dev/scripts/stack/settings';

/** Keeps the tests' jobs away from a development server that uses the same Redis. */
const REDIS_DATABASE_INDEX = 15;
const SERVER_LOG_PATH = path.join(ROOT_DIRECTORY, 'build/e2e-server.log');

function openServerLog() {
  fs.mkdirSync(path.dirname(SERVER_LOG_PATH), {recursive: true});
  return fs.openSync(SERVER_LOG_PATH, 'w');
}

/**
 * Playwright's global setup. Starts a server with a temporary database and a preview, both on free ports, and returns
 * the teardown function. With PREVIEW_URL set, the tests use that running stack instead.
 */
export default async function startStack() {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  const {databaseUrl, redisUrl} = readSettings();
  await checkServerPrerequisites({databaseUrl, redisUrl});

  const databaseName = `trimline_e2e_${randomUUID().slice(0, 8)}`;
  const fileDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'trimline-e2e-'));
  const [apiPort, previewPort, metricsPort] = await findFreePorts(3);
  const settings = {
    apiPort,
    previewPort,
    databaseUrl: replaceDatabaseName(databaseUrl, databaseName),
    redisUrl: replaceDatabaseName(redisUrl, REDIS_DATABASE_INDEX),
  };
  const services = [
    startServer(settings, {
      environment: {METRICS_PORT: metricsPort, FILE_DIRECTORY: fileDirectory},
      output: openServerLog(),
    }),
    startPreview(settings, {args: ['--no-live-reload', '--no-client', '--no-web-socket-server']}),
  ];

  async function stopStack() {
    await Promise.all(services.map((service) => service.stop()));
    await runMaintenanceQuery(databaseUrl, `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
    fs.rmSync(fileDirectory, {recursive: true});
  }

  // Playwright runs the teardown on SIGINT only.
  process.once('SIGTERM', () => stopStack().finally(() => process.exit(1)));

  try {
    await Promise.all(services.map((service) => service.waitUntilReady()));
  } catch (error) {
    await stopStack();
    throw new Error(`${error.message}\nServer output:\n${fs.readFileSync(SERVER_LOG_PATH, 'utf8')}`);
  }
  process.env.PREVIEW_URL = `http://127.0.0.1:${previewPort}`;
  return stopStack;
}
