import {describe, expect, it} from 'vitest';
import openingCases from '../../test/cases/opening-status.json' with {type: 'json'};
import {searchNames} from '../../test/search.js';
import {buildTestApp} from '../../test/test-app.js';

const POSITION_BY_TIME_ZONE = {
  'America/New_York': {lat: 39.758, lng: -84.191},
  'America/Phoenix': {lat: 33.448, lng: -112.074},
  'America/Los_Angeles': {lat: 47.603, lng: -122.33},
  'Pacific/Honolulu': {lat: 21.307, lng: -157.858},
};
const TUESDAY = {day: 2, open: '09:00', close: '13:00'};
const MONDAY_NIGHT = {day: 1, open: '22:00', close: '11:00'};
const MONDAY_ONLY = {startDate: '2027-01-11', endDate: '2027-01-11'};
const TUESDAY_ONLY = {startDate: '2027-01-12', endDate: '2027-01-12'};

/** Without `referenceTime` it is Tuesday 2027-01-12 at 10:00 in Dayton. */
async function isFound(overrides, query) {
  const {app, addResource} = await buildTestApp();
  const {lat, lng} = addResource(overrides);
  const bbox = [lng - 0.1, lat - 0.1, lng + 0.1, lat + 0.1].join();
  const names = await searchNames(app, {bbox, lat, lng, ...query});
  return names.length === 1;
}

describe('open_now', () => {
  it.each(openingCases)(
    '$name',
    async ({
      timeZone,
      hours,
      season,
      closures,
      referenceTime,
      expectedStatus,
    }) => {
      const fields = {
        ...POSITION_BY_TIME_ZONE[timeZone],
        hours,
        season,
        closures,
      };

      expect(await isFound(fields, {filters: 'open_now', referenceTime})).toBe(
        expectedStatus === 'open',
      );
    },
  );

  it.each([
    ['a closure on the start date cancels', {closures: [MONDAY_ONLY]}, false],
    ['a closure on the next day keeps', {closures: [TUESDAY_ONLY]}, true],
    ['a season that ends on the start date keeps', {season: MONDAY_ONLY}, true],
  ])('%s an overnight interval', async (_title, fields, expected) => {
    expect(
      await isFound({hours: [MONDAY_NIGHT], ...fields}, {filters: 'open_now'}),
    ).toBe(expected);
  });

  it.each([
    ['meals', 'lunch', true],
    ['groceries', 'lunch', false],
    ['groceries', undefined, true],
    ['groceries,meals', 'lunch', true],
    ['kids', 'groceries', false],
  ])(
    'with category %s, an interval of service %s matches: %s',
    async (category, service, expected) => {
      const fields = {
        services: ['groceries', 'lunch', 'kids_meals'],
        hours: [{...TUESDAY, service}],
      };

      expect(await isFound(fields, {filters: `open_now,${category}`})).toBe(
        expected,
      );
    },
  );

  it('counts lunch at a school program for kids', async () => {
    const fields = {
      type: 'school_program',
      hours: [{...TUESDAY, service: 'lunch'}],
    };

    expect(await isFound(fields, {filters: 'open_now,kids'})).toBe(true);
  });

  it.each([
    ['2027-01-12T14:30:00Z', 'Eastern'],
    ['2027-01-12T18:30:00Z', 'Central'],
  ])(
    'at %s finds only the %s resource in a bbox of two time zones',
    async (referenceTime, expectedName) => {
      const {app, addResource} = await buildTestApp();
      addResource({name: 'Eastern', lat: 35.046, lng: -85.31});
      addResource({name: 'Central', lat: 35.074, lng: -85.626});

      const names = await searchNames(app, {
        bbox: '-86,34.9,-85,35.2',
        filters: 'open_now',
        referenceTime,
      });

      expect(names).toEqual([expectedName]);
    },
  );
});

describe('open_on', () => {
  it.each([
    ['the weekday of an interval', {}, '2027-01-19', true],
    ['another weekday', {}, '2027-01-13', false],
    ['unknown hours', {hours: []}, '2027-01-19', false],
    [
      'a listed week of the month',
      {hours: [{...TUESDAY, weeksOfMonth: [-1]}]},
      '2027-01-26',
      true,
    ],
    [
      'another week of the month',
      {hours: [{...TUESDAY, weeksOfMonth: [2, 4]}]},
      '2027-01-19',
      false,
    ],
    ['a date after the season', {season: TUESDAY_ONLY}, '2027-01-19', false],
    ['a closure', {closures: [TUESDAY_ONLY]}, '2027-01-12', false],
    [
      'today, opening later',
      {hours: [{day: 2, open: '17:00', close: '19:00'}]},
      '2027-01-12',
      true,
    ],
    [
      'today, already closed',
      {hours: [{day: 2, open: '08:00', close: '10:00'}]},
      '2027-01-12',
      false,
    ],
    [
      'today, open since last night',
      {hours: [MONDAY_NIGHT]},
      '2027-01-12',
      true,
    ],
    [
      'the start of an overnight interval',
      {hours: [MONDAY_NIGHT]},
      '2027-01-18',
      true,
    ],
    [
      'the end of an overnight interval',
      {hours: [MONDAY_NIGHT]},
      '2027-01-19',
      false,
    ],
  ])('decides for %s', async (_title, fields, date, expected) => {
    expect(await isFound(fields, {filters: `open_on:${date}`})).toBe(expected);
  });
});

describe('a search without schedule filters', () => {
  const singleDate = {...TUESDAY, date: '2027-01-12'};

  it.each([
    [
      'keeps a season that has not started',
      {season: TUESDAY_ONLY},
      '2026-12-01T12:00:00Z',
      true,
    ],
    [
      'keeps a season until local midnight',
      {season: TUESDAY_ONLY},
      '2027-01-12T23:59:00-05:00',
      true,
    ],
    [
      'leaves out an ended season',
      {season: TUESDAY_ONLY},
      '2027-01-13T00:00:00-05:00',
      false,
    ],
    [
      'leaves out a past single date',
      {hours: [singleDate]},
      '2027-01-13T00:00:00-05:00',
      false,
    ],
    [
      'keeps weekly hours beside a past single date',
      {hours: [singleDate, TUESDAY]},
      '2027-03-01T12:00:00Z',
      true,
    ],
    ['keeps unknown hours', {hours: []}, '2027-03-01T12:00:00Z', true],
  ])('%s', async (_title, fields, referenceTime, expected) => {
    expect(await isFound(fields, {referenceTime})).toBe(expected);
  });
});
