import type {LaunchOptions} from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Uses `CHROMIUM_PATH`, then a Chromium on `PATH`, then an installed Google Chrome. */
export function getLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.map(name => which.sync(name, {nothrow: true})).find(
      Boolean,
    );
  return {
    ...(executablePath ? {executablePath} : {channel: 'chrome'}),
    // WebGL on a machine with no GPU.
    args: ['--enable-unsafe-swiftshader'],
  };
}
