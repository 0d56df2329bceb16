.scroller {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 100rem);
  justify-content: center;
  min-height: 0;
  overflow-y: auto;
}

.page {
  display: flex;
  flex-direction: column;
  gap: 1.25rem;
  padding: 1.5rem clamp(1.5rem, 2.4vw, 2.5rem);
}

.actions {
  align-self: start;
}

.mapPage {
  display: flex;
  flex: 1;
  min-height: 0;
  background: var(--map-land);
}

.panel {
  display: flex;
  flex: 0 0 clamp(21.5rem, 26vw, 25rem);
  flex-direction: column;
  gap: 0.75rem;
  min-width: 0;
  padding: 1.5rem 1.25rem 0;
  overflow-y: auto;
  border-right: 1px solid var(--color-border);
  background: var(--color-background);
}
