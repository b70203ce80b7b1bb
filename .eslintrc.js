module.exports = {
  root: true,
  extends: '@react-native',
  overrides: [
    {
      files: ['modules/*/src/*.js'],
      parser: 'hermes-eslint',
      globals: {$ReadOnly: 'readonly'},
      rules: {
        'ft-flow/define-flow-type': 'off',
        'ft-flow/use-flow-type': 'off',
      },
    },
    {files: ['dev/**', 'benchmarks/**'], env: {browser: true, node: true}},
  ],
};
