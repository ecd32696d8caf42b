import {groupByKeys} from '../geocoding/group-by-keys.js';
import {FIELD_LIMITS} from '../resources/field-schemas.js';
import {isSameJson} from '../resources/resource-fields.js';
import type {
  HoursInterval,
  ResourceFields,
} from '../resources/resource-schemas.js';
import {truncateText} from './normalize/text.js';

export interface Schedule extends Pick<
  ResourceFields,
  'hours' | 'hoursNote' | 'season' | 'closures'
> {
  /** The source's words, which replace `hours` if those become unknown. */
  hoursText?: string;
}

function joinNotes(notes: (string | undefined)[]): string | undefined {
  const lines = new Set(notes.flatMap(note => (note ? note.split('\n') : [])));
  return (
    truncateText([...lines].join('\n'), FIELD_LIMITS.hoursNote) || undefined
  );
}

/** Joins intervals that differ only in their weeks, in order of day and time. */
function mergeIntervals(intervals: HoursInterval[]): HoursInterval[] {
  const groups = groupByKeys(
    intervals,
    ({day, open, close, months, date, service}) => [
      [day, open, close, months, date, service].join('|'),
    ],
  );
  return [...groups]
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1))
    .map(([, group]) => {
      const weeks = new Set(
        group.flatMap(({weeksOfMonth = []}) => weeksOfMonth),
      );
      return (
        group.find(({weeksOfMonth}) => !weeksOfMonth) ?? {
          ...group[0],
          weeksOfMonth: [...weeks],
        }
      );
    });
}

/** Makes the hours unknown, because `qualifiers` restrict them in a way that is not understood. */
export function withholdHours(
  schedule: Schedule,
  qualifiers: string[],
): Schedule {
  const {hours, hoursNote = '', hoursText = ''} = schedule;
  const text = hours.length > 0 ? hoursText : hoursNote;
  const note = joinNotes([
    text,
    ...qualifiers.filter(qualifier => !text.includes(qualifier)),
  ]);
  return {hours: [], hoursNote: note, hoursText: note, season: schedule.season};
}

/** The union of the schedules. It is unknown if any part is, or if their dates differ. */
export function combineSchedules(allSchedules: Schedule[]): Schedule {
  const schedules = allSchedules.filter(
    ({hours, hoursNote}) => hours.length > 0 || hoursNote,
  );
  if (schedules.length <= 1) {
    return schedules[0] ?? allSchedules[0] ?? {hours: []};
  }
  const [{season, closures}] = schedules;
  const hours = mergeIntervals(schedules.flatMap(schedule => schedule.hours));
  const hoursText = joinNotes(
    schedules.map(part =>
      part.hours.length > 0 ? part.hoursText : part.hoursNote,
    ),
  );
  const hasOneSeason = schedules.every(part => isSameJson(part.season, season));
  const isKnown =
    hasOneSeason &&
    hours.length <= FIELD_LIMITS.intervalCount &&
    schedules.every(
      part => part.hours.length > 0 && isSameJson(part.closures, closures),
    );
  return {
    hours: isKnown ? hours : [],
    hoursNote: isKnown
      ? joinNotes(schedules.map(part => part.hoursNote))
      : hoursText,
    season: hasOneSeason ? season : undefined,
    closures: isKnown ? closures : undefined,
    hoursText,
  };
}
