#monitor .button {
  flex: none;
  padding-inline: 12px;
}

#video-frame {
  position: relative;
  overflow: hidden;
  border-radius: 8px;
  background: black;
}

#video {
  display: block;
  width: 100%;
  max-height: 60vh;
  aspect-ratio: auto 16 / 9;
}

#video-status {
  position: absolute;
  inset: 0;
  align-content: center;
  padding: 16px;
  background: var(--scrim);
  text-align: center;
}

#off-air {
  position: absolute;
  top: 8px;
  left: 8px;
  padding: 4px 8px;
  border-radius: 8px;
  background: var(--scrim);
  font-weight: 700;
}

#level {
  display: grid;
  flex: 1;
  grid-template-columns: 1fr auto;
  align-items: baseline;
  gap: 4px;
}

#level-meter {
  grid-column: 1 / -1;
  height: 10px;
  border-radius: 4px;
  background: linear-gradient(to right, currentColor var(--level), var(--button) var(--level));
}
