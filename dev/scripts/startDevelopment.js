// `npm run dev`: starts the server, the browser preview and Metro, and loads the demo data once.
const {parseArgs} = require('util');

// The demo scan comes from the fake scanner, which is written for the app's bundlers.
require('@babel/register')({only: ['dev/fakes']});
const {DEMO_LOGINS, DEMO_PASSWORD} = require('../demo/demoLogins');
const {loadDemoData} = require('../demo/loadDemoData');
const {checkPortIsFree, checkServerPrerequisites} = require('./stack/prerequisites');
const {startMetro, startPreview, startServer} = require('./stack/services');
const {METRO_PORT, readSettings} = require('./stack/settings');

function printSummary({apiUrl, previewPort, hasMetro}) {
  const loginLines = Object.values(DEMO_LOGINS).map(({email, description}) => `  ${email.padEnd(26)}${description}`);
  console.log(
    [
      '',
      'Trimline is running. Press Ctrl-C to stop it.',
      '',
      `  Preview        http://127.0.0.1:${previewPort}/`,
      `  Second device  http://127.0.0.1:${previewPort}/?device=lab`,
      `  Server         ${apiUrl}/healthz`,
      ...(hasMetro ? [`  Metro          http://127.0.0.1:${METRO_PORT}/  (for npm run ios and npm run android)`] : []),
      '',
      `Test logins, all with the password ${DEMO_PASSWORD}:`,
      '',
      ...loginLines,
      '',
    ].join('\n'),
  );
}

/** Starts the services, appending each to `services`, and rejects when one of them exits. */
async function runServices(services) {
  const {values: flags} = parseArgs({options: {'no-metro': {type: 'boolean'}}});
  const hasMetro = !flags['no-metro'];
  const settings = readSettings();

  await checkServerPrerequisites(settings);
  await checkPortIsFree(settings.apiPort, 'set API_PORT');
  await checkPortIsFree(settings.previewPort, 'set PREVIEW_PORT');
  if (hasMetro) {
    await checkPortIsFree(METRO_PORT, 'run npm run dev -- --no-metro');
  }

  console.log('Starting Trimline. The first start compiles the server and the preview, and can take a few minutes.');
  services.push(startServer(settings), startPreview(settings), ...(hasMetro ? [startMetro(settings)] : []));
  await Promise.all(services.map((service) => service.waitUntilReady()));

  const apiUrl = `http://127.0.0.1:${settings.apiPort}`;
  await loadDemoData(apiUrl);
  printSummary({apiUrl, previewPort: settings.previewPort, hasMetro});

  const exitedName = await Promise.race(services.map((service) => service.exited.then(() => service.name)));
  throw new Error(`The ${exitedName} exited; see its output.`);
}

function waitForStopSignal() {
  return new Promise((resolve) => ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, resolve)));
}

async function main() {
  const services = [];
  try {
    await Promise.race([runServices(services), waitForStopSignal()]);
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
  await Promise.all(services.map((service) => service.stop()));
  process.exit();
}

main();
