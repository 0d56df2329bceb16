.brand {
  min-width: 0;
}

.navigation {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
}

.group {
  padding: 1rem 0.75rem 0.25rem;
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
  font-weight: 500;
}

.link,
.account {
  display: flex;
  gap: 0.75rem;
  align-items: center;
  padding: 0.5rem 0.75rem;
  border-radius: var(--mantine-radius-md);
  color: var(--color-text-primary);
  font-weight: 500;
  text-decoration: none;
}

.link > svg {
  color: var(--color-text-secondary);
}

.link:hover,
.account:hover {
  background: var(--color-surface-raised);
}

.link[aria-current] {
  background: var(--color-accent-tint);
  color: var(--color-accent-text);
}

.link[aria-current] > svg {
  color: inherit;
}

.account {
  padding-inline: 0.5rem;
}
