import type {
  CalendarRange,
  DaySelection,
  TimeRange,
  TokenOf,
} from './tokens.js';

/** "Open on these days at these times." */
export interface OpeningRule {
  days: (DaySelection & {date?: string})[];
  times: TimeRange[];
  months?: number[];
}

/** "Closed whenever all of these hold." */
export interface Exclusion {
  days?: DaySelection[];
  months?: number[];
  times?: TimeRange;
}

export type ClosureToken = TokenOf<'dates' | 'holiday'>;

/** One time range on one weekday. */
export interface Slot extends DaySelection, TimeRange {
  months?: number[];
  date?: string;
}

/** What a text says, before its dates get their years. */
export interface Schedule {
  slots: Slot[];
  closures: ClosureToken[];
  season?: CalendarRange;
  /** True when the text holds advice besides the hours. */
  hasRemark?: boolean;
}
