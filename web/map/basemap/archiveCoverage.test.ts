import {DAYTON} from '../../../test/factories';
import {isCoveredByArchive} from './archiveCoverage';

const NEW_YORK = {lat: 40.71, lng: -74};
const CITY_ARCHIVE = {
  isAvailable: true,
  bounds: [-74.3, 40.5, -73.7, 40.9],
  minZoom: 0,
  maxZoom: 14,
};
const COARSE_ARCHIVE = {
  isAvailable: true,
  bounds: [-180, -85, 180, 85],
  minZoom: 0,
  maxZoom: 5,
};

it.each([
  ['no archive', false, {isAvailable: false}, NEW_YORK, 13],
  ['a city archive in its city', true, CITY_ARCHIVE, NEW_YORK, 18],
  ['a city archive in another city', false, CITY_ARCHIVE, DAYTON, 13],
  [
    'a city archive in a view of several states',
    false,
    CITY_ARCHIVE,
    NEW_YORK,
    5,
  ],
  [
    'a coarse archive in a view of several states',
    true,
    COARSE_ARCHIVE,
    NEW_YORK,
    5,
  ],
  ['a coarse archive at street zoom', false, COARSE_ARCHIVE, NEW_YORK, 13],
])('coverage by %s is %s', (_description, expected, archive, center, zoom) => {
  expect(
    isCoveredByArchive(archive, {...center, zoom, width: 400, height: 800}),
  ).toBe(expected);
});
