/* Elements are styled within the panel only, so that nothing reaches the app. */
:where(.panel, .lock-screen) {
  & :where(h1, h2, p, ol, fieldset) {
    min-width: 0;
    margin: 0;
    padding: 0;
    border: 0;
  }

  & h1 {
    font: 20px/26px var(--strong);
  }

  & h2 {
    font: 15px/22px var(--strong);
  }

  & :where(button, select, [type='text']) {
    box-sizing: border-box;
    min-height: 40px;
    padding: 0 14px;
    border: 1px solid var(--edge);
    border-radius: 10px;
    background: var(--raised);
    color: inherit;
    font: inherit;
  }

  & :where(select, [type='text']) {
    flex: 1 1 120px;
    min-width: 0;
    padding: 0 10px;
    background: var(--ground);
  }

  & select {
    padding-right: 32px;
    appearance: none;
    background: conic-gradient(from -45deg at bottom, var(--quiet) 90deg, transparent 0) right 14px
      center / 10px 5px no-repeat var(--ground);
  }

  & ::placeholder {
    color: var(--quiet);
  }

  & :where(button, select, summary, label, input:not([type='text'])) {
    cursor: pointer;
    accent-color: var(--accent);
  }

  & button:enabled:hover {
    border-color: var(--text);
  }

  & button:active {
    opacity: 0.7;
  }

  & :is(button, select):disabled {
    cursor: default;
    opacity: 0.45;
  }

  & :focus-visible,
  & label:has(.cover:focus-visible) {
    outline: 2px solid var(--text);
    outline-offset: 2px;
  }
}

.filled {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--ground);
  font-family: var(--strong);
}

.plain {
  margin: -8px;
  border-color: transparent;
  background: none;
  color: var(--accent);
}

/* A real input laid unseen over the label that draws it. */
.cover {
  position: absolute;
  inset: 0;
  z-index: 1;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
}

.row,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.row {
  justify-content: space-between;
}

.row [role='switch'] {
  width: 40px;
  height: 24px;
  margin: 0;
  border: 1px solid var(--edge);
  border-radius: 12px;
  appearance: none;
  background: radial-gradient(circle, currentcolor 7.5px, transparent 8.5px) 0 / 22px no-repeat;
  color: var(--quiet);
}

.row [role='switch']:checked {
  border-color: var(--accent);
  background-color: var(--accent);
  background-position: 100%;
  color: var(--ground);
}

@media (prefers-reduced-motion: no-preference) {
  .row [role='switch'] {
    transition: background 160ms ease-out;
  }
}

.segments {
  display: flex;
  flex-wrap: wrap;
  padding: 2px;
  border: 1px solid var(--edge);
  border-radius: 10px;
}

.segments label {
  position: relative;
  padding: 5px 12px;
  border-radius: 7px;
  color: var(--quiet);
}

.segments label:has(:checked) {
  background: var(--accent);
  color: var(--ground);
}
