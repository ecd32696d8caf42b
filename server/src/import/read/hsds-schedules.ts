import {ICAL_WEEKDAYS, WEEKDAY_NAMES, WEEK_ORDINALS} from '../weekdays.js';
import type {HsdsRow} from './hsds-tables.js';
import {toCells, type Cell} from './source-record.js';

/** `2TU` is "2nd Tuesday". Other text stays, for the hours parser to judge. */
function formatDay(part: string): string {
  const [, week, code] = /^\+?(-1|[1-5])?([A-Z]{2})$/.exec(part) ?? [];
  const name = WEEKDAY_NAMES[ICAL_WEEKDAYS.indexOf(code)];
  return name ? `${WEEK_ORDINALS[week] ?? ''} ${name}`.trim() : part;
}

/** The clock time is the site's own, so a UTC offset after it is left out. */
function formatTime(time: string | undefined): string | undefined {
  return time?.replace(
    /^(\d\d?):(\d\d)(:\d\d)?(Z|[+-][\d:]+)?$/,
    (_, hour, minute) => {
      const meridiem = hour % 24 < 12 ? 'AM' : 'PM';
      return `${hour % 12 || 12}:${minute} ${meridiem}`;
    },
  );
}

function isSingleDate({dtstart, until, count, freq, byday}: HsdsRow): boolean {
  return (
    dtstart !== undefined &&
    (count === '1' || dtstart === until || !(freq ?? byday))
  );
}

/** Recurrence rules that the directory's schedule cannot express. */
function describeUnsupportedRule(schedule: HsdsRow): string | undefined {
  const {freq, interval = '1', byday = '', count} = schedule;
  const isMonthly = freq?.toUpperCase() === 'MONTHLY';
  if (interval !== '1') {
    return `Every ${interval} ${isMonthly ? 'months' : 'weeks'}`;
  }
  if (schedule.bymonthday) {
    return `On day ${schedule.bymonthday} of the month`;
  }
  if (schedule.byweekno ?? schedule.byyearday ?? count) {
    return 'On some dates only';
  }
  return isMonthly && !/\d/.test(byday) ? 'Monthly' : undefined;
}

function getValidity({valid_from, valid_to, dtstart, until}: HsdsRow) {
  return {
    startDate: [valid_from, dtstart].filter(Boolean).sort().at(-1),
    endDate: [valid_to, until].filter(Boolean).sort().at(0),
  };
}

/** The hours of one schedule as columns; a set for each weekday. */
function listSlots(schedule: HsdsRow): HsdsRow[] {
  const {byday, description} = schedule;
  const open = formatTime(schedule.opens_at);
  const close = formatTime(schedule.closes_at);
  if (!open && description) {
    return [{hours: description}];
  }
  if (isSingleDate(schedule)) {
    return [{date: schedule.dtstart, open, close}];
  }
  return (byday ?? '')
    .split(',')
    .map(part => ({days: formatDay(part.trim().toUpperCase()), open, close}));
}

/** One period that all recurring schedules share is the site's season. */
function describeValidity(schedules: HsdsRow[], importDate: string): Cell[] {
  const periods = schedules.map(getValidity).map(({startDate, endDate}) => ({
    startDate: endDate || (startDate ?? '') > importDate ? startDate : '',
    endDate,
  }));
  const distinctCount = new Set(periods.map(period => JSON.stringify(period)))
    .size;
  return distinctCount > 1
    ? [['qualifier', 'Hours depend on the date']]
    : toCells(periods[0] ?? {});
}

/** Converts iCalendar rules into numbered schedule columns, in English. */
export function convertSchedules(
  allSchedules: HsdsRow[],
  importDate: string,
): Cell[] {
  const current = allSchedules.filter(
    schedule => (getValidity(schedule).endDate ?? importDate) >= importDate,
  );
  const schedules = current.length > 0 ? current : allSchedules;
  const recurring = schedules.filter(schedule => !isSingleDate(schedule));
  return [
    ...schedules
      .flatMap(listSlots)
      .flatMap((slot, index) =>
        toCells(slot).map(([role, text]): Cell => [
          `${role} ${index + 1}`,
          text,
        ]),
      ),
    ...schedules.flatMap(({opens_at, description, notes}) =>
      toCells({description: opens_at && description, notes}),
    ),
    ...recurring.flatMap(schedule =>
      toCells({qualifier: describeUnsupportedRule(schedule)}),
    ),
    ...describeValidity(recurring, importDate),
  ];
}
