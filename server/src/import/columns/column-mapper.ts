import {ImportError} from '../import-error.js';
import type {ColumnMap} from '../import-options.js';
import {
  FIELDS,
  matchColumnName,
  splitColumnName,
  type Field,
} from './column-names.js';
import {
  FLAG_RULES,
  PRIVATE_COLUMN_PATTERN,
  PROGRAM_COLUMN_PATTERN,
  TEXT_RULES,
  type FlagRule,
} from './column-patterns.js';
import {matchScheduleColumn, type ScheduleColumn} from './schedule-columns.js';

/** Everything that a column's name says about its cells. */
export interface Column {
  /** The name as lower-case words. */
  label: string;
  rank: number;
  field?: Field;
  schedule?: ScheduleColumn;
  flagRule?: FlagRule;
  isLabelled?: boolean;
  isProgram?: boolean;
  /** Its cells are never read. */
  isExcluded?: boolean;
}

export type ColumnMapper = ReturnType<typeof createColumnMapper>;

const IGNORE_KEY = 'ignore';
const LAST_RANK = 1000;
const NAME_FIELDS: Field[] = ['name', 'organization', 'program', 'location'];
const POSITION_FIELDS: Field[][] = [
  ['address'],
  ['street'],
  ['location'],
  ['coordinates'],
  ['lat', 'lng'],
  ['x', 'y'],
];

function toLabel(name: string): string {
  return splitColumnName(name).join(' ');
}

function matchColumn(name: string): Partial<Column> | undefined {
  const schedule = matchScheduleColumn(splitColumnName(name));
  return matchColumnName(name) ?? (schedule && {schedule});
}

function recognizeColumn(name: string): Column {
  const nameWithoutRemark = name.replace(/\([^()]*\)/, '');
  // Users may see the label, so it leaves out the parents in a JSON path.
  const label = toLabel(nameWithoutRemark.replace(/^.*\.(?=[a-z])/i, ''));
  if (PRIVATE_COLUMN_PATTERN.test(toLabel(name))) {
    return {label, rank: LAST_RANK, isExcluded: true};
  }
  return {
    label,
    rank: LAST_RANK,
    flagRule: FLAG_RULES.find(({pattern}) => pattern.test(label)),
    isProgram: PROGRAM_COLUMN_PATTERN.test(label),
    ...(matchColumn(name) ??
      matchColumn(nameWithoutRemark) ??
      TEXT_RULES.find(({pattern}) => pattern.test(label))),
  };
}

/** The operator's choices, by the label of the file's column. */
function resolveColumnMap(columnMap: ColumnMap): Map<string, Column> {
  const entries = Object.entries(columnMap).flatMap(([key, names]) => {
    const column = recognizeColumn(key);
    const isExcluded = key === IGNORE_KEY;
    if (!column.field && !column.schedule && !isExcluded) {
      throw new ImportError(
        `columnMap key (${key}) must be one of ${FIELDS.join(', ')}, ${IGNORE_KEY}, or a schedule column such as hours, days, frequency, monday or lunch`,
      );
    }
    return [names]
      .flat()
      .map((name, rank): [string, Column] => [
        toLabel(name),
        {...column, rank, isExcluded},
      ]);
  });
  return new Map(entries);
}

function describeUse(column: Column): string | undefined {
  const {field, schedule, flagRule, isProgram, isExcluded} = column;
  if (isExcluded) {
    return undefined;
  }
  if (schedule) {
    return 'hours';
  }
  return field ?? flagRule?.field ?? (isProgram ? 'services' : undefined);
}

export function createColumnMapper(columnMap: ColumnMap = {}) {
  const mappedColumns = resolveColumnMap(columnMap);
  const mappedTargets = new Set(
    [...mappedColumns.values()].map(({field, schedule}) =>
      JSON.stringify(field ?? schedule ?? IGNORE_KEY),
    ),
  );
  const seenColumns = new Map<string, Column>();

  /** A field in the column map is read from no other column. */
  function resolveColumn(name: string): Column {
    const column = recognizeColumn(name);
    const target = JSON.stringify(column.field ?? column.schedule);
    return (
      mappedColumns.get(toLabel(name)) ??
      (mappedTargets.has(target) ? {...column, isExcluded: true} : column)
    );
  }

  function getColumn(name: string): Column {
    const column = seenColumns.get(name) ?? resolveColumn(name);
    seenColumns.set(name, column);
    return column;
  }

  /** Whether `names` give a site's name and, in another column, its position. */
  function hasRequiredColumns(names: string[]): boolean {
    const fields = names
      .map(resolveColumn)
      .map(({field, isExcluded}) => (isExcluded ? undefined : field));
    const nameField = NAME_FIELDS.find(field => fields.includes(field));
    return (
      nameField !== undefined &&
      POSITION_FIELDS.some(group =>
        group.every(field => field !== nameField && fields.includes(field)),
      )
    );
  }

  /** The columns passed to `getColumn` so far; `field` is absent if unused. */
  function listColumns() {
    return [...seenColumns].map(([name, column]) => ({
      column: name,
      field: describeUse(column),
    }));
  }

  /** The columns of the column map that were never passed to `getColumn`. */
  function listAbsentColumns(): string[] {
    const labels = [...seenColumns.keys()].map(toLabel);
    return Object.values(columnMap)
      .flat()
      .filter(name => !labels.includes(toLabel(name)));
  }

  return {getColumn, hasRequiredColumns, listColumns, listAbsentColumns};
}
