.button {
  height: 32px;
  padding: 0 10px;
  border: 0;
  border-bottom: 3px solid var(--button-edge);
  border-radius: 8px;
  background: var(--button);
  color: var(--text);
  font:
    13px var(--bold),
    sans-serif;
  white-space: nowrap;
  cursor: pointer;
}

.button:active {
  border-bottom-width: 0;
}

.button[aria-pressed="true"] {
  border-color: var(--text-edge);
  background: var(--text);
  color: var(--text-on-light);
}

.button.primary {
  height: 44px;
  padding: 0 20px;
  border-color: var(--accent-edge);
  border-radius: 12px;
  background: var(--accent);
  color: var(--text-on-light);
  font-size: 15px;
}

.control-group h3 {
  margin: 0 0 8px;
  color: var(--text-muted);
  font:
    12px var(--bold),
    sans-serif;
  letter-spacing: 1.2px;
  text-transform: uppercase;
}

.control-group > div {
  display: grid;
  gap: 8px;
  padding: 12px;
  border-radius: 12px;
  background: var(--surface);
}

.control-row {
  display: flex;
  align-items: center;
  gap: 6px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

/* Floating makes a legend an ordinary flex item. */
.control-row legend {
  float: left;
  flex: 0 0 94px;
  padding: 0;
  color: var(--text-muted);
  font-size: 13px;
}

.control-row :is(.button, input) {
  flex: 1 1 auto;
  padding-inline: 6px;
}

.control-row input[type] {
  box-sizing: border-box;
  width: 0;
  margin: 0;
  accent-color: var(--text);
}

.control-row input[type="text"] {
  flex-grow: 100;
  height: 32px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--button);
  color: inherit;
  font: inherit;
}

.control-row input::placeholder {
  color: var(--text-muted);
}

.control-row output {
  flex: 0 0 72px;
  font-size: 13px;
  text-align: right;
}
