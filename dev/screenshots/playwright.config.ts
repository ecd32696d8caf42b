import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {defineConfig} from '@playwright/test';
import {getLaunchOptions} from '../chromium';

const PROJECT_DIRECTORY = join(__dirname, '../..');
const DEFAULT_URL = 'http://localhost:5173';

/** The origin of a Vite server that is already running. */
const {PREVIEW_URL} = process.env;

// Playwright empties this directory when it starts, so each run has its own. Workers inherit the variable.
process.env.SCREENSHOT_ARTIFACT_DIRECTORY ??= join(
  tmpdir(),
  `screenshot-artifacts-${process.pid}`,
);

const devServers = [
  {command: 'npm run dev --prefix server', url: 'http://127.0.0.1:3000/health'},
  {command: 'npx vite', url: DEFAULT_URL},
];

export default defineConfig({
  testMatch: '*.screens.ts',
  outputDir: process.env.SCREENSHOT_ARTIFACT_DIRECTORY,
  reporter: 'list',
  workers: 1,
  timeout: 90_000,
  expect: {timeout: 20_000},
  use: {
    baseURL: PREVIEW_URL ?? DEFAULT_URL,
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    viewport: {width: 1360, height: 820},
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
    locale: 'en-US',
    timezoneId: 'America/New_York',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: {reducedMotion: 'reduce'},
    screenshot: 'only-on-failure',
  },
  webServer: PREVIEW_URL
    ? undefined
    : devServers.map(server => ({
        ...server,
        cwd: PROJECT_DIRECTORY,
        reuseExistingServer: true,
        timeout: 120_000,
      })),
});
