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
