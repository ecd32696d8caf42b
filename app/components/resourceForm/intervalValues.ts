import type {HoursInterval} from '../../common/resource';

/** An interval in the hours editor. `months`, `date` and `service` pass through unedited. */
export type IntervalValues = HoursInterval & {
  /** Empty means every week. */
  weeksOfMonth: number[];
  /** Exists only in the form. In the API, a `close` earlier than `open` is the flag. */
  isOvernight: boolean;
};

export const START_OF_DAY = '00:00';
export const END_OF_DAY = '24:00';
export const DEFAULT_TIMES = {
  open: '09:00',
  close: '17:00',
  isOvernight: false,
};
export const ALL_DAY_TIMES = {
  open: START_OF_DAY,
  close: END_OF_DAY,
  isOvernight: false,
};

/** Monday first, as on Resource detail. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];
export const WEEKS_OF_MONTH = [1, 2, 3, 4, 5, -1];

export function toIntervalValues(interval: HoursInterval): IntervalValues {
  return {
    ...interval,
    weeksOfMonth: sortWeeks(interval.weeksOfMonth ?? []),
    isOvernight: interval.close < interval.open,
  };
}

export function toHoursInterval({
  day,
  open,
  close,
  weeksOfMonth,
  months,
  date,
  service,
}: IntervalValues): HoursInterval {
  return {
    day,
    open,
    close,
    ...(weeksOfMonth.length > 0 && {weeksOfMonth}),
    ...(months && {months}),
    ...(date && {date}),
    ...(service && {service}),
  };
}

export function sortWeeks(weeks: readonly number[]): number[] {
  return WEEKS_OF_MONTH.filter(week => weeks.includes(week));
}

/** Copies the times of the last interval in `intervals`, because most resources repeat them on several days. */
export function createInterval(
  day: number,
  intervals: readonly IntervalValues[],
): IntervalValues {
  const {open, close, isOvernight} = intervals.at(-1) ?? DEFAULT_TIMES;
  return {day, open, close, isOvernight, weeksOfMonth: []};
}

export function findIntervalError({open, close, isOvernight}: IntervalValues) {
  if (open === close) {
    return 'sameTime';
  }
  if (!isOvernight && close < open) {
    return 'closeBeforeOpen';
  }
  // The API would read this interval as closing on the same day.
  if (isOvernight && open < close && close !== END_OF_DAY) {
    return 'overnightTooLong';
  }
  return undefined;
}
