import {format, parseISO} from 'date-fns';
import {isSameJson} from '../../resources/resource-fields.js';
import {listTexts, type MappedRow} from '../columns/map-row.js';
import {
  combineSchedules,
  withholdHours,
  type Schedule,
} from '../combine-schedules.js';
import {
  describeHoursCells,
  parseHoursCells,
  type HoursCells,
} from '../hours/parse-hours-cells.js';
import {parseHours} from '../hours/parse-hours.js';
import {hasScheduleRestriction} from '../hours/schedule-notes.js';
import {parseDate} from './dates.js';
import type {RowContext} from './row-context.js';
import {listScheduleParts, type SchedulePart} from './schedule-parts.js';
import {findPeriod, type Period} from './season.js';
import {limitLength, removeContactDetails, splitSentences} from './text.js';

/** Values with which a column such as "Months" or "Appointment" restricts nothing. */
const NEUTRAL_QUALIFIER_PATTERN =
  /: (all|all year|all months|year.round|jan\w* ?(-|to) ?dec\w*|\d{4}|not (required|needed)|optional|walk.ins?( welcome| only)?|unknown)$/i;
const WEEKDAY_PATTERN = /\b(sun|mon|tue|wed|thu|fri|sat|daily|weekdays|m-f)/i;
const SERVICE_LABELS = {groceries: 'Pantry', meals: 'Meals'};

/** A date column holds the day of a distribution, unless other cells give other days. */
function resolveDays(
  {date: dateText, cells}: SchedulePart,
  context: RowContext,
) {
  const {days = '', times = '', weekdayCells} = cells;
  if (!dateText || !times || weekdayCells) {
    return days;
  }
  const date = parseDate(dateText, context);
  if (!date) {
    return `${days} ${dateText}`;
  }
  const weekday = format(parseISO(date), 'EEEE').toLowerCase();
  return weekday.startsWith(days.toLowerCase().replace('.', '')) &&
    !WEEKDAY_PATTERN.test(times)
    ? format(parseISO(date), 'MMM d, yyyy')
    : days;
}

function parsePart(
  part: SchedulePart,
  rowCells: Pick<HoursCells, 'notes' | 'season'>,
  context: RowContext,
): Schedule {
  const ownCells = {...part.cells, days: resolveDays(part, context)};
  if (rowCells.notes && describeHoursCells(ownCells) === '') {
    return {hours: []};
  }
  const cells = {...ownCells, ...rowCells};
  const schedule = parseHoursCells(cells, context.settings.importDate);
  return {...schedule, hoursText: describeHoursCells(cells)};
}

/** Keeps the pantry's and the kitchen's hours apart in one schedule. */
function labelService(schedule: Schedule, {service}: SchedulePart): Schedule {
  if (!service) {
    return schedule;
  }
  const addLabel = (text?: string) =>
    text && `${SERVICE_LABELS[service]}: ${text}`;
  return {
    ...schedule,
    hours: schedule.hours.map(interval => ({service, ...interval})),
    hoursNote: addLabel(schedule.hoursNote),
    hoursText: addLabel(schedule.hoursText),
  };
}

/** Whether `sentence` only repeats intervals of `schedule`, as a description often does. */
function isRestatement(
  sentence: string,
  {hours}: Schedule,
  importDate: string,
) {
  const stated = parseHours(sentence, importDate);
  return (
    stated.hours.length > 0 &&
    !(stated.closures ?? stated.season) &&
    stated.hours.every(interval =>
      hours.some(known =>
        isSameJson(known, {...interval, service: known.service}),
      ),
    )
  );
}

function parseRow(
  row: MappedRow,
  sentences: string[],
  season: Period['season'],
  context: RowContext,
): Schedule {
  const {importDate} = context.settings;
  const parts = listScheduleParts(row.scheduleCells);
  const parseParts = (notes: string[]) =>
    combineSchedules(
      parts.map(part =>
        labelService(
          parsePart(part, {notes: notes.join('\n'), season}, context),
          part,
        ),
      ),
    );
  const schedule = parseParts([]);
  const notes = sentences.filter(
    text => !isRestatement(text, schedule, importDate),
  );
  if (notes.length === 0) {
    return schedule;
  }
  // A list without hours columns may have its hours in a description.
  return schedule.hoursText
    ? parseParts(notes)
    : parsePart({cells: {text: notes.join('\n')}}, {season}, context);
}

function applyPeriod(schedule: Schedule, period: Period): Schedule {
  const {season, closure, unreadableText} = period;
  if (unreadableText) {
    return withholdHours(schedule, [unreadableText]);
  }
  if (closure) {
    return {...schedule, closures: [closure, ...(schedule.closures ?? [])]};
  }
  if (!season) {
    return schedule;
  }
  const isConsistent = isSameJson(schedule.season ?? season, season);
  return {...(isConsistent ? schedule : withholdHours(schedule, [])), season};
}

/** The hours are unknown unless every cell that could restrict them is understood. */
export function normalizeSchedule(
  row: MappedRow,
  lastVerified: string,
  context: RowContext,
): Schedule {
  const period = findPeriod(row, lastVerified, context);
  const {season} = period;
  const qualifiers = listTexts(row, 'qualifier')
    .filter(text => !NEUTRAL_QUALIFIER_PATTERN.test(text))
    .filter(text => !(season && /^season/i.test(text)));
  const notes = listTexts(row, 'notes', 'status')
    .flatMap(splitSentences)
    .concat(qualifiers)
    .filter(hasScheduleRestriction);
  const combined = parseRow(row, [...new Set(notes)], season, context);
  const unreadQualifiers = qualifiers.filter(text => !notes.includes(text));
  const schedule = applyPeriod(
    unreadQualifiers.length > 0
      ? withholdHours(combined, unreadQualifiers)
      : combined,
    period,
  );
  const [hoursNote, hoursText] = [schedule.hoursNote, schedule.hoursText].map(
    text => removeContactDetails(text ?? '') || undefined,
  );
  if (schedule.hours.length === 0 && hoursNote) {
    context.warnings.push({
      code: 'unknown_hours',
      message: `Hours kept as a note: "${hoursNote}"`,
    });
  }
  return {
    ...schedule,
    hoursNote: hoursNote && limitLength(hoursNote, 'hoursNote', context),
    hoursText,
  };
}
