import {defineConfig} from '@playwright/test';
import {getLaunchOptions} from './dev/chromium';

const PHONE = {
  viewport: {width: 390, height: 844},
  hasTouch: true,
  isMobile: true,
};
const DESKTOP = {viewport: {width: 1280, height: 800}};

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    locale: 'en-US',
    // Not the zone of the test resources, so that an opening status in the device's zone fails.
    timezoneId: 'America/Los_Angeles',
    serviceWorkers: 'block',
    contextOptions: {reducedMotion: 'reduce'},
    screenshot: 'only-on-failure',
  },
  // A test runs at both widths unless it has the tag of one.
  projects: [
    {
      name: 'phone',
      testIgnore: '**/browser/admin/**',
      grepInvert: /@desktop/,
      use: PHONE,
    },
    {
      name: 'desktop',
      testIgnore: '**/browser/admin/**',
      grepInvert: /@phone/,
      use: DESKTOP,
    },
    {name: 'admin', testDir: 'test/browser/admin', use: DESKTOP},
  ],
});
