.label {
  display: block;
  max-width: 11rem;
  margin-bottom: 4px;
  padding: 0.1875rem 0.625rem;
  overflow: hidden;
  border-radius: 1rem;
  background: var(--color-accent-tint);
  color: var(--color-accent-text);
  font-size: var(--mantine-font-size-xs);
  font-weight: 500;
  text-decoration: none;
  text-overflow: ellipsis;
  white-space: nowrap;
}

a.label {
  background: var(--color-control);
  box-shadow: 0 1px 4px var(--color-shadow);
  color: var(--color-text-primary);
}

a.label:hover {
  color: var(--color-accent-text);
}
