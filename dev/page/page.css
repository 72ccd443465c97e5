/* DevPage.tsx sets the variables from the app's theme. */

.dev-page {
  display: flex;
  width: 100%;
  height: 100vh;
  background: var(--background);
  color: var(--text);
  color-scheme: dark;
  font:
    14px var(--medium),
    sans-serif;
  font-variant-numeric: tabular-nums;
}

.dev-page :is(h1, h2, p) {
  margin: 0;
}

.dev-page h1 {
  font:
    22px var(--bold),
    sans-serif;
}

.dev-page h2 {
  font:
    16px var(--bold),
    sans-serif;
}

.dev-page p {
  color: var(--text-muted);
}

.dev-page > main {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  place-content: start safe center;
  gap: 12px 32px;
  padding: 14px 24px;
  overflow: auto;
}

.dev-page header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 44px;
}

.dev-page > aside {
  display: grid;
  flex: 0 0 380px;
  align-content: start;
  gap: 16px;
  padding: 16px 20px 24px;
  overflow: auto;
  border-left: 1px solid var(--divider);
}

.pane-heading {
  display: flex;
  align-items: center;
  gap: 6px;
  height: 48px;
}

.pane-heading h2 {
  flex: 1;
}

.phone {
  position: relative;
  display: flex;
  width: fit-content;
  padding: 10px;
  border: 2px solid var(--outline);
  background: var(--black);
}

.phone > iframe {
  border: 0;
  /* A scheme other than its document's would give the iframe a white backdrop while it loads. */
  color-scheme: normal;
}

/* The camera cutout. */
.phone.large::after {
  content: "";
  position: absolute;
  border-radius: 18px;
  background: var(--black);
  pointer-events: none;
}

.phone.portrait::after {
  inset: 21px calc(50% - 60px) auto;
  height: 35px;
}

.phone.landscape::after {
  inset: calc(50% - 60px) auto calc(50% - 60px) 21px;
  width: 35px;
}

.monitors {
  display: flex;
  flex: 1 1 400px;
  flex-wrap: wrap;
  align-content: start;
  gap: 12px 24px;
  max-width: 876px;
}

.viewer {
  flex: 5 1 460px;
}

.viewer-screen {
  position: relative;
  width: 100%;
  aspect-ratio: 16 / 9;
  overflow: hidden;
  border-radius: 12px;
  background: var(--black);
}

/* Under a landscape phone, it gets what is left of the window's height. */
main:has(.landscape) .viewer-screen {
  max-height: max(180px, 100vh - 556px);
}

.viewer-screen > * {
  position: absolute;
  align-content: center;
  width: 100%;
  height: 100%;
  text-align: center;
}

.activity {
  flex: 3 1 220px;
  min-width: 0;
}

.activity :is(dl, pre) {
  margin: 0 0 8px;
  padding: 16px;
  border-radius: 12px;
  background: var(--surface);
}

.activity dl {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 12px;
}

.activity pre {
  max-height: 120px;
  overflow: auto;
  white-space: pre-wrap;
}

.activity dt {
  color: var(--text-muted);
}

.activity dd {
  margin: 0;
  text-align: right;
}
