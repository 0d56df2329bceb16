@import '../fonts.css';

body {
  margin: 0;
  color-scheme: light dark;
}

.desk {
  --accent: #62c268;
  --surface: light-dark(#fff, #1c1e1c);
  --raised: light-dark(#eceeec, #2c2f2c);
  display: grid;
  grid-template-columns: auto minmax(280px, 900px);
  align-items: start;
  justify-content: center;
  gap: 32px;
  box-sizing: border-box;
  min-height: 100vh;
  padding: 20px 32px;
  background: light-dark(#dde2dc, #0e100e);
  color: light-dark(#111, #fff);
  font: 14px/1.4 NotoSans-Regular;
  accent-color: var(--accent);
}

.phone-frame {
  position: relative;
  overflow: clip;
  border: 8px solid #2a2d2a;
  border-radius: 44px;
}

iframe {
  display: block;
  border: 0;
}

.prompt {
  position: absolute;
  inset: 0;
  display: grid;
  align-content: center;
  padding: 40px;
  background: rgb(0 0 0 / 50%);
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  margin: 8px 0 20px;
}

h1,
h2,
strong {
  margin: 0;
  font: 14px/1.4 NotoSans-Bold;
}

h1 {
  flex: 1;
  font-size: 20px;
}

h2 {
  font-size: 16px;
}

a {
  color: light-dark(#256b2c, var(--accent));
}

small {
  color: light-dark(#5f6360, #a5a5a5);
  font-size: 13px;
}

[role='alert'] {
  color: light-dark(#c62828, #ff6b6b);
}

.panels {
  columns: 270px;
  column-gap: 16px;
}

.panel {
  display: grid;
  gap: 10px;
  margin-bottom: 16px;
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
  overflow-wrap: anywhere;
  break-inside: avoid;
}

label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

button,
select {
  padding: 7px 12px;
  border: 0;
  border-radius: 18px;
  background: var(--raised);
  color: inherit;
  font: 13px NotoSans-Medium;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

button.accent {
  background: var(--accent);
  color: #000;
}

.tile {
  display: grid;
  gap: 4px;
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--raised);
  font: inherit;
  text-align: left;
}
