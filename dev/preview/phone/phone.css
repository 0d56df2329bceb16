@import '../fonts.css';

:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  color-scheme: light dark;
}

/* A small phone has a plain status bar and a home button. */
@media (max-height: 700px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

/* react-native-safe-area-context measures the insets from this element's padding. */
body > div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 100000;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 5px;
  height: var(--inset-top);
  padding: 0 calc(var(--inset-top) * 0.6);
  font: min(15px, var(--inset-top) * 0.6) NotoSans-Bold;
}

/* Generated content, so that a test's search for a time does not find it. */
.status-bar::before {
  content: attr(data-time);
  flex: 1;
}

.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
  background: currentColor;
}

.home-screen {
  display: grid;
  flex: 1;
  place-content: center;
  font: 15px NotoSans-Regular;
}

.time-picker {
  position: absolute;
  inset: auto 0 0;
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px 12px;
  padding: 24px 16px calc(16px + var(--inset-bottom));
  border-radius: 24px 24px 0 0;
  box-shadow: 0 0 0 100vh rgb(0 0 0 / 50%);
}

.time-picker label {
  display: grid;
  grid-column: span 2;
  gap: 16px;
  font: 20px NotoSans-Bold;
}

.time-picker input,
.time-picker button {
  min-height: 52px;
  border: 0;
  border-radius: 26px;
  background: rgb(128 128 128 / 18%);
  color: inherit;
  font: 16px NotoSans-Bold;
}

.time-picker input {
  padding: 8px 16px;
  border-radius: 12px;
  font-size: 28px;
}
