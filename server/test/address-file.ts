import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {zipSync} from 'fflate';
import {createTempDirectory} from './test-app.js';

/** A fictional street of about 850 m that runs east through downtown Dayton. */
const DEFAULT_EDGE = {
  FULLNAME: 'E Sample St',
  LFROMHN: '101',
  LTOHN: '201',
  RFROMHN: '',
  RTOHN: '',
  ZIPL: '45402',
  ZIPR: '45402',
  PARITYL: 'O',
  PARITYR: 'E',
  path: [
    [-84.2, 39.76],
    [-84.19, 39.76],
  ],
};
type Edge = typeof DEFAULT_EDGE;

const FIELD_LENGTH = 40;
const POLYLINE_TYPE = 3;

/** Offsets follow the ESRI Shapefile Technical Description. */
function encodeShapes(edges: Edge[]) {
  const header = Buffer.alloc(100);
  header.writeInt32LE(POLYLINE_TYPE, 32);
  const records = edges.map(({path}, index) => {
    const record = Buffer.alloc(56 + 16 * path.length);
    record.writeInt32BE(index + 1, 0);
    record.writeInt32BE((record.length - 8) / 2, 4);
    record.writeInt32LE(POLYLINE_TYPE, 8);
    record.writeInt32LE(1, 44);
    record.writeInt32LE(path.length, 48);
    path
      .flat()
      .forEach((degrees, offset) =>
        record.writeDoubleLE(degrees, 56 + 8 * offset),
      );
    return record;
  });
  return Buffer.concat([header, ...records]);
}

/** A dBASE III table of text fields. */
function encodeAttributes(edges: Edge[]) {
  const rows = edges.map(({path, ...attributes}) => attributes);
  const fields = Object.keys(rows[0]).map(name => {
    const field = Buffer.alloc(32);
    field.write(name);
    field.write('C', 11);
    field[16] = FIELD_LENGTH;
    return field;
  });
  const header = Buffer.alloc(32);
  header.writeUInt16LE(33 + 32 * fields.length, 8);
  header.writeUInt16LE(1 + FIELD_LENGTH * fields.length, 10);
  const records = rows.map(
    row =>
      ` ${Object.values(row)
        .map(value => value.padEnd(FIELD_LENGTH))
        .join('')}`,
  );
  return Buffer.concat([
    header,
    ...fields,
    Buffer.from(`\r${records.join('')}`),
  ]);
}

/** Writes a TIGER/Line ADDRFEAT zip file and returns its path. */
export function writeAddressFile(
  overrides: Partial<Edge>[],
  countyFips = '39113',
) {
  const edges = overrides.map(edge => ({...DEFAULT_EDGE, ...edge}));
  const name = `tl_2024_${countyFips}_addrfeat`;
  const path = join(createTempDirectory(), `${name}.zip`);
  writeFileSync(
    path,
    zipSync({
      [`${name}.shp`]: encodeShapes(edges),
      [`${name}.dbf`]: encodeAttributes(edges),
    }),
  );
  return path;
}
