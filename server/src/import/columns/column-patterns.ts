import type {Field} from './column-names.js';

/** What a yes or a no says in a column such as "Active" or "Seniors Only". */
export interface FlagRule {
  pattern: RegExp;
  field: Field;
  /** The statement that "no" makes. Without it, "yes" states the column's name. */
  negation?: string;
}

/** A column that is not in the list of usual names, but whose words show its field. */
interface TextRule {
  pattern: RegExp;
  field: Field;
  /** The cell means nothing without the column's name, as in "Closed: July". */
  isLabelled?: boolean;
}

/** Columns about a person, or about an address that is not the site's. */
export const PRIVATE_COLUMN_PATTERN =
  /\b(contacts?|poc|director|coordinator|manager|pastor|owner|staff|volunteers?|creator|editor|author|cell|internal|admin|mailing|billing)\b/;

export const FLAG_RULES: FlagRule[] = [
  {
    pattern: /\b(year round|all year|walk ins?)\b/,
    field: 'qualifier',
    negation: 'Not',
  },
  {
    pattern:
      /^(is |currently )?(active|open|operating|published)( site| record)?$/,
    field: 'status',
    negation: 'Not',
  },
  {
    pattern: /^(is |open to (the )?)?public$/,
    field: 'access',
    negation: 'Not',
  },
  {
    pattern: /^(is )?free( food| distribution| of charge)?$/,
    field: 'fee',
    negation: 'Not',
  },
  {
    pattern:
      /\b(appointments?|appt|seasonal|monthly|varied|varies|irregular)\b/,
    field: 'qualifier',
  },
  {pattern: /\bclosed (on )?\w+days?\b|day closed\b/, field: 'notes'},
  {pattern: /\b(inactive|closed|closure|deleted|archived)\b/, field: 'status'},
  {pattern: /^(is )?(private|confidential|hidden)$/, field: 'access'},
  {pattern: /^(charges? )?(a )?fees?( charged| required)?$/, field: 'fee'},
  {pattern: /\b(only|required)$/, field: 'eligibility'},
];

/** A column for each program, which holds a yes or the amount of food. */
export const PROGRAM_COLUMN_PATTERN =
  /^(is |has |offers )?(food pantry|pantry|groceries|shopping|soup kitchen|(hot )?meals?|(fresh )?produce|mobile (mar|pan)\w*|(home )?delivery|kids cafe|brown bag|senior (box|meal)\w*|backpacks?|diapers)( program| site| \w)?$/;

export const TEXT_RULES: TextRule[] = [
  {
    // Not statistics or limits, such as "Visit Frequency" or "Pounds per Week".
    pattern:
      /^(?!.*\b(per|visits?|clients?|total|average|updated?)\b).*\b(frequency|weeks?|month|(sun|mon|tues|wednes|thurs|fri|satur)days?)\b/,
    field: 'qualifier',
    isLabelled: true,
  },
  {
    pattern:
      /\b(season|seasonal|months|dates|closed|closures?|exceptions?|appointments?|appt|(summer|winter|holiday|special|temporary) (hours|schedule))\b/,
    field: 'qualifier',
    isLabelled: true,
  },
  {
    pattern: /\b(service area|(areas?|zips?|codes) (served|restrictions?))\b/,
    field: 'eligibility',
    isLabelled: true,
  },
  {
    pattern: /\b(eligib\w+|requirements?|restrictions?)\b/,
    field: 'eligibility',
  },
  {pattern: /\b(notes?|comments?|description|instructions)\b/, field: 'notes'},
  {pattern: /^(group|sub) ?(type|category)\b/, field: 'type'},
];
