import {millisecondsInMinute, minutesInDay} from 'date-fns/constants';
import fc from 'fast-check';
import {SERVICE_CODES} from '../../app/common/resource';
import {
  addDaysToDate,
  getCalendarDay,
} from '../../app/common/schedule/calendarDay';
import {
  AUDIENCES,
  RESOURCE_TYPES,
} from '../../app/components/resourceForm/formSchema';

const FIRST_DATE = '2027-01-01';
/** Reaches past the leap day of 2028. */
const DAY_COUNT = 440;
/** Both daylight saving changes, the new year and the leap day. */
const BOUNDARY_DATES = ['2027-03-14', '2027-11-07', '2028-01-01', '2028-02-29'];
/** 01:00 to 01:59 occurs twice in November, and 02:00 to 02:59 is skipped in March. */
const CLOCK_TIMES = [
  '00:00',
  '01:00',
  '01:30',
  '02:00',
  '02:30',
  '03:00',
  '09:00',
  '12:15',
  '17:00',
  '22:00',
  '23:59',
];

/** Undefined in three samples out of four. */
function makeRare(arbitrary) {
  return fc.oneof(
    {arbitrary: fc.constant(undefined), weight: 3},
    {arbitrary, weight: 1},
  );
}

const dateArbitrary = fc.oneof(
  fc.nat(DAY_COUNT).map(dayCount => addDaysToDate(FIRST_DATE, dayCount)),
  fc
    .tuple(fc.constantFrom(...BOUNDARY_DATES), fc.integer({min: -1, max: 1}))
    .map(([date, dayCount]) => addDaysToDate(date, dayCount)),
);

const dateRangeArbitrary = fc.tuple(dateArbitrary, dateArbitrary).map(dates => {
  const [startDate, endDate] = [...dates].sort();
  return {startDate, endDate};
});

const weeklyRecurrenceArbitrary = fc.record({
  day: fc.nat(6),
  weeksOfMonth: makeRare(fc.subarray([1, 2, 3, 4, 5, -1], {minLength: 1})),
  months: makeRare(
    fc.subarray([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12], {minLength: 1}),
  ),
});

const intervalArbitrary = fc
  .record({
    open: fc.constantFrom(...CLOCK_TIMES),
    close: fc.constantFrom(...CLOCK_TIMES, '24:00'),
    service: makeRare(fc.constantFrom(...SERVICE_CODES)),
    date: makeRare(dateArbitrary),
    recurrence: weeklyRecurrenceArbitrary,
  })
  .filter(({open, close}) => open !== close)
  .map(({recurrence, ...interval}) => ({
    ...interval,
    ...(interval.date
      ? {day: getCalendarDay(interval.date).weekday}
      : recurrence),
  }));

/** The resource fields that decide its categories and its opening times. */
export const scheduleArbitrary = fc.record({
  type: fc.constantFrom(...RESOURCE_TYPES),
  audience: makeRare(fc.constantFrom(...AUDIENCES)),
  services: fc.subarray([...SERVICE_CODES], {maxLength: 3}),
  hours: fc.array(intervalArbitrary, {maxLength: 8}),
  season: makeRare(dateRangeArbitrary),
  closures: makeRare(
    fc.array(dateRangeArbitrary, {minLength: 1, maxLength: 2}),
  ),
});

/** On a quarter hour or one minute before it, where intervals start and end. */
export const timeMsArbitrary = fc
  .tuple(dateArbitrary, fc.nat(minutesInDay / 15), fc.nat(1))
  .map(
    ([date, quarterCount, minutesEarly]) =>
      Date.parse(date) +
      (quarterCount * 15 - minutesEarly) * millisecondsInMinute,
  );

export const categoriesArbitrary = fc.subarray(['meals', 'groceries', 'kids']);
