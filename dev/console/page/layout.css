:root {
  color-scheme: light dark;
  --primary: light-dark(#0b3a8f, #8ab8ff);
  --primary-tint: light-dark(#e6edfa, #22355c);
  --background: light-dark(#ffffff, #141a2b);
  --surface: light-dark(#f4f6fb, #1d2539);
  --border: 1px solid light-dark(#dde2ec, #2e3852);
  --outline: 1px solid light-dark(#7c869c, #7a86a3);
  --text: light-dark(#1a2238, #f2f5fc);
  --text-muted: light-dark(#566079, #aeb7ce);
}
* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  display: flex;
  flex-direction: column;
  height: 100dvh;
  background: var(--background);
  color: var(--text);
  font:
    15px/24px system-ui,
    sans-serif;
}
header,
.toolbar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 12px 16px;
}
h1,
a {
  color: var(--primary);
  font-weight: 600;
}
h1 {
  font-size: 20px;
}
h2 {
  font-size: 16px;
}
.muted,
label,
dt {
  color: var(--text-muted);
  font-size: 13px;
  font-weight: 400;
  line-height: 20px;
}
.alert {
  padding: 8px 16px;
  background: light-dark(#fde9e7, #4a1f1e);
  color: light-dark(#b3261e, #ffa49c);
}
button,
input,
select {
  min-height: 44px;
  padding: 0 12px;
  border: var(--outline);
  border-radius: 8px;
  background: var(--background);
  color: var(--text);
  font: inherit;
  font-size: 15px;
}
input,
select {
  width: 100%;
}
button {
  flex: none;
  cursor: pointer;
  &:hover {
    background: var(--primary-tint);
  }
  &:disabled {
    opacity: 0.5;
    pointer-events: none;
  }
  &.primary {
    border: 0;
    padding: 0 24px;
    background: var(--primary);
    color: var(--background);
  }
}
main {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / 320px 1fr 380px;
  min-height: 0;
  border-top: var(--border);
}
#directory,
aside {
  display: grid;
  align-content: start;
  grid-auto-rows: max-content;
  gap: 12px;
  padding: 16px;
  overflow-y: auto;
}
#chat,
#webchat {
  display: flex;
  flex-direction: column;
  width: 100%;
  height: 100%;
  border: 0;
  border-inline: var(--border);
}
@media (width < 1024px) {
  main {
    flex: none;
    grid-template: auto 80dvh auto / 1fr;
  }
}
