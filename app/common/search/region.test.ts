import {DAYTON} from '../../../test/factories';
import {roundCoordinate} from '../coordinates';
import {getDistanceKm} from '../distance';
import {
  buildRegion,
  buildSearchBounds,
  containsPosition,
  exceedsSearchLimit,
  getRegionWithTopMargin,
  getSpanKm,
  getWiderSpanKm,
  hasLeftRegion,
} from './region';

const ALEUTIANS = {lat: 51.9, lng: 179.9};

it.each([
  {width: 390, height: 760},
  {width: 1500, height: 700},
])('puts the span on the shorter side of a $width x $height map', size => {
  expect(getSpanKm(buildRegion(DAYTON, 5, size))).toBeCloseTo(5);
});

it.each([
  [150, false],
  [155, false],
  [170, true],
])('treats a span of %s km as over the limit: %s', (spanKm, expected) => {
  expect(exceedsSearchLimit(buildRegion(DAYTON, spanKm))).toBe(expected);
});

it('offers no wider span when a map shows slightly less than the limit', () => {
  expect(getWiderSpanKm(buildRegion(DAYTON, 148))).toBeUndefined();
});

describe('buildSearchBounds', () => {
  it.each([
    {width: 320, height: 2000},
    {width: 4700, height: 500},
  ])(
    'keeps each rounded side within 600 km on a $width x $height map',
    size => {
      const [west, south, east, north] = buildSearchBounds(
        buildRegion(DAYTON, 150, size),
      ).map(roundCoordinate);

      const widthKm = getDistanceKm(
        {...DAYTON, lng: west},
        {...DAYTON, lng: east},
      );
      const heightKm = getDistanceKm(
        {...DAYTON, lat: south},
        {...DAYTON, lat: north},
      );
      expect(Math.max(widthKm, heightKm)).toBeLessThan(599);
      expect(Math.min(widthKm, heightKm)).toBeCloseTo(150, 0);
    },
  );

  it('keeps a street-level box from collapsing when it is rounded', () => {
    const [west, south, east, north] = buildSearchBounds(
      buildRegion(DAYTON, 0.02),
    ).map(roundCoordinate);

    expect(south).toBeLessThan(north);
    expect(west).toBeLessThan(east);
  });

  it('wraps at the antimeridian', () => {
    const [west, , east] = buildSearchBounds(buildRegion(ALEUTIANS, 100));

    expect(west).toBeCloseTo(179.17);
    expect(east).toBeCloseTo(-179.37);
  });
});

it('finds a position across the antimeridian in view', () => {
  expect(
    containsPosition(buildRegion(ALEUTIANS, 100), {lat: 51.9, lng: -179.9}),
  ).toBe(true);
});

it.each([
  [2, false],
  [6, false],
  [7, true],
])(
  'treats a zoom from 5 km to %s km as leaving the region: %s',
  (spanKm, expected) => {
    expect(
      hasLeftRegion(buildRegion(DAYTON, spanKm), buildRegion(DAYTON, 5)),
    ).toBe(expected);
  },
);

describe('getRegionWithTopMargin', () => {
  const region = {lat: 40, lng: -84, latDelta: 1, lngDelta: 1};

  it('moves just far enough for a position inside the margin', () => {
    expect(
      getRegionWithTopMargin(region, {lat: 40.4, lng: -84}, 0.3).lat,
    ).toBeCloseTo(40.2);
  });

  it('does not move for a position below the margin', () => {
    expect(
      getRegionWithTopMargin(region, {lat: 40.1, lng: -84}, 0.3),
    ).toBeUndefined();
  });
});
