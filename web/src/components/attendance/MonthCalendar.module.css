.calendar {
  display: grid;
  grid-auto-rows: minmax(3rem, auto);
  grid-template-rows: auto;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  gap: 0.375rem;
  container-type: inline-size;
}

.weekday {
  padding: 0 0.625rem;
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
}

.day,
.emptyDay {
  min-height: 5.25rem;
  padding: 0.5rem 0.625rem;
  border-radius: var(--mantine-radius-md);
  font-size: var(--mantine-font-size-sm);
}

.emptyDay {
  box-shadow: inset 0 0 0 1px var(--color-surface-raised);
  color: var(--color-text-secondary);
}

.day {
  display: flex;
  flex-direction: column;
}

.day:hover {
  box-shadow: inset 0 0 0 1px var(--color-text-secondary);
}

.day[aria-pressed='true'] {
  box-shadow: inset 0 0 0 2px var(--color-text-primary);
}

.heading {
  display: flex;
  gap: 0.25rem;
  align-items: center;
  margin-bottom: auto;
}

.heading > b {
  flex: 1;
}

.figure,
.times {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.figure {
  font-size: 0.8125rem;
  font-weight: 500;
}

.times {
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
}

@container (width < 40rem) {
  .day,
  .emptyDay {
    min-height: 3.25rem;
    padding: 0.375rem 0.5rem;
  }

  .heading {
    flex-wrap: wrap;
    row-gap: 0.125rem;
  }

  .heading > b {
    flex-basis: 100%;
  }

  .figure,
  .times {
    display: none;
  }
}
