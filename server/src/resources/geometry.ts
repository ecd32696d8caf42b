export interface Coordinates {
  lat: number;
  lng: number;
}

/** `west` is greater than `east` when the bounds cross the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;
const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** The haversine distance. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The width is measured along the middle latitude. */
export function getLongerSideKm({west, south, east, north}: Bounds): number {
  const widthDegrees = west <= east ? east - west : east - west + 360;
  const widthScale = Math.cos(((south + north) / 2) * RADIANS_PER_DEGREE);
  return Math.max(north - south, widthDegrees * widthScale) * KM_PER_DEGREE;
}

function wrapLongitude(lng: number): number {
  return Math.abs(lng) > 180 ? lng - Math.sign(lng) * 360 : lng;
}

/** The smallest bounds that hold every point within `radiusKm` of `center`. */
export function getBoundsAround(center: Coordinates, radiusKm: number): Bounds {
  const south = center.lat - radiusKm / KM_PER_DEGREE;
  const north = center.lat + radiusKm / KM_PER_DEGREE;
  if (south <= -90 || north >= 90) {
    return {west: -180, south, east: 180, north};
  }
  const halfWidthDegrees =
    Math.asin(
      Math.sin(radiusKm / EARTH_RADIUS_KM) /
        Math.cos(center.lat * RADIANS_PER_DEGREE),
    ) / RADIANS_PER_DEGREE;
  const west = wrapLongitude(center.lng - halfWidthDegrees);
  const east = wrapLongitude(center.lng + halfWidthDegrees);
  return {west, south, east, north};
}

/** One or two bounds, none of which crosses the antimeridian. */
export function splitAtAntimeridian(bounds: Bounds): Bounds[] {
  return bounds.west <= bounds.east
    ? [bounds]
    : [
        {...bounds, east: 180},
        {...bounds, west: -180},
      ];
}

/** The overlap, as bounds none of which crosses the antimeridian. */
export function intersectBounds(first: Bounds, second: Bounds): Bounds[] {
  return splitAtAntimeridian(first)
    .flatMap(firstPart =>
      splitAtAntimeridian(second).map(secondPart => ({
        west: Math.max(firstPart.west, secondPart.west),
        south: Math.max(firstPart.south, secondPart.south),
        east: Math.min(firstPart.east, secondPart.east),
        north: Math.min(firstPart.north, secondPart.north),
      })),
    )
    .filter(({west, south, east, north}) => west <= east && south <= north);
}
