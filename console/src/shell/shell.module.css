.shell {
  display: flex;
  height: 100vh;
}

.sidebar {
  display: flex;
  flex: 0 0 196px;
  flex-direction: column;
  min-width: 0;
  padding: 12px;
  background: var(--sterna-surface);
  border-right: 1px solid var(--sterna-border);
}

.navigation {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
  overflow-y: auto;
}

.link {
  display: flex;
  flex-shrink: 0;
  gap: 12px;
  align-items: center;
  height: 40px;
  padding: 0 12px;
  font-size: 14px;
  color: var(--sterna-muted);
  text-decoration: none;
  border-radius: var(--sterna-radius-control);
}

.link:hover {
  color: var(--sterna-text);
  background: var(--gray-a3);
}

.link:focus-visible {
  outline: 2px solid var(--focus-8);
  outline-offset: -2px;
}

.link[aria-current="page"] {
  font-weight: 600;
  color: var(--sterna-brand);
  background: color-mix(in srgb, var(--sterna-brand) 12%, transparent);
}

.account {
  padding: 14px 12px 6px;
  margin-top: 8px;
  border-top: 1px solid var(--sterna-border);
}

.main {
  flex: 1;
  min-width: 0;
  overflow: auto;
}

.connectionNotice {
  position: fixed;
  top: 16px;
  left: 50%;
  background: var(--sterna-surface);
  border-radius: var(--sterna-radius-control);
  box-shadow: var(--shadow-4);
  transform: translateX(-50%);
}
