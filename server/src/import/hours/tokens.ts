export interface DaySelection {
  /** 0 is Sunday. */
  day: number;
  weeksOfMonth?: number[];
}

export interface ClockTime {
  hour: number;
  minute: number;
  /** Set when the text leaves no doubt between a.m. and p.m. */
  isExact: boolean;
  /** Set for an hour that only the 24-hour clock has. */
  isTwentyFourHour?: boolean;
  hasLeadingZero?: boolean;
}

/** Minutes after midnight; a `close` before `open` is on the next day. */
export interface TimeRange {
  open: number;
  close: number;
  service?: string;
}

export interface CalendarDate {
  year?: number;
  month: number;
  day: number;
}

export interface CalendarRange {
  start: CalendarDate;
  /** Absent for a single date. */
  end?: CalendarDate;
  /** "The week of July 4", from Monday to Sunday. */
  isWholeWeek?: boolean;
}

export type Label =
  | 'breakfast'
  | 'lunch'
  | 'dinner'
  | 'snacks'
  | 'meals'
  | 'groceries'
  | 'morning'
  | 'afternoon'
  | 'evening';

export type Token =
  /** `isRecurring` marks "Mondays" and "every Monday". */
  | {kind: 'days'; days: DaySelection[]; isRecurring?: boolean}
  | {kind: 'weeks'; weeks: number[]}
  | {kind: 'months'; months: number[]}
  | {kind: 'dates'; ranges: CalendarRange[]}
  /** Without `name`, every federal holiday. */
  | {kind: 'holiday'; name?: string}
  | {kind: 'clockRange'; open: ClockTime; close: ClockTime}
  /** Without `label` when adjacent labels name different services. */
  | {kind: 'label'; label?: Label}
  /** A `clockRange` after `resolveTimes`. */
  | {kind: 'times'; range: TimeRange}
  /** "Of the month" or "monthly", which is complete only with weeks. */
  | {kind: 'monthly'}
  | {kind: 'closed'}
  | {kind: 'except'}
  /** A comma, "and", "&" or a slash. */
  | {kind: 'comma'}
  /** A semicolon, a full stop or a line break. */
  | {kind: 'break'}
  /** A parenthesis or a quotation mark. */
  | {kind: 'bracket'}
  /** A word that is no part of the schedule but worth showing, such as "bags". */
  | {kind: 'remark'};

export type TokenOf<Kind extends Token['kind']> = Extract<Token, {kind: Kind}>;

export function isKind<Kind extends Token['kind']>(
  token: Token | undefined,
  ...kinds: Kind[]
): token is TokenOf<Kind> {
  return kinds.some(kind => kind === token?.kind);
}

/** One entry of the whitelist: text that `pattern` matches becomes `read(match)`. */
export interface TokenRule {
  pattern: RegExp;
  read: (match: RegExpExecArray) => Token[];
}

/** `source` is matched at the tokenizer's offset, and must not end inside a word or number. */
export function createTokenRule(
  source: string,
  read: TokenRule['read'],
): TokenRule {
  const boundary = String.raw`(?!(?<=[a-z])[a-z]|(?<=\d)\d)`;
  return {pattern: new RegExp(`(?:${source})${boundary}`, 'y'), read};
}
