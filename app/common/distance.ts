import type {Coordinates} from './coordinates';

export const DISTANCE_UNITS = ['mi', 'km'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

export const EARTH_RADIUS_KM = 6371.0088;
export const KM_PER_UNIT: Record<DistanceUnit, number> = {km: 1, mi: 1.609344};

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The haversine formula. */
export function getDistanceKm(
  origin: Coordinates,
  destination: Coordinates,
): number {
  const latitudeTerm =
    Math.sin(convertToRadians(destination.lat - origin.lat) / 2) ** 2;
  const longitudeTerm =
    Math.cos(convertToRadians(origin.lat)) *
    Math.cos(convertToRadians(destination.lat)) *
    Math.sin(convertToRadians(destination.lng - origin.lng) / 2) ** 2;
  return (
    2 *
    EARTH_RADIUS_KM *
    Math.asin(Math.min(1, Math.sqrt(latitudeTerm + longitudeTerm)))
  );
}

export function formatDistance(distanceKm: number, unit: DistanceUnit): string {
  return `${(distanceKm / KM_PER_UNIT[unit]).toFixed(1)} ${unit}`;
}
