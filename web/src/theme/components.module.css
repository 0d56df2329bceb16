.badge {
  flex-shrink: 0;
  max-width: 100%;
  height: 1.5rem;
  font-size: var(--mantine-font-size-xs);
  font-weight: 500;
  letter-spacing: 0;
  text-transform: none;
}

.badgeLabel {
  min-width: 0;
  overflow: clip visible;
}

.input {
  background-color: var(--color-surface-raised);
}

.input:focus,
.input:focus-within {
  border-color: var(--color-accent-text);
}

.inputLabel {
  margin-bottom: 0.375rem;
}

.modal {
  border: 1px solid var(--color-border);
  background: var(--color-sheet);
}

.modalHeader {
  align-items: start;
  gap: 1rem;
  padding-bottom: 0.75rem;
  background: var(--color-sheet);
}

.modalTitle {
  font-size: var(--mantine-h2-font-size);
  font-weight: 700;
  line-height: 1.4;
  overflow-wrap: anywhere;
}

.segments {
  background: var(--color-surface-raised);
}

.segmentIndicator {
  background: light-dark(var(--color-control), var(--color-track));
}
