/* The server prepends the colour properties of `createColorStyleSheet`. */
:root,
:host {
  color-scheme: light dark;
  --box-shadow: 0 8px 32px var(--shadow);
  --font: 'IBM Plex Sans Arabic', 'Segoe UI', -apple-system, Roboto, 'Noto Sans', 'Noto Sans Arabic', sans-serif;
}

* {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

button {
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

button:hover {
  opacity: 0.9;
}

button:active,
button:disabled {
  opacity: 0.65;
}

svg {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
