/** The service worker downloads every screen, so it waits until the first one and its map have loaded. */
const REGISTRATION_DELAY_MS = 3_000;

export function registerServiceWorker(): void {
  setTimeout(() => {
    // Undefined outside a secure context.
    navigator.serviceWorker?.register('/sw.js');
  }, REGISTRATION_DELAY_MS);
}
