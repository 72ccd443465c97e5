/* main.ts sets the color variables from the app's theme. */
@import "./controls.css";
@import "./dashboard.css";
@import "./monitor.css";

@font-face {
  font-family: "Space Grotesk";
  font-weight: 500;
  src: url("@fontsource/space-grotesk/files/space-grotesk-latin-500-normal.woff2");
}

@font-face {
  font-family: "Space Grotesk";
  font-weight: 700;
  src: url("@fontsource/space-grotesk/files/space-grotesk-latin-700-normal.woff2");
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

[hidden] {
  /* biome-ignore lint/complexity/noImportantStyles: the attribute must override every layout rule. */
  display: none !important;
}

body {
  padding: clamp(12px, 3vw, 24px);
  background: var(--background);
  color: var(--text);
  font:
    500 1rem / 1.375 "Space Grotesk",
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.375rem;
}

h2,
dt {
  color: var(--textMuted);
  font-size: 0.8125rem;
  font-weight: 700;
  letter-spacing: 0.09em;
  text-transform: uppercase;
}

dd {
  font-weight: 700;
}

p:empty {
  display: none;
}

.card {
  display: grid;
  gap: 12px;
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
}

.muted,
[data-tone="textMuted"] {
  color: var(--textMuted);
}

[data-tone="good"] {
  color: var(--good);
}

[data-tone="warning"] {
  color: var(--warning);
}

[data-tone="danger"] {
  color: var(--danger);
}

#sign-in {
  max-width: 400px;
  margin: 10vh auto 0;
  padding: 24px;
}

dialog {
  width: 360px;
  margin: auto;
  padding: 0;
  border: 1px solid var(--outline);
  border-radius: 16px;
  color: inherit;
}

dialog::backdrop {
  background: rgb(0 0 0 / 70%);
}
