import {useLayoutEffect, useRef} from 'react';
import type {Coordinates} from '../../app/common/coordinates';
import type {MapCallout} from '../../app/services/device/mapView';
import {spacing} from '../../app/styles/tokens';
import {useTheme} from '../../app/styles/useTheme';
import type {MapCamera} from './mapCamera';
import {useMapPosition} from './useMapPosition';
import {clampValue, projectCoordinates, type Viewport} from './viewport';

/** Pixels from the center of the marker to the bubble, as in map.css. */
const MARKER_CLEARANCE = 34;

type Props = {
  callout: MapCallout;
  position: Coordinates;
  camera: MapCamera;
  viewport: Viewport;
  onPress?: (markerId: string) => void;
};

export function CalloutButton({
  callout,
  position,
  camera,
  viewport,
  onPress,
}: Props) {
  const {colors} = useTheme();
  const anchorRef = useMapPosition<HTMLDivElement>(camera, position);
  const bubbleRef = useRef<HTMLButtonElement>(null);

  // Keeps the bubble inside the map: it shifts sideways near an edge, and opens below a marker near the top.
  useLayoutEffect(() => {
    const bubble = bubbleRef.current;
    if (bubble) {
      const {offsetWidth: width, offsetHeight: height} = bubble;
      const {x, y} = projectCoordinates(viewport, position);
      const left = clampValue(
        x - width / 2,
        spacing.sm,
        viewport.width - width - spacing.sm,
      );
      bubble.style.left = `${Math.round(left - x)}px`;
      anchorRef.current?.toggleAttribute(
        'data-below',
        y < height + MARKER_CLEARANCE,
      );
    }
  });

  return (
    <div ref={anchorRef} className="map-callout">
      <button
        ref={bubbleRef}
        type="button"
        aria-label={callout.accessibilityLabel}
        onClick={() => onPress?.(callout.markerId)}>
        {callout.content}
      </button>
      <div className="map-callout-tail" style={{background: colors.surface}} />
    </div>
  );
}
