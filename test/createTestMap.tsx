import {useEffect, useEffectEvent} from 'react';
import {Pressable, View} from 'react-native';
import {act} from '@testing-library/react-native';
import type {Region} from '../app/common/coordinates';
import type {MapViewProps} from '../app/services/device/mapView';

/** A `MapView` that draws each marker as a button, and the means to inspect and pan it. */
export function createTestMap() {
  let latestProps: MapViewProps;

  function InteractiveMap(props: MapViewProps) {
    latestProps = props;
    const {
      region,
      markers,
      callout,
      onMarkerPress,
      onCalloutPress,
      onRegionChange,
    } = props;
    const reportRegion = useEffectEvent(() => onRegionChange?.({...region}));
    useEffect(() => {
      reportRegion();
    }, [region]);
    return (
      <View testID="map">
        {markers.map(({id, accessibilityLabel}) => (
          <Pressable
            key={id}
            role="button"
            aria-label={accessibilityLabel}
            onPress={() => onMarkerPress?.(id)}
          />
        ))}
        {callout && (
          <Pressable
            testID="callout"
            role="button"
            aria-label={callout.accessibilityLabel}
            onPress={() => onCalloutPress?.(callout.markerId)}>
            {callout.content}
          </Pressable>
        )}
      </View>
    );
  }

  const getMarkers = (kind: string) =>
    latestProps.markers.filter(marker => marker.kind === kind);

  return {
    MapView: (props: MapViewProps) =>
      props.isStatic ? null : <InteractiveMap {...props} />,
    getProps: () => latestProps,
    getMarkers,
    /** The names of the resources that have a marker of their own, in alphabetical order. */
    getPinNames: () =>
      getMarkers('resource')
        .map(marker => marker.accessibilityLabel)
        .sort(),
    panTo: (region: Region) =>
      act(async () => latestProps.onRegionChange?.(region)),
    pressBackground: () => act(async () => latestProps.onMapPress?.()),
  };
}
