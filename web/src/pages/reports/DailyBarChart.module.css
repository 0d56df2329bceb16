.chart {
  display: flex;
  flex: 1;
  min-width: 0;
  height: 7rem;
  margin: 0 0 1.5rem;
  padding: 0;
  border-bottom: 1px solid var(--color-border);
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
  white-space: nowrap;
}

.column {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 0.125rem;
  align-items: center;
  justify-content: end;
  min-width: 0;
  border-radius: 0.5rem 0.5rem 0 0;
}

.column:hover {
  background: var(--color-surface-raised);
}

.bar {
  flex-shrink: 0;
  width: 70%;
  max-width: 3.5rem;
  border-radius: 0.375rem 0.375rem 0 0;
  background: var(--color-accent);
}

.bar[data-highest='true'] {
  background: var(--color-accent-text);
}

.date {
  position: absolute;
  top: calc(100% + 0.375rem);
}
