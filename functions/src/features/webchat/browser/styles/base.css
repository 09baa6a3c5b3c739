/* The colours of LOOK.md. */
:root,
:host {
  color-scheme: light dark;
  --primary: #0b3a8f;
  --on-primary: #ffffff;
  --primary-tint: #e6edfa;
  --background: #ffffff;
  --surface: #f4f6fb;
  --border: #dde2ec;
  --outline: #7c869c;
  --text: #1a2238;
  --text-muted: #566079;
  --success: #0b6b47;
  --warning: #8a4b00;
  --warning-tint: #fff0d6;
  --danger: #b3261e;
  --assistant: #5b34b8;
  --assistant-tint: #f0eafd;
  --shadow: 0 8px 32px rgb(10 20 50 / 18%);
  --font: 'IBM Plex Sans Arabic', 'Segoe UI', -apple-system, Roboto, 'Noto Sans', 'Noto Sans Arabic', sans-serif;
}

@media (prefers-color-scheme: dark) {
  :root,
  :host {
    --primary: #8ab8ff;
    --on-primary: #0a1b3d;
    --primary-tint: #22355c;
    --background: #141a2b;
    --surface: #1d2539;
    --border: #2e3852;
    --outline: #7a86a3;
    --text: #f2f5fc;
    --text-muted: #aeb7ce;
    --success: #6fddaf;
    --warning: #ffc670;
    --warning-tint: #42300f;
    --danger: #ffa49c;
    --assistant: #c8b2ff;
    --assistant-tint: #31275a;
  }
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
