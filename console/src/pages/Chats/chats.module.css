.layout {
  display: grid;
  grid-template-columns: 300px minmax(360px, 1fr) auto;
  height: 100%;
}

.queue {
  padding: 20px 16px;
  overflow-y: auto;
  border-right: 1px solid var(--sterna-border);
}

.queueItem {
  display: flex;
  gap: 8px;
  align-items: center;
  padding: 12px;
  color: inherit;
  text-decoration: none;
  border: 1px solid transparent;
  border-radius: var(--sterna-radius-card);
}

.queueItem:hover {
  background: var(--gray-a3);
}

.queueItem[aria-current="true"] {
  background: var(--sterna-surface);
  border-color: var(--sterna-outline);
}

.conversation {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-height: 0;
  padding: 20px;
}

.header {
  padding-bottom: 12px;
  border-bottom: 1px solid var(--sterna-border);
}

/* Reversed, so that the list starts at its newest message and stays there as messages arrive. */
.messages {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  gap: 12px;
  min-height: 0;
  overflow-y: auto;
}

.message {
  display: flex;
  flex-direction: column;
  gap: 4px;
  align-items: flex-start;
}

.message[data-sender="agent"] {
  align-items: flex-end;
}

.bubble {
  max-width: min(72%, 480px);
  padding: 10px 14px;
  margin: 0;
  font-size: 15px;
  line-height: 20px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
  background: var(--sterna-raised);
  border-radius: var(--sterna-radius-card);
}

.message[data-sender="agent"] .bubble {
  color: var(--sterna-on-brand);
  background: var(--sterna-brand);
}

.composerInput {
  flex: 1;
  min-height: 40px;
}

.composerInput textarea {
  max-height: 160px;
  field-sizing: content;
}

.customer {
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: 280px;
  padding: 24px 20px;
  overflow-y: auto;
  background: var(--sterna-surface);
  border-left: 1px solid var(--sterna-border);
}
