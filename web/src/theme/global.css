@font-face {
  font-family: 'Noto Sans';
  font-weight: 400;
  font-display: swap;
  src: url('../../../src/assets/fonts/NotoSans-Regular.ttf');
}

@font-face {
  font-family: 'Noto Sans';
  font-weight: 500;
  font-display: swap;
  src: url('../../../src/assets/fonts/NotoSans-Medium.ttf');
}

@font-face {
  font-family: 'Noto Sans';
  font-weight: 700;
  font-display: swap;
  src: url('../../../src/assets/fonts/NotoSans-Bold.ttf');
}

body {
  font-size: var(--mantine-font-size-sm);
  font-variant-numeric: tabular-nums;
  scrollbar-color: var(--color-track) transparent;
}

/* The accent fill has too little contrast for a focus ring on white. */
:root :focus-visible {
  outline-color: var(--color-accent-text);
}

.lucide {
  flex-shrink: 0;
}
