const {ServiceProcess} = require('./ServiceProcess');
const {METRO_PORT} = require('./settings');

/** Starts the server's dev entry, which creates and migrates the database at databaseUrl. */
function startServer({apiPort, databaseUrl, redisUrl}, {environment, output} = {}) {
  return new ServiceProcess({
    name: 'server',
    command: 'go',
    args: ['-C', 'server', 'run', './dev'],
    environment: {API_PORT: apiPort, DATABASE_URL: databaseUrl, REDIS_URL: redisUrl, ...environment},
    readyUrl: `http://127.0.0.1:${apiPort}/healthz`,
    output,
  });
}

function startPreview({apiPort, previewPort}, {args = []} = {}) {
  return new ServiceProcess({
    name: 'preview',
    command: 'node_modules/.bin/webpack',
    args: [
      'serve',
      '--config',
      'web/webpack.config.js',
      '--env',
      `apiPort=${apiPort}`,
      '--env',
      `previewPort=${previewPort}`,
      ...args,
    ],
    readyUrl: `http://127.0.0.1:${previewPort}/app.html`,
  });
}

function startMetro({apiPort}) {
  return new ServiceProcess({
    name: 'Metro bundler',
    command: 'node_modules/.bin/react-native',
    args: ['start', '--port', String(METRO_PORT), '--no-interactive'],
    environment: {API_BASE_URL: process.env.API_BASE_URL ?? `http://127.0.0.1:${apiPort}`},
    readyUrl: `http://127.0.0.1:${METRO_PORT}/status`,
  });
}

module.exports = {startMetro, startPreview, startServer};
