import {useRef, type PointerEvent, type WheelEvent} from 'react';
import type {BasemapProps} from '../../web/map/MapFrame';
import {clampZoom, unprojectPoint, type Point} from '../../web/map/viewport';
import {FakeStreets} from './FakeStreets';

const DRAG_THRESHOLD_PIXELS = 4;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;
const WHEEL_END_DELAY_MS = 150;

/** Dragging pans. The wheel and a double click zoom. */
export function FakeBasemap({camera, onMapPress, children}: BasemapProps) {
  const pointerRef = useRef<Point>(undefined);
  const wheelTimerRef = useRef<number>(undefined);

  function handlePointerMove({
    buttons,
    clientX,
    clientY,
    currentTarget,
    pointerId,
  }: PointerEvent) {
    if (buttons === 0 || !pointerRef.current) {
      pointerRef.current = undefined;
      return;
    }
    const deltaX = clientX - pointerRef.current.x;
    const deltaY = clientY - pointerRef.current.y;
    if (
      currentTarget.hasPointerCapture(pointerId) ||
      Math.hypot(deltaX, deltaY) > DRAG_THRESHOLD_PIXELS
    ) {
      // The capture also keeps the final click from the marker or the ground under the pointer.
      currentTarget.setPointerCapture(pointerId);
      pointerRef.current = {x: clientX, y: clientY};
      const viewport = camera.getViewport();
      camera.updateViewport(
        unprojectPoint(viewport, {
          x: viewport.width / 2 - deltaX,
          y: viewport.height / 2 - deltaY,
        }),
      );
    }
  }

  function changeZoom(levelCount: number) {
    camera.updateViewport({
      zoom: clampZoom(camera.getViewport().zoom + levelCount),
    });
    window.clearTimeout(wheelTimerRef.current);
    wheelTimerRef.current = window.setTimeout(
      camera.finishMove,
      WHEEL_END_DELAY_MS,
    );
  }

  return (
    <div
      className="map-surface"
      onPointerDown={({clientX, clientY}) => {
        pointerRef.current = {x: clientX, y: clientY};
      }}
      onPointerMove={handlePointerMove}
      onLostPointerCapture={camera.finishMove}
      onWheel={({deltaY}: WheelEvent) =>
        changeZoom(-deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL)
      }>
      <div
        className="map-surface"
        onClick={onMapPress}
        onDoubleClick={() => changeZoom(1)}>
        <FakeStreets camera={camera} />
      </div>
      {children}
    </div>
  );
}
