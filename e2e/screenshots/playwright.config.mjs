import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config.mjs';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.screens.js',
  globalSetup: ['./report.js', '../support/startStack.mjs'],
  outputDir: '../../test-results',
  metadata: { needsDemoData: true },
  timeout: 360000,
});
