import {
  MAX_BBOX_SIDE_KM,
  MAX_SEARCH_SPAN_KM,
  VIEW_CHANGE_THRESHOLD,
} from '../../config/search';
import type {BoundingBox, Coordinates, Region} from '../coordinates';
import {convertToRadians, EARTH_RADIUS_KM} from '../distance';

export type Size = {width: number; height: number};

const KM_PER_LAT_DEGREE = convertToRadians(1) * EARTH_RADIUS_KM;

/** A map shows slightly more or less than the region that it was asked to fit. */
const SPAN_TOLERANCE = 1.1;

/** A smaller box could collapse when its coordinates are rounded to 3 decimals. */
const MIN_BBOX_SIDE_KM = 0.25;

function getKmPerLngDegree(lat: number): number {
  return KM_PER_LAT_DEGREE * Math.cos(convertToRadians(lat));
}

export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

/** The region around `center` that has the proportions of `mapSize`, and `spanKm` on its shorter side. */
export function buildRegion(
  {lat, lng}: Coordinates,
  spanKm: number,
  {width, height}: Size = {width: 1, height: 1},
): Region {
  const kmPerPoint = spanKm / Math.min(width, height);
  return {
    lat,
    lng,
    latDelta: (height * kmPerPoint) / KM_PER_LAT_DEGREE,
    lngDelta: (width * kmPerPoint) / getKmPerLngDegree(lat),
  };
}

/** The length of the shorter side. */
export function getSpanKm({lat, latDelta, lngDelta}: Region): number {
  return Math.min(
    latDelta * KM_PER_LAT_DEGREE,
    lngDelta * getKmPerLngDegree(lat),
  );
}

/** A map that was panned across the antimeridian may report a longitude beyond 180. */
export function getRegionCenter({lat, lng}: Region): Coordinates {
  return {lat, lng: wrapLongitude(lng)};
}

export function exceedsSearchLimit(region: Region): boolean {
  return getSpanKm(region) > MAX_SEARCH_SPAN_KM * SPAN_TOLERANCE;
}

/** Twice the span, up to the search limit. Undefined at the limit. */
export function getWiderSpanKm(region: Region): number | undefined {
  const spanKm = getSpanKm(region);
  return spanKm * SPAN_TOLERANCE < MAX_SEARCH_SPAN_KM
    ? Math.min(2 * spanKm, MAX_SEARCH_SPAN_KM)
    : undefined;
}

/** The bounds of `region`, with each side held to a length that the server accepts. */
export function buildSearchBounds(region: Region): BoundingBox {
  const {lat, lng, latDelta, lngDelta} = region;
  const halfHeight = clampSide(latDelta, KM_PER_LAT_DEGREE) / 2;
  const halfWidth = clampSide(lngDelta, getKmPerLngDegree(lat)) / 2;
  return [
    wrapLongitude(lng - halfWidth),
    lat - halfHeight,
    wrapLongitude(lng + halfWidth),
    lat + halfHeight,
  ];
}

function clampSide(degrees: number, kmPerDegree: number): number {
  return Math.min(
    Math.max(degrees, MIN_BBOX_SIDE_KM / kmPerDegree),
    MAX_BBOX_SIDE_KM / kmPerDegree,
  );
}

/** The offset of `position` from the center, as a fraction of the view. The edge is at 0.5. */
function getRelativeOffset(region: Region, position: Coordinates): number {
  return Math.max(
    Math.abs(position.lat - region.lat) / region.latDelta,
    Math.abs(wrapLongitude(position.lng - region.lng)) / region.lngDelta,
  );
}

export function containsPosition(
  region: Region,
  position: Coordinates,
): boolean {
  return getRelativeOffset(region, position) <= 0.5;
}

export function isNearCenter(region: Region, position: Coordinates): boolean {
  return getRelativeOffset(region, position) <= VIEW_CHANGE_THRESHOLD;
}

export function isWiderThan(region: Region, otherRegion: Region): boolean {
  return (
    getSpanKm(region) > getSpanKm(otherRegion) * (1 + VIEW_CHANGE_THRESHOLD)
  );
}

/** True when `visibleRegion` was panned or zoomed out from `origin` by more than the threshold. */
export function hasLeftRegion(visibleRegion: Region, origin: Region): boolean {
  return (
    !isNearCenter(visibleRegion, origin) || isWiderThan(visibleRegion, origin)
  );
}

/** `region`, moved north until `position` is `topFraction` of the view below the top edge. Undefined when it already is. */
export function getRegionWithTopMargin(
  region: Region,
  position: Coordinates,
  topFraction: number,
): Region | undefined {
  const lat = position.lat - region.latDelta * (0.5 - topFraction);
  return lat > region.lat ? {...region, lat} : undefined;
}
