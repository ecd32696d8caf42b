import {expect, it} from 'vitest';
import {writeAddressFile} from '../../test/address-file.js';
import {openTestDatabase} from '../../test/test-app.js';
import {replaceAddressRanges} from './address-range-repository.js';
import {geocodeText} from './geocode.js';
import {readAddressFile} from './read-address-file.js';
import {locateStreetAddress} from './street-locator.js';

const MIDPOINT = {lat: 39.76, lng: -84.195};
const WEST_EDGE = {
  FULLNAME: 'W Sample St',
  path: [
    [-84.2, 39.76],
    [-84.21, 39.76],
  ],
};

async function importEdges(edges) {
  const database = openTestDatabase();
  const {countyFips, ranges} = await readAddressFile(writeAddressFile(edges));
  replaceAddressRanges(database, countyFips, ranges);
  return database;
}

function locateLine(database, line1, overrides = {}) {
  return locateStreetAddress(database, {
    line1,
    city: '',
    state: '',
    zip: '45402',
    ...overrides,
  });
}

it('geocodes a street address with precision "address"', async () => {
  const database = await importEdges([{}]);

  expect(geocodeText(database, '151 east sample street dayton')).toEqual({
    ...MIDPOINT,
    label: '151 E Sample St, Dayton, OH 45402',
    precision: 'address',
  });
});

it('geocodes a number outside every range to its ZIP code', async () => {
  const database = await importEdges([{}]);

  expect(geocodeText(database, '901 E Sample St 45402').precision).toBe('zip');
});

it.each([
  '151 E. Sample St. Apt 4',
  '151B Sample Street East #2',
  '151 Sample',
  '151-153 E Sample St',
  'Sample Church, 151 E Sample St (rear)',
])('locates %j', async line1 => {
  expect(locateLine(await importEdges([{}]), line1)).toEqual(MIDPOINT);
});

it.each([
  '150 E Sample St',
  '151 W Sample St',
  '151 E Sample Ave',
  'E Sample St',
  'PO Box 151',
])('does not locate %j', async line1 => {
  expect(locateLine(await importEdges([{}]), line1)).toBeUndefined();
});

it.each([
  ['1st Ave NW', 'First Avenue N.W.'],
  ['US Hwy 12', 'Highway 12'],
  ['Martin Luther King Jr Blvd', 'MLK Boulevard'],
  ['St Johns Pl', "Saint John's Place"],
  ['South St', 'South Street'],
])('matches %j to %j', async (FULLNAME, street) => {
  expect(locateLine(await importEdges([{FULLNAME}]), `151 ${street}`)).toEqual(
    MIDPOINT,
  );
});

it('interpolates by length along a range that descends', async () => {
  const path = [
    [-84.2, 39.76],
    [-84.199, 39.76],
    [-84.19, 39.76],
  ];
  const database = await importEdges([{RFROMHN: '200', RTOHN: '100', path}]);

  expect(locateLine(database, '120 E Sample St')).toEqual({
    lat: 39.76,
    lng: -84.192,
  });
});

it('interpolates hyphenated house numbers', async () => {
  const database = await importEdges([{LFROMHN: '37-01', LTOHN: '37-21'}]);

  expect(locateLine(database, '37-11 E Sample St')).toEqual(MIDPOINT);
});

it('does not choose between East and West', async () => {
  expect(
    locateLine(await importEdges([{}, WEST_EDGE]), '151 Sample St'),
  ).toBeUndefined();
});

it.each([{zip: '45403'}, {zip: '', city: 'Kettering', state: 'OH'}])(
  'does not match a street outside %j',
  async area => {
    expect(
      locateLine(await importEdges([{}]), '151 E Sample St', area),
    ).toBeUndefined();
  },
);
