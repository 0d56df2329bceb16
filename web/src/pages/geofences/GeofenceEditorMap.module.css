.pin {
  display: block;
  fill: var(--color-accent);
  color: var(--color-on-accent);
  cursor: grab;
}

.pin circle {
  fill: currentColor;
}

.hint {
  position: absolute;
  top: 1rem;
  left: 1rem;
  display: flex;
  gap: 0.5rem;
  align-items: center;
  max-width: calc(100% - 5.5rem);
  margin: 0;
  padding: 0.625rem 1rem;
  border-radius: var(--mantine-radius-xl);
  background: var(--color-control);
  box-shadow: 0 2px 8px var(--color-shadow);
  font-size: 0.8125rem;
  font-weight: 500;
  pointer-events: none;
}
