.stops {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  max-width: 7rem;
}

.stopNumber,
.position {
  display: grid;
  place-items: center;
  width: 1.75rem;
  height: 1.75rem;
  border-radius: 50%;
}

.stopNumber {
  border: 2px solid var(--color-background);
  background: var(--color-text-primary);
  color: var(--color-background);
  font-size: var(--mantine-font-size-xs);
  font-weight: 700;
}

.stopNumber[data-current] {
  background: var(--color-accent);
  color: var(--color-on-accent);
}

.position {
  --position-color: var(--tone-warning-fill);

  border: 2px solid var(--color-thumb);
  background: var(--position-color);
  box-shadow: 0 0 0 0.5rem
    color-mix(in srgb, var(--position-color) 28%, transparent);
  color: var(--color-on-accent);
}

.position[data-moving='true'] {
  --position-color: var(--color-accent);
}
