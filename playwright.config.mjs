import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { apiPort, previewPort } from './scripts/environment.mjs';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = () =>
  process.env.PATH.split(path.delimiter)
    .flatMap(directory =>
      CHROMIUM_NAMES.map(name => path.join(directory, name)),
    )
    .find(existsSync);

// The tests use the ports after the dev ports, so they can run beside `npm run dev`.
const testApiPort = apiPort + 1;
const testPreviewPort = previewPort + 1;
const serverOptions = {
  env: {
    API_PORT: String(testApiPort),
    PREVIEW_PORT: String(testPreviewPort),
    IS_CARE_TEAM_AUTOMATIC: 'false',
  },
  reuseExistingServer: Boolean(process.env.REUSE_SERVERS),
  gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  timeout: 300_000,
};

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${testPreviewPort}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'UTC',
    locale: 'en-US',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH || findChromium(),
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', timeout: 300_000 },
  ],
  webServer: [
    {
      ...serverOptions,
      command: 'node scripts/python.mjs -m dev --temporary',
      url: `http://127.0.0.1:${testApiPort}/health`,
    },
    {
      ...serverOptions,
      // Only a development build reports errors that crash a phone, such as text outside <Text>.
      env: { ...serverOptions.env, NODE_ENV: 'development' },
      command:
        'vite build --mode development --logLevel error && vite preview --logLevel silent',
      url: `http://127.0.0.1:${testPreviewPort}`,
    },
  ],
});
