import {
  containsCoordinates,
  type CameraPosition,
  type Viewport,
} from './viewport';

const MAX_ANIMATED_ZOOM_LEVELS = 3;

export type MapCamera = ReturnType<typeof createMapCamera>;

/**
 * Holds the viewport outside React state, so that a pan repositions the markers without rendering them.
 * `onRest` receives the viewport at the end of each move.
 */
export function createMapCamera(onRest: (viewport: Viewport) => void) {
  const listeners = new Set<() => void>();
  let viewport: Viewport = {lat: 0, lng: 0, zoom: 0, width: 0, height: 0};
  let animateTo: ((position: CameraPosition) => void) | undefined;

  function updateViewport(changes: Partial<Viewport>) {
    viewport = {...viewport, ...changes};
    listeners.forEach(listener => listener());
  }

  function finishMove() {
    onRest(viewport);
  }

  return {
    getViewport: () => viewport,
    updateViewport,
    finishMove,

    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    moveTo(position: CameraPosition) {
      if (animateTo) {
        animateTo(position);
      } else {
        updateViewport(position);
        finishMove();
      }
    },

    /** Hands each later `moveTo` to a basemap, which reports back through `updateViewport` and `finishMove`. */
    setAnimator(animator: typeof animateTo) {
      animateTo = animator;
    },

    isShortMove: (position: CameraPosition) =>
      containsCoordinates(viewport, position) &&
      Math.abs(position.zoom - viewport.zoom) <= MAX_ANIMATED_ZOOM_LEVELS,
  };
}
