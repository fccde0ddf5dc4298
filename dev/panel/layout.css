.workbench {
  --ground: #080a0f;
  --card: #0c0f18;
  --raised: #11162a;
  --chosen: #1d2a52;
  --hairline: #1f2740;
  --edge: #66759a;
  --text: #e2e8f4;
  --quiet: #a9b6d3;
  --accent: #82a6ff;
  --amber: #ffc46b;
  --strong: Inter_600SemiBold, system-ui, sans-serif;
  --margin: 20px;
  --tall: calc(100dvh - 2 * var(--margin));

  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  gap: 24px;
  padding: var(--margin);
  overflow: auto;
  background: var(--ground);
  scrollbar-color: var(--edge) transparent;
}

.panel,
.lock-screen {
  color: var(--text);
  color-scheme: dark;
  font:
    14px/20px Inter_400Regular,
    system-ui,
    sans-serif;
}

.panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px 16px;
  width: 100%;
  max-width: 1080px;
}

.column {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.voice {
  height: 500px;
}

.masthead {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding: 4px 17px;
}

.phone {
  --bezel: 6px;
  --corner: 22px;

  position: relative;
  display: flex;
  flex: none;
  width: 390px;
  max-width: 100vw;
  height: min(844px, var(--tall) - 2 * var(--bezel));
  border: var(--bezel) solid #2a3352;
  border-radius: calc(var(--corner) + var(--bezel));
}

.phone[data-width='320'] {
  width: 320px;
  max-height: 640px;
}

/* Android enlarges text, but not icons. */
.phone[data-large-text='true'] [dir='auto']:not(input, [aria-hidden]) {
  zoom: 2;
}

.phone[data-large-text='true'] input {
  font-size: 40px;
}

.phone-screen {
  display: flex;
  flex: 1;
  border-radius: var(--corner);
  /* Keeps whatever the app fixes to the window inside the frame. */
  contain: strict;
}

.lock-screen {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center stretch;
  justify-items: center;
  gap: 16px;
  padding: 16px;
  border-radius: var(--corner);
  background: #000;
}

.lock-screen .card {
  justify-self: stretch;
}

.buzz {
  position: absolute;
  inset: 0;
  border-radius: var(--corner);
  box-shadow: 0 0 0 6px var(--amber);
  opacity: 0;
  pointer-events: none;
}

@keyframes buzz {
  from {
    opacity: 1;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .buzz {
    animation: buzz 500ms ease-out;
  }
}

@media (max-width: 440px) {
  .workbench {
    --margin: 0px;

    padding: 0 12px 12px;
  }

  .phone {
    --bezel: 0px;
    --corner: 0px;
  }
}

@media (min-width: 860px) {
  .workbench {
    display: grid;
    grid-template: max-content / auto minmax(0, 1080px);
    align-items: start;
    justify-content: center;
  }

  .phone {
    position: sticky;
    top: 0;
  }
}

@media (min-width: 1240px) {
  .panel {
    grid-template: auto 1fr / minmax(0, 1fr) 350px;
  }

  .voice {
    position: sticky;
    top: 0;
    grid-area: 1 / 2 / span 2;
    height: min(856px, var(--tall));
  }
}
