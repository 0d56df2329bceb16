.content {
  border: 1px solid var(--color-border);
  background: var(--color-background);
}

.title {
  font-size: var(--mantine-h2-font-size);
  font-weight: 700;
}
