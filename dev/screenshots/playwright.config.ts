import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {defineConfig} from '@playwright/test';
import {getLaunchOptions} from '../chromium';

const {API_PROXY_TARGET, PREVIEW_URL, SCREENSHOT_SCALE = 1} = process.env;

// Playwright empties this directory when it starts, so each run has its own. Workers inherit the variable.
process.env.SCREENSHOT_ARTIFACT_DIRECTORY ??= join(
  tmpdir(),
  `screenshot-artifacts-${process.pid}`,
);

const sampleServer = {
  command: 'npm run dev',
  cwd: join(__dirname, '../../server'),
  url: 'http://127.0.0.1:3000/health',
  reuseExistingServer: true,
  timeout: 120_000,
};

export default defineConfig({
  testMatch: '*.screens.ts',
  outputDir: process.env.SCREENSHOT_ARTIFACT_DIRECTORY,
  reporter: 'list',
  workers: 1,
  timeout: 120_000,
  expect: {timeout: 20_000},
  globalSetup: PREVIEW_URL ? undefined : './servePages.mts',
  webServer: PREVIEW_URL || API_PROXY_TARGET ? undefined : sampleServer,
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    viewport: {width: 1360, height: 820},
    deviceScaleFactor: Number(SCREENSHOT_SCALE),
    locale: 'en-US',
    timezoneId: 'America/New_York',
    permissions: ['clipboard-read', 'clipboard-write'],
    serviceWorkers: 'block',
    contextOptions: {reducedMotion: 'reduce'},
    screenshot: 'only-on-failure',
  },
});
