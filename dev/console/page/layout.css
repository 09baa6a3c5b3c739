:root {
  color-scheme: light dark;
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
  background: var(--danger-tint);
  color: var(--danger);
}
button,
input,
select {
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--outline);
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
  border-top: 1px solid var(--border);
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
  border-inline: 1px solid var(--border);
}
@media (width < 1024px) {
  main {
    flex: none;
    grid-template: auto 80dvh auto / 1fr;
  }
}
