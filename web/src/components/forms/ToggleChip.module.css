.chip {
  display: inline-flex;
  gap: 0.3125rem;
  align-items: center;
  justify-content: center;
  min-width: 3rem;
  height: 2rem;
  padding-inline: 0.625rem;
  border: 1px solid var(--color-border);
  border-radius: 1rem;
  font-size: 0.8125rem;
  font-weight: 500;
}

.chip:hover {
  background: var(--color-surface-raised);
}

.chip[aria-pressed='true'] {
  border-color: transparent;
  background: var(--color-text-primary);
  color: var(--color-background);
}
