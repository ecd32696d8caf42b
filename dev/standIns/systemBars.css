/* A page cannot set env(safe-area-inset-*), so this overrides the element that measures them. */
body > [style*='safe-area-inset-top'] {
  padding: var(--top-inset) 0 var(--bottom-inset) !important;
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field. */
:is(input, textarea):focus-visible {
  outline: none;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  color: CanvasText;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 5px;
  height: var(--top-inset);
  padding: 0 calc(var(--top-inset) * 0.64);

  &::before {
    content: attr(data-time);
    flex: 1;
    font: 15px Figtree-Bold;
  }
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}
