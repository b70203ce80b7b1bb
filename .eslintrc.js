/** Directories of js/ from the highest to the lowest. Each imports only from the layers below its own. */
const LAYERS = [
  ['navigation'],
  ['settings'],
  ['dataTransfer'],
  ['appLock', 'notifications'],
  ['deliveries'],
  ['orders'],
  ['fabricators'],
  ['evaluations'],
  ['scans'],
  ['patients'],
  ['catalog'],
  ['clinic'],
  ['account'],
  ['sync'],
  ['api', 'storage'],
  ['components'],
  ['theme', 'locales', 'utilities'],
];

const layerZones = LAYERS.slice(1).map((layer, layerIndex) => ({
  target: layer.map((directory) => `js/${directory}`),
  from: LAYERS.slice(0, layerIndex + 1).flatMap((higherLayer) => higherLayer.map((directory) => `js/${directory}`)),
  message: 'Import only from a lower layer; see LAYERS in .eslintrc.js.',
}));

const adapterZone = {
  target: [...LAYERS.flat().map((directory) => `js/${directory}`), 'js/Root.js'],
  from: 'js/platform',
  message: 'Only entry points import adapters. Read the service from useServices().',
};

const releaseZone = {
  target: ['js', 'modules', 'index.js'],
  from: ['dev', 'e2e', 'web'],
  message: 'Release code must not import development code.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android/', 'build/', 'coverage/', 'ios/', 'server/', 'test-results/', '*.d.ts'],
  env: {es2022: true},
  settings: {'import/ignore': ['node_modules', 'modules/[^/]+/src']},
  reportUnusedDisableDirectives: true,
  rules: {
    'import/named': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': ['error', {basePath: __dirname, zones: [...layerZones, adapterZone, releaseZone]}],
    'import/no-unresolved': ['error', {commonjs: true, ignore: ['^[^.]']}],
    // Binary mesh formats, hashes and identifiers need bitwise operators.
    'no-bitwise': 'off',
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
  },
  overrides: [
    {
      files: ['**/__tests__/**', 'jest.*.js', 'dev/testing/**'],
      env: {jest: true, node: true},
      rules: {'import/no-restricted-paths': 'off'},
    },
    {
      // Codegen reads the native module's specs as Flow.
      files: ['modules/*/src/*.js'],
      parser: 'hermes-eslint',
      globals: {$ReadOnly: 'readonly'},
      rules: {'ft-flow/define-flow-type': 'off', 'ft-flow/use-flow-type': 'off'},
    },
    // Playwright's fixtures call a function named use, which is not React's hook.
    {files: ['e2e/**'], rules: {'react-hooks/rules-of-hooks': 'off'}},
    {files: ['benchmarks/**', 'dev/**', 'e2e/**', 'web/**', '*.config.js', '.*.js'], env: {browser: true, node: true}},
  ],
};
