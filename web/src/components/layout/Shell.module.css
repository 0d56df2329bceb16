.shell {
  display: flex;
  height: 100dvh;
}

.sidebar {
  display: flex;
  flex: 0 0 clamp(13rem, 17vw, 15.5rem);
  flex-direction: column;
  gap: 1rem;
  min-width: 0;
  padding: 1.25rem 0.75rem 0.75rem;
  overflow-y: auto;
  border-right: 1px solid var(--color-border);
  background: var(--color-surface);
}

.skip {
  position: fixed;
  z-index: 1;
}

.skip:not(:focus) {
  translate: 0 -10rem;
}

.main {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 40rem;
  overflow-y: auto;
  outline: none;
}

.offline {
  display: flex;
  gap: 0.5rem;
  align-items: center;
  justify-content: center;
  padding: 0.5rem 1rem;
  background: var(--color-warning-tint);
  color: var(--color-warning);
  font-weight: 500;
}
