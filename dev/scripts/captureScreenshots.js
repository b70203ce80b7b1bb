// `npm run screenshots:capture -- OUTPUT_DIRECTORY [FILTER]`: runs the capture lists in e2e/screenshots.
const {spawnSync} = require('child_process');
const path = require('path');

const [outputDirectory, ...playwrightArgs] = process.argv.slice(2);
if (!outputDirectory) {
  console.error('OUTPUT_DIRECTORY is missing. Usage: npm run screenshots:capture -- OUTPUT_DIRECTORY [FILTER]');
  process.exit(2);
}

const {status} = spawnSync('playwright', ['test', '--config', 'e2e/screenshots', ...playwrightArgs], {
  stdio: 'inherit',
  env: {...process.env, SCREENSHOT_DIRECTORY: path.resolve(process.env.INIT_CWD, outputDirectory)},
});
process.exit(status ?? 1);
