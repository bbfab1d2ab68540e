import { defineConfig } from '@playwright/test';

import e2eConfig from '../../playwright.config';

export default defineConfig(e2eConfig, {
  testDir: '.',
  globalSetup: '../e2e/startServers.ts',
  use: { deviceScaleFactor: 2 },
});
