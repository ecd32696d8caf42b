import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';
import {compression} from 'vite-plugin-compression2';
import {backOfficeFallback} from './web/vite/backOfficeFallback.mts';
import {iconFont, iconGlyphMap} from './web/vite/iconFont.mts';
import {progressiveWebApp} from './web/vite/progressiveWebApp.mts';
import {reactNativeWeb} from './web/vite/reactNativeWeb.mts';

const API_PATH_PATTERN =
  '^/(resources|geocode|suggestions|basemap|health|admin/api)(/[^.]*(\\.mvt)?)?(\\?|$)';

export const DEV_PAGE_PATHS = [
  'index.html',
  'admin/index.html',
  'dev/index.html',
  'dev/screen.html',
];

export function createSourcePlugins(sourceDirectories: string[]) {
  return [
    reactNativeWeb(),
    react(),
    iconFont(sourceDirectories),
    iconGlyphMap(sourceDirectories),
    backOfficeFallback(),
  ];
}

export default defineConfig({
  plugins: [
    createSourcePlugins(['admin', 'app', 'web']),
    progressiveWebApp(),
    compression({algorithms: ['gzip', 'brotliCompress']}),
  ],
  publicDir: 'web/public',
  cacheDir: process.env.VITE_CACHE_DIRECTORY,
  server: {
    strictPort: true,
    proxy: {
      [API_PATH_PATTERN]: {
        target: process.env.API_PROXY_TARGET ?? 'http://127.0.0.1:3000',
      },
    },
    watch: {
      ignored: ['**/{android,dist,ios,screenshots,server}/**'],
    },
  },
  optimizeDeps: {entries: DEV_PAGE_PATHS},
  build: {
    assetsInlineLimit: 0,
    // In kB. MapLibre is one module of this size.
    chunkSizeWarningLimit: 1200,
    rolldownOptions: {
      input: {website: 'index.html', admin: 'admin/index.html'},
    },
  },
});
