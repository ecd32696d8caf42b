import {describe, expect, it} from 'vitest';
import {importRow} from '../../../test/import-files.js';

const TUESDAY = {day: 2, open: '09:00', close: '13:00'};
const FRIDAY = {...TUESDAY, day: 5};
const Hours = 'Tuesday 9am-1pm';

describe('schedule columns', () => {
  it.each([
    [{Hours}, [TUESDAY]],
    [{Description: Hours}, [TUESDAY]],
    [{'Days Open': 'Tue, Fri', Times: '9am-1pm'}, [TUESDAY, FRIDAY]],
    [{Monday: 'Closed', Tuesday: '9am-1pm'}, [TUESDAY]],
    [{Mon: '0', Tue: '1', Fri: '1', Hours: '9am-1pm'}, [TUESDAY, FRIDAY]],
    [
      {
        tue_open1: '9am',
        tue_close1: '1pm',
        tue_open2: '2pm',
        tue_close2: '4pm',
      },
      [TUESDAY, {day: 2, open: '14:00', close: '16:00'}],
    ],
    [
      {
        'Day 1': '2nd Tue',
        'Time 1': '9am-1pm',
        'Day 2': '4th Tue',
        'Time 2': '9am-1pm',
      },
      [{...TUESDAY, weeksOfMonth: [2, 4]}],
    ],
    [
      {'Pantry Hours': Hours, 'Soup Kitchen Hours': 'Fri 9am-1pm'},
      [
        {...TUESDAY, service: 'groceries'},
        {...FRIDAY, service: 'meals'},
      ],
    ],
    [{Hours, 'Week of Month': '1, 3'}, [{...TUESDAY, weeksOfMonth: [1, 3]}]],
    [
      {Date: '1/19/2027', Day: 'Tue', Time: '9am-1pm'},
      [{...TUESDAY, date: '2027-01-19'}],
    ],
    [{Hours, Date: '2026-07-30'}, [TUESDAY]],
    [
      {
        Hours,
        Frequency: 'Weekly',
        Months: 'Year-round',
        'By Appointment': 'No',
      },
      [TUESDAY],
    ],
    [
      {Hours, 'Volunteer Hours': 'Fri 9am-1pm', Notes: 'Use the side door'},
      [TUESDAY],
    ],
  ])('reads %j', async (cells, expectedHours) => {
    const {resource} = await importRow(cells);

    expect(resource.hours).toEqual(expectedHours);
  });
});

describe('a qualifier in another column', () => {
  it.each([
    [{Frequency: 'Monthly'}, 'Monthly'],
    [{Schedule: 'Twice a month'}, 'Twice a month'],
    [{Notes: 'Every other week'}, 'Every other week'],
    [{Notes: 'By Appointment 937-555-0199'}, 'By Appointment'],
    [{'Appointment Required': 'Yes'}, 'Appointment required'],
    [{'Year Round (Y/N)': 'N'}, 'Not year round'],
    [{Season: 'Harvest'}, 'Season: Harvest'],
    [{'Tuesday Exceptions': 'odd ones'}, 'odd ones'],
    [{'Summer Hours': '10-11'}, 'Summer hours'],
    [{Status: 'Seasonal'}, 'Seasonal'],
    [{Misc: 'bi-weekly'}, 'bi-weekly'],
    [{Name: 'Eastside Pantry (monthly)'}, 'monthly'],
    [
      {'Season Start': 'June', 'Season End': 'October'},
      'from June until October',
    ],
  ])(
    'makes the hours unknown and stays in the note: %j',
    async (cells, expectedText) => {
      const {resource} = await importRow({Hours, ...cells});

      expect(resource.hours).toEqual([]);
      expect(resource.hoursNote).toContain(Hours);
      expect(resource.hoursNote).toContain(expectedText);
    },
  );
});

describe('start and end dates', () => {
  it('reads a summer meal site with its meals, season and closure', async () => {
    const {resource} = await importRow({
      Name: 'ELM ELEMENTARY',
      sponsoringOrganization: 'Valley Schools',
      startDate: '2027-06-07T04:00:00.000Z',
      endDate: '2027-08-06T04:00:00.000Z',
      daysofOperation: 'M',
      breakfastTime: '7:30AM - 9:00AM',
      snackTimePM: '3:00-3:30',
      comments: 'Closed July 5th',
    });

    expect(resource).toMatchObject({
      type: 'school_program',
      audience: 'kids',
      hours: [
        {day: 1, open: '07:30', close: '09:00', service: 'breakfast'},
        {day: 1, open: '15:00', close: '15:30', service: 'snacks'},
      ],
      season: {startDate: '2027-06-07', endDate: '2027-08-06'},
      closures: [{startDate: '2027-07-05', endDate: '2027-07-05'}],
    });
  });

  it('keeps a site closed until a future start date', async () => {
    const {resource} = await importRow({Hours, 'Start Date': '2027-03-01'});

    expect(resource.closures).toMatchObject([{endDate: '2027-02-28'}]);
  });

  it('ends the season of a site that has only an end date', async () => {
    const {resource} = await importRow({Hours, 'End Date': '2027-03-01'});

    expect(resource.season).toEqual({
      startDate: '2026-12-01',
      endDate: '2027-03-01',
    });
  });
});
