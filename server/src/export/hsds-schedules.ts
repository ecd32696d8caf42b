import {
  ICAL_WEEKDAYS,
  WEEKDAY_NAMES,
  WEEK_ORDINALS,
} from '../import/weekdays.js';
import type {HoursInterval, Resource} from '../resources/resource-schemas.js';

const monthFormat = new Intl.DateTimeFormat('en-US', {month: 'long'});

/** Such as "2nd and 4th Tuesday 09:00-13:00, June, July only". */
function describeInterval({
  day,
  open,
  close,
  weeksOfMonth = [],
  months = [],
}: HoursInterval): string {
  const weeks = weeksOfMonth.map(week => WEEK_ORDINALS[week]).join(' and ');
  const monthNames = months.map(month =>
    monthFormat.format(new Date(0, month - 1)),
  );
  return `${weeks} ${WEEKDAY_NAMES[day]} ${open}-${close}, ${monthNames.join(', ')} only`.trim();
}

function toRule(interval: HoursInterval) {
  const {day, open, close, weeksOfMonth, months, date} = interval;
  // HSDS has no rule for months, and a rule without them would be wrong.
  if (months) {
    return {description: describeInterval(interval)};
  }
  return {
    freq: weeksOfMonth ? 'MONTHLY' : 'WEEKLY',
    byday: (weeksOfMonth ?? ['']).map(week => week + ICAL_WEEKDAYS[day]).join(),
    dtstart: date,
    until: date,
    opens_at: open,
    closes_at: close,
  };
}

/** A schedule for each interval. Unknown hours give one with only a description. */
export function toHsdsSchedules({
  hours,
  hoursNote,
  season,
  closures = [],
}: Resource) {
  const notes = closures
    .map(
      ({startDate, endDate}) =>
        `Closed ${[...new Set([startDate, endDate])].join(' to ')}.`,
    )
    .join('\n');
  const shared = {
    valid_from: season?.startDate,
    valid_to: season?.endDate,
    notes,
  };
  if (hours.length === 0) {
    return hoursNote || season || notes
      ? [{...shared, description: hoursNote}]
      : [];
  }
  return hours.map(interval => ({
    ...shared,
    description: hoursNote,
    ...toRule(interval),
  }));
}
