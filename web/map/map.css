.map {
  position: relative;
  flex: 1;
  /* Unlike `hidden`, it cannot scroll when a marker at the edge takes the focus. */
  overflow: clip;
  isolation: isolate;
  user-select: none;
}

.map .map-surface {
  position: absolute;
  inset: 0;
  overflow: clip;
  touch-action: none;
}

.maplibregl-interactive canvas {
  cursor: grab;

  &:active {
    cursor: grabbing;
  }
}

.map-marker,
.map-callout {
  position: absolute;
  top: 0;
  left: 0;
}

.map-marker,
.map-callout button {
  padding: 0;
  border: 0;
  background: none;
  text-align: start;
  cursor: pointer;
  outline-offset: 0;

  &:active {
    opacity: 0.7;
  }
}

.map-marker {
  /* Makes a 36 px disc a 44 px target. */
  padding: 4px;
  border-radius: 50%;
  transform: translate(-50%, -50%);

  &[role='img'] {
    pointer-events: none;
  }

  &[data-kind='searchCenter'] {
    padding: 0;
    transform: translate(-50%, -100%);
  }

  &[data-kind='cluster'] {
    z-index: 1;
  }

  &[aria-current='true'],
  &:focus-visible {
    z-index: 2;
  }
}

.map-callout {
  z-index: 3;

  button {
    position: absolute;
    bottom: 34px;
    width: max-content;
    max-width: calc(100vw - 16px);
    border-radius: 14px;
  }

  &[data-below] button {
    top: 34px;
    bottom: auto;
  }
}

.map-callout-tail {
  position: absolute;
  top: -40px;
  left: -6px;
  width: 12px;
  height: 12px;
  rotate: 45deg;
  pointer-events: none;

  [data-below] > & {
    top: 28px;
  }
}

.map-attribution {
  position: absolute;
  inset: auto auto 0 0;
  padding: 0 6px;
  font-size: 11px;
  line-height: 16px;

  a {
    color: inherit;
    outline-offset: 0;
  }

  /* A card overlaps the bottom edge of a static map. */
  .map[inert] & {
    inset: 0 0 auto auto;
  }
}
