import {Map as MapLibreMap, setWorkerUrl} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import type {MapCamera} from '../mapCamera';
import {MAX_ZOOM, MIN_ZOOM} from '../viewport';

const ANIMATION_DURATION_MS = 300;

setWorkerUrl(workerUrl);

type Options = {
  container: HTMLElement;
  overlayElement: HTMLElement;
  camera: MapCamera;
  isStatic: boolean;
  onPress: () => void;
};

function moveElement(element: HTMLElement, parent: HTMLElement | null): void {
  const focusedElement = element.querySelector<HTMLElement>(':focus');
  parent?.append(element);
  focusedElement?.focus();
}

/** MapLibre reads gestures only from inside its canvas container. */
function adoptOverlay(map: MapLibreMap, overlayElement: HTMLElement): void {
  const previousParent = overlayElement.parentElement;
  moveElement(overlayElement, map.getCanvasContainer());
  map.on('remove', () => moveElement(overlayElement, previousParent));

  // On a marker, the arrow keys move the focus and not the map.
  map.keyboard.disable();
  map.getCanvas().addEventListener('focus', () => map.keyboard.enable());
  map.getCanvas().addEventListener('blur', () => map.keyboard.disable());
}

function connectCamera(map: MapLibreMap, camera: MapCamera): void {
  // `stop` fires `moveend` for a position that the next move is about to leave.
  let isInterrupting = false;

  map.on('move', () => {
    const {lat, lng} = map.getCenter();
    camera.updateViewport({lat, lng, zoom: map.getZoom()});
  });
  map.on('moveend', () => {
    if (!isInterrupting) {
      camera.finishMove();
    }
  });
  camera.setAnimator(position => {
    isInterrupting = true;
    map.stop();
    isInterrupting = false;
    const options = {center: position, zoom: position.zoom};
    if (camera.isShortMove(position)) {
      map.easeTo({...options, duration: ANIMATION_DURATION_MS});
    } else {
      map.jumpTo(options);
    }
  });
  map.on('remove', () => camera.setAnimator(undefined));
}

/** The map cannot rotate or tilt, because the markers are projected for a flat map with north at the top. */
export function createMapLibreMap({
  container,
  overlayElement,
  camera,
  isStatic,
  onPress,
}: Options): MapLibreMap {
  const {lat, lng, zoom} = camera.getViewport();
  const map = new MapLibreMap({
    container,
    center: {lat, lng},
    zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    interactive: !isStatic,
    attributionControl: false,
    boxZoom: false,
    dragRotate: false,
    touchPitch: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();

  adoptOverlay(map, overlayElement);
  connectCamera(map, camera);
  map.on('click', ({originalEvent}) => {
    if (originalEvent.target === map.getCanvas()) {
      onPress();
    }
  });
  map.on('dataloading', () =>
    map.getCanvas().setAttribute('aria-busy', 'true'),
  );
  map.on('idle', () => map.getCanvas().setAttribute('aria-busy', 'false'));
  return map;
}
