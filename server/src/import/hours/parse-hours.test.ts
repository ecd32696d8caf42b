import {readFileSync} from 'node:fs';
import {describe, expect, it} from 'vitest';
import {formatHours} from '../../../test/format-hours.js';
import {parseHours} from './parse-hours.js';

const IMPORT_DATE = '2027-01-10';
const WEEKDAYS = 'Mo,Tu,We,Th,Fr';

const labelledCases = readFileSync(
  new URL('../../../test/cases/hours-text.tsv', import.meta.url),
  'utf8',
)
  .trim()
  .split(/\r?\n/)
  .slice(1)
  .map(line => line.split('\t'));

function parseText(text) {
  return parseHours(text, IMPORT_DATE);
}

/** One entry per day and time range, so that order and grouping do not matter. */
function expandNotation(notation) {
  return notation
    .split('; ')
    .flatMap(rule => {
      const [days, ranges = ''] = rule.split(' ');
      return days
        .split(/,(?=[A-Z])/)
        .flatMap(day => ranges.split(',').map(range => `${day} ${range}`));
    })
    .sort();
}

it.each(labelledCases)('reads the labelled case %j', (text, expected) => {
  expect(expandNotation(formatHours(parseText(text).hours))).toEqual(
    expandNotation(expected),
  );
});

describe('days', () => {
  it.each(
    Object.entries({
      Su: 'Sunday Sundays Sun. Su domingo',
      Mo: "Monday Monday's Mon Mo M lunes",
      Tu: 'Tuesday Tues. Tue Tu T martes',
      We: 'Wednesday Weds Wed We W miércoles',
      Th: 'Thursday Thurs Thur Thu TH R jueves',
      Fr: 'FRIDAY Fri Fr F viernes',
      Sa: 'Saturday Sat Sa sábados',
    }).flatMap(([code, names]) => names.split(' ').map(name => [name, code])),
  )('reads %s as %s', (name, code) => {
    expect(formatHours(parseText(`${name} 9-11`).hours)).toBe(
      `${code} 09:00-11:00`,
    );
  });

  it.each([
    ['We are open Tuesday', 'Tu'],
    ['Mon - Wed - Fri', 'Mo,We,Fr'],
    ['lun, mar', 'Mo,Tu'],
    ['Mon-Fri except Wed', 'Mo,Tu,Th,Fr'],
    ['Mon, Wed, 3rd Sat', 'Mo,We,Sa[3]'],
    ['1st and 3rd Tuesday and Thursday', 'Tu[1,3],Th[1,3]'],
    ['Tue (2nd), Thu (4th)', 'Tu[2],Th[4]'],
    ['WED (2,4), SAT(1)', 'We[2,4],Sa[1]'],
    ['SatLast', 'Sa[-1]'],
    ['first and last Wednesday', 'We[1,-1]'],
    ['3rd week of the month: Friday', 'Fr[3]'],
    ['Every Tuesday except the first Tuesday of the month', 'Tu[2,3,4,5]'],
    ['primer y tercer sábado de cada mes', 'Sa[1,3]'],
    ['Saturday, January 16, 2027', '2027-01-16'],
    ['1/16/2027, 2/20/27', '2027-01-16,2027-02-20'],
  ])('reads %j as %s', (days, expected) => {
    expect(formatHours(parseText(`${days} 9-11am`).hours)).toBe(
      `${expected} 09:00-11:00`,
    );
  });
});

describe('times', () => {
  it.each([
    ['9a-12p', '09:00-12:00'],
    ['9.30-11.30', '09:30-11:30'],
    ['0900-1700', '09:00-17:00'],
    ['9-17', '09:00-17:00'],
    ['01:00-03:00', '13:00-15:00'],
    ['530p-8p', '17:30-20:00'],
    ['8pm-midnight', '20:00-24:00'],
    ['12:00am-11:59pm', '00:00-24:00'],
    ['evenings 6-8', '18:00-20:00'],
    ['between 9 and 11 a.m.', '09:00-11:00'],
    ['de 4 a 6 de la tarde', '16:00-18:00'],
    ['dinner 6-7', '18:00-19:00 dinner'],
    ['6-7 (breakfast)', '06:00-07:00 breakfast'],
  ])('reads %j as %s', (times, expected) => {
    expect(formatHours(parseText(`Monday ${times}`).hours)).toBe(
      `Mo ${expected}`,
    );
  });
});

