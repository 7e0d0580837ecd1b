.map {
  position: absolute;
  inset: 0;
  overflow: clip;
  user-select: none;
}

.map-surface {
  height: 100%;
  cursor: grab;
  touch-action: none;

  canvas {
    display: block;
    width: 100%;
    height: 100%;
  }
}

.map-markers,
.map-marker {
  position: absolute;
  top: 0;
  left: 0;
}
.map-markers {
  will-change: translate;
}
.map-marker {
  display: flex;
  width: max-content;
  transform: translate(-50%, -50%);
}
.map-marker[role='img'] {
  pointer-events: none;
}

.map-circle {
  position: absolute;
  border: 1.5px solid;
  border-radius: 50%;
  transform: translate(-50%, -50%);
  pointer-events: none;
}

.map-zoom {
  position: absolute;
  top: 12px;
  right: 12px;
  border-radius: 8px;
  background: var(--surface);
  box-shadow: 0 2px 6px rgb(0 0 0 / 22%);

  button {
    display: grid;
    place-items: center;
    width: 44px;
    height: 44px;
  }
  button + button {
    border-top: 1px solid var(--line);
  }
}
