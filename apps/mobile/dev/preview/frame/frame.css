:root {
  color-scheme: light dark;
  --background: light-dark(#e9e0c9, #2b251e);
  --surface: light-dark(#fcf8ee, #1d1a15);
  --text: light-dark(#1b1814, #f5eedf);
  --text-secondary: light-dark(#524b40, #d0c4b0);
  --primary: light-dark(#2a5bdb, #7c9df7);
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: 14px/20px Geist-Regular;
}

main {
  display: flex;
  min-height: 100vh;
  align-items: center;
  justify-content: center;
  gap: 56px;
}

.device {
  flex: none;
  overflow: clip;
  border: 10px solid #000;
  border-radius: 26px;
}

.device-rounded {
  border-radius: 52px;
}

iframe {
  display: block;
  border: 0;
  transform-origin: top left;
}

aside {
  display: grid;
  width: 340px;
  gap: 8px;
}

h1 {
  margin: 0;
  font: 34px/40px AncizarSerif-Bold;
}

h2 {
  margin: 16px 0 0;
  font: 11px/16px Geist-SemiBold;
  letter-spacing: 1px;
  text-transform: uppercase;
}

p,
dl,
dd {
  margin: 0;
  color: var(--text-secondary);
}

dl {
  display: grid;
  gap: 8px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--surface);
}

dt {
  color: var(--text);
  font-family: Geist-SemiBold;
}

dd {
  font: 12.5px/19px GeistMono-Regular;
  overflow-wrap: anywhere;
  user-select: all;
}

.row {
  display: flex;
  gap: 8px;
}

button,
input {
  flex: auto;
  box-sizing: border-box;
  height: 44px;
  padding: 0 12px;
  border: 2px solid var(--text);
  border-radius: 8px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

button {
  font-family: Geist-SemiBold;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

.primary {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--surface);
}

.selected {
  background: var(--text);
  color: var(--surface);
}

button:disabled {
  cursor: progress;
  opacity: 0.5;
}
