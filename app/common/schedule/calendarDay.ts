import {addDays} from 'date-fns/addDays';
import {daysInWeek} from 'date-fns/constants';
import {formatISO} from 'date-fns/formatISO';
import {getDaysInMonth} from 'date-fns/getDaysInMonth';
import {parseISO} from 'date-fns/parseISO';
import {memoizeByKey} from '../memoizeByKey';

/** Dates are `YYYY-MM-DD`, so they compare as strings. */
export function addDaysToDate(date: string, dayCount: number): string {
  return formatISO(addDays(parseISO(date), dayCount), {representation: 'date'});
}

export const getCalendarDay = memoizeByKey((date: string) => {
  const day = parseISO(date);
  return {
    weekday: day.getDay(),
    month: day.getMonth() + 1,
    weekOfMonth: Math.ceil(day.getDate() / daysInWeek),
    isInLastWeek: day.getDate() + daysInWeek > getDaysInMonth(day),
    previousDate: addDaysToDate(date, -1),
    nextDate: addDaysToDate(date, 1),
  };
});
