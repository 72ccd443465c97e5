button,
input {
  min-height: 48px;
  border: 0;
  border-radius: 12px;
  color: inherit;
  font: inherit;
}

button {
  display: flex;
  align-items: center;
  gap: 8px;
  cursor: pointer;
  touch-action: manipulation;
}

button:disabled {
  cursor: not-allowed;
  opacity: 0.45;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

input {
  padding: 0 12px;
  border: 1px solid var(--outline);
  background: var(--background);
}

.button {
  justify-content: center;
  padding: 0 4px;
  border-bottom: 3px solid var(--buttonEdge);
  background: var(--button);
  font-weight: 700;
}

.button:enabled:active {
  padding-top: 3px;
  border-bottom-width: 0;
  opacity: 0.8;
}

.button.primary {
  border-color: var(--accentEdge);
  background: var(--accent);
  color: var(--textOnLight);
}

.button.danger {
  border-color: var(--onAirEdge);
  background: var(--onAir);
  color: var(--white);
}

.button.latched {
  border-color: var(--textEdge);
  background: var(--text);
  color: var(--textOnLight);
}

.button[aria-busy="true"] {
  opacity: 0.6;
  cursor: progress;
}

.switch {
  position: relative;
  justify-content: space-between;
  width: 100%;
  padding: 0;
  background: none;
  text-align: start;
}

.switch:enabled:active {
  opacity: 0.6;
}

/* The track. */
.switch::after {
  content: "";
  flex: none;
  width: 52px;
  height: 30px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: var(--background);
}

/* The thumb. */
.switch::before {
  content: "";
  position: absolute;
  right: 26px;
  width: 24px;
  height: 24px;
  border-radius: 7px;
  background: var(--textMuted);
}

.switch[aria-checked="true"]::after {
  border-color: var(--accent);
  background: var(--accent);
}

.switch[aria-checked="true"]::before {
  right: 4px;
  background: var(--textOnLight);
}

.overlay {
  display: grid;
  grid-template-columns: 1fr 48px;
  gap: 0 12px;
}

.overlay .status,
.field label,
.field p {
  grid-column: 1 / -1;
}

.field {
  display: grid;
  grid-template-columns: 1fr 72px;
  gap: 8px;
}

.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.choices > * {
  flex: auto;
  padding-inline: 12px;
}

#pin {
  font-size: 1.5rem;
  letter-spacing: 0.3em;
}