describe('typed schedules', () => {
  it.each([
    [
      '9-11 a.m., 1-3 p.m. Mon.; 4-6 p.m. Wed.',
      'Mo 09:00-11:00; Mo 13:00-15:00; We 16:00-18:00',
    ],
    ['Mon: closed Tue: 9-5 Wed: closed Thu: 9-5', 'Tu,Th 09:00-17:00'],
    ['Monday\n9-11\nFriday\n1-3', 'Mo 09:00-11:00; Fr 13:00-15:00'],
    ['Tuesdays 2-4 pmThursdays 1-2 pm', 'Tu 14:00-16:00; Th 13:00-14:00'],
    ['Mon 9-5 (closed 12-1 for lunch)', 'Mo 09:00-12:00; Mo 13:00-17:00'],
    ['Mon-Fri 9-12; Wed 4-7pm', `${WEEKDAYS} 09:00-12:00; We 16:00-19:00`],
    [
      'Lunch served daily 11:30-1, Monday-Friday',
      `${WEEKDAYS} 11:30-13:00 lunch`,
    ],
    [
      'Pantry: Mon 9-11, Tue 9-11; Meals: Wed 5-6',
      'Mo,Tu 09:00-11:00 groceries; We 17:00-18:00 meals',
    ],
    ['Saturday 9-11am, 3rd Saturday of the month', 'Sa[3] 09:00-11:00'],
    ['Wed 9-11 (Nov - Feb)', 'We 09:00-11:00 months 1,2,11,12'],
    ['Wed 9-11, closed March through November', 'We 09:00-11:00 months 1,2,12'],
    [
      'Jan-Feb 4th Thursday 9-11; Nov-Dec 3rd Thursday 9-11',
      'Th[4] 09:00-11:00 months 1,2; Th[3] 09:00-11:00 months 11,12',
    ],
    ['Open 24 hours', `Su,${WEEKDAYS},Sa 00:00-24:00`],
  ])('reads %j', (text, expected) => {
    expect(formatHours(parseText(text).hours)).toBe(expected);
  });
});

describe('opening_hours', () => {
  it.each([
    [
      'We 09:00-17:00; We[3] 10:00-12:00',
      'We[1,2,4,5] 09:00-17:00; We[3] 10:00-12:00',
    ],
    ['We 09:00-12:00, We[3] 16:00-18:00', 'We 09:00-12:00; We[3] 16:00-18:00'],
    ['Mo,Sa[1-2],Su[-1] 09:00-12:00', 'Su[-1],Mo,Sa[1,2] 09:00-12:00'],
    ['Fr 22:00-02:00', 'Fr 22:00-02:00'],
    ['Jun-Aug: Mo 06:00-08:00', 'Mo 06:00-08:00 months 6,7,8'],
    ['Th 08:00-11:00; Feb-Nov off', 'Th 08:00-11:00 months 1,12'],
    [
      'Oct-Nov Th 12:00-15:00; Nov Th[4] off',
      'Th 12:00-15:00 months 10; Th[1,2,3,5] 12:00-15:00 months 11',
    ],
    [
      'Tu 12:00-13:30 "lunch", 13:30-15:00 open "Food pantry"',
      'Tu 12:00-13:30 lunch; Tu 13:30-15:00 groceries',
    ],
    ['2027 Jan 16 09:00-11:00', '2027-01-16 09:00-11:00'],
  ])('reads %j', (text, expected) => {
    expect(formatHours(parseText(text).hours)).toBe(expected);
  });
});

describe('seasons and closures', () => {
  it.each([
    'June 7 - August 10, 2027: Mon-Fri 11-1',
    'Mon-Fri 11-1, 6/7/2027-8/10/2027',
    '2027 Jun 07-2027 Aug 10 Mo-Fr 11:00-13:00',
  ])('reads the season of %j', text => {
    expect(parseText(text).season).toEqual({
      startDate: '2027-06-07',
      endDate: '2027-08-10',
    });
  });

  it.each([
    'Mo-Sa 09:00-12:00; PH off',
    'Mon-Sat 9-12, closed holidays',
    'Mon-Sat 9-12 except Christmas',
  ])('closes %j on Christmas and the day it is observed', text => {
    expect(parseText(text).closures).toContainEqual({
      startDate: '2027-12-24',
      endDate: '2027-12-25',
    });
  });

  it('repeats a closure without a year for three calendar years', () => {
    const {closures} = parseText('Thu 9-11. Closed Thanksgiving');

    expect(closures.map(({startDate}) => startDate)).toEqual([
      '2027-11-25',
      '2028-11-23',
      '2029-11-22',
    ]);
  });

  it('continues a closure into the next year', () => {
    expect(
      parseText('Tue 9-11. Closed Dec 24 - Jan 2').closures,
    ).toContainEqual({startDate: '2027-12-24', endDate: '2028-01-02'});
  });

  it('closes Monday to Sunday for "the week of"', () => {
    expect(
      parseText('Tue 9-11. Closed the week of July 7, 2027').closures,
    ).toEqual([{startDate: '2027-07-05', endDate: '2027-07-11'}]);
  });
});

