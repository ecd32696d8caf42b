import {readFile} from 'node:fs/promises';
import {unzipSync} from 'fflate';
import type {Feature} from 'geojson';
import {open as openShapefile} from 'shapefile';
import {OperatorError} from '../operator-error.js';
import type {AddressRange} from './address-range-repository.js';
import {encodeHouseNumber, parseStreetName} from './street-names.js';

interface CountyAddresses {
  countyFips: string;
  ranges: AddressRange[];
  /** Ranges without a street name, a ZIP code or numeric house numbers. */
  skippedRangeCount: number;
}

const SHAPEFILE_NAME_PATTERN = /(?:^|\/)tl_\w+_(\d{5})_addrfeat\.(shp|dbf)$/i;
const SIDES = ['L', 'R'] as const;
const PARITY_BY_CODE: Partial<Record<string, number>> = {E: 0, O: 1};

function readAttribute({properties}: Feature, name: string): string {
  return String(properties?.[name] ?? '');
}

function readRange(
  edge: Feature,
  side: (typeof SIDES)[number],
  countyFips: string,
): AddressRange | undefined {
  const fromNumber = encodeHouseNumber(readAttribute(edge, `${side}FROMHN`));
  const toNumber = encodeHouseNumber(readAttribute(edge, `${side}TOHN`));
  const zip = readAttribute(edge, `ZIP${side}`);
  const fullName = readAttribute(edge, 'FULLNAME');
  if (
    fromNumber === undefined ||
    toNumber === undefined ||
    !zip ||
    !fullName ||
    edge.geometry?.type !== 'LineString'
  ) {
    return undefined;
  }
  const {key: streetKey, suffix, direction} = parseStreetName(fullName);
  const path = edge.geometry.coordinates;
  return {
    countyFips,
    zip,
    fullName,
    streetKey,
    suffix,
    direction,
    minNumber: Math.min(fromNumber, toNumber),
    maxNumber: Math.max(fromNumber, toNumber),
    parity: PARITY_BY_CODE[readAttribute(edge, `PARITY${side}`)] ?? null,
    path: fromNumber <= toNumber ? path : path.toReversed(),
  };
}

function extractShapefile(archive: Uint8Array) {
  const entries = Object.entries(
    unzipSync(archive, {filter: ({name}) => SHAPEFILE_NAME_PATTERN.test(name)}),
  ).map(([name, bytes]) => {
    const [, countyFips, extension] =
      SHAPEFILE_NAME_PATTERN.exec(name.toLowerCase()) ?? [];
    return {countyFips, extension, bytes};
  });
  const shapes = entries.find(({extension}) => extension === 'shp');
  const attributes = entries.find(({extension}) => extension === 'dbf');
  if (!shapes || !attributes || entries.length > 2) {
    throw new Error(
      'expected one tl_YEAR_COUNTY_addrfeat.shp and its .dbf in the archive',
    );
  }
  return {
    countyFips: shapes.countyFips,
    shapes: shapes.bytes,
    attributes: attributes.bytes,
  };
}

async function readArchive(archive: Uint8Array): Promise<CountyAddresses> {
  const {countyFips, shapes, attributes} = extractShapefile(archive);
  const source = await openShapefile(shapes, attributes, {encoding: 'utf-8'});
  const county: CountyAddresses = {
    countyFips,
    ranges: [],
    skippedRangeCount: 0,
  };
  for (
    let record = await source.read();
    !record.done;
    record = await source.read()
  ) {
    for (const side of SIDES) {
      const range = readRange(record.value, side, countyFips);
      if (range) {
        county.ranges.push(range);
      } else if (readAttribute(record.value, `${side}FROMHN`)) {
        county.skippedRangeCount++;
      }
    }
  }
  if (county.ranges.length === 0) {
    throw new Error('it holds no address range');
  }
  return county;
}

/** Reads one county's TIGER/Line ADDRFEAT zip file. */
export async function readAddressFile(path: string): Promise<CountyAddresses> {
  try {
    return await readArchive(await readFile(path));
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new OperatorError(
      `Cannot read ${path} as a TIGER/Line ADDRFEAT zip file: ${reason}`,
    );
  }
}
