.person {
  --person-avatar-background: var(--color-control);

  position: relative;
  border-radius: 50%;
  box-shadow: 0 2px 8px var(--color-shadow);
}

.person[data-selected='true'] {
  box-shadow: 0 0 0 8px
    color-mix(in srgb, var(--color-text-primary) 18%, transparent);
}

.personButton {
  position: absolute;
  inset: 0;
  border-radius: 50%;
}

.name {
  position: absolute;
  top: calc(100% + 4px);
  left: 50%;
  max-width: 6.5rem;
  padding: 1px 0.5rem;
  overflow: hidden;
  translate: -50%;
  border-radius: 1rem;
  background: var(--color-control);
  box-shadow: 0 1px 4px var(--color-shadow);
  font-size: var(--mantine-font-size-xs);
  font-weight: 500;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.person[data-selected='true'] .name {
  background: var(--color-text-primary);
  color: var(--color-background);
}

.cluster {
  display: grid;
  place-items: center;
  width: 42px;
  height: 42px;
  border: 3px solid var(--color-background);
  border-radius: 50%;
  background: var(--fill);
  box-shadow:
    0 0 0 2px var(--fill),
    0 2px 10px var(--color-shadow);
  color: var(--color-on-accent);
  font-size: var(--mantine-font-size-sm);
  font-weight: 700;
}

.clusterList {
  max-width: 20rem;
  max-height: 20rem;
  overflow-y: auto;
}

.card {
  position: absolute;
  bottom: 3.5rem;
  left: 50%;
  width: min(25rem, 100% - 2rem);
  padding: 1rem;
  translate: -50%;
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-xl);
  background: var(--color-sheet);
  box-shadow: 0 8px 28px var(--color-shadow);
}
