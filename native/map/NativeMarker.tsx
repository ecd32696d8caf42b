import {memo} from 'react';
import {Image, Platform, StyleSheet, View} from 'react-native';
import {Marker} from 'react-native-maps';
import type {MapMarker} from '../../app/services/device/mapView';
import {TOUCH_TARGET_SIZE} from '../../app/styles/tokens';
import {MarkerView} from '../../app/ui/MarkerView';
import {markerImages} from './markerImages';

type Props = MapMarker & {isHighlighted: boolean};

const Z_INDEXES = {
  userLocation: 1,
  searchCenter: 2,
  resource: 3,
  cluster: 4,
  highlighted: 5,
};

const SEARCH_CENTER_HEIGHT = 36;

// Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
const CENTER_ALIGNMENT = {anchor: {x: 0.5, y: 0.5}};
const BOTTOM_ALIGNMENT = {
  anchor: {x: 0.5, y: 1},
  centerOffset: {x: 0, y: -SEARCH_CENTER_HEIGHT / 2},
};

function getMarkerImage(marker: Exclude<Props, {kind: 'cluster'}>) {
  if (marker.kind !== 'resource') {
    return markerImages[marker.kind];
  }
  const imagesByType = marker.isHighlighted
    ? markerImages.highlightedResource
    : markerImages.resource;
  return imagesByType[marker.resourceType];
}

export const NativeMarker = memo((marker: Props) => {
  const markerProps = {
    identifier: marker.id,
    coordinate: {latitude: marker.lat, longitude: marker.lng},
    zIndex: Z_INDEXES[marker.isHighlighted ? 'highlighted' : marker.kind],
    // Otherwise the marker's press event bubbles to the map's `onPress`.
    stopPropagation: true,
    ...(marker.kind === 'searchCenter' ? BOTTOM_ALIGNMENT : CENTER_ALIGNMENT),
  };

  if (marker.kind === 'cluster') {
    // Android draws the first child into a bitmap, so that child needs a fixed size and a native view.
    return (
      <Marker {...markerProps}>
        <View collapsable={false} style={styles.cluster}>
          <MarkerView marker={marker} />
        </View>
      </Marker>
    );
  }

  if (Platform.OS === 'android') {
    return <Marker {...markerProps} image={getMarkerImage(marker)} />;
  }

  // On iOS the `image` prop loads through `RCTBridge`, which the New Architecture no longer provides.
  return (
    <Marker {...markerProps}>
      <Image source={getMarkerImage(marker)} />
    </Marker>
  );
});

const styles = StyleSheet.create({
  cluster: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
