import fc from 'fast-check';
import {expect, it} from 'vitest';
import {openTestDatabase} from '../../test/test-app.js';
import {readGazetteerRows} from './gazetteer-files.js';
import {geocodeText} from './geocode.js';
import {getLocalities} from './localities.js';
import {STATE_NAMES} from './states.js';

it.each([
  ['45402-1234', 'Dayton, OH 45402', 'zip'],
  ['12 Oak St dayton oh 45402 USA', 'Dayton, OH 45402', 'zip'],
  ['Dayton,OH45402', 'Dayton, OH 45402', 'zip'],
  ['00936', 'San Juan, PR 00936', 'zip'],
  ['96910', 'Hagåtña, GU 96910', 'zip'],
  ['12 Oak St, Dayton, Ohio', 'Dayton, OH', 'city'],
  ['Dayton OH 99999', 'Dayton, OH', 'city'],
  ['Dayton OH 98104', 'Dayton, OH', 'city'],
  ['downtown Dayton', 'Dayton, OH', 'city'],
  ['saint louis', 'St. Louis, MO', 'city'],
  ['FT. WORTH TX', 'Fort Worth, TX', 'city'],
  ['mayaguez', 'Mayagüez, PR', 'city'],
  ['ofallon mo', "O'Fallon, MO", 'city'],
  ['NYC', 'New York, NY', 'city'],
  ['New York', 'New York, NY', 'city'],
  ['Brooklyn, New York, NY', 'Brooklyn, NY', 'city'],
  ['Washington, D.C.', 'Washington, DC', 'city'],
  ['West New York', 'West New York, NJ', 'city'],
  ['Portland', 'Portland, OR', 'city'],
  ['portland me', 'Portland, ME', 'city'],
  ['Seatle', 'Seattle, WA', 'city'],
  ['Chicgao', 'Chicago, IL', 'city'],
  ['Denverr', 'Denver, CO', 'city'],
  ['Tuxson AZ', 'Tucson, AZ', 'city'],
  ['Pittsburg PA', 'Pittsburgh, PA', 'city'],
  ['West Virginia', 'West Virginia', 'state'],
  ['Wyoming', 'Wyoming', 'state'],
])('resolves %j to %s', (text, label, precision) => {
  expect(geocodeText(openTestDatabase(), text)).toMatchObject({
    label,
    precision,
  });
});

it.each([
  '99999',
  '123 Main Street',
  '123 Oak Ct',
  'Tijuana, Mexico',
  'Windsor, Ontario',
  'Nowhereville, Oregon',
  'pantry',
  '!?',
])('finds nothing for %j', text => {
  expect(geocodeText(openTestDatabase(), text)).toBeUndefined();
});

it('resolves every ZIP code', () => {
  const database = openTestDatabase();

  const failures = readGazetteerRows('zip-codes').filter(
    ([zip, city, state]) =>
      geocodeText(database, zip)?.label !== `${city}, ${state} ${zip}`,
  );

  expect(failures).toEqual([]);
});

it.each([
  ['code', ({name, state}) => `${name}, ${state}`],
  [
    'name in lower case',
    ({name, state}) => `${name} ${STATE_NAMES[state]}`.toLowerCase(),
  ],
])('resolves every city with its state %s', (_title, buildText) => {
  const database = openTestDatabase();

  const failures = getLocalities().filter(
    locality =>
      geocodeText(database, buildText(locality))?.label !==
      `${locality.name}, ${locality.state}`,
  );

  expect(failures).toEqual([]);
});

it('resolves a large city with any one letter replaced', () => {
  const database = openTestDatabase();
  const cities = getLocalities()
    .slice(0, 100)
    .filter(({name}) => /^\w{7,}$/.test(name));

  fc.assert(
    fc.property(
      fc.constantFrom(...cities),
      fc.nat(),
      ({name, state}, offset) => {
        const misspelledName = [...name]
          .with(offset % name.length, 'q')
          .join('');

        expect(geocodeText(database, `${misspelledName} ${state}`)?.label).toBe(
          `${name}, ${state}`,
        );
      },
    ),
    {seed: 20270110, numRuns: 500},
  );
});
