#customers button {
  display: grid;
  justify-items: start;
  width: 100%;
  padding: 6px 12px;
  border: 0;
  &[aria-current='true'] {
    background: var(--primary-tint);
  }
}
#new-customer {
  margin-bottom: 16px;
  display: flex;
  align-items: end;
  gap: 8px;
}
#messages {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  gap: 8px;
  padding: 16px;
  overflow-y: auto;
  border-block: 1px solid var(--border);
  background: var(--surface);
  > .muted {
    margin: auto;
  }
}
.bubble {
  align-self: start;
  max-width: 75%;
  padding: 8px 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--background);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  &.own {
    align-self: end;
    background: var(--primary-tint);
  }
}
fieldset {
  padding: 0;
  border: 0;
}
#samples,
#account-kinds {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
#samples {
  padding: 0 16px 12px;
}
#mail,
#push {
  max-height: 32dvh;
  margin-bottom: 12px;
  overflow-y: auto;
}
.entry {
  margin-bottom: 8px;
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--surface);
  summary {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    cursor: pointer;
  }
  iframe {
    width: 100%;
    height: 320px;
    margin-top: 8px;
    border: 0;
  }
}
.code {
  flex: none;
  color: var(--primary);
  font:
    600 24px ui-monospace,
    monospace;
  user-select: all;
}
dd {
  margin-bottom: 8px;
  font:
    14px/24px ui-monospace,
    monospace;
  overflow-wrap: anywhere;
  user-select: all;
}
