import {useEffect, useState, type RefObject} from 'react';
import {View, type LayoutRectangle} from 'react-native';
import type MapView from 'react-native-maps';
import type {Point} from 'react-native-maps';
import type {Coordinates} from '../../app/common/coordinates';
import type {MapCallout} from '../../app/services/device/mapView';
import {spacing} from '../../app/styles/tokens';
import {createStylesHook} from '../../app/styles/useTheme';
import {Touchable} from '../../app/ui/Touchable';

/** Points from the center of the highlighted marker to the bottom edge of the bubble. */
const MARKER_CLEARANCE = 34;
const TAIL_SIZE = 12;

type Props = {
  callout: MapCallout;
  position: Coordinates;
  mapRef: RefObject<MapView | null>;
  mapWidth: number;
  onPress?: (markerId: string) => void;
};

/**
 * A callout drawn over the map, for the camera position at mount time. The library's own `Callout` must exist before
 * the marker is pressed, and on Android it is a bitmap that keeps its first size.
 */
export function CalloutOverlay({
  callout,
  position: {lat, lng},
  mapRef,
  mapWidth,
  onPress,
}: Props) {
  const styles = useStyles();
  const [markerPoint, setMarkerPoint] = useState<Point>();
  const [bubbleLayout, setBubbleLayout] = useState<LayoutRectangle>();

  useEffect(() => {
    // The call rejects when the native view has been destroyed.
    mapRef.current
      ?.pointForCoordinate({latitude: lat, longitude: lng})
      .then(setMarkerPoint, () => setMarkerPoint(undefined));
  }, [mapRef, lat, lng, mapWidth]);

  if (!markerPoint || markerPoint.x < 0 || markerPoint.x > mapWidth) {
    return null;
  }

  const {width, height} = bubbleLayout ?? {width: 0, height: 0};
  const bubbleBottom = markerPoint.y - MARKER_CLEARANCE;
  const bubbleLeft = Math.max(
    spacing.xs,
    Math.min(markerPoint.x - width / 2, mapWidth - width - spacing.xs),
  );
  // A transform, unlike `left`, does not change the width available to the bubble's text.
  const transform = [
    {translateX: bubbleLeft},
    {translateY: bubbleBottom - height},
  ];

  return (
    <Touchable
      aria-label={callout.accessibilityLabel}
      onPress={() => onPress?.(callout.markerId)}
      onLayout={event => setBubbleLayout(event.nativeEvent.layout)}
      style={[styles.bubble, !bubbleLayout && styles.unmeasured, {transform}]}>
      {callout.content}
      <View
        style={[
          styles.tail,
          {left: markerPoint.x - bubbleLeft - TAIL_SIZE / 2},
        ]}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  bubble: {position: 'absolute', top: 0, left: 0},
  unmeasured: {opacity: 0},
  tail: {
    position: 'absolute',
    bottom: -TAIL_SIZE / 2,
    width: TAIL_SIZE,
    height: TAIL_SIZE,
    backgroundColor: colors.surface,
    transform: [{rotate: '45deg'}],
  },
}));