describe('hoursNote', () => {
  it('is absent when the hours say everything', () => {
    expect(parseText('Mondays 10am-noon')).toEqual({
      hours: [{day: 1, open: '10:00', close: '12:00'}],
    });
  });

  it.each([
    'Mon 9-11. No appointment needed.',
    'Mon 9-11 while supplies last',
    'Mon 9-11, closed holidays',
  ])('keeps %j beside the hours', text => {
    expect(parseText(text)).toMatchObject({
      hours: [{day: 1}],
      hoursNote: text,
    });
  });

  it('is absent for an empty cell', () => {
    expect(parseText(' ')).toEqual({hours: []});
  });

  it('is cut to the field limit, with unknown hours', () => {
    const {hours, hoursNote} = parseText('Mon 9-11; '.repeat(10_000));

    expect([hours, hoursNote.length]).toEqual([[], 1000]);
  });
});

describe.each(
  Object.entries({
    'words outside the whitelist': [
      'Office hours Mon-Fri 9-5',
      'Tue 9-11, weather permitting',
      'Tue 9-11 during the school year',
      'Tue 9-11, call first',
      'Lunes 9-11 con cita',
      'Sa 10:00-13:00 "biweekly"',
      'Mo-Fr 12:00-19:00; SH off',
      'week 01-53/2 Fr 09:00-12:00',
      'Tu 18:00+',
    ],
    'weeks with more than one reading': [
      'Monthly: Tues 9-11',
      'Every second Tuesday 9-11',
      'Second to last Friday 9-11',
      '3rd Saturday and Wednesdays 9-11',
      'Mon & Wed 9-11 (2nd and 4th)',
      '2nd & 4th Tues 9-11 and Thurs 1-3',
      '2nd & 4th weeks: Tues 9-11; Thurs 1-3',
      'Saturday 9-11am 3rd Saturday only, Monday 1-3',
      'Tuesday 2-4 9-11am',
      'Sat 9-11 at First Church',
    ],
    'schedules that the fields cannot express': [
      'Tuesdays 9-11 except the last Tuesday',
      'Mo-Fr 10:30-16:30; May 20-Aug 23 Mo-Th 10:30-14:30',
      'June 7 - August 10 Mon-Fri 11-1',
      'Wed 9-11 from June',
    ],
    'closures with more than one reading': [
      'Mon-Fri 9-5 except Wed 9-12',
      'Tue 9-11 (closed)',
      'CLOSED Tue 9-11',
      'Mon-Fri 9-11. Closed Thursday, June 24',
      'Tue 9-11 closed 3/15/2020',
      'Tue 9-11 closed for the holidays',
      'Tue 9-11. Closed Memorial Day - Labor Day',
    ],
    'doubtful times': [
      'Wed 6-8',
      'Sat 11am-12am',
      'Mon 12am-1pm',
      'Wed 9:00 PM - 11:00 AM',
      'Sat 10:00am-11:30pm',
      'Mon lunch 11:00am-11:30pm',
      'Sa 10:00-02:00',
      'Mon-Fri 9-5, Wed 9-12',
      'Mo 09:00-11:00; Mo 13:00-15:00',
    ],
    'doubtful days': [
      '09:00-17:00',
      'T-Th 9-12',
      'WED/SAT 10AM-12PM/2-4PM',
      'Monday,s Fridays 9-12',
      'Monday 9-5\nTuesday\nWednesday 9-5',
      'Mon 9-11, Tue lunch, Wed 1-3',
      'Friday, January 16, 2027 9-11am',
    ],
  }),
)('%s', (_title, texts) => {
  it.each(texts)('leaves %j unknown', text => {
    expect(parseText(text)).toEqual({hours: [], hoursNote: text});
  });
});
