const {defineConfig} = require('@playwright/test');
const baseConfig = require('../../playwright.config');

module.exports = defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.screens.js',
  globalSetup: ['../support/startStack.js', '../support/loadDemoDataForScreenshots.js'],
  timeout: 300_000,
});
