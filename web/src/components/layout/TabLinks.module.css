.tabs {
  display: flex;
  gap: 1.5rem;
  border-bottom: 1px solid var(--color-border);
}

.tab {
  margin-bottom: -1px;
  padding-bottom: 0.625rem;
  border-bottom: 2px solid transparent;
  color: var(--color-text-secondary);
  font-weight: 500;
  text-decoration: none;
}

.tab:hover,
.tab[aria-current] {
  color: var(--color-text-primary);
}

.tab[aria-current] {
  border-color: var(--color-accent);
}
