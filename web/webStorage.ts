import type {KeyValueStorage} from '../app/services/device/deviceServices';

/** A browser that blocks site data throws on access. Searching still works there, and each failed write is reported. */
function readLocalStorage(): [string, string][] {
  try {
    return Object.entries(localStorage);
  } catch {
    return [];
  }
}

/** Uses the `localStorage` entries whose key starts with `keyPrefix`. */
export function createWebStorage(keyPrefix: string): KeyValueStorage {
  return {
    getEntries: async () =>
      Object.fromEntries(
        readLocalStorage()
          .filter(([key]) => key.startsWith(keyPrefix))
          .map(([key, value]) => [key.slice(keyPrefix.length), value]),
      ),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async key => localStorage.removeItem(keyPrefix + key),
    subscribe(listener) {
      function handleStorage({key, newValue}: StorageEvent) {
        if (key?.startsWith(keyPrefix)) {
          listener(key.slice(keyPrefix.length), newValue);
        }
      }
      window.addEventListener('storage', handleStorage);
      return () => window.removeEventListener('storage', handleStorage);
    },
  };
}
