.section {
  display: grid;
  grid-template-columns: minmax(12rem, 1fr) 2.2fr;
  gap: 2rem;
}

.card {
  padding: 1.25rem 1.5rem;
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-lg);
}

.saveBar {
  position: sticky;
  bottom: 0;
  z-index: 5;
  display: grid;
  gap: 0.5rem;
  margin-bottom: -1.5rem;
  padding: 0.875rem 1rem;
  border: 1px solid var(--color-border);
  border-bottom: none;
  border-radius: var(--mantine-radius-lg) var(--mantine-radius-lg) 0 0;
  background: var(--color-sheet);
  box-shadow: 0 0 28px var(--color-shadow);
}
