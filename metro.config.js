const path = require('path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {escapeRegExp} = require('lodash');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines API_BASE_URL, so transformed files must not be reused for another address.
  cacheVersion: process.env.API_BASE_URL ?? '',
  resolver: {
    blockList: ['build', 'server', 'test-results'].map(
      (directory) => new RegExp(`^${escapeRegExp(path.join(__dirname, directory))}/`),
    ),
  },
});
