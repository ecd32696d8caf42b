import {defineConfig} from 'vitest/config';

/** Some tests start server processes, which is slow on a busy machine. */
const TIMEOUT_MS = 60_000;

export default defineConfig({
  test: {
    include: ['{src,dev,test}/**/*.test.ts'],
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
  },
});
