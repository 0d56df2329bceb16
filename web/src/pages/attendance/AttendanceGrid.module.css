.scroller.scroller {
  --name-width: clamp(11.5rem, 13vw, 16rem);

  scroll-padding: 3.5rem 1rem 0.5rem calc(var(--name-width) + 0.5rem);
}

.grid {
  width: 100%;
  min-width: 69rem;
  border-spacing: 0;
  table-layout: fixed;
  text-align: center;
}

.grid :is(th, td) {
  padding: 0 1px;
}

.header {
  position: sticky;
  top: 0;
  z-index: 2;
}

.header th {
  height: 3rem;
  background: var(--color-surface);
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
  font-weight: 500;
}

.dayNumber {
  display: block;
  max-width: 1.5rem;
  margin: 0 auto;
  border-radius: 0.375rem;
  color: var(--color-text-primary);
}

[aria-current='date'] > .dayNumber {
  background: var(--color-text-primary);
  color: var(--color-background);
}

.row > * {
  border-top: 1px solid var(--color-border);
  background: var(--color-background);
}

.row:hover > * {
  background: var(--color-surface);
}

.row > td:empty {
  background-image: radial-gradient(
    circle,
    var(--color-track) 1px,
    transparent 1.5px
  );
}

.grid .name {
  position: sticky;
  left: 0;
  z-index: 1;
  width: var(--name-width);
  padding: 0 0.5rem 0 1rem;
  font-weight: 400;
  text-align: left;
}

.day {
  display: flex;
  flex-direction: column;
  gap: 2px;
  align-items: center;
  justify-content: center;
  width: 100%;
  height: 2rem;
  padding: 0;
  border: 0;
  border-radius: 0.4375rem;
  cursor: pointer;
}

.day:hover {
  box-shadow: inset 0 0 0 1px var(--color-text-secondary);
}

.day:focus-visible {
  outline-style: solid;
  outline-width: 2px;
}

.count {
  width: 1.875rem;
}

:not(.count) + .count {
  border-left: 1px solid var(--color-border);
}

.count[data-zero='true'] {
  color: var(--color-text-secondary);
}

.grid .hours {
  width: 4rem;
  padding-right: 1rem;
  font-weight: 500;
  text-align: right;
}
