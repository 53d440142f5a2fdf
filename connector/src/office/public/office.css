/* The colours are those of frontend/src/constants/theme.ts. */
:root {
  color-scheme: light dark;
  --background: light-dark(#f3f6fa, #10151b);
  --surface: light-dark(#ffffff, #1a212a);
  --text: light-dark(#17202b, #e6eaf0);
  --secondary-text: light-dark(#566273, #a9b4c2);
  --outline: light-dark(#737f8f, #7d8998);
  --divider: light-dark(#dde3eb, #2f3945);
  --sidebar: #0b4469;
  --on-solid: #ffffff;
  --primary: light-dark(#006cab, #8ccbff);
  --primary-container: light-dark(#d8e9f9, #153a57);
  --primary-solid: light-dark(#006cab, #0f74b8);
  --warning: light-dark(#a34e00, #ffb870);
  --warning-container: light-dark(#ffebd2, #472c0e);
  --error: light-dark(#b3261e, #ffb4ab);
  --error-container: light-dark(#fce4e1, #4f1d1a);
  --error-solid: light-dark(#b3261e, #c9372d);
  --card-shadow: 0 1px 2px rgb(23 32 43 / 14%);
}

.info {
  --tone: var(--primary);
  --tone-container: var(--primary-container);
}
.success {
  --tone: light-dark(#17753f, #7bd99a);
  --tone-container: light-dark(#dcf3e3, #153b25);
}
.warning {
  --tone: var(--warning);
  --tone-container: var(--warning-container);
}
.error {
  --tone: var(--error);
  --tone-container: var(--error-container);
}
.leave {
  --tone: light-dark(#00696e, #7fd5da);
  --tone-container: light-dark(#d5f1f1, #10393c);
}
.neutral {
  --tone: light-dark(#4a5565, #a9b4c2);
  --tone-container: light-dark(#e6eaf0, #2a333f);
}
.plain {
  --tone: var(--text);
  --tone-container: var(--surface);
}

/* Elements */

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

/* Text */

.muted,
.hint {
  color: var(--secondary-text);
}
.hint {
  font-size: 0.875rem;
}
.is-warning {
  color: var(--warning);
  font-weight: 600;
}
.clamp {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.visually-hidden,
th.action span {
  position: absolute;
  width: 1px;
  height: 1px;
  min-height: 0;
  padding: 0;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.icon-circle,
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 52px;
  aspect-ratio: 1;
  border-radius: 50%;
  background: var(--tone-container, var(--primary-container));
  color: var(--tone, var(--primary));
}
.avatar {
  width: 32px;
  font-size: 0.8125rem;
  font-weight: 700;
}
.chip,
.badge {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 8px;
  background: var(--tone-container);
  color: var(--tone);
  font-size: 0.8125rem;
  font-weight: 700;
  white-space: nowrap;
}

/* Sidebar */

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  height: 100vh;
  padding: 28px 12px 24px;
  overflow-y: auto;
  background: var(--sidebar);
  color: var(--on-solid);
  --focus: var(--on-solid);
}
.sidebar p {
  color: #c5dcee;
  font-size: 0.875rem;
  line-height: 1.25;
  overflow-wrap: anywhere;
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 0 8px;
}
.brand strong {
  font-size: 1.25rem;
  line-height: 1.2;
}
.sidebar nav {
  display: grid;
  gap: 4px;
}
.sidebar a {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 12px;
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}
.sidebar a:hover {
  background: rgb(255 255 255 / 10%);
}
.sidebar a[aria-current='page'] {
  background: var(--primary-solid);
  font-weight: 700;
}
.badge {
  margin-left: auto;
  padding: 1px 8px;
  background: #ffebd2;
  color: #a34e00;
}
.connection {
  position: relative;
  margin-top: auto;
  padding-left: 30px;
  font-size: 0.875rem;
}
.connection::before {
  content: '';
  position: absolute;
  top: 6px;
  left: 13px;
  width: 9px;
  height: 9px;
  border-radius: 50%;
  background: #ffb870;
}
.connection.is-connected::before {
  background: #7bd99a;
}

/* Layout */

main {
  width: 100%;
  max-width: 1160px;
  margin: 0 auto;
  padding: 28px 32px 48px;
}
main.narrow {
  max-width: 880px;
}
.stack,
.card,
.question {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.page-header,
.card > header,
.banner,
.hero {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px 24px;
}
:is(.page-header, .card > header, .banner, .hero) > :first-child {
  min-width: 0;
}
:is(.page-header, .card > header, .banner, .hero) > :not(:first-child) {
  flex: none;
}
.page-header {
  min-height: 44px;
}
.back-link {
  display: inline-flex;
  align-items: center;
  min-height: 24px;
  margin-left: -7px;
  font-size: 0.875rem;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
.actions.end {
  justify-content: flex-end;
}
.actions.sticky {
  position: sticky;
  bottom: 0;
  margin: -12px -4px;
  padding: 12px 4px;
  background: var(--background);
}

/* Cards and banners */

.card,
.banner,
.question,
.disclosure {
  padding: 18px 22px;
  border-radius: 12px;
  background: var(--tone-container);
}
.card,
.banner.plain {
  background: var(--surface);
  box-shadow: var(--card-shadow);
}
.card,
.question {
  gap: 12px;
}
details.card {
  display: block;
}
details.card > form {
  margin-top: 12px;
}
.banner > div > p > strong,
.question legend,
.disclosure summary {
  color: var(--tone);
  font-weight: 700;
}
.banner.plain > div > p + p {
  color: var(--secondary-text);
}
.disclosure {
  padding-block: 14px;
}
.hero {
  padding: 22px 28px;
  border-radius: 16px;
  background: var(--primary-solid);
  color: var(--on-solid);
  --focus: var(--on-solid);
}
.hero > div > h2 {
  font-size: 2rem;
  line-height: 1.35;
}
.hero .button.secondary {
  border-color: transparent;
}
.empty,
.drop-zone {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 12px;
  padding: 48px 24px;
  text-align: center;
}
.empty p {
  max-width: 64ch;
}
.empty h2 {
  margin-bottom: -8px;
}
.drop-zone {
  padding-block: 32px;
  border: 2px dashed var(--outline);
  border-radius: 16px;
  background: var(--surface);
}
.drop-zone.is-active {
  border-color: var(--primary);
  background: var(--primary-container);
}
.facts {
  display: grid;
  grid-template-columns: 96px minmax(0, 1fr);
  gap: 4px 12px;
  padding-top: 12px;
  border-top: 1px solid var(--divider);
  font-size: 0.9375rem;
}
.facts dt {
  color: var(--secondary-text);
}

/* Buttons */

button {
  font: inherit;
  cursor: pointer;
}
.button {
  position: relative;
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 0 20px;
  border: 1px solid transparent;
  border-radius: 12px;
  background: var(--fill, transparent);
  color: var(--primary);
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}
.button:hover {
  background: color-mix(in srgb, var(--fill, transparent), var(--primary) 6%);
  text-decoration: none;
}
.button:active {
  translate: 0 1px;
}
.button:disabled {
  opacity: 0.45;
  cursor: not-allowed;
}
.button.primary {
  --fill: var(--primary-solid);
  color: var(--on-solid);
}
.button.danger {
  --fill: var(--error-solid);
  color: var(--on-solid);
}
.button:is(.primary, .danger):hover {
  background: color-mix(in srgb, var(--fill), black 12%);
}
.button.secondary {
  --fill: var(--surface);
  border-color: var(--outline);
}
.button.text {
  padding: 0 12px;
}
td .button.text {
  min-height: 32px;
  margin: -4px -12px -4px 0;
}
.tabs,
.period-picker {
  display: flex;
  flex-wrap: wrap;
  padding: 4px;
  border-radius: 12px;
  background: var(--surface);
  box-shadow: var(--card-shadow);
}
.tabs a,
.period-picker > * {
  display: flex;
  align-items: center;
  min-height: 36px;
  padding: 0 16px;
  border: 0;
  border-radius: 8px;
  background: none;
  color: var(--text);
  font-weight: 700;
  text-decoration: none;
}
.period-picker > * {
  padding: 0 8px;
}
.tabs a:hover,
.period-picker > :hover {
  background: var(--background);
}
.tabs a[aria-current='true'] {
  background: var(--primary-container);
  color: var(--primary);
}

/* Forms */

fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
/* A floated legend is laid out like any other child of its fieldset. */
legend {
  float: left;
  padding: 0;
}
legend + p {
  margin-top: -12px;
}
input,
select,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 8px 12px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  accent-color: var(--primary);
}
select {
  padding-right: 36px;
  background: var(--surface) url('chevron.svg') no-repeat right 8px center / 20px;
  appearance: none;
  text-overflow: ellipsis;
}
input:is([type='radio'], [type='checkbox']) {
  flex: none;
  width: 18px;
  height: 18px;
  min-height: 0;
  margin: 0;
}
[aria-invalid='true'] {
  border: 2px solid var(--error);
}
::placeholder {
  color: var(--secondary-text);
}
.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 4px;
}
.field label,
.days legend {
  font-size: 0.9375rem;
  font-weight: 600;
}
.field-error {
  color: var(--error);
  font-size: 0.875rem;
  font-weight: 700;
}
.field-row {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 12px 24px;
}
.field-row.compact {
  grid-template-columns: repeat(auto-fill, minmax(160px, 1fr));
  gap: 12px;
}
.question .field {
  max-width: 420px;
}
.radio-cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(290px, 100%), 1fr));
  gap: 10px;
}
.radio-cards label {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  border: 1px solid var(--divider);
  border-radius: 12px;
  background: var(--surface);
  cursor: pointer;
}
.radio-cards label:is(:hover, :has(:checked)) {
  border-color: var(--primary);
}
.radio-cards label:has(:checked) {
  background: var(--primary-container);
}
.radio-cards .hint {
  display: block;
}
.search {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto auto;
  gap: 12px;
}
form:not(:has([value='quickbooks']:checked)) .quickbooks-only:not(:has(.field-error)),
.actions:not(:has(#send:disabled)) .send-hint {
  display: none;
}

/* Pay categories */

.category {
  position: relative;
  display: grid;
  gap: 8px;
  padding: 16px 0 12px 48px;
  border-top: 1px solid var(--divider);
}
.category > .avatar {
  position: absolute;
  top: 47px;
}
.category > .actions {
  position: absolute;
  right: -12px;
  bottom: 4px;
  gap: 0;
}
.category-fields {
  display: grid;
  grid-template-columns: minmax(0, 2fr) repeat(3, minmax(140px, 1fr));
  gap: 12px;
}
.category summary {
  width: fit-content;
  color: var(--secondary-text);
  font-size: 0.9375rem;
}
.category details .field-row {
  margin: 8px 0 32px;
}
.days,
.days label {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  min-height: 32px;
  font-size: 0.9375rem;
}
.days {
  column-gap: 16px;
}

/* Tables */

table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 10px;
  text-align: left;
}
tr > :first-child {
  padding-left: 0;
}
tr > :last-child {
  padding-right: 0;
}
thead th {
  position: relative;
  padding-block: 4px 8px;
  color: var(--secondary-text);
  font-size: 0.8125rem;
  vertical-align: bottom;
}
tbody th {
  font-weight: 600;
}
tbody tr,
tfoot tr {
  border-top: 1px solid var(--divider);
}
tfoot {
  font-weight: 700;
}
td select {
  min-width: 190px;
}
.number,
.action {
  text-align: right;
  font-variant-numeric: tabular-nums;
}
td.number,
td.action {
  white-space: nowrap;
}
td .actions {
  flex-wrap: nowrap;
}
.scroller {
  overflow-x: auto;
}
.hours td:first-child {
  min-width: 220px;
}
.hours td:last-child {
  font-weight: 700;
}
.hours details p,
.hours .day td:first-child {
  padding-left: 20px;
}
.hours .day {
  display: none;
  border-top: 0;
  background: var(--background);
  font-size: 0.9375rem;
}
.hours .day td {
  padding-block: 6px;
}
.hours .day .hint {
  margin-left: 6px;
  display: inline-block;
}
.hours tbody:has([open]) .day {
  display: table-row;
}
.hours tr > :last-child {
  padding-right: 10px;
}
.person {
  display: flex;
  align-items: center;
  gap: 12px;
  overflow-wrap: anywhere;
}
.changes td:first-child {
  width: 104px;
}
.changes td:last-child {
  width: 24%;
  color: var(--secondary-text);
}
.parts,
.cells {
  display: flex;
  flex-wrap: wrap;
  overflow-wrap: anywhere;
}
.parts > :not(:last-child)::after {
  content: '·';
  margin: 0 6px;
}
.cells {
  gap: 4px;
  font-size: 0.875rem;
}
.cells > * {
  padding: 1px 8px;
  border-radius: 6px;
  background: var(--background);
}
.cells mark {
  background: var(--error-container);
  color: var(--error);
  font-weight: 700;
}
.diagnostics td:not(:first-child) {
  width: 48%;
}

/* Progress */

.spinner {
  width: 44px;
  height: 44px;
  border: 4px solid var(--primary-container);
  border-top-color: var(--primary);
  border-radius: 50%;
  animation: rotate 1s linear infinite;
}
.is-busy {
  cursor: progress;
}
.is-busy main {
  pointer-events: none;
}
.is-busy::before {
  content: '';
  position: fixed;
  z-index: 1;
  inset: 0 0 auto;
  height: 4px;
  background: #ffb870;
  transform-origin: left;
  animation: grow 8s cubic-bezier(0.1, 0.8, 0.2, 1) 150ms both;
}
@keyframes rotate {
  to {
    rotate: 1turn;
  }
}
@keyframes grow {
  from {
    scale: 0 1;
  }
  to {
    scale: 0.95 1;
  }
}

/* A narrow or zoomed window */

@media (width < 860px) {
  body {
    display: block;
    background: var(--background);
  }
  .sidebar {
    position: static;
    height: auto;
  }
  .sidebar nav,
  .page-header,
  .card > header,
  .banner,
  .hero {
    display: flex;
    flex-wrap: wrap;
  }
  main {
    padding-inline: 16px;
  }
  .card {
    overflow-x: auto;
  }
  .field-row,
  .category-fields,
  .search {
    grid-template-columns: minmax(0, 1fr);
  }
}
