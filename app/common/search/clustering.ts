import Supercluster from 'supercluster';
import {MAX_UNCLUSTERED_COUNT} from '../../config/search';
import type {BoundingBox, Coordinates, Region} from '../coordinates';
import {getDistanceKm} from '../distance';
import type {Resource} from '../resource';
import {containsPosition, getSpanKm} from './region';

/** The resources behind one marker. */
export type ResourceGroup = Coordinates & {
  id: string;
  resources: Resource[];
  /** False when no zoom separates the resources. */
  isExpandable: boolean;
};

const WORLD_BOUNDS: BoundingBox = [-180, -90, 180, 90];
const TILE_SIZE = 256;
const CLUSTER_RADIUS = 68;

/** At this zoom, only resources within about 15 m of each other form a group. */
const MAX_ZOOM = 19;

/** Span of an expanded group, as a multiple of its radius. */
const EXPANSION_SPAN_FACTOR = 3;

/** The zoom at which to group resources. `mapWidth` is in points. */
export function getClusterZoom(
  resources: readonly Resource[],
  visibleRegion: Region,
  mapWidth = TILE_SIZE,
): number {
  const visibleCount = resources.filter(resource =>
    containsPosition(visibleRegion, resource),
  ).length;
  const worldWidth = (mapWidth * 360) / visibleRegion.lngDelta;
  return visibleCount > MAX_UNCLUSTERED_COUNT
    ? Math.min(Math.round(Math.log2(worldWidth / TILE_SIZE)), MAX_ZOOM)
    : MAX_ZOOM;
}

/** Returns a function that gives the groups at a zoom. Each group keeps the order of `resources`. */
export function createClusterIndex(
  resources: readonly Resource[],
): (zoom: number) => ResourceGroup[] {
  const clusters = new Supercluster<{index: number}, Record<never, never>>({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_ZOOM,
  }).load(
    resources.map(({lat, lng}, index) => ({
      type: 'Feature',
      geometry: {type: 'Point', coordinates: [lng, lat]},
      properties: {index},
    })),
  );

  function buildClusterGroup(
    clusterId: number,
    [lng, lat]: number[],
  ): ResourceGroup {
    const members = clusters
      .getLeaves(clusterId, Infinity)
      .map(leaf => leaf.properties.index)
      .sort((first, second) => first - second)
      .map(index => resources[index]);
    return {
      // Unlike `clusterId`, this stays the same when the index is rebuilt.
      id: `group:${members[0].id}:${members.length}`,
      lat,
      lng,
      resources: members,
      isExpandable: clusters.getClusterExpansionZoom(clusterId) <= MAX_ZOOM,
    };
  }

  return zoom =>
    clusters
      .getClusters(WORLD_BOUNDS, zoom)
      .map(({geometry, properties}) =>
        'cluster' in properties
          ? buildClusterGroup(properties.cluster_id, geometry.coordinates)
          : buildSingleGroup(resources[properties.index]),
      );
}

export function buildSingleGroup(resource: Resource): ResourceGroup {
  const {id, lat, lng} = resource;
  return {id, lat, lng, resources: [resource], isExpandable: false};
}

/** A span that shows all of `group`, and is at most half that of `visibleRegion`. */
export function getExpansionSpanKm(
  group: ResourceGroup,
  visibleRegion: Region,
): number {
  const radiusKm = Math.max(
    ...group.resources.map(resource => getDistanceKm(group, resource)),
  );
  return Math.min(
    radiusKm * EXPANSION_SPAN_FACTOR,
    getSpanKm(visibleRegion) / 2,
  );
}
