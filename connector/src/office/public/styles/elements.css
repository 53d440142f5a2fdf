*,
::before {
  box-sizing: border-box;
}
html {
  scroll-padding: 96px 0;
  scrollbar-gutter: stable;
}
body {
  display: grid;
  grid-template-columns: 216px minmax(0, 1fr);
  margin: 0;
  background: linear-gradient(to right, var(--sidebar) 216px, var(--background) 0) var(--background);
  color: var(--text);
  font:
    1rem/1.45 'Nunito Variable',
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}
h1,
h2,
p,
ul,
dl,
dd {
  margin: 0;
}
h1 {
  font-size: 1.75rem;
  line-height: 1.3;
}
h2,
legend {
  font-size: 1.0625rem;
  font-weight: 700;
}
p {
  text-wrap: pretty;
}
ul {
  padding-left: 20px;
}
a {
  color: var(--primary);
  font-weight: 700;
  text-decoration: none;
}
a:hover,
p > a {
  text-decoration: underline;
}
del {
  color: var(--secondary-text);
}
ins {
  font-weight: 700;
  text-decoration: none;
}
iframe {
  width: 100%;
  height: calc(100vh - 190px);
  border: 0;
  border-radius: 12px;
  background: #ffffff;
  box-shadow: var(--card-shadow);
  color-scheme: light;
}
:focus-visible,
.button:has(:focus-visible) {
  outline: 2px solid var(--focus, var(--primary));
  outline-offset: 2px;
}
summary {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 2px 10px;
  min-height: 28px;
  cursor: pointer;
}
summary::-webkit-details-marker {
  display: none;
}
summary::before {
  content: '';
  width: 7px;
  height: 7px;
  margin-right: 3px;
  border: solid currentColor;
  border-width: 0 2px 2px 0;
  rotate: -45deg;
}
[open] > summary::before {
  rotate: 45deg;
}
dialog {
  width: min(480px, 92vw);
  padding: 24px;
  border: 0;
  border-radius: 16px;
  background: var(--surface);
  color: var(--text);
  text-align: left;
  box-shadow: 0 12px 40px rgb(0 0 0 / 25%);
  --focus: var(--primary);
}
dialog::backdrop {
  background: rgb(16 21 27 / 45%);
}
dialog h2 {
  font-size: 1.25rem;
}
