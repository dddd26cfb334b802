.workLink {
  color: inherit;
  text-decoration: none;
  border-radius: var(--sterna-radius-card);
}

.workLink:hover > * {
  border-color: var(--sterna-brand);
}

.chart {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 10px;
  padding: 0;
  margin: 0;
  list-style: none;
}

.day {
  text-align: center;
  white-space: nowrap;
}

.bar {
  display: flex;
  flex-direction: column-reverse;
  height: 200px;
  margin-bottom: 8px;
  overflow: hidden;
  background: var(--gray-a2);
  border-radius: 8px;
}

.day:hover .bar {
  background: var(--gray-a4);
}

.lite {
  background: var(--sterna-brand);
}

.pro {
  background: color-mix(in srgb, var(--sterna-brand) 40%, var(--sterna-surface));
}

.swatch {
  width: 10px;
  height: 10px;
  border-radius: 3px;
}
