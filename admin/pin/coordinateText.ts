import type {Coordinates} from '../../app/common/coordinates';

/** 6 decimals is about 10 cm. */
const PIN_DECIMALS = 6;
const COORDINATES_PATTERN = /^\(?(-?\d+\.\d+)(?:\s*,\s*|\s+)(-?\d+\.\d+)\)?$/;
/** The edge of the Mercator projection. */
const MAX_LATITUDE = 85;

export function formatCoordinates({lat, lng}: Coordinates): string {
  return `${lat.toFixed(PIN_DECIMALS)}, ${lng.toFixed(PIN_DECIMALS)}`;
}

/** Reads "latitude, longitude" in decimal degrees, as map websites copy it. */
export function parseCoordinates(text: string): Coordinates | undefined {
  const [lat, lng] =
    COORDINATES_PATTERN.exec(text.trim())?.slice(1).map(Number) ?? [];
  return Math.abs(lat) <= MAX_LATITUDE && Math.abs(lng) <= 180
    ? {lat, lng}
    : undefined;
}
