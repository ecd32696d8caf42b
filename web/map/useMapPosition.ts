import {useLayoutEffect, useRef} from 'react';
import type {Coordinates} from '../../app/common/coordinates';
import type {MapCamera} from './mapCamera';
import {containsPoint, projectCoordinates} from './viewport';

/** Returns a ref whose element follows the coordinates, and is hidden while they are out of view. */
export function useMapPosition<Target extends HTMLElement>(
  camera: MapCamera,
  {lat, lng}: Coordinates,
) {
  const elementRef = useRef<Target>(null);

  useLayoutEffect(() => {
    function updatePosition() {
      const viewport = camera.getViewport();
      const point = projectCoordinates(viewport, {lat, lng});
      if (elementRef.current) {
        elementRef.current.hidden = !containsPoint(viewport, point);
        elementRef.current.style.translate = `${Math.round(point.x)}px ${Math.round(point.y)}px`;
      }
    }
    updatePosition();
    return camera.subscribe(updatePosition);
  }, [camera, lat, lng]);

  return elementRef;
}
