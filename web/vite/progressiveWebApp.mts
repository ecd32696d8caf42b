import type {Plugin} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';

/** Generates the manifest, and a service worker that caches the files of the build and no API reply. */
export function progressiveWebApp(): Plugin[] {
  return VitePWA({
    injectRegister: false,
    manifest: {
      name: 'Free Food Finder',
      short_name: 'Food Finder',
      description: 'Find free food near you. No account needed.',
      theme_color: '#FFFFFF',
      background_color: '#FF7F50',
      icons: [
        {src: '/icons/icon-192.png', sizes: '192x192', type: 'image/png'},
        {src: '/icons/icon-512.png', sizes: '512x512', type: 'image/png'},
        {
          src: '/icons/icon-maskable-512.png',
          sizes: '512x512',
          type: 'image/png',
          purpose: 'maskable',
        },
      ],
    },
    workbox: {
      globPatterns: [
        'index.html',
        'icons/favicon.svg',
        'assets/*.{css,js,json,mjs,png,woff2}',
      ],
      globIgnores: ['assets/admin-*'],
      navigateFallbackAllowlist: [
        /^\/(site\/.*|saved|more(\/.*)?|handout)?(\?.*)?$/,
      ],
      clientsClaim: true,
      inlineWorkboxRuntime: true,
    },
  });
}
