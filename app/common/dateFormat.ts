import {parseISO} from 'date-fns/parseISO';
import type {TFunction} from 'i18next';

type NameWidth = 'long' | 'short';

/** `day` 0 is Sunday. Spanish names are lowercase, as they are inside a sentence. */
export function formatWeekday(
  t: TFunction,
  day: number,
  width: NameWidth,
): string {
  return t(`calendar.weekdays.${width}`, {returnObjects: true})[day];
}

/** `month` is 1 to 12. */
export function formatMonth(t: TFunction, month: number): string {
  return t('calendar.months', {returnObjects: true})[month - 1];
}

/** `isoDate` is a calendar date, or an instant, which is shown in the device's time zone. */
export function formatDate(
  t: TFunction,
  isoDate: string,
  pattern: 'monthDay' | 'monthDayYear' | 'weekdayMonthDay',
): string {
  const date = parseISO(isoDate);
  return t(`calendar.${pattern}`, {
    weekday: formatWeekday(t, date.getDay(), 'short'),
    month: formatMonth(t, date.getMonth() + 1),
    day: date.getDate(),
    year: date.getFullYear(),
  });
}

/** Formats `HH:MM` on the 12-hour clock, without `:00`. */
export function formatTime(t: TFunction, time: string): string {
  const [hourText, minuteText] = time.split(':');
  const hour = Number(hourText) % 24;
  const clockHour = hour % 12 || 12;
  return t(hour < 12 ? 'calendar.morningTime' : 'calendar.afternoonTime', {
    time: minuteText === '00' ? `${clockHour}` : `${clockHour}:${minuteText}`,
  });
}
