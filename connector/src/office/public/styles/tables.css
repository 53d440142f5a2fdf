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
.hours details > *,
.hours .day td:first-child {
  padding-left: 22px;
}
.hours summary::before {
  margin-left: -20px;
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
