/** Raise it, and migrate in `parseRecord`, when a stored shape changes. */
const STORAGE_FORMAT_VERSION = 1;

export type RecordData = Record<string, unknown>;

export function isObject(value: unknown): value is RecordData {
  return typeof value === 'object' && value !== null;
}

export function serializeRecord(data: object): string {
  return JSON.stringify({version: STORAGE_FORMAT_VERSION, data});
}

/** Returns undefined for text that is corrupt or has another format version. */
export function parseRecord(text: string): RecordData | undefined {
  try {
    const {version, data} = JSON.parse(text);
    return version === STORAGE_FORMAT_VERSION && isObject(data)
      ? data
      : undefined;
  } catch {
    return undefined;
  }
}
