/* iOS zooms in on a field whose text is smaller than 16px. */
textarea,
input {
  min-width: 0;
  min-height: 44px;
  color: inherit;
  font: 1rem/1.5 var(--font);
}

::placeholder {
  color: var(--text-muted);
  opacity: 1;
}

.composer {
  display: flex;
  align-items: flex-end;
  gap: 8px;
  padding: 10px 12px 0;
  border-top: 1px solid var(--border);
}

textarea {
  flex: 1;
  max-height: 30vh;
  padding: 10px 16px;
  border: 0;
  border-radius: 22px;
  background: var(--surface);
  field-sizing: content;
  resize: none;
}

textarea:focus-visible,
input:focus-visible {
  outline-offset: -1px;
}

.send {
  background: var(--primary);
  color: var(--on-primary);
}

[dir='rtl'] .send svg {
  transform: scaleX(-1);
}

.chip {
  display: flex;
  align-items: center;
  align-self: center;
  gap: 8px;
  margin-top: 12px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--background);
  color: var(--primary);
  font-size: 0.8125rem;
  font-weight: 600;
}

.confirmation:not(:empty) {
  margin-top: 12px;
  color: var(--success);
  font-size: 0.8125rem;
  text-align: center;
}

dialog {
  width: 24rem;
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--background);
  color: inherit;
  box-shadow: var(--box-shadow);
}

dialog::backdrop {
  background: rgb(10 15 30 / 55%);
}

dialog form,
label {
  display: grid;
  gap: 12px;
}

dialog p {
  color: var(--text-muted);
}

label {
  gap: 4px;
  font-weight: 600;
}

input {
  width: 100%;
  padding: 0 12px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--surface);
}

input[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

dialog .error {
  margin-top: -8px;
  color: var(--danger);
  font-size: 0.8125rem;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.button {
  flex: 1;
  padding: 0 16px;
  border: 1px solid var(--primary);
  border-radius: 8px;
  color: var(--primary);
  font-weight: 600;
}

.button.primary {
  background: var(--primary);
  color: var(--on-primary);
}
