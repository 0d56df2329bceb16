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
  bottom: 1rem;
  z-index: 5;
  display: grid;
  gap: 0.5rem;
  padding: 0.75rem;
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-xl);
  background: var(--color-sheet);
  box-shadow: 0 8px 28px var(--color-shadow);
}
