import type {Resource} from '../resources/resource-schemas.js';
import {unescapeFormula} from './csv-cells.js';

export const CSV_COLUMNS = [
  'id',
  'name',
  'type',
  'line1',
  'city',
  'state',
  'zip',
  'lat',
  'lng',
  'phone',
  'email',
  'website',
  'hours',
  'hoursNote',
  'season',
  'closures',
  'languages',
  'services',
  'eligibility',
  'audience',
  'lastVerified',
  'isVerified',
  'status',
  'sourceName',
  'sourceUrl',
  'timeZone',
  'categories',
] as const;

type CsvColumn = (typeof CSV_COLUMNS)[number];

/** No publisher's table has all of these. */
const DISTINCTIVE_COLUMNS: CsvColumn[] = [
  'line1',
  'hours',
  'hoursNote',
  'isVerified',
];

const COLUMNS_BY_LOWER_CASE = new Map(
  CSV_COLUMNS.map(column => [column.toLowerCase(), column]),
);

function findColumn(name: string): CsvColumn | undefined {
  return COLUMNS_BY_LOWER_CASE.get(name.toLowerCase().replace(/[\W_]/g, ''));
}

/** Invalid JSON stays text, for validation to report under its field's name. */
function parseJsonCell(text: string | undefined): unknown {
  try {
    return text && JSON.parse(text);
  } catch {
    return text;
  }
}

export function isExportHeader(header: string[]): boolean {
  const columns = header.map(findColumn);
  return DISTINCTIVE_COLUMNS.every(column => columns.includes(column));
}

/** The CSV writer turns the remaining arrays and objects into JSON text. */
export function toCsvRow({address, source, ...fields}: Resource) {
  return {
    ...fields,
    ...address,
    sourceName: source?.name,
    sourceUrl: source?.url,
  };
}

/** The inverse of `toCsvRow`, before validation. */
export function fromCsvRow(cells: [string, string][]): Record<string, unknown> {
  const row: Partial<Record<CsvColumn, string>> = {};
  for (const [name, text] of cells) {
    const column = findColumn(name);
    if (column && text.trim() !== '') {
      row[column] = unescapeFormula(text.trim());
    }
  }
  const {line1, city, state, zip, sourceName, sourceUrl} = row;
  return {
    ...row,
    address: {line1, city, state, zip},
    hours: parseJsonCell(row.hours),
    season: parseJsonCell(row.season),
    closures: parseJsonCell(row.closures),
    languages: parseJsonCell(row.languages),
    services: parseJsonCell(row.services),
    isVerified: parseJsonCell(row.isVerified?.toLowerCase()),
    source: sourceName && {name: sourceName, url: sourceUrl},
  };
}
