.card,
.drawer {
  border: 1px solid var(--hairline);
  border-radius: 16px;
  background: var(--card);
}

.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px;
}

.card-head {
  display: flex;
  align-items: center;
  gap: 10px;
}

.card-head h2 {
  flex: auto;
}

.card-head > .icon:first-child {
  color: var(--accent);
}

.card-head > .hint {
  text-align: end;
}

.card-head > .row {
  flex: none;
}

.drawer summary {
  padding: 14px 16px;
  border-radius: 16px;
}

.drawer[open] summary .icon:last-child {
  rotate: 180deg;
}

.drawer-body {
  padding: 0 16px 6px;
}

.drawer-body > * {
  min-height: 36px;
  padding: 8px 0;
  border-top: 1px solid var(--hairline);
}

.cable {
  flex-flow: row wrap;
  align-items: center;
}

.cable > .icon {
  width: 44px;
  height: 44px;
  border-radius: 10px;
  background: var(--chosen);
  color: var(--accent);
}

.cable[data-plugged='true'] > .icon {
  background: var(--accent);
  color: var(--ground);
}

.icon {
  display: inline-grid;
  flex: none;
  place-items: center;
}

.grow {
  flex: 1 1 160px;
}

.hint,
.problem {
  color: var(--quiet);
  font-size: 13px;
  overflow-wrap: anywhere;
}

.problem {
  display: flex;
  align-items: start;
  gap: 8px;
  color: var(--amber);
}
