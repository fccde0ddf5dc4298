.voice > .card:first-child {
  flex: 1;
  min-height: 0;
}

/* A reversed column stays at its newest line, unless the reader has scrolled back. */
.transcript {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  padding: 12px 0;
  overflow-y: auto;
  border-block: 1px solid var(--hairline);
  scrollbar-width: thin;
}

.transcript > .hint {
  margin-bottom: auto;
  text-align: center;
}

.transcript ol {
  display: grid;
  justify-items: start;
  gap: 6px;
  margin-bottom: auto;
  list-style: none;
}

.bubble {
  max-width: 84%;
  padding: 7px 12px;
  border: 1px solid transparent;
  border-radius: 4px 14px 14px;
  background: #161d36;
  font-size: 15px;
  line-height: 22px;
  overflow-wrap: anywhere;
}

.bubble small {
  display: block;
  color: var(--quiet);
  font-size: 12px;
  line-height: 18px;
}

.bubble.speaking {
  border-color: var(--accent);
}

.bubble:is(.cut-off, .lost) {
  border: 1px dashed var(--edge);
  background: none;
  color: var(--quiet);
}

.bubble.wearer {
  --quiet: var(--ground);

  justify-self: end;
  border-radius: 14px 4px 14px 14px;
  background: var(--accent);
  color: var(--ground);
}

.vibrated {
  display: flex;
  gap: 6px;
  padding: 2px 12px;
  color: var(--amber);
  font-size: 13px;
}

.lamp::before {
  content: '';
  display: inline-block;
  width: 6px;
  height: 6px;
  margin-right: 6px;
  border: 1px solid;
  border-radius: 50%;
}

.lamp[data-on='true'] {
  color: var(--accent);
}

.lamp[data-on='true']::before {
  background: currentcolor;
}
