export type Meal = 'breakfast' | 'lunch' | 'dinner' | 'snacks';

/** The meaning of a column name such as "Day 2 Open" or "pantry_mon_close1". */
export interface ScheduleColumn {
  role: 'hours' | 'days' | 'date' | 'open' | 'close' | 'frequency' | 'weeks';
  /** Set when a row lists its pantry's and its kitchen's hours separately. */
  service?: 'groceries' | 'meals';
  /** 0 is Sunday. */
  weekday?: number;
  meal?: Meal;
  /** Tells repeated columns apart: a number, `am`, `pm` or empty. */
  slot: string;
}

const WEEKDAY_PATTERNS = [
  /^sun(days?)?$/,
  /^mon(days?)?$/,
  /^tue(s|sdays?)?$/,
  /^wed(s|nesdays?)?$/,
  /^thu(r|rs|rsdays?)?$/,
  /^fri(days?)?$/,
  /^sat(urdays?)?$/,
];

const MEAL_PATTERNS: [Meal, RegExp][] = [
  ['breakfast', /\bbreakfast\b/],
  ['lunch', /\blunch\b/],
  ['dinner', /\b(dinner|supper)\b/],
  ['snacks', /\bsnacks?\b/],
];

const SERVICE_PATTERNS: [ScheduleColumn['service'], RegExp][] = [
  ['groceries', /\b(pantry|fp)\b/],
  ['meals', /\b(soup|kitchen|sk|meals?)\b/],
];

/** The first match wins: "Days Open" holds days, and "Day 1 Open" a time. */
const ROLE_PATTERNS: [ScheduleColumn['role'], RegExp][] = [
  ['frequency', /\b(frequency|freq|recurrence|often|occurrence)\b/],
  ['close', /\b(close|closes|closing|end|ends|ending|to|until)\b/],
  ['open', /\b(start|starts|starting|begin|from|opens)\b|\bday \d+ open/],
  ['hours', /\b(hours|hrs|times|schedule|horario)\b|\b(days?|date) .*time\b/],
  ['days', /\b(days?|daycode|weekday|dias)\b/],
  ['weeks', /\bweeks?\b/],
  ['date', /\bdate\b/],
  ['open', /\b(open|opening)\b/],
  ['hours', /\b(time|hour|when)\b/],
];

const PARENT_KEY_PATTERN = /^(hours|schedule) (?=\w+ (day|open)$)/;
const SLOT_PATTERN = /^(\d{1,3}|am|pm)$/;
const FILLER_PATTERN =
  /^(of|the|and|s|how|month|o|op|ope|oper\w*|wee|service|serving|served|distribution|event|site|program|food|public|business|standard|normal|regular|available|text|orig|final)$/;

function findMatch<Value>(patterns: [Value, RegExp][], text: string) {
  return patterns.find(([, pattern]) => pattern.test(text))?.[0];
}

function isScheduleWord(word: string): boolean {
  return (
    [...WEEKDAY_PATTERNS, SLOT_PATTERN, FILLER_PATTERN].some(pattern =>
      pattern.test(word),
    ) ||
    [...MEAL_PATTERNS, ...SERVICE_PATTERNS, ...ROLE_PATTERNS].some(
      ([, pattern]) => pattern.test(word),
    )
  );
}

/** Any other word rules a column out: "Volunteer Hours" are not opening hours. */
export function matchScheduleColumn(
  words: string[],
): ScheduleColumn | undefined {
  if (!words.every(isScheduleWord)) {
    return undefined;
  }
  // In a JSON path such as hours.monday.open, the last key gives the role.
  const label = words.join(' ').replace(PARENT_KEY_PATTERN, '');
  const weekdayIndex = WEEKDAY_PATTERNS.findIndex(pattern =>
    words.some(word => pattern.test(word)),
  );
  const weekday = weekdayIndex < 0 ? undefined : weekdayIndex;
  const meal = findMatch(MEAL_PATTERNS, label);
  const role = findMatch(ROLE_PATTERNS, label);
  if (!role && !meal && weekday === undefined) {
    return undefined;
  }
  return {
    role: role ?? 'hours',
    service: findMatch(SERVICE_PATTERNS, label),
    weekday,
    meal,
    slot: words.filter(word => SLOT_PATTERN.test(word)).join(''),
  };
}
