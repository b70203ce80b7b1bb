// `npm run bundle:check`: builds the iOS and Android release bundles, compiles them with hermesc, prints their sizes,
// and fails if either contains development code.
const {execFileSync} = require('child_process');
const fs = require('fs');
const path = require('path');
const {ROOT_DIRECTORY} = require('./stack/settings');

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/release');
const HERMESC_DIRECTORIES = {linux: 'linux64-bin', darwin: 'osx-bin'};
const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  HERMESC_DIRECTORIES[process.platform],
  'hermesc',
);
const DEVELOPMENT_DIRECTORIES = ['dev', 'e2e', 'web', 'node_modules/react-native-web', 'node_modules/sql.js'];

function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const args = ['bundle', '--platform', platform, '--dev', 'false', '--minify', 'false', '--entry-file', 'index.js'];
  execFileSync(
    'react-native',
    [
      ...args,
      '--bundle-output',
      bundlePath,
      '--assets-dest',
      OUTPUT_DIRECTORY,
      '--sourcemap-output',
      `${bundlePath}.map`,
    ],
    {
      env: {API_BASE_URL: 'https://trimline.example', ...process.env},
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  return bundlePath;
}

function compileBytecode(bundlePath) {
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  execFileSync(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  return bytecodePath;
}

function listModulePaths(bundlePath) {
  const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources.map((source) => path.relative(ROOT_DIRECTORY, source));
}

function isDevelopmentModule(modulePath) {
  return DEVELOPMENT_DIRECTORIES.some((directory) => modulePath.startsWith(`${directory}/`));
}

function formatFileSize(filePath) {
  return `${(fs.statSync(filePath).size / 1e6).toFixed(1)} MB`;
}

function checkPlatform(platform) {
  const bundlePath = buildBundle(platform);
  const modulePaths = listModulePaths(bundlePath);
  if (!modulePaths.includes('index.js')) {
    throw new Error(`The ${platform} source map does not list index.js, so its module paths cannot be checked.`);
  }
  const developmentModulePaths = modulePaths.filter(isDevelopmentModule);
  if (developmentModulePaths.length > 0) {
    throw new Error(`The ${platform} release bundle contains development code: ${developmentModulePaths.join(', ')}`);
  }
  const bytecodePath = compileBytecode(bundlePath);
  console.log(
    `${platform}: ${modulePaths.length} modules, ${formatFileSize(bundlePath)} of JavaScript, ${formatFileSize(bytecodePath)} of Hermes bytecode`,
  );
}

fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
['ios', 'android'].forEach(checkPlatform);
