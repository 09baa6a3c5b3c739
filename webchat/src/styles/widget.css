.launcher,
iframe {
  position: fixed;
  inset-inline-end: 20px;
  z-index: 2147483000;
  box-shadow: var(--box-shadow);
}

.launcher {
  bottom: max(20px, env(safe-area-inset-bottom));
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  border-radius: 50%;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 22px;
}

.badge {
  position: absolute;
  top: -4px;
  inset-inline-end: -4px;
  min-width: 22px;
  padding: 0 6px;
  border-radius: 11px;
  background: var(--danger);
  font: 600 13px/22px var(--font);
}

iframe {
  bottom: 88px;
  width: 384px;
  height: min(640px, 100% - 108px);
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

@media (max-width: 480px), (max-height: 480px) {
  iframe {
    inset: 0;
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }
}

@media print {
  :host {
    display: none;
  }
}
