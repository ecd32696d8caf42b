import type {KeyValueStorage} from '../device/deviceServices';
import {serializeRecord} from './recordFormat';

export type RecordWriter = ReturnType<typeof createRecordWriter>;

/**
 * Each record has a key of its own, so a corrupt record loses no other and two browser tabs overwrite nothing.
 * Writes run in order, and one that fails is repeated by the next call.
 */
export function createRecordWriter(storage: KeyValueStorage) {
  const storedRecords = new Map<string, object>();
  let lastTask: Promise<unknown> = Promise.resolve();

  function enqueueTask(task: () => Promise<unknown>): Promise<boolean> {
    const result = lastTask.then(task).then(
      () => true,
      () => false,
    );
    lastTask = result;
    return result;
  }

  function markAsStored(key: string, data: object | undefined) {
    if (data) {
      storedRecords.set(key, data);
    } else {
      storedRecords.delete(key);
    }
  }

  async function writeRecord(key: string, data: object | undefined) {
    await (data
      ? storage.setItem(key, serializeRecord(data))
      : storage.removeItem(key));
    markAsStored(key, data);
  }

  return {
    /** Notes that the storage already holds `data`, so that it is not written back. */
    markAsStored,

    /** Writes the records whose identity changed and removes the absent ones. Resolves to false when a write fails. */
    writeChanges(getRecords: () => Record<string, object>): Promise<boolean> {
      return enqueueTask(() => {
        const records = getRecords();
        const keys = [
          ...new Set([...storedRecords.keys(), ...Object.keys(records)]),
        ];
        const changedKeys = keys.filter(
          key => storedRecords.get(key) !== records[key],
        );
        return Promise.all(
          changedKeys.map(key => writeRecord(key, records[key])),
        );
      });
    },

    /** Also removes the records that could not be read. Resolves to false when a removal fails. */
    removeAll(): Promise<boolean> {
      return enqueueTask(async () => {
        const keys = Object.keys(await storage.getEntries());
        return Promise.all(keys.map(key => writeRecord(key, undefined)));
      });
    },
  };
}
