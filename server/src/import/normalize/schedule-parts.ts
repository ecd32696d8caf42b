import {groupByKeys} from '../../geocoding/group-by-keys.js';
import {parseFlag} from '../columns/cell-text.js';
import type {ScheduleCell} from '../columns/map-row.js';
import type {HoursCells} from '../hours/parse-hours-cells.js';
import {WEEKDAY_NAMES} from '../weekdays.js';

/** Columns that describe one schedule together, such as "Day 2" and "Time 2". */
export interface SchedulePart {
  service?: ScheduleCell['service'];
  /** The text of the date column, for a single distribution. */
  date?: string;
  cells: HoursCells;
}

type Role = ScheduleCell['role'];

const SHARED_ROLES: Role[] = ['days', 'frequency', 'weeks'];

function groupCells(
  cells: ScheduleCell[],
  getKey: (cell: ScheduleCell) => unknown[],
): ScheduleCell[][] {
  return [...groupByKeys(cells, cell => [getKey(cell).join()]).values()];
}

function listTexts(cells: ScheduleCell[], role: Role): string[] {
  return [
    ...new Set(cells.filter(cell => cell.role === role).map(({text}) => text)),
  ];
}

/** Columns with one role are joined, since either can hold the qualifier. */
function findText(cells: ScheduleCell[], role: Role): string | undefined {
  return listTexts(cells, role).join('; ') || undefined;
}

/** For a cell that says only whether the site opens. */
function parseOpenFlag({text}: ScheduleCell): boolean | undefined {
  return /^(open|closed)$/i.test(text) ? /open/i.test(text) : parseFlag(text);
}

function holdsTime(cell: ScheduleCell): boolean {
  return cell.role === 'hours'
    ? parseOpenFlag(cell) === undefined
    : ['open', 'close'].includes(cell.role) && !/^closed$/i.test(cell.text);
}

function formatTimes(cells: ScheduleCell[]): string | undefined {
  const timeCells = cells.filter(holdsTime);
  const range = [findText(timeCells, 'open'), findText(timeCells, 'close')];
  return (
    findText(timeCells, 'hours') ??
    (range.filter(Boolean).join(' - ') || undefined)
  );
}

/** The weekday's times; `generalTimes` if its cell is only a check mark. */
function formatWeekday(cells: ScheduleCell[], generalTimes = 'open') {
  const times = groupCells(cells, ({slot}) => [slot])
    .flatMap(slotCells => formatTimes(slotCells) ?? [])
    .join(', ');
  const weeks = findText(cells, 'weeks') ?? findText(cells, 'frequency');
  const text = times || (cells.some(parseOpenFlag) ? generalTimes : undefined);
  return text && weeks ? `${text} (${weeks} only)` : text;
}

function listMealTimes(cells: ScheduleCell[]): HoursCells['mealTimes'] {
  return groupCells(cells, ({meal, slot}) => [meal, slot]).flatMap(
    mealCells => {
      const [{meal}] = mealCells;
      const text = formatTimes(mealCells);
      return meal && text ? {service: meal, text} : [];
    },
  );
}

function buildPart(cells: ScheduleCell[]): SchedulePart {
  const everyDayCells = cells.filter(({weekday}) => weekday === undefined);
  const generalCells = everyDayCells.filter(({meal}) => !meal);
  const cellsByWeekday = WEEKDAY_NAMES.map((_, index) =>
    cells.filter(({weekday}) => weekday === index),
  );
  // The parser compares "Hours" with a second column such as "Schedule".
  const [times, ...otherTimes] = [
    ...listTexts(generalCells.filter(holdsTime), 'hours'),
    formatTimes(generalCells.filter(({role}) => role !== 'hours')),
  ].filter(Boolean);
  const hasWeekdayTimes = cellsByWeekday.flat().some(holdsTime);
  const checkedDays = WEEKDAY_NAMES.filter(
    (_, index) => !hasWeekdayTimes && cellsByWeekday[index].some(parseOpenFlag),
  ).join(', ');
  return {
    service: cells[0].service,
    date: findText(generalCells, 'date'),
    cells: {
      times,
      text: otherTimes.join('; '),
      days: findText(everyDayCells, 'days') ?? (checkedDays || undefined),
      frequency: findText(everyDayCells, 'frequency'),
      weeks: findText(everyDayCells, 'weeks'),
      mealTimes: listMealTimes(everyDayCells),
      weekdayCells: hasWeekdayTimes
        ? cellsByWeekday.map(weekdayCells => formatWeekday(weekdayCells, times))
        : undefined,
    },
  };
}

/**
 * Splits a row's schedule columns by program and by number. Days or a frequency
 * in an unnumbered column also apply to the parts that lack their own.
 */
export function listScheduleParts(cells: ScheduleCell[]): SchedulePart[] {
  const hasDaysPerMeal = cells.some(({meal, role}) => meal && role === 'days');
  const getKey = ({service, weekday, meal, slot}: ScheduleCell) => [
    service,
    hasDaysPerMeal ? meal : '',
    weekday === undefined && !meal ? slot : '',
  ];
  const sharedCells = cells.filter(
    cell => SHARED_ROLES.includes(cell.role) && !getKey(cell).some(Boolean),
  );
  const groups = groupCells(cells, getKey);
  return groups
    .filter(
      group =>
        groups.length === 1 || group.some(cell => !sharedCells.includes(cell)),
    )
    .map(group =>
      buildPart([
        ...group,
        ...sharedCells.filter(({role}) => !findText(group, role)),
      ]),
    );
}
