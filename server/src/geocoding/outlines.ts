import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import type {MultiPolygon, Polygon, Position} from 'geojson';
import {feature} from 'topojson-client';
import type {GeometryCollection, Topology} from 'topojson-specification';
import type {Coordinates} from '../resources/geometry.js';

interface Outline {
  fips: string;
  name: string;
  polygons: Polygon[];
}

type AtlasLayer = 'states' | 'counties';
type Atlas = Topology<Record<AtlasLayer, GeometryCollection<{name: string}>>>;

/** The `bbox` lets a point-in-polygon test skip distant polygons. */
function buildPolygon(coordinates: Position[][]): Polygon {
  const lngs = coordinates[0].map(([lng]) => lng);
  const lats = coordinates[0].map(([, lat]) => lat);
  return {
    type: 'Polygon',
    coordinates,
    bbox: [
      Math.min(...lngs),
      Math.min(...lats),
      Math.max(...lngs),
      Math.max(...lats),
    ],
  };
}

function splitPolygons(geometry: Polygon | MultiPolygon): Polygon[] {
  return geometry.type === 'Polygon'
    ? [buildPolygon(geometry.coordinates)]
    : geometry.coordinates.map(buildPolygon);
}

/** The Census Bureau's 1:10,000,000 outlines, which are off by up to about 2 km. */
export function readOutlines(layer: AtlasLayer): Outline[] {
  const path = createRequire(import.meta.url).resolve(
    `us-atlas/${layer}-10m.json`,
  );
  const atlas = JSON.parse(readFileSync(path, 'utf8')) as Atlas;
  return feature(atlas, atlas.objects[layer]).features.map(area => ({
    fips: String(area.id),
    name: area.properties.name,
    polygons: splitPolygons(area.geometry as Polygon | MultiPolygon),
  }));
}

/** In degrees of latitude, on a flat projection around `origin`. */
function getDistanceToEdge(
  origin: Coordinates,
  from: Position,
  to: Position,
): number {
  const lngScale = Math.cos((origin.lat * Math.PI) / 180);
  const x = (from[0] - origin.lng) * lngScale;
  const y = from[1] - origin.lat;
  const deltaX = (to[0] - from[0]) * lngScale;
  const deltaY = to[1] - from[1];
  const projection =
    -(x * deltaX + y * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.sqrt((x + fraction * deltaX) ** 2 + (y + fraction * deltaY) ** 2);
}

function getDistanceToOutline(origin: Coordinates, outline: Outline): number {
  let distance = Infinity;
  for (const {
    coordinates: [ring],
  } of outline.polygons) {
    for (let index = 1; index < ring.length; index++) {
      distance = Math.min(
        distance,
        getDistanceToEdge(origin, ring[index - 1], ring[index]),
      );
    }
  }
  return distance;
}

/** The outline that contains `position`, or else the nearest one. */
export function findNearestOutline(
  outlines: Outline[],
  position: Coordinates,
): Outline {
  const point = [position.lng, position.lat];
  const containingOutline = outlines.find(({polygons}) =>
    polygons.some(polygon => booleanPointInPolygon(point, polygon)),
  );
  if (containingOutline) {
    return containingOutline;
  }
  const distances = outlines.map(outline =>
    getDistanceToOutline(position, outline),
  );
  return outlines[distances.indexOf(Math.min(...distances))];
}
