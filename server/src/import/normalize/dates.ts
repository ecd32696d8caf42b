import {format, isValid, parse} from 'date-fns';
import {millisecondsInDay} from 'date-fns/constants';
import {dateSchema} from '../../resources/field-schemas.js';
import type {ResourceFields} from '../../resources/resource-schemas.js';
import {getText, type MappedRow} from '../columns/map-row.js';
import {ImportError} from '../import-error.js';
import {warnOfDroppedField, type RowContext} from './row-context.js';

/** The serial number of 1970-01-01 in Excel. */
const EXCEL_EPOCH_DAY = 25569;
const YEAR_FIRST_PATTERN =
  /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?!\d)|^(20\d\d)(\d\d)(\d\d)$/;
const MONTH_FIRST_PATTERN = /^(\d\d?)([-/.])(\d\d?)\2(\d{4}|\d\d)(?!\d)/;
const WORDED_FORMATS = ['MMMM d yy', 'd MMMM yy', 'MMMM d y', 'd MMMM y'];

function formatDate(year: string, month: string, day: string) {
  const date = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return dateSchema.safeParse(date).data;
}

/** An Excel serial number, or epoch seconds or milliseconds. */
function parseTimestamp(text: string): string | undefined {
  const value = Number(text);
  const epochMsByDigitCount: Partial<Record<number, number>> = {
    5: (value - EXCEL_EPOCH_DAY) * millisecondsInDay,
    10: value * 1000,
    13: value,
  };
  const epochMs = epochMsByDigitCount[text.split('.')[0].length];
  return epochMs ? new Date(epochMs).toISOString().split('T')[0] : undefined;
}

/** Such as "Monday, June 3rd, 2024" or "3-Jun-24". */
function parseWordedDate(text: string): string | undefined {
  const words = text
    .replace(/^(sun|mon|tue|wed|thu|fri|sat)[a-z]*\W+/i, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b|(?<=sep)t\b/gi, '')
    .split(/[\s,./-]+/, 3)
    .join(' ');
  const date = WORDED_FORMATS.map(pattern =>
    parse(words, pattern, new Date(2000, 0)),
  ).find(isValid);
  return date && format(date, 'yyyy-MM-dd');
}

/**
 * Returns YYYY-MM-DD. Numeric dates are month first, as in the US. One that can
 * only be day first refuses the file, whose other dates would be misread.
 */
export function parseDate(
  text: string,
  {rowNumber}: Pick<RowContext, 'rowNumber'>,
): string | undefined {
  const yearFirstParts = YEAR_FIRST_PATTERN.exec(text)
    ?.slice(1)
    .filter(Boolean);
  if (yearFirstParts) {
    const [year, month, day] = yearFirstParts;
    return formatDate(year, month, day);
  }
  const [match, month, , day, year] = MONTH_FIRST_PATTERN.exec(text) ?? [];
  if (!match) {
    return /^[\d.]*$/.test(text) ? parseTimestamp(text) : parseWordedDate(text);
  }
  const date = formatDate(year, month, day);
  if (!date && formatDate(year, day, month)) {
    throw new ImportError(
      `Row ${rowNumber}: the date ${match} has the day first. Write the file's dates as YYYY-MM-DD or month/day/year.`,
    );
  }
  return date;
}

function parsePastDate(
  row: MappedRow,
  field: 'verifiedDate' | 'updatedDate',
  context: RowContext,
): string | undefined {
  const text = getText(row, field);
  if (text === '') {
    return undefined;
  }
  const date = parseDate(text, context);
  return date && date <= context.settings.importDate
    ? date
    : warnOfDroppedField(context, field, text);
}

/** Only a column that records a check sets `isVerified`. */
export function findVerification(
  row: MappedRow,
  context: RowContext,
): Pick<ResourceFields, 'lastVerified' | 'isVerified'> | undefined {
  const checkDate = parsePastDate(row, 'verifiedDate', context);
  const lastVerified =
    checkDate ??
    parsePastDate(row, 'updatedDate', context) ??
    context.settings.verifiedDate;
  return lastVerified === undefined
    ? undefined
    : {lastVerified, isVerified: checkDate !== undefined};
}
