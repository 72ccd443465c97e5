#dashboard {
  max-width: 1120px;
  margin: 0 auto;
}

#stale-banner {
  position: sticky;
  top: 8px;
  z-index: 1;
  margin-bottom: 16px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--warning);
  color: var(--textOnLight);
  font-weight: 700;
}

#console,
#notices,
#controls,
#overlays,
#links {
  display: grid;
  align-content: start;
  gap: 12px;
  padding: 0;
  border: 0;
}

#console:disabled {
  filter: grayscale(1);
  opacity: 0.6;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
}

#state {
  flex: none;
  padding: 6px 16px;
  border-radius: 8px;
  background: var(--button);
  font-size: 1.25rem;
  font-weight: 700;
}

#state[data-state="connecting"] {
  background: var(--text);
  color: var(--textOnLight);
}

#state[data-state="live"] {
  background: var(--onAir);
  color: var(--white);
}

#state[data-state="reconnecting"] {
  background: var(--warning);
  color: var(--textOnLight);
}

#state[data-state="error"] {
  outline: 1px solid;
  background: none;
  color: var(--danger);
}

#notices:empty {
  display: none;
}

.notice {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 8px;
  padding: 10px 12px;
  border: 1px solid;
  border-radius: 12px;
}

#readings {
  grid-template-columns: repeat(2, 1fr);
  font-size: clamp(1.25rem, 3vw, 2rem);
}

#buttons {
  display: grid;
  grid-template-columns: repeat(2, 1fr);
  grid-auto-rows: minmax(58px, auto);
  gap: 8px;
}

#start,
#stop {
  grid-column: 1 / -1;
  font-size: 1.25rem;
}

.link {
  align-content: start;
}

.link h2 {
  flex: 1;
  color: var(--text);
}

.link svg {
  color: var(--linkColor);
}

.link dl {
  display: grid;
  grid-template-columns: 3fr 3fr 2fr;
  font-size: 1.125rem;
}

.graph {
  display: block;
  width: 100%;
  height: 96px;
  overflow: visible;
  border-block: 1px solid var(--divider);
}

.graph path {
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linejoin: round;
  vector-effect: non-scaling-stroke;
}

.axis {
  display: flex;
  justify-content: space-between;
  color: var(--textMuted);
  font-size: 0.75rem;
}

.axis-max {
  position: absolute;
  padding-top: 2px;
}

/* In one column, the buttons and the picture come before the settings. */
.column {
  display: contents;
}

.column > :not(#controls, #monitor) {
  order: 1;
}

#links {
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
}

@media (min-width: 760px) {
  .column {
    display: grid;
    align-content: start;
    gap: 12px;
  }

  #console {
    grid-template-columns: 340px 1fr;
  }

  #console > header,
  #readings {
    grid-column: 1 / -1;
  }

  #readings {
    grid-template-columns: repeat(4, 1fr);
  }
}
