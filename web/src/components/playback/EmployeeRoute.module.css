/* The date stays in the first cell in every state, so that it keeps the focus. */
.layout {
  display: grid;
  flex: 1;
  grid-template-rows: auto 1fr;
  grid-template-columns: clamp(18rem, 23vw, 23rem) minmax(0, 1fr);
  gap: 1rem 1.5rem;
  min-height: 25rem;
}

.layout > :not(:first-child, .panel, .player) {
  grid-column: 1 / -1;
}

.panel {
  display: flex;
  flex-direction: column;
  grid-area: 2 / 1;
  gap: 0.75rem;
  overflow-y: auto;
  contain: size;
}

.player {
  display: flex;
  flex-direction: column;
  grid-area: 1 / 2 / span 2;
  overflow: hidden;
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-lg);
}
