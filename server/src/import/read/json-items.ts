import {RESOURCE_TYPES} from '../../resources/resource-schemas.js';
import {convertOsmElement, hasOsmTags} from './osm-elements.js';
import {isObject, type Cell, type SourceRecord} from './source-record.js';

/** Deeper objects hold a geocoder's or a scraper's details, not a site's. */
const MAX_DEPTH = 2;

function isResource({address, type, hours = []}: Record<string, unknown>) {
  return (
    isObject(address) &&
    'line1' in address &&
    Array.isArray(hours) &&
    (hours.some(isObject) ||
      RESOURCE_TYPES.some(name => name === String(type).toLowerCase()))
  );
}

/** Joins nested keys with dots, and numbers the objects of an array from 1. */
function flattenValue(value: unknown, path: string[]): Cell[] {
  if (Array.isArray(value)) {
    return value.some(isObject)
      ? value.flatMap((item, index) =>
          flattenValue(item, path.with(-1, `${path.at(-1)} ${index + 1}`)),
        )
      : [[path.join('.'), value.join(', ')]];
  }
  if (!isObject(value)) {
    return [[path.join('.'), String(value ?? '')]];
  }
  if (value.type === 'Point') {
    return [['geometry', formatGeometry(value)]];
  }
  return path.length > MAX_DEPTH
    ? []
    : Object.entries(value).flatMap(([key, child]) =>
        flattenValue(child, [...path, key]),
      );
}

function listVertices(coordinates: unknown): unknown[][] {
  if (!Array.isArray(coordinates)) {
    return [];
  }
  return Array.isArray(coordinates[0])
    ? coordinates.flatMap(listVertices)
    : [coordinates];
}

/** The point of a GeoJSON or ArcGIS geometry, or the center of its outline, as WKT. */
function formatGeometry(geometry: unknown): string {
  if (!isObject(geometry)) {
    return String(geometry ?? '');
  }
  const {x, y, coordinates, rings} = geometry;
  const vertices = listVertices(coordinates ?? rings ?? [x, y]);
  const center = [0, 1].map(
    axis =>
      vertices.reduce((sum, vertex) => sum + Number(vertex[axis]), 0) /
      vertices.length,
  );
  return center.some(Number.isNaN) ? '' : `POINT (${center.join(' ')})`;
}

/** Converts a resource, an Overpass element, a feature or a plain row. */
export function convertJsonItem(
  item: unknown,
  rowNumber: number,
): SourceRecord {
  if (!isObject(item)) {
    const message = 'The item is not a JSON object';
    const skipReason = {code: 'malformed_row', message} as const;
    return {kind: 'row', rowNumber, cells: [], skipReason};
  }
  if (isResource(item)) {
    return {kind: 'resource', rowNumber, resource: item};
  }
  const {geometry, ...members} = item;
  if (/^(node|way|relation)$/.test(String(item.type))) {
    const {type, id, timestamp, tags, center} = item;
    const {lon, lat} = isObject(center) ? center : item;
    return convertOsmElement(
      {...(isObject(tags) ? tags : {}), id: `${type}/${id}`, timestamp},
      formatGeometry({x: lon, y: lat}),
      rowNumber,
    );
  }
  const attributes = [item.properties, item.attributes, item.fields].find(
    isObject,
  );
  const point = formatGeometry(geometry);
  if (attributes && hasOsmTags(attributes)) {
    return convertOsmElement({id: item.id, ...attributes}, point, rowNumber);
  }
  const cells = flattenValue(attributes ?? members, []);
  if ('geometry' in item) {
    cells.push(['geometry', point]);
  }
  return {kind: 'row', rowNumber, cells};
}
