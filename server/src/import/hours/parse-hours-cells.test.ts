import {describe, expect, it} from 'vitest';
import {formatHours} from '../../../test/format-hours.js';
import {parseHoursCells} from './parse-hours-cells.js';

const LUNCH = [{service: 'lunch', text: '11:30-12:30'}];
const SEASON = {startDate: '2019-06-03', endDate: '2019-08-09'};

function parseCells(cells) {
  return parseHoursCells(cells, '2027-01-10');
}

function formatCells(cells) {
  return formatHours(parseCells(cells).hours);
}

it('gives no hours and no note for empty cells', () => {
  expect(parseCells({days: '', times: ' - ', notes: 'Bring bags'})).toEqual({
    hours: [],
  });
});

describe('a column per weekday', () => {
  it('skips empty and closed cells', () => {
    const weekdayCells = [
      'Closed',
      '9-11',
      undefined,
      '1st/3rd 5:30-7:30',
      '-',
      'Last Friday 1-3',
    ];

    expect(formatCells({weekdayCells})).toBe(
      'Mo 09:00-11:00; We[1,3] 17:30-19:30; Fr[-1] 13:00-15:00',
    );
  });

  it.each(['By appointment', 'Wed 9-11', '9-11 (1st), 1-3 (3rd)'])(
    'is unknown when one cell is %j',
    cell => {
      expect(parseCells({weekdayCells: ['', '9-11', cell]})).toEqual({
        hours: [],
        hoursNote: `Monday: 9-11; Tuesday: ${cell}`,
      });
    },
  );
});

describe('separate days, times and frequency', () => {
  it.each([
    [
      {days: 'Tue; Thu', times: '9-11', frequency: 'Weekly'},
      'Tu,Th 09:00-11:00',
    ],
    [{days: 'Tue', text: '9-11'}, 'Tu 09:00-11:00'],
    [
      {days: 'Tue', times: '9-11', frequency: '2nd & 4th'},
      'Tu[2,4] 09:00-11:00',
    ],
    [{days: 'Tue', times: '9-11', weeks: '2, 4'}, 'Tu[2,4] 09:00-11:00'],
    [
      {days: '2nd Tuesday', times: '9-11', frequency: 'Monthly'},
      'Tu[2] 09:00-11:00',
    ],
    [
      {days: 'Mon, Wed', times: '9-11 (Mon), 1-3 (Wed)'},
      'Mo 09:00-11:00; We 13:00-15:00',
    ],
  ])('reads %j', (cells, expected) => {
    expect(formatCells(cells)).toBe(expected);
  });

  it.each([
    {days: 'Tue', times: '9-11', frequency: 'Monthly'},
    {days: 'Tue', times: '9-11', frequency: 'Every other week'},
    {days: 'Tue', times: '9-11', frequency: '2'},
    {days: '2nd Tue', times: '9-11', weeks: '3'},
    {days: 'Tue, Sat', times: '9-11', weeks: '1, 3'},
    {days: 'Mon, Wed', times: '9-11; 1-3'},
    {days: 'Mon, Wed', times: 'Mon 9-11'},
    {days: '2nd Monday', times: 'Mon 9-11'},
    {text: '2nd Monday 9-11', weekdayCells: ['', '9-11']},
  ])('leaves %j unknown', cells => {
    expect(formatCells(cells)).toBe('unknown');
  });
});

describe('meal times', () => {
  it.each([
    ['M,T,W,TH,F,', 'Mo,Tu,We,Th,Fr'],
    ['MTWThF', 'Mo,Tu,We,Th,Fr'],
    ['M. T. W. R. F.', 'Mo,Tu,We,Th,Fr'],
    ['M,T,W,T', 'Mo,Tu,We,Th'],
    ['S,M,W', 'Su,Mo,We'],
    ['W,TH,S', 'We,Th,Sa'],
    ['F,SA,S', 'Su,Fr,Sa'],
    [',T,TH', 'Tu,Th'],
  ])('reads the days %j as %s', (days, expected) => {
    expect(formatCells({days, mealTimes: LUNCH})).toBe(
      `${expected} 11:30-12:30 lunch`,
    );
  });

  it('takes a.m. or p.m. from the meal', () => {
    const mealTimes = [
      {service: 'breakfast', text: '6:30-7:30'},
      {service: 'dinner', text: '06:30 to 07:30'},
    ];

    expect(formatCells({days: 'M', mealTimes})).toBe(
      'Mo 06:30-07:30 breakfast; Mo 18:30-19:30 dinner',
    );
  });

  it('is unknown when a meal has only a start time', () => {
    const mealTimes = [{service: 'breakfast', text: '8:00'}, ...LUNCH];

    expect(parseCells({days: 'M', mealTimes})).toEqual({
      hours: [],
      hoursNote: 'M: breakfast 8:00; lunch 11:30-12:30',
    });
  });
});

describe('notes', () => {
  const cells = {days: 'M-F', mealTimes: LUNCH, season: SEASON};

  it.each([
    'Closed July 4th & 5th',
    'No meal service 7/4-7/5',
    'Location closed between meals. Closed: 7/4/2019; 07/05/2019.',
    'July 4 & 5',
  ])('reads %j as a closure in the season', notes => {
    expect(parseCells({...cells, notes}).closures).toEqual([
      {startDate: '2019-07-04', endDate: '2019-07-05'},
    ]);
  });

  it('removes a weekday that the notes close', () => {
    expect(formatCells({...cells, notes: 'Closed on Fridays'})).toBe(
      'Mo,Tu,We,Th 11:30-12:30 lunch',
    );
  });

  it.each([
    'Clothing on the 2nd floor',
    'No appointment needed',
    'Families may visit once a month',
    '11:30AM - 12:30PM',
  ])('ignores %j', notes => {
    expect(parseCells({...cells, notes})).toEqual(parseCells(cells));
  });

  it.each([
    [
      'Only open on the second and fourth Saturdays of each month.',
      'Sa[2,4] 09:00-11:00',
    ],
    ['Free vegan food for anyone, every Saturday', 'Sa 09:00-11:00'],
    ['Almost every Saturday', 'unknown'],
    ['Fresh produce on the 2nd Saturday', 'unknown'],
    ['3rd Friday only', 'unknown'],
  ])('reads Saturday hours with %j as %s', (notes, expected) => {
    expect(formatCells({text: 'Sat 9-11', notes})).toBe(expected);
  });

  it('accepts notes that repeat the hours', () => {
    expect(parseCells({...cells, notes: 'Weekdays 11:30am-12:30pm'})).toEqual(
      parseCells(cells),
    );
  });

  it.each([
    '2nd and 4th only',
    'Every other week',
    'Temporarily closed',
    'Appointment required',
    'Lunch: 6/3-6/27',
    'Did not open',
    'Special event - one day only',
    'Serving datesJune 5, 19',
  ])('leaves the hours unknown for %j', notes => {
    expect(parseCells({...cells, notes})).toEqual({
      hours: [],
      hoursNote: `M-F: lunch 11:30-12:30; ${notes}`,
    });
  });
});
