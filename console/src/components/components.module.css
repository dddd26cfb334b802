.page {
  box-sizing: border-box;
  max-width: 1240px;
  padding: 24px 32px 48px;
}

.panel {
  background: var(--sterna-surface);
  border: 1px solid var(--sterna-outline);
  border-radius: var(--sterna-radius-card);
}

.table {
  --table-row-box-shadow: inset 0 -1px var(--sterna-border);
  overflow: hidden;
}

.table :global(.rt-TableColumnHeaderCell) {
  color: var(--sterna-muted);
  font-size: 13px;
  font-weight: 500;
  white-space: nowrap;
}

.table :global(.rt-TableCell) {
  padding-inline: 16px;
  vertical-align: middle;
}

.table tbody :global(.rt-TableCell) {
  height: 56px;
  padding-block: 8px;
}

.table tbody tr:last-child {
  --table-row-box-shadow: none;
}

.table tbody tr:hover {
  background: var(--gray-a2);
}

.figure {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.wrapping {
  overflow-wrap: anywhere;
}

.emptyIcon {
  display: grid;
  place-items: center;
  width: 52px;
  height: 52px;
  color: var(--sterna-muted);
  background: var(--sterna-raised);
  border-radius: 50%;
}

.coinLogo {
  box-shadow: 0 0 0 1px var(--sterna-border);
}

.privateImage {
  display: grid;
  place-items: center;
  max-width: 100%;
  overflow: hidden;
  background: var(--sterna-raised);
  border-radius: var(--sterna-radius-control);
}

.privateImage a,
.privateImage img {
  display: block;
  width: 100%;
  height: 100%;
  min-height: 0;
  object-fit: contain;
}

.copyableText {
  flex: 1;
  padding: 10px 12px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
  user-select: all;
  background: var(--sterna-raised);
  border-radius: var(--sterna-radius-control);
}
