import {useMemo} from 'react';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import type {Coordinates} from '../../common/coordinates';
import type {Resource} from '../../common/resource';
import {
  buildSingleGroup,
  createClusterIndex,
  getClusterZoom,
  type ResourceGroup,
} from '../../common/search/clustering';
import {useAppSelector} from '../../redux/hooks';
import type {MapMarker} from '../../services/device/mapView';

function buildGroupMarker(
  t: TFunction,
  {id, lat, lng, resources, isExpandable}: ResourceGroup,
): MapMarker {
  const count = resources.length;
  if (count === 1) {
    const [{type, name}] = resources;
    return {
      id,
      lat,
      lng,
      kind: 'resource',
      resourceType: type,
      accessibilityLabel: name,
    };
  }
  const accessibilityLabel = t(
    isExpandable ? 'map.markers.cluster' : 'map.markers.sharedPosition',
    {count},
  );
  return {id, lat, lng, kind: 'cluster', count, accessibilityLabel};
}

function buildPositionMarkers(
  t: TFunction,
  kind: 'searchCenter' | 'userLocation',
  position: Coordinates | undefined,
): MapMarker[] {
  if (!position) {
    return [];
  }
  const {lat, lng} = position;
  return [
    {id: kind, lat, lng, kind, accessibilityLabel: t(`map.markers.${kind}`)},
  ];
}

/** `activeResource` always gets a marker, also when it is in a cluster or not among `resources`. */
export function useMarkers(
  resources: readonly Resource[],
  activeResource: Resource | undefined,
) {
  const {t} = useTranslation();
  const userLocation = useAppSelector(state => state.search.userLocation);
  const center = useAppSelector(state => state.search.search?.center);
  const searchCenter =
    userLocation && center?.source === 'userLocation' ? undefined : center;
  // The zoom is all that the markers take from the visible region, so a pan renders nothing.
  const zoom = useAppSelector(({search}) =>
    getClusterZoom(resources, search.visibleRegion, search.mapSize?.width),
  );
  const getGroups = useMemo(() => createClusterIndex(resources), [resources]);
  const resultGroups = useMemo(() => getGroups(zoom), [getGroups, zoom]);

  function isActiveGroup(group: ResourceGroup): boolean {
    return (
      !group.isExpandable &&
      group.resources.some(({id}) => id === activeResource?.id)
    );
  }

  const extraResource = resultGroups.some(isActiveGroup)
    ? undefined
    : activeResource;
  const groups = useMemo(
    () =>
      extraResource
        ? [...resultGroups, buildSingleGroup(extraResource)]
        : resultGroups,
    [extraResource, resultGroups],
  );
  const markers = useMemo(
    () => [
      ...buildPositionMarkers(t, 'userLocation', userLocation),
      ...buildPositionMarkers(t, 'searchCenter', searchCenter),
      ...groups.map(group => buildGroupMarker(t, group)),
    ],
    [groups, searchCenter, t, userLocation],
  );

  return {markers, groups, activeMarkerId: groups.find(isActiveGroup)?.id};
}
