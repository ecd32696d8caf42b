import type {
  BoundingBox,
  Coordinates,
  Region,
} from '../../app/common/coordinates';
import {convertToRadians} from '../../app/common/distance';
import {wrapLongitude, type Size} from '../../app/common/search/region';

/** Width of the world in pixels at zoom 0, as in MapLibre. */
const TILE_SIZE = 512;
/** The edge of the Web Mercator projection. */
const MAX_LATITUDE = 85.05;

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 18;

export type Point = {x: number; y: number};
export type CameraPosition = Coordinates & {zoom: number};
export type Viewport = CameraPosition & Size;

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function clampZoom(zoom: number): number {
  return clampValue(zoom, MIN_ZOOM, MAX_ZOOM);
}

/** Distance south of the equator, as a fraction of the world's width. */
function projectLatitude(lat: number): number {
  const radians = convertToRadians(
    clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE),
  );
  return -Math.asinh(Math.tan(radians)) / (2 * Math.PI);
}

function unprojectLatitude(y: number): number {
  return (Math.atan(Math.sinh(-y * 2 * Math.PI)) * 180) / Math.PI;
}

function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** Pixels from the top left corner of `viewport`. */
export function projectCoordinates(
  viewport: Viewport,
  {lat, lng}: Coordinates,
): Point {
  const worldSize = getWorldSize(viewport.zoom);
  return {
    x:
      viewport.width / 2 +
      (wrapLongitude(lng - viewport.lng) / 360) * worldSize,
    y:
      viewport.height / 2 +
      (projectLatitude(lat) - projectLatitude(viewport.lat)) * worldSize,
  };
}

export function unprojectPoint(viewport: Viewport, {x, y}: Point): Coordinates {
  const worldSize = getWorldSize(viewport.zoom);
  return {
    lat: unprojectLatitude(
      projectLatitude(viewport.lat) + (y - viewport.height / 2) / worldSize,
    ),
    lng: wrapLongitude(
      viewport.lng + ((x - viewport.width / 2) / worldSize) * 360,
    ),
  };
}

export function containsPoint({width, height}: Size, {x, y}: Point): boolean {
  return x >= 0 && x <= width && y >= 0 && y <= height;
}

export function containsCoordinates(
  viewport: Viewport,
  coordinates: Coordinates,
): boolean {
  return containsPoint(viewport, projectCoordinates(viewport, coordinates));
}

/** The closest camera position from which a map of `size` shows the whole `region`. */
export function fitRegion(
  {lat, lng, latDelta, lngDelta}: Region,
  size: Size,
): CameraPosition {
  const worldSize = Math.min(
    size.width / (lngDelta / 360),
    size.height /
      (projectLatitude(lat - latDelta / 2) -
        projectLatitude(lat + latDelta / 2)),
  );
  return {lat, lng, zoom: clampZoom(Math.log2(worldSize / TILE_SIZE))};
}

export function getVisibleBounds(viewport: Viewport): BoundingBox {
  const northwest = unprojectPoint(viewport, {x: 0, y: 0});
  const southeast = unprojectPoint(viewport, {
    x: viewport.width,
    y: viewport.height,
  });
  return viewport.width < getWorldSize(viewport.zoom)
    ? [northwest.lng, southeast.lat, southeast.lng, northwest.lat]
    : [-180, southeast.lat, 180, northwest.lat];
}

export function getVisibleRegion(viewport: Viewport): Region {
  const [, south, , north] = getVisibleBounds(viewport);
  return {
    lat: viewport.lat,
    lng: wrapLongitude(viewport.lng),
    latDelta: north - south,
    lngDelta: Math.min(viewport.width / getWorldSize(viewport.zoom), 1) * 360,
  };
}
