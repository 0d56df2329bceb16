.frame {
  position: relative;
  flex: 1;
  min-height: 18rem;
}

.scroller {
  position: absolute;
  top: 0;
  width: 100%;
  max-height: 100%;
  overflow: auto;
  overflow-anchor: none;
  scroll-padding-top: 2.5rem;
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-lg);
}

.table {
  width: 100%;
  border-spacing: 0;
  table-layout: fixed;
}

.table :is(th, td) {
  padding: 0 0.625rem;
  overflow: hidden;
  text-align: left;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.table :is(th, td):first-child {
  padding-left: 1rem;
}

.table :is(th, td):last-child {
  padding-right: 1rem;
}

.table th {
  position: sticky;
  top: 0;
  z-index: 1;
  height: 2.5rem;
  background: var(--color-surface);
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
  font-weight: 500;
}

.sort {
  display: inline-flex;
  gap: 0.25rem;
  align-items: center;
  height: 1.75rem;
  font: inherit;
}

.sort[data-align='right'] {
  flex-direction: row-reverse;
}

.sort:hover,
th:not([aria-sort='none']) > .sort {
  color: var(--color-text-primary);
}

.row > td {
  border-top: 1px solid var(--color-border);
}

.row[data-clickable]:hover {
  background: var(--color-surface);
  cursor: pointer;
}
