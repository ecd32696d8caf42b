import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../app/services/device/deviceServices';

const DATABASE_NAME = 'free-food-finder';

export function createNativeStorage(): KeyValueStorage {
  const storage = createAsyncStorage(DATABASE_NAME);

  return {
    async getEntries() {
      const entries = Object.entries(
        await storage.getMany(await storage.getAllKeys()),
      );
      return Object.fromEntries(
        entries.flatMap(([key, value]) =>
          value === null ? [] : [[key, value]],
        ),
      );
    },
    setItem: (key, value) => storage.setItem(key, value),
    removeItem: key => storage.removeItem(key),
  };
}
