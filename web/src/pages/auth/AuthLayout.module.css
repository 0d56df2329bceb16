.page {
  display: grid;
  grid-template-columns: minmax(28rem, 5fr) 6fr;
  min-height: 100dvh;
}

.column {
  display: flex;
  flex-direction: column;
  padding: 2rem 2.5rem 4.5rem;
}

.content {
  width: min(100%, 23rem);
  margin: auto;
  overflow-wrap: anywhere;
}

.artwork {
  position: relative;
  display: flex;
  align-items: end;
  margin: 1rem 1rem 1rem 0;
  overflow: hidden;
  border-radius: var(--mantine-radius-xl);
  background: var(--map-land);
}

.artwork > svg {
  position: absolute;
  width: 100%;
  height: 100%;
}

.headline {
  position: relative;
  max-width: 24rem;
  margin: 1.5rem;
  padding: 1.25rem 1.5rem;
  border-radius: var(--mantine-radius-lg);
  background: var(--color-background);
  font-size: var(--mantine-h2-font-size);
  font-weight: 700;
  line-height: 1.35;
}

@media (width < 56rem) {
  .page {
    grid-template-columns: 1fr;
  }

  .artwork {
    display: none;
  }
}
