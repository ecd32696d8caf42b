import {buildRegion, getSpanKm} from '../../app/common/search/region';
import {DAYTON} from '../../test/factories';
import {
  containsCoordinates,
  fitRegion,
  getVisibleBounds,
  getVisibleRegion,
  projectCoordinates,
  unprojectPoint,
} from './viewport';

const SIZE = {width: 390, height: 760};

function buildViewport(center, spanKm) {
  return {...fitRegion(buildRegion(center, spanKm), SIZE), ...SIZE};
}

it.each([5, 150])(
  'shows a fitted span of %d km on the shorter side',
  spanKm => {
    expect(
      getSpanKm(getVisibleRegion(buildViewport(DAYTON, spanKm))),
    ).toBeCloseTo(spanKm);
  },
);

it('projects with Web Mercator on 512-pixel tiles', () => {
  const world = {lat: 0, lng: 0, zoom: 1, width: 1024, height: 1024};

  // The corner that four tiles share at zoom 2.
  const point = projectCoordinates(world, {lat: 66.51326, lng: -90});

  expect(point).toEqual({x: expect.closeTo(256), y: expect.closeTo(256)});
});

it('unprojects a point to the coordinates that project onto it', () => {
  const viewport = buildViewport(DAYTON, 5);

  const point = projectCoordinates(
    viewport,
    unprojectPoint(viewport, {x: 10, y: 700}),
  );

  expect(point).toEqual({x: expect.closeTo(10), y: expect.closeTo(700)});
});

it('contains coordinates across the antimeridian', () => {
  expect(
    containsCoordinates(buildViewport({lat: 52, lng: 179.99}, 5), {
      lat: 52,
      lng: -179.99,
    }),
  ).toBe(true);
});

it('limits the bounds of a viewport that is wider than the world', () => {
  const [west, , east] = getVisibleBounds({
    ...DAYTON,
    zoom: 1,
    width: 2000,
    height: 600,
  });

  expect([west, east]).toEqual([-180, 180]);
});
