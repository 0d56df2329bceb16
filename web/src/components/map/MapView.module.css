.root {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
  min-height: 18rem;
  overflow: hidden;
  isolation: isolate;
  background: var(--map-land);
}

.root > .canvas {
  position: absolute;
  z-index: 0;
  inset: 0;
  font: inherit;
}

.canvas canvas {
  outline-offset: -2px;
}

.canvas[data-clickable] canvas {
  cursor: crosshair;
}

.controls {
  position: absolute;
  top: 1rem;
  right: 1rem;
}

.button {
  box-shadow: 0 2px 8px var(--color-shadow);
}

.note {
  position: absolute;
  bottom: 0;
  left: 0;
  margin: 0.75rem;
  padding: 0.375rem 0.75rem;
  border-radius: var(--mantine-radius-md);
  background: var(--color-control);
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
}

.loader {
  position: absolute;
  top: 1.625rem;
  right: 4.5rem;
}
