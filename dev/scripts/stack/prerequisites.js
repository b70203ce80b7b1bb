const which = require('which');
const {isPortOpen} = require('./ports');
const {runMaintenanceQuery} = require('./postgres');

/** In order of preference. The headless shell needs much less CPU time than a full browser. */
const CHROMIUM_COMMANDS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
const DEFAULT_REDIS_PORT = 6379;

function findCommand(command) {
  return which.sync(command, {nothrow: true});
}

function findChromium() {
  const executablePath = process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map(findCommand).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.');
  }
  return executablePath;
}

async function checkPostgres(databaseUrl) {
  try {
    await runMaintenanceQuery(databaseUrl, 'SELECT 1');
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL (${error.message || error.code}): start it, or set DATABASE_URL to a role that may create databases.`,
    );
  }
}

async function checkRedis(redisUrl) {
  const url = URL.parse(redisUrl);
  if (!url) {
    throw new Error('REDIS_URL is not a URL: set it to redis://HOST:PORT/DATABASE_INDEX.');
  }
  if (!(await isPortOpen(url.port || DEFAULT_REDIS_PORT, url.hostname))) {
    throw new Error(`Cannot connect to Redis at ${url.host}: start it, or set REDIS_URL.`);
  }
}

/** Throws a one-line error that names the first missing prerequisite of the server and its remedy. */
async function checkServerPrerequisites({databaseUrl, redisUrl}) {
  if (!findCommand('go')) {
    throw new Error('Go is not on PATH: install Go 1.26 or later from https://go.dev/dl/.');
  }
  await checkPostgres(databaseUrl);
  await checkRedis(redisUrl);
}

async function checkPortIsFree(port, remedy) {
  if (await isPortOpen(port)) {
    throw new Error(`Port ${port} is in use: stop the process that holds it, or ${remedy}.`);
  }
}

module.exports = {checkPortIsFree, checkServerPrerequisites, findChromium};
