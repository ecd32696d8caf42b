import type {Cell} from '../read/source-record.js';
import {cleanCell, parseFlag} from './cell-text.js';
import type {Column, ColumnMapper} from './column-mapper.js';
import type {Field} from './column-names.js';
import type {ScheduleColumn} from './schedule-columns.js';

export interface ScheduleCell extends ScheduleColumn {
  text: string;
}

/** The filled cells of a row, by what they mean. */
export interface MappedRow {
  /** The texts of each field, best column first. */
  texts: Partial<Record<Field, string[]>>;
  scheduleCells: ScheduleCell[];
}

const MAX_CELL_LENGTH = 10_000;

/** Phrases that restrict a schedule in whichever column they stand. */
const STRAY_QUALIFIER_PATTERN =
  /\b(every other|alternating|bi-?weekly|by app(ointmen)?t|app(ointmen)?t\.? only|(1st|2nd|3rd|[45]th|first|second|third|fourth|last) (week|(sun|mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?)(day)?s?))\b|^(monthly|seasonal)$|\((monthly|seasonal)\)/i;

function capitalizeLabel(text: string): string {
  return text.replace(/\b(id|zip)\b|^./g, match => match.toUpperCase());
}

function isAmount(text: string): boolean {
  return Number(text.replaceAll(',', '')) > 0;
}

/** The field that a cell belongs to and its text there, if it says anything. */
function interpretCell(
  {field, label, flagRule, isProgram, isLabelled}: Column,
  text: string,
): [Field, string] | undefined {
  const flag = parseFlag(text);
  if (flagRule && flag !== undefined) {
    const {negation} = flagRule;
    const statement = negation
      ? `${negation} ${label}`
      : capitalizeLabel(label);
    return flag === !negation ? [flagRule.field, statement] : undefined;
  }
  if (isProgram && (flag !== undefined || isAmount(text))) {
    return flag === false ? undefined : ['services', label];
  }
  if (!field || (isLabelled && flag === false)) {
    return undefined;
  }
  return [field, isLabelled ? `${capitalizeLabel(label)}: ${text}` : text];
}

function addCell(row: MappedRow, column: Column, text: string): void {
  const isFlag = column.flagRule && parseFlag(text) !== undefined;
  if (column.schedule && !isFlag) {
    row.scheduleCells.push({...column.schedule, text});
    return;
  }
  const [field, fieldText = ''] = interpretCell(column, text) ?? [];
  if (field) {
    (row.texts[field] ??= []).push(fieldText);
  }
  const isReadAsSchedule = field === 'notes' || field === 'qualifier';
  if (!isReadAsSchedule && STRAY_QUALIFIER_PATTERN.test(text)) {
    (row.texts.qualifier ??= []).push(text);
  }
}

/** USDA's and the states' files never say that their meals are for children. */
function isSummerMealFile(columns: Column[]): boolean {
  const hasLabel = (pattern: RegExp) =>
    columns.some(({label}) => pattern.test(label));
  return (
    columns.some(({field}) => field === 'endDate') &&
    (hasLabel(/^meal types served|child nutrition|sfsp/) ||
      (hasLabel(/^sponsor/) && columns.some(({schedule}) => schedule?.meal)))
  );
}

export function mapRow(cells: Cell[], mapper: ColumnMapper): MappedRow {
  const columns = cells.map(([name]) => mapper.getColumn(name));
  const row: MappedRow = {
    texts: isSummerMealFile(columns) ? {services: ['summer meals']} : {},
    scheduleCells: [],
  };
  const filledCells = cells
    .map(([, rawText], index) => ({column: columns[index], rawText}))
    .filter(({column, rawText}) => rawText !== '' && !column.isExcluded)
    .sort((first, second) => first.column.rank - second.column.rank);
  for (const {column, rawText} of filledCells) {
    const text = cleanCell(rawText.slice(0, MAX_CELL_LENGTH));
    if (text !== '') {
      addCell(row, column, text);
    }
    const canRestrictHours = column.schedule ?? column.field === 'notes';
    if (rawText.length > MAX_CELL_LENGTH && canRestrictHours) {
      (row.texts.qualifier ??= []).push('The source has more details');
    }
  }
  return row;
}

/** The text of the best column for `field`, or an empty string. */
export function getText({texts}: MappedRow, field: Field): string {
  return texts[field]?.[0] ?? '';
}

/** The distinct texts of every column for `fields`. */
export function listTexts({texts}: MappedRow, ...fields: Field[]): string[] {
  return [...new Set(fields.flatMap(field => texts[field] ?? []))];
}
