.root {
  position: relative;
  flex-shrink: 0;
}

.initials {
  border: 2px solid transparent;
  background: var(--person-avatar-background, var(--color-surface-raised));
  color: var(--color-text-primary);
  font-size: calc(var(--avatar-size) / 2.9);
}

.symbol {
  position: absolute;
  right: -3px;
  bottom: -3px;
  display: grid;
  place-items: center;
  width: 18px;
  height: 18px;
  border: 2px solid var(--color-background);
  border-radius: 50%;
  color: var(--color-on-accent);
}
