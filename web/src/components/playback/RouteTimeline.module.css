.list {
  margin: 0;
  padding: 0;
  list-style: none;
}

.item {
  --rail-style: solid;
  --rail-before: var(--color-accent);
  --rail-after: var(--color-accent);
}

.item[data-phase='current'] {
  --rail-after: var(--color-track);
}

.item:is(
  [data-phase='future'],
  [data-kind='signalGap'],
  [data-kind='sharingOff']
) {
  --rail-before: var(--color-track);
  --rail-after: var(--color-track);
}

.item[data-kind='signalGap'] {
  --rail-style: dashed;
}

.item:first-child,
.item[data-kind='sharingOff'] {
  --rail-before: transparent;
}

.item:last-child,
.item[data-kind='sharingOff'] {
  --rail-after: transparent;
}

.button {
  display: flex;
  gap: 0.75rem;
  align-items: center;
  width: 100%;
  padding: 0 0.5rem;
  border-radius: var(--mantine-radius-md);
}

.button:focus-visible {
  outline-offset: -2px;
}

.button:hover,
.button[aria-current='time'] {
  background: var(--color-surface);
}

.rail {
  display: flex;
  flex: 0 0 1.75rem;
  flex-direction: column;
  align-items: center;
  align-self: stretch;
}

.rail::before,
.rail::after {
  flex: 1;
  border-left: 2px var(--rail-style) var(--rail-before);
  content: '';
}

.rail::after {
  border-color: var(--rail-after);
}

.stop {
  flex: 1;
  min-width: 0;
  padding: 0.5rem 0;
}

.leg {
  display: flex;
  gap: 0.5rem;
  align-items: center;
  padding: 0.4375rem 0;
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
}

.button[aria-current='time'] .leg {
  color: var(--color-accent-text);
  font-weight: 700;
}
