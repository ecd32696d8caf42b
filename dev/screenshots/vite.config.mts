import {defineConfig} from 'vite';
import websiteConfig, {
  createSourcePlugins,
  DEV_PAGE_PATHS,
} from '../../vite.config.mts';

/** Bundles every page, the phone preview included. A bundle opens several times faster than the dev server's modules. */
export default defineConfig({
  ...websiteConfig,
  plugins: createSourcePlugins(['admin', 'app', 'dev', 'web']),
  logLevel: 'error',
  build: {
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {input: DEV_PAGE_PATHS},
  },
});
