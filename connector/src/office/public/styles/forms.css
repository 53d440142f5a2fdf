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
  background: var(--surface) url('../chevron.svg') no-repeat right 8px center / 20px;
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
