/**
 * Generates the server's handler types and the app's API types, field limits and status table from server/api.
 * Usage: npm run generate [-- --check]. With --check, it exits with 1 if a generated file was out of date.
 */
const {execFileSync} = require('child_process');
const fs = require('fs');
const path = require('path');
const {pathToFileURL} = require('url');
const {isEmpty, mapValues, omitBy, pick} = require('lodash');
const {default: generateTypes, astToString} = require('openapi-typescript');
const prettier = require('prettier');
const yaml = require('yaml');
const {ROOT_DIRECTORY} = require('./stack/settings');

const API_DIRECTORY = path.join(ROOT_DIRECTORY, 'server/api');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'js/api/generated');
const INPUT_DOCUMENTS = ['openapi.yaml', 'mutations.yaml'];
const LIMIT_KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum', 'minItems', 'maxItems'];
const TYPES_HEADER = '// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.\n\n';

function readApiFile(fileName) {
  return fs.readFileSync(path.join(API_DIRECTORY, fileName), 'utf8');
}

/** Returns {SchemaName: {field: {maxLength, ...}}} for the schemas of one document that declare a limit. */
function collectFieldLimits(fileName) {
  const {schemas} = yaml.parse(readApiFile(fileName)).components;
  const resolveReference = (field) => (field.$ref?.startsWith('#') ? schemas[field.$ref.split('/').pop()] : field);
  const collectLimits = ({properties}) =>
    omitBy(
      mapValues(properties, (field) => pick(resolveReference(field), LIMIT_KEYWORDS)),
      isEmpty,
    );
  return omitBy(mapValues(schemas, collectLimits), isEmpty);
}

async function writeOutput(fileName, source) {
  const filepath = path.join(OUTPUT_DIRECTORY, fileName);
  fs.writeFileSync(filepath, await prettier.format(source, {...(await prettier.resolveConfig(filepath)), filepath}));
}

async function generateAppFiles() {
  fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  const types = await generateTypes(pathToFileURL(path.join(API_DIRECTORY, 'openapi.yaml')));
  await writeOutput('schema.d.ts', TYPES_HEADER + astToString(types));
  await writeOutput('orderTransitions.json', readApiFile('order-transitions.json'));
  await writeOutput('fieldLimits.json', JSON.stringify(Object.assign({}, ...INPUT_DOCUMENTS.map(collectFieldLimits))));
}

/** Returns the content of every file in the directories that generation writes to, by path. */
function readGeneratedDirectories() {
  const filePaths = [API_DIRECTORY, OUTPUT_DIRECTORY]
    .filter((directory) => fs.existsSync(directory))
    .flatMap((directory) => fs.readdirSync(directory, {recursive: true}).map((name) => path.join(directory, name)))
    .filter((filePath) => fs.statSync(filePath).isFile());
  return new Map(filePaths.map((filePath) => [filePath, fs.readFileSync(filePath, 'utf8')]));
}

async function main() {
  const previousContents = readGeneratedDirectories();
  await generateAppFiles();
  execFileSync('go', ['-C', 'server', 'generate', './...'], {cwd: ROOT_DIRECTORY, stdio: 'inherit'});

  const changedPaths = [...readGeneratedDirectories()]
    .filter(([filePath, content]) => previousContents.get(filePath) !== content)
    .map(([filePath]) => path.relative(ROOT_DIRECTORY, filePath));
  if (process.argv.includes('--check') && changedPaths.length > 0) {
    console.error(`Generated files were out of date. Commit their new content:\n${changedPaths.join('\n')}`);
    process.exitCode = 1;
  }
}

main();
