import {isDeepStrictEqual} from 'node:util';
import {FIELD_LIMITS} from '../../resources/field-schemas.js';
import type {
  DateRange,
  HoursInterval,
  ResourceFields,
} from '../../resources/resource-schemas.js';
import {cleanCell} from '../columns/cell-text.js';
import {resolveClosures, resolveDateRange} from './calendar.js';
import {isOsmSyntax, readOsmSchedule} from './osm-schedule.js';
import type {Schedule, Slot} from './rules.js';
import {tokenizeText} from './tokenize.js';
import {readTypedSchedule} from './typed-schedule.js';
import {assertReadable, tryReading} from './unreadable-hours.js';

/** Empty `hours` means unknown, with the text in `hoursNote`. */
export type ParsedHours = Pick<
  ResourceFields,
  'hours' | 'hoursNote' | 'season' | 'closures'
>;

export function readSchedule(text: string): Schedule {
  const allTokens = tokenizeText(text);
  const tokens = allTokens.filter(({kind}) => kind !== 'remark');
  const schedule = isOsmSyntax(text)
    ? readOsmSchedule(tokens)
    : readTypedSchedule(tokens);
  return {...schedule, hasRemark: tokens.length < allTokens.length};
}

function formatTime(minutes: number): string {
  const hour = String(Math.floor(minutes / 60)).padStart(2, '0');
  return `${hour}:${String(minutes % 60).padStart(2, '0')}`;
}

function buildInterval({
  day,
  open,
  close,
  weeksOfMonth,
  months,
  date,
  service,
}: Slot): HoursInterval {
  return {
    day,
    open: formatTime(open),
    close: formatTime(close),
    ...(weeksOfMonth && {weeksOfMonth}),
    ...(months && {months}),
    ...(date && {date}),
    ...(service && {service}),
  };
}

function compareSlots(first: Slot, second: Slot): number {
  return (
    first.day - second.day ||
    first.open - second.open ||
    first.close - second.close
  );
}

function isSameSlot(first: Slot, second: Slot): boolean {
  return compareSlots(first, second) === 0 && isDeepStrictEqual(first, second);
}

/** In order of day and opening time, without duplicates. */
export function buildIntervals(slots: Slot[]): HoursInterval[] {
  return slots
    .toSorted(compareSlots)
    .filter(
      (slot, index, sorted) =>
        index === 0 || !isSameSlot(slot, sorted[index - 1]),
    )
    .map(buildInterval);
}

function buildKnownHours(
  schedule: Schedule,
  text: string,
  importDate: string,
  rowSeason?: DateRange,
): ParsedHours {
  const hours = buildIntervals(schedule.slots);
  const season = schedule.season && resolveDateRange(schedule.season);
  const hasClosures = schedule.closures.length > 0;
  const closures = hasClosures
    ? resolveClosures(schedule.closures, importDate, season ?? rowSeason)
    : [];
  assertReadable(
    hours.length > 0 && hours.length <= FIELD_LIMITS.intervalCount,
    `${hours.length} intervals`,
  );
  assertReadable(
    closures.length <= FIELD_LIMITS.closureCount,
    `${closures.length} closures`,
  );
  return {
    hours,
    ...((schedule.hasRemark || hasClosures) && {hoursNote: text}),
    ...(season && {season}),
    ...(closures.length > 0 && {closures}),
  };
}

/**
 * The hours that `read` finds, or else unknown hours. `text` becomes the note when
 * the hours are unknown, or when it says more than they do.
 */
export function buildParsedHours(
  read: () => Schedule,
  {
    text,
    importDate,
    season,
  }: {text: string; importDate: string; season?: DateRange},
): ParsedHours {
  if (!text) {
    return {hours: []};
  }
  const limit = FIELD_LIMITS.hoursNote;
  const hoursNote = text.length > limit ? `${text.slice(0, limit - 1)}…` : text;
  return (
    tryReading(() =>
      buildKnownHours(read(), hoursNote, importDate, season),
    ) ?? {hours: [], hoursNote}
  );
}

/**
 * Reads typed English or Spanish hours, or OpenStreetMap `opening_hours`.
 * `importDate` (YYYY-MM-DD) gives yearly closures, such as holidays, their years.
 */
export function parseHours(cell: string, importDate: string): ParsedHours {
  const text = cleanCell(cell);
  return buildParsedHours(() => readSchedule(text), {text, importDate});
}
