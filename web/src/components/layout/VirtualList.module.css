.scroller {
  flex: 1 1 0;
  min-height: 10rem;
  margin-inline: -1.25rem;
  overflow-y: auto;
  overflow-anchor: none;
  border-top: 1px solid var(--color-border);
}

.list {
  margin: 0;
  padding: 0;
  list-style: none;
}

.list > li > * {
  display: flex;
  gap: 0.75rem;
  align-items: center;
  width: 100%;
  height: 100%;
  padding-inline: 1.25rem;
  outline-offset: -2px;
}

.list > li > :hover {
  background: var(--color-surface);
}

.list > li > [aria-pressed='true'] {
  background: var(--color-surface);
  box-shadow: inset 3px 0 var(--color-accent-text);
}
