import type {Coordinates} from '../../resources/geometry.js';
import {getText, listTexts, type MappedRow} from '../columns/map-row.js';

/** The sphere of EPSG:3857. */
const MERCATOR_RADIUS_M = 6378137;
const DEGREES_PER_RADIAN = 180 / Math.PI;
/** 7 decimals is about 1 cm. */
const COORDINATE_DECIMALS = 7;

const POINT_PATTERN = /POINT ?\((-?[\d.]+) (-?[\d.]+)\)/i;
const PAIR_PATTERN =
  /[([]?(?<![\d.])(-?\d{1,3}\.\d+)°?(?:, ?| )(-?\d{1,3}\.\d+)°?[)\]]?/;
/** A typographic minus sign, or a spreadsheet's `(84.19)` and `84.19-`. */
const NEGATIVE_PATTERN = /^'?[-−–](.*)|^\((.*)\)$|^(.*)-$/;
/** Such as `84.19 W` or `39°45'29"N`. */
const DEGREES_PATTERN =
  /^(-?)([\d.]+) ?(?:[°º] ?(?:([\d.]+)['′’] ?(?:([\d.]+)["″”] ?)?)?)?([NSEW]?)$/i;

/** Returns NaN for text that is not a coordinate. */
export function parseCoordinate(rawText: string): number {
  const text = rawText.replace(NEGATIVE_PATTERN, '-$1$2$3').replace(',', '.');
  const match = DEGREES_PATTERN.exec(text);
  if (!match) {
    return text === '' ? NaN : Number(text);
  }
  const [, sign, degrees, minutes = 0, seconds = 0, hemisphere] = match;
  const value = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return sign || /[SW]/i.test(hemisphere) ? -value : value;
}

function unprojectMercator(x: number, y: number): Coordinates {
  return {
    lat: Math.atan(Math.sinh(y / MERCATOR_RADIUS_M)) * DEGREES_PER_RADIAN,
    lng: (x / MERCATOR_RADIUS_M) * DEGREES_PER_RADIAN,
  };
}

/** Reads EPSG:3857 meters or degrees. No US latitude is below -60, so such a pair is swapped. */
function toCoordinates(x: number, y: number): Coordinates {
  const degrees = y < -60 ? {lat: x, lng: y} : {lat: y, lng: x};
  const isProjected = Math.abs(x) > 360 && Math.abs(y) > 360;
  const {lat, lng} = isProjected ? unprojectMercator(x, y) : degrees;
  return {
    lat: Number(lat.toFixed(COORDINATE_DECIMALS)),
    lng: Number(lng.toFixed(COORDINATE_DECIMALS)),
  };
}

/** The x and y of `POINT (x y)` or `(lat, lng)` inside `text`. */
function findEmbeddedPair(text: string): string[] {
  return (
    POINT_PATTERN.exec(text)?.slice(1) ??
    PAIR_PATTERN.exec(text)?.slice(1).reverse() ?? ['', '']
  );
}

export function removeCoordinates(text: string): string {
  return text.replace(POINT_PATTERN, '').replace(PAIR_PATTERN, '').trim();
}

/** Every position that the row gives, the most explicit first. */
export function listCoordinates(row: MappedRow): Coordinates[] {
  return [
    [getText(row, 'lng'), getText(row, 'lat')],
    ...listTexts(row, 'coordinates').map(findEmbeddedPair),
    [getText(row, 'x'), getText(row, 'y')],
    ...listTexts(row, 'location', 'address').map(findEmbeddedPair),
  ]
    .map(pair => pair.map(parseCoordinate))
    .filter(pair => pair.every(Number.isFinite))
    .map(([x, y]) => toCoordinates(x, y));
}
