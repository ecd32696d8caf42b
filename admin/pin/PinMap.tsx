import {useRef, useState, type ComponentType, type PointerEvent} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Coordinates, Region} from '../../app/common/coordinates';
import {getDistanceKm} from '../../app/common/distance';
import type {ResourceType} from '../../app/common/resource';
import {buildRegion} from '../../app/common/search/region';
import type {MapViewProps} from '../../app/services/device/mapView';
import {radii} from '../../app/styles/tokens';
import {MarkerView} from '../../app/ui/MarkerView';
import {formatCoordinates} from './coordinateText';

type Props = {
  MapView: ComponentType<MapViewProps>;
  pin: Coordinates;
  resourceType: ResourceType;
  onMove: (coordinateText: string) => void;
};

const SPAN_KM = 0.9;
/** A zoom shifts the reported center by less than this. */
const MIN_MOVE_KM = 0.001;

/** A map that pans under a fixed pin at its center. */
export function PinMap({MapView, pin, resourceType, onMove}: Props) {
  const pinText = formatCoordinates(pin);
  const [camera, setCamera] = useState({
    region: buildRegion(pin, SPAN_KM),
    centerText: pinText,
  });
  // The map also reports the moves that `region` causes. Only the moderator's own may move the pin.
  const touchedRegionRef = useRef<Region>(null);
  if (pinText !== camera.centerText) {
    setCamera({region: buildRegion(pin, SPAN_KM), centerText: pinText});
  }

  function recordInput() {
    touchedRegionRef.current = camera.region;
  }

  function handlePointerDown({target, pointerId}: PointerEvent) {
    recordInput();
    // MapLibre misses a release outside the map, which would leave the old position in the form.
    if (target instanceof HTMLCanvasElement) {
      target.setPointerCapture(pointerId);
    }
  }

  function handleRegionChange(region: Region) {
    if (
      touchedRegionRef.current === camera.region &&
      getDistanceKm(pin, region) >= MIN_MOVE_KM
    ) {
      const centerText = formatCoordinates(region);
      setCamera({...camera, centerText});
      onMove(centerText);
    }
  }

  return (
    <div
      onPointerDownCapture={handlePointerDown}
      onKeyDownCapture={recordInput}
      // The wheel scrolls the page: zooming about the pointer would move the pin.
      onWheelCapture={event => event.stopPropagation()}>
      <View style={styles.map}>
        <MapView
          region={camera.region}
          markers={[]}
          searchCenter={camera.region}
          onRegionChange={handleRegionChange}
        />
        <View style={[StyleSheet.absoluteFill, styles.pinLayer]}>
          <MarkerView marker={{kind: 'resource', resourceType}} />
        </View>
      </View>
    </div>
  );
}

const styles = StyleSheet.create({
  map: {height: 240, overflow: 'hidden', borderRadius: radii.input},
  pinLayer: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
