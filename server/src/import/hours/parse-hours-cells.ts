import {isDeepStrictEqual} from 'node:util';
import type {DateRange} from '../../resources/resource-schemas.js';
import {WEEKDAY_NAMES} from '../weekdays.js';
import {applyNotes} from './apply-notes.js';
import {readDaysAndTimes} from './days-and-times.js';
import {applyFrequency, isWeekly, spellWeekNumbers} from './frequency.js';
import {
  buildIntervals,
  buildParsedHours,
  readSchedule,
  type ParsedHours,
} from './parse-hours.js';
import type {Schedule} from './rules.js';
import {hasScheduleRestriction} from './schedule-notes.js';
import {assertReadable, tryReading} from './unreadable-hours.js';

/** Every text has passed through `cleanCell`. */
export interface HoursCells {
  /** The whole schedule, or only its times when `days` is given. */
  text?: string;
  /** Indexed by day; 0 is Sunday. */
  weekdayCells?: (string | undefined)[];
  days?: string;
  times?: string;
  /** "Weekly", "Monthly" or "2nd & 4th". */
  frequency?: string;
  /** Like `frequency`, from a column in which "2, 4" means weeks of the month. */
  weeks?: string;
  mealTimes?: {
    service: 'breakfast' | 'lunch' | 'dinner' | 'snacks';
    text: string;
  }[];
  notes?: string;
  /** The row's start and end dates, which give "Closed July 4" its year. */
  season?: DateRange;
}

/** Cells that describe a whole schedule, as text and as a reader. */
interface Description {
  text: string;
  read: () => Schedule;
}

const EMPTY_CELL_PATTERN = /^(?:[\p{Pd} ]*|to|no|0|false)$/iu;
const CLOSED_CELL_PATTERN = /^(?:(?:closed|cerrado)[\p{Pd}. ]*)+$/iu;

function readCell(cell = ''): string {
  return EMPTY_CELL_PATTERN.test(cell) ? '' : cell;
}

function joinTexts(texts: string[], separator = '; '): string {
  return [...new Set(texts)].filter(Boolean).join(separator);
}

/** The schedules of separate cells, such as one for each weekday. */
function combineSchedules(schedules: Schedule[]): Schedule {
  assertReadable(
    schedules.every(({season}) =>
      isDeepStrictEqual(season, schedules[0].season),
    ),
    'Cells have different seasons',
  );
  return {
    slots: schedules.flatMap(({slots}) => slots),
    closures: schedules.flatMap(({closures}) => closures),
    season: schedules[0].season,
    hasRemark: schedules.some(({hasRemark}) => hasRemark),
  };
}

function describeWeekdays(
  weekdayCells: HoursCells['weekdayCells'] = [],
): Description {
  const entries = WEEKDAY_NAMES.map((name, day) => [
    name,
    readCell(weekdayCells[day]),
  ]).filter(([, cell]) => cell && !CLOSED_CELL_PATTERN.test(cell));
  return {
    text: joinTexts(entries.map(([name, cell]) => `${name}: ${cell}`)),
    read: () =>
      combineSchedules(
        entries.map(([name, cell]) => readDaysAndTimes(name, cell)),
      ),
  };
}

function describeDays(days: string, timeTexts: string[]): Description {
  return {
    text: joinTexts([days, joinTexts(timeTexts)], ': '),
    read: () =>
      combineSchedules(timeTexts.map(times => readDaysAndTimes(days, times))),
  };
}

/** The row's schedules, most detailed first. Most rows have one. */
function listDescriptions(cells: HoursCells): Description[] {
  const days = readCell(cells.days);
  const meals = (cells.mealTimes ?? []).flatMap(({service, text}) =>
    readCell(text) ? `${service} ${readCell(text)}` : [],
  );
  const weekdays = describeWeekdays(cells.weekdayCells);
  const descriptions = [
    ...(meals.length > 0 ? [describeDays(days, meals)] : []),
    ...(weekdays.text ? [weekdays] : []),
    ...[cells.times, cells.text]
      .map(readCell)
      .filter(Boolean)
      .map(times => describeDays(days, [times])),
  ];
  return descriptions.length > 0 ? descriptions : [describeDays(days, [''])];
}

function haveSameHours(first: Schedule, second?: Schedule): boolean {
  const summarizeSchedule = ({slots, closures, season}: Schedule) => ({
    hours: buildIntervals(slots.map(slot => ({...slot, service: undefined}))),
    closures,
    season,
  });
  return (
    second !== undefined &&
    isDeepStrictEqual(summarizeSchedule(first), summarizeSchedule(second))
  );
}

function readRestrictingNotes({notes = ''}: HoursCells): string {
  return notes && hasScheduleRestriction(notes) ? notes : '';
}

function listFrequencies({frequency, weeks}: HoursCells): string[] {
  return [readCell(frequency), spellWeekNumbers(readCell(weeks))].filter(
    text => text && !isWeekly(text),
  );
}

function readCells(cells: HoursCells): Schedule {
  const [first, ...others] = listDescriptions(cells).map(({read}) => read());
  assertReadable(
    others.every(other => haveSameHours(first, other)),
    'Cells give different hours',
  );
  const schedule = listFrequencies(cells).reduce(applyFrequency, first);
  const notes = readRestrictingNotes(cells);
  return !notes ||
    haveSameHours(
      schedule,
      tryReading(() => readSchedule(notes)),
    )
    ? schedule
    : applyNotes(schedule, notes);
}

/** The source's own words for the schedule; empty when the cells hold none. */
export function describeHoursCells(cells: HoursCells): string {
  return joinTexts([
    ...listFrequencies(cells),
    ...listDescriptions(cells).map(({text}) => text),
    readRestrictingNotes(cells),
  ]);
}

/** Reads a schedule that is spread over the cells of a row. See `parseHours`. */
export function parseHoursCells(
  cells: HoursCells,
  importDate: string,
): ParsedHours {
  const text = describeHoursCells(cells);
  return buildParsedHours(() => readCells(cells), {
    text,
    importDate,
    season: cells.season,
  });
}
