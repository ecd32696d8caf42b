import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView from 'react-native-maps';
import type {MapViewProps} from '../../app/services/device/mapView';
import {useTheme} from '../../app/styles/useTheme';
import {CalloutOverlay} from './CalloutOverlay';
import {buildGoogleMapStyle} from './googleMapStyle';
import {NativeMarker} from './NativeMarker';
import {useMapCamera} from './useMapCamera';
import {useMapPresses} from './useMapPresses';

/** Apple Maps on iOS and Google Maps on Android. */
export function NativeMapView({
  region,
  markers,
  highlightedMarkerId,
  callout,
  isStatic = false,
  bottomInset = 0,
  onMarkerPress,
  onCalloutPress,
  onMapPress,
  onRegionChange,
}: MapViewProps) {
  const theme = useTheme();
  const mapRef = useRef<MapView>(null);
  const {cameraProps, mapWidth, moveCount} = useMapCamera(
    mapRef,
    region,
    onRegionChange,
  );
  const pressProps = useMapPresses({markers, onMarkerPress, onMapPress});
  const calloutMarker = markers.find(({id}) => id === callout?.markerId);
  // A callout's position is stale from the start of a camera move until its end.
  const calloutKey = `${callout?.markerId}:${moveCount}`;
  const [staleCalloutKey, setStaleCalloutKey] = useState<string>();

  return (
    <View style={[styles.container, isStatic && styles.static]}>
      {/* react-native-maps passes no accessibility label to a native marker, so screen readers use the list. */}
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <MapView
          {...cameraProps}
          {...pressProps}
          ref={mapRef}
          onRegionChangeStart={() => setStaleCalloutKey(callout && calloutKey)}
          style={StyleSheet.absoluteFill}
          customMapStyle={buildGoogleMapStyle(theme)}
          userInterfaceStyle={theme.isDark ? 'dark' : 'light'}
          // Padding keeps the provider's logo visible, but it also shrinks the reported region.
          mapPadding={
            isStatic
              ? {top: 0, right: 0, bottom: bottomInset, left: 0}
              : undefined
          }
          liteMode={isStatic}
          scrollEnabled={!isStatic}
          zoomEnabled={!isStatic}
          rotateEnabled={false}
          pitchEnabled={false}
          moveOnMarkerPress={false}
          poiClickEnabled={false}
          showsPointsOfInterests={false}
          showsIndoors={false}
          showsMyLocationButton={false}
          toolbarEnabled={false}>
          {markers.map(marker => {
            const isHighlighted = marker.id === highlightedMarkerId;
            // A highlight remounts the marker: on iOS, a resized marker moves off its coordinate.
            return (
              <NativeMarker
                key={`${marker.id}:${isHighlighted}`}
                {...marker}
                isHighlighted={isHighlighted}
              />
            );
          })}
        </MapView>
      </View>
      {callout && calloutMarker && calloutKey !== staleCalloutKey && (
        <CalloutOverlay
          key={calloutKey}
          callout={callout}
          position={calloutMarker}
          mapRef={mapRef}
          mapWidth={mapWidth}
          onPress={onCalloutPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, overflow: 'hidden'},
  static: {pointerEvents: 'none'},
});
