import {randomBytes} from 'node:crypto';

const ID_BYTE_COUNT = 8;

/** Ids are random so that a rebuilt database never reuses one for another row. */
export function generateId(prefix: string): string {
  return `${prefix}_${randomBytes(ID_BYTE_COUNT).toString('hex')}`;
}
