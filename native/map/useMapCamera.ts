import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type MapView from 'react-native-maps';
import type {Region as NativeRegion} from 'react-native-maps';
import type {Region} from '../../app/common/coordinates';
import {useIsMotionReduced} from '../../app/ui/useIsMotionReduced';

const ANIMATION_DURATION_MS = 300;
const MAX_ANIMATED_ZOOM_LEVELS = 3;

function convertToNativeRegion({
  lat,
  lng,
  latDelta,
  lngDelta,
}: Region): NativeRegion {
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: latDelta,
    longitudeDelta: lngDelta,
  };
}

function convertFromNativeRegion({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}: NativeRegion): Region {
  // Android reports east minus west, which is negative across the antimeridian.
  const lngDelta = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return {lat: latitude, lng: longitude, latDelta: latitudeDelta, lngDelta};
}

/** Apple Maps may skip the animation of a longer move, and react-native-maps then drops the region event. */
function isShortMove(origin: Region, destination: Region): boolean {
  return (
    Math.abs(destination.lat - origin.lat) < origin.latDelta &&
    Math.abs(destination.lng - origin.lng) < origin.lngDelta &&
    Math.abs(Math.log2(destination.lngDelta / origin.lngDelta)) <=
      MAX_ANIMATED_ZOOM_LEVELS
  );
}

/**
 * Moves the camera by command when the identity of `region` changes. The library's controlled `region` prop would
 * pull the map back during a pan.
 */
export function useMapCamera(
  mapRef: RefObject<MapView | null>,
  region: Region,
  onRegionChange?: (region: Region) => void,
) {
  const isMotionReduced = useIsMotionReduced();
  const [isMapReady, setIsMapReady] = useState(false);
  const [mapWidth, setMapWidth] = useState(0);
  const [moveCount, setMoveCount] = useState(0);
  const visibleRegionRef = useRef(region);
  const hasFittedRef = useRef(false);
  // Google Maps throws when it fits a region into a view that has no size.
  const canMoveCamera = isMapReady && mapWidth > 0;

  const fitRegion = useEffectEvent((destination: Region) => {
    const isAnimated =
      hasFittedRef.current &&
      !isMotionReduced &&
      isShortMove(visibleRegionRef.current, destination);
    mapRef.current?.animateToRegion(
      convertToNativeRegion(destination),
      isAnimated ? ANIMATION_DURATION_MS : 0,
    );
    hasFittedRef.current = true;
  });

  // Also runs for the first region: Android guesses the zoom of `initialRegion` when the map is ready before its layout.
  useEffect(() => {
    if (canMoveCamera) {
      fitRegion(region);
    }
  }, [canMoveCamera, region]);

  const cameraProps = {
    initialRegion: convertToNativeRegion(region),
    onMapReady: () => setIsMapReady(true),
    onLayout: ({nativeEvent: {layout}}: LayoutChangeEvent) => {
      // A hidden map keeps its last size, so that showing it again does not undo the user's pan.
      if (layout.width > 0 && layout.height > 0) {
        setMapWidth(layout.width);
      }
    },
    onRegionChangeComplete: (nativeRegion: NativeRegion) => {
      visibleRegionRef.current = convertFromNativeRegion(nativeRegion);
      setMoveCount(count => count + 1);
      onRegionChange?.(visibleRegionRef.current);
    },
  };

  return {cameraProps, mapWidth, moveCount};
}
