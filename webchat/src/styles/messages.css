.messages,
.message {
  display: flex;
  flex-direction: column;
}

.messages {
  gap: 8px;
}

.message {
  align-items: flex-start;
  gap: 2px;
}

.day,
time {
  color: var(--text-muted);
  font-size: 0.75rem;
}

.day {
  align-self: center;
  padding: 8px;
}

time {
  padding: 0 4px;
}

.bubble {
  position: relative;
  max-width: min(85%, 28rem);
  padding: 8px 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--background);
}

.sender {
  display: flex;
  align-items: center;
  gap: 4px;
  color: var(--primary);
  font-size: 0.75rem;
  font-weight: 600;
}

.text {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.text a {
  color: inherit;
}

.photo {
  display: grid;
  width: 240px;
  max-width: 100%;
  min-height: 120px;
  margin: 4px 0;
  border-radius: 8px;
  background: var(--surface);
}

.photo img {
  display: block;
  width: 100%;
  height: 100%;
  max-height: 320px;
  border-radius: 8px;
  object-fit: cover;
}

blockquote,
.file,
audio {
  max-width: 100%;
  margin: 4px 0;
}

blockquote {
  overflow: hidden;
  padding: 4px 8px;
  border-inline-start: 3px solid var(--primary);
  border-radius: 8px;
  background: var(--surface);
  color: var(--text-muted);
  font-size: 0.8125rem;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.file {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 4px 12px;
  border-radius: 8px;
  background: var(--surface);
  color: var(--primary);
  overflow-wrap: anywhere;
  text-align: start;
}

[data-sender='employee'] .sender svg {
  display: none;
}

[data-sender='assistant'] .bubble {
  border-color: transparent;
  background: var(--assistant-tint);
}

[data-sender='assistant'] .sender {
  color: var(--assistant);
}

[data-sender='customer'] {
  align-items: flex-end;
}

[data-sender='customer'] .bubble {
  border-color: transparent;
  background: var(--primary);
  color: var(--on-primary);
}

/* Only a screen reader needs to be told which messages are the visitor's own. */
[data-sender='customer'] .sender {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
