import {allForYear} from '@18f/us-federal-holidays';
import {createTokenRule, type TokenRule} from './tokens.js';

/** How people write each federal holiday, by its name in 5 U.S.C. 6103. */
const HOLIDAY_SOURCES = {
  "New Year's Day": 'new years?(?: day)?|ano nuevo',
  'Birthday of Martin Luther King, Jr.': 'mlk(?: day)?',
  "Washington's Birthday": 'presidents? day',
  'Memorial Day': 'memorial day',
  'Juneteenth National Independence Day': 'juneteenth',
  'Independence Day': 'independence day|fourth of july',
  'Labor Day': 'labor day',
  'Columbus Day': 'columbus day',
  'Veterans Day': 'veterans day',
  'Thanksgiving Day': 'thanksgiving(?: day)?',
  'Christmas Day': 'christmas(?: day)?|navidad',
};

function createDecemberRule(source: string, day: number): TokenRule {
  return createTokenRule(source, () => [
    {kind: 'dates', ranges: [{start: {month: 12, day}}]},
  ]);
}

export const HOLIDAY_RULES: TokenRule[] = [
  createDecemberRule('christmas eve', 24),
  createDecemberRule('new years eve', 31),
  ...Object.entries(HOLIDAY_SOURCES).map(([name, source]) =>
    createTokenRule(source, () => [{kind: 'holiday', name}]),
  ),
  // "Closed for the holidays" is an unknown stretch of December.
  createTokenRule(
    '(?:all )?(?:(?:federal|public|major|national|legal|bank) )?(?<!the )holidays|ph|(?:dias )?(?:festivos|feriados)',
    () => [{kind: 'holiday'}],
  ),
];

/** The dates of the holiday `name`, or of all, with the weekdays on which they are observed. */
export function listHolidayDates(year: number, name?: string): string[] {
  return [
    ...allForYear(year, {
      shiftSaturdayHolidays: false,
      shiftSundayHolidays: false,
    }),
    ...allForYear(year),
  ]
    .filter(holiday => !name || holiday.name === name)
    .map(({dateString}) => dateString);
}
