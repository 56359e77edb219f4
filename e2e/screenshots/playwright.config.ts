import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';

export default defineConfig({
  ...base,
  testDir: '.',
  testIgnore: [],
  globalSetup: '../support/build.ts',
  globalTeardown: './composeReadmeImage.ts',
  use: { ...base.use, deviceScaleFactor: 1.5 },
});
