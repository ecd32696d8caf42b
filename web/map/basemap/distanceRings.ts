import type {Feature, Position} from 'geojson';
import type {Coordinates} from '../../../app/common/coordinates';
import {
  convertToRadians,
  KM_PER_UNIT,
  type DistanceUnit,
} from '../../../app/common/distance';
import {buildRegion} from '../../../app/common/search/region';
import {fitRegion} from '../viewport';

const RING_RADII = [0.1, 0.25, 0.5, 1, 2, 3, 5, 10, 20, 30, 50];
const SEGMENT_COUNT = 120;
/** A ring appears at the first whole zoom level at which it is this many pixels wide. */
const MIN_RING_SIZE = {width: 80, height: 80};

/** A line for each ring, and four points on it for its labels. */
export function buildDistanceRings(
  center: Coordinates,
  unit: DistanceUnit,
): Feature[] {
  return RING_RADII.flatMap((radius): Feature[] => {
    const region = buildRegion(center, 2 * radius * KM_PER_UNIT[unit]);
    const getPosition = (bearingDegrees: number): Position => [
      region.lng +
        (Math.sin(convertToRadians(bearingDegrees)) * region.lngDelta) / 2,
      region.lat +
        (Math.cos(convertToRadians(bearingDegrees)) * region.latDelta) / 2,
    ];
    const ring = Array.from({length: SEGMENT_COUNT + 1}, (_, index) =>
      getPosition((360 * index) / SEGMENT_COUNT),
    );
    const minZoom = fitRegion(region, MIN_RING_SIZE).zoom;
    return [
      {
        type: 'Feature',
        properties: {minZoom},
        geometry: {type: 'LineString', coordinates: ring},
      },
      {
        type: 'Feature',
        properties: {minZoom, label: `${radius} ${unit}`},
        geometry: {
          type: 'MultiPoint',
          coordinates: [0, 90, 180, 270].map(getPosition),
        },
      },
    ];
  });
}
