/* On a phone a double tap selects no label, and a toast takes no touch. */
body {
  user-select: none;
}

.toaster {
  pointer-events: none;
}

.canvas-view,
.canvas-view > canvas {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  pointer-events: none;
}

/* In the system's own look, so that it is not mistaken for a screen of the app. */
.system-overlay {
  position: fixed;
  inset: 0;
  z-index: 100000;
  display: grid;
  place-content: center;
  gap: 16px;
  padding: 32px;
  background: rgb(0 0 0 / 92%);
  color: white;
  font:
    16px system-ui,
    sans-serif;
  text-align: center;
}

.system-overlay button {
  margin: 0 6px;
  padding: 14px 28px;
  border: 0;
  border-radius: 24px;
  background: #3a3a3c;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
