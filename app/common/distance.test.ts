import {formatDistance, getDistanceKm} from './distance';

it('measures New York to Los Angeles', () => {
  expect(
    getDistanceKm({lat: 40.7128, lng: -74.006}, {lat: 34.0522, lng: -118.2437}),
  ).toBeCloseTo(3935.75, 1);
});

it('measures across the antimeridian', () => {
  expect(
    getDistanceKm({lat: 0, lng: 179.5}, {lat: 0, lng: -179.5}),
  ).toBeCloseTo(111.2, 1);
});

it.each([
  ['mi', '6.2 mi'],
  ['km', '10.0 km'],
])('formats 10 km in %s', (unit, expected) => {
  expect(formatDistance(10, unit)).toBe(expected);
});
