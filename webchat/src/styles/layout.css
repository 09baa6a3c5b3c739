body,
h1,
h2,
p {
  margin: 0;
}

body {
  display: flex;
  height: 100vh;
  height: 100dvh;
  background: var(--surface);
  color: var(--text);
  font: 0.9375rem/1.6 var(--font);
}

h1,
h2 {
  font-size: 1.125rem;
  font-weight: 600;
}

.chat {
  display: flex;
  flex-direction: column;
  width: 100%;
  height: 100%;
  background: var(--background);
}

@media (min-width: 720px) and (min-height: 560px) {
  .chat {
    width: 640px;
    height: min(820px, 100% - 64px);
    margin: auto;
    overflow: hidden;
    border: 1px solid var(--border);
    border-radius: 16px;
    box-shadow: var(--box-shadow);
  }
}

.header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: max(10px, env(safe-area-inset-top)) 16px 10px;
  border-bottom: 1px solid var(--border);
}

.avatar,
.tile,
.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  font-size: 18px;
}

.avatar {
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
}

.identity {
  flex: 1;
  min-width: 0;
}

.identity h1 {
  width: fit-content;
  max-width: 100%;
  overflow: hidden;
  font-size: 1rem;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.hours {
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.hours::before {
  content: '';
  flex: none;
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: var(--outline);
}

.hours[data-open='true']::before {
  background: var(--success);
}

/* The reversed direction keeps the newest message in view as messages and photos load. */
.scroller {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow-y: auto;
  overscroll-behavior: contain;
  background: var(--surface);
  outline-offset: -2px;
}

.thread {
  display: flex;
  flex: 1 0 auto;
  flex-direction: column;
  padding: 16px;
}

.welcome {
  display: grid;
  justify-items: center;
  gap: 8px;
  max-width: 22rem;
  margin: auto;
  padding: 16px 16px 24px;
  text-align: center;
}

.welcome p {
  color: var(--text-muted);
}

.tile {
  width: 56px;
  height: 56px;
  border-radius: 16px;
  background: var(--primary-tint);
  color: var(--primary);
  font-size: 24px;
}

.welcome .disclosure {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-top: 4px;
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--assistant-tint);
  color: var(--assistant);
  font-size: 0.8125rem;
  text-align: start;
}

.notice {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 4px 16px;
  background: var(--warning-tint);
  color: var(--warning);
  font-size: 0.8125rem;
}

.notice p {
  flex: 1;
}

.notice button {
  min-width: 44px;
  font-weight: 600;
  text-decoration: underline;
}

.credit {
  padding: 4px 0 max(6px, env(safe-area-inset-bottom));
  color: var(--text-muted);
  font-size: 0.75rem;
  text-align: center;
}
