import {useState} from 'react';
import {Keyboard, View} from 'react-native';
import type {Resource} from '../../common/resource';
import {
  getExpansionSpanKm,
  type ResourceGroup,
} from '../../common/search/clustering';
import {buildRegion} from '../../common/search/region';
import {useAppSelector, useAppStore} from '../../redux/hooks';
import {searchActions} from '../../redux/searchSlice';
import {selectUnit} from '../../redux/settingsSlice';
import {useDeviceServices} from '../../services/device/useDeviceServices';
import {createStylesHook} from '../../styles/useTheme';
import {useOpenResource} from '../resource/useOpenResource';
import {SharedPositionSheet} from './SharedPositionSheet';
import {useCallout} from './useCallout';
import {useCalloutReveal} from './useCalloutReveal';
import {useMapSize} from './useMapSize';
import {useMarkers} from './useMarkers';
import {useSearchResults} from './useSearchResults';

type Props = {
  /** Highlighted while no other resource is selected. */
  focusedResource?: Resource;
  /** Heights in points that the app's controls cover. */
  topInset: number;
  bottomInset: number;
};

export function ResourceMap({focusedResource, topInset, bottomInset}: Props) {
  const styles = useStyles();
  const {MapView} = useDeviceServices();
  const {dispatch, getState} = useAppStore();
  const reportSize = useMapSize();
  const openResource = useOpenResource();
  const {resources, openingNext, withUnknownHours} = useSearchResults();
  const cameraRegion = useAppSelector(state => state.search.cameraRegion);
  const searchCenter = useAppSelector(state => state.search.search?.center);
  const distanceUnit = useAppSelector(selectUnit);
  const selectedId = useAppSelector(
    state => state.search.selection?.resourceId,
  );
  const activeResource =
    [...resources, ...openingNext, ...withUnknownHours].find(
      ({id}) => id === selectedId,
    ) ?? focusedResource;
  const {markers, groups, activeMarkerId} = useMarkers(
    resources,
    activeResource,
  );
  const revealCallout = useCalloutReveal(activeResource, topInset, bottomInset);
  const callout = useCallout(activeResource, activeMarkerId, revealCallout);
  const [sharedGroup, setSharedGroup] = useState<ResourceGroup>();

  function expandGroup(group: ResourceGroup) {
    const {visibleRegion, mapSize} = getState().search;
    const spanKm = getExpansionSpanKm(group, visibleRegion);
    dispatch(searchActions.cameraMoved(buildRegion(group, spanKm, mapSize)));
  }

  function handleMarkerPress(markerId: string) {
    Keyboard.dismiss();
    const group = groups.find(({id}) => id === markerId);
    if (group?.isExpandable) {
      expandGroup(group);
    } else if (group?.resources.length === 1) {
      dispatch(
        searchActions.selectionChanged({
          resourceId: group.resources[0].id,
          source: 'map',
        }),
      );
    } else {
      setSharedGroup(group);
    }
  }

  function handleMapPress() {
    Keyboard.dismiss();
    dispatch(searchActions.selectionChanged(undefined));
  }

  return (
    <View onLayout={reportSize} style={styles.container}>
      {MapView && (
        <MapView
          region={cameraRegion}
          markers={markers}
          highlightedMarkerId={activeMarkerId}
          callout={callout}
          bottomInset={bottomInset}
          searchCenter={searchCenter}
          distanceUnit={distanceUnit}
          onMarkerPress={handleMarkerPress}
          onCalloutPress={() => activeResource && openResource(activeResource)}
          onMapPress={handleMapPress}
          onRegionChange={region =>
            dispatch(searchActions.visibleRegionChanged(region))
          }
        />
      )}
      {sharedGroup && (
        <SharedPositionSheet
          resources={sharedGroup.resources}
          onClose={() => setSharedGroup(undefined)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({basemap}) => ({
  container: {flex: 1, backgroundColor: basemap.land},
}));
