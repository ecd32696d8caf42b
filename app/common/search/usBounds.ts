import {isPointInPolygon} from 'geolib';
import type {BoundingBox, Coordinates} from '../coordinates';

type Outline = [lng: number, lat: number][];

function buildRectangle(...[west, south, east, north]: BoundingBox): Outline {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
}

// prettier-ignore
const CONTIGUOUS_STATES: Outline = [
  // The border with Canada, from west to east.
  [-125.5, 48.6], [-123.5, 48.25], [-123.2, 48.3], [-123.3, 48.7],
  [-123.2, 49.08], [-95.3, 49.08], [-95.3, 49.45], [-94.7, 49.45],
  [-94.5, 48.85], [-92.8, 48.72], [-90.7, 48.33], [-89.4, 48.1],
  [-88.4, 48.38], [-84.8, 46.95], [-84.05, 46.58], [-83.4, 46.1],
  [-82.4, 45.35], [-82.05, 43.55], [-82.38, 42.55], [-82.9, 42.25],
  [-83, 41.95], [-82.4, 41.8], [-80.1, 42.45], [-79.05, 42.85],
  [-79.2, 43.5], [-76.8, 43.7], [-76.35, 44.25], [-75.3, 44.95],
  [-74.8, 45.1], [-71.6, 45.1], [-71.3, 45.4], [-70.9, 45.45],
  [-70.35, 46], [-70.1, 46.75], [-69.25, 47.55], [-68.2, 47.45],
  [-67.68, 47.12], [-67.68, 45.8], [-67.3, 45.65], [-67.2, 45.25],
  // The Atlantic and the Gulf.
  [-66.8, 44.85], [-69, 41], [-75, 35], [-79.7, 31],
  [-79.7, 24.9], [-81.5, 24.2], [-83.2, 24.3],
  // The border with Mexico, from east to west.
  [-97.4, 25.73], [-99.2, 26.3], [-99.65, 27.5], [-100.45, 28.2],
  [-101, 29.2], [-101.5, 29.65], [-102.5, 29.65], [-103.1, 28.85],
  [-104.55, 29.5], [-105.05, 30.55], [-106.55, 31.66], [-108.1, 31.68],
  [-108.1, 31.24], [-111.1, 31.24], [-114.9, 32.4], [-114.9, 32.6],
  // The Pacific.
  [-117.15, 32.45], [-119.8, 32.6], [-121.5, 34.3], [-125.2, 40],
];

// prettier-ignore
const ALASKA: Outline = [
  [-180, 50.5], [-180, 53], [-172.3, 63.9], [-169, 65.5], [-169, 72],
  [-140.8, 72], [-140.8, 60.45], [-139, 60.45], [-137.4, 59.2],
  [-135.4, 59.95], [-133.2, 58.5], [-131.7, 56.8], [-129.8, 56.1],
  [-129.8, 55.2], [-130.6, 54.55], [-134, 54.5],
];

const WESTERN_ALEUTIANS = buildRectangle(172, 51, 180, 53.5);
const HAWAII = buildRectangle(-161, 18.5, -154.5, 22.5);
const PUERTO_RICO_AND_VIRGIN_ISLANDS = buildRectangle(-68.1, 17.5, -64.5, 18.7);
const GUAM_AND_NORTHERN_MARIANAS = buildRectangle(144.4, 13, 146.3, 20.7);
const WAKE_ISLAND = buildRectangle(166.5, 19.2, 166.8, 19.4);
const AMERICAN_SAMOA = buildRectangle(-171.2, -14.7, -168, -10.9);

const US_OUTLINES = [
  CONTIGUOUS_STATES,
  ALASKA,
  WESTERN_ALEUTIANS,
  HAWAII,
  PUERTO_RICO_AND_VIRGIN_ISLANDS,
  GUAM_AND_NORTHERN_MARIANAS,
  WAKE_ISLAND,
  AMERICAN_SAMOA,
];

/** The outlines run about 10 km outside each land border, so an approximate position in a border town is inside. */
export function isInUnitedStates({lat, lng}: Coordinates): boolean {
  return US_OUTLINES.some(outline => isPointInPolygon([lng, lat], outline));
}
