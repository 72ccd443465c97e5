html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#icons {
  display: none;
}

/* Newest first, from the bottom up. A line that does not fit whole wraps into a column out of view. */
main {
  display: flex;
  flex-flow: column-reverse wrap;
  gap: 0.2em 100vw;
  height: 100%;
  overflow: hidden;
  color: #fff;
  font-family: system-ui, sans-serif;
  font-weight: 500;
  line-height: 1.35;
}

.line {
  display: flex;
  width: 100%;
  max-height: 100%;
}

/* `overlay-lines.ts` removes the line when the transition ends. */
.fading {
  opacity: 0;
  transition: opacity 500ms;
}

[data-position="bottom"] .line {
  justify-content: center;
}

[data-position="right"] .line {
  justify-content: flex-end;
}

/* Clipping keeps stacked accents off the other lines. `name-color.ts` depends on the background. */
.bubble {
  padding: 0.2em 0.55em 0.2em 0.4em;
  overflow: hidden;
  border-radius: 0.45em;
  background: rgb(0 0 0 / 74%);
  overflow-wrap: anywhere;
}

/* One long message must not push out the rest. The padding keeps the first row's emotes unclipped. */
.message {
  display: -webkit-box;
  margin-top: -0.2em;
  padding-top: 0.2em;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 4;
}

.highlighted {
  box-shadow: inset 0 0 0 0.1em #ffc53d;
}

.headline {
  color: #ffd873;
  font-size: 0.9em;
  font-weight: 700;
}

.author {
  font-weight: 700;
}

.action {
  font-style: italic;
}

.icon {
  width: 1em;
  height: 1em;
  margin-right: 0.3em;
  vertical-align: -0.14em;
}

.emotes {
  display: inline-grid;
  max-width: 100%;
  place-items: center;
  vertical-align: middle;
}

.emotes img {
  grid-area: 1 / 1;
  max-width: 100%;
  height: 1.6em;
  margin: -0.2em 0 -0.05em;
  object-fit: contain;
}
