import {expect, it} from 'vitest';
import {findAddressFiles} from './address-files.js';

it.each([
  ['45402', '39113', 'Montgomery, OH'],
  ['06103', '09110', 'Capitol Region, CT'],
  ['00765', '72147', 'Vieques, PR'],
  ['00901', '72127', 'San Juan, PR'],
])('names the county file of ZIP code %s', (zip, countyFips, county) => {
  expect(findAddressFiles({city: '', state: '', zip})).toEqual([
    {fileName: `tl_2024_${countyFips}_addrfeat.zip`, county},
  ]);
});

it('names every county of a city when zip is empty', () => {
  const files = findAddressFiles({city: 'atlanta', state: 'GA', zip: ''});

  expect(files.map(({county}) => county)).toEqual(
    expect.arrayContaining(['Fulton, GA', 'DeKalb, GA']),
  );
});

it('names no file for a city without a state', () => {
  expect(findAddressFiles({city: 'Springfield', state: '', zip: ''})).toEqual(
    [],
  );
});
