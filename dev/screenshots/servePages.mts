import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {build, preview} from 'vite';

/** Playwright's global setup. It bundles the pages, serves them on a free port and sets `PREVIEW_URL` for the workers. */
export default async function servePages() {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'screenshot-pages-'));
  const config = {
    configFile: join(import.meta.dirname, 'vite.config.mts'),
    build: {outDir: outputDirectory},
    preview: {port: 0},
  };
  await build(config);
  const server = await preview(config);
  process.env.PREVIEW_URL = server.resolvedUrls?.local[0];
  return async () => {
    await server.close();
    await rm(outputDirectory, {recursive: true});
  };
}
