.scenes {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(80px, 1fr));
  gap: 10px;
}

.scene {
  position: relative;
  display: grid;
  grid-template-rows: 1fr auto;
  gap: 4px;
  border-radius: 10px;
  color: var(--quiet);
  font-size: 12px;
  text-align: center;
}

.thumb {
  position: relative;
  display: grid;
  place-items: center;
  box-sizing: border-box;
  width: 100%;
  aspect-ratio: 4 / 3;
  overflow: hidden;
  border-radius: 10px;
  background: var(--raised);
  box-shadow: 0 0 0 1px var(--hairline);
}

.thumb :is(img, video) {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.slot {
  border: 1px dashed var(--edge);
  box-shadow: none;
  color: var(--accent);
}

.own {
  grid-column: span 2;
}

.own .thumb {
  min-height: 60px;
  aspect-ratio: auto;
}

.scene:hover,
.scene[data-chosen='true'] {
  color: var(--text);
}

.scene[data-chosen='true'] .thumb {
  box-shadow:
    0 0 0 2px var(--card),
    0 0 0 4px var(--accent);
}
