import { randomUUID } from 'node:crypto';

import { upperFirst } from 'es-toolkit/string/upperFirst';

import { renderFailure } from './blocks';
import { renderSubmitButton } from './buttons';
import { type Content, type Html, html } from './html';

export type FormValues = Partial<Record<string, string>>;

export interface FormState {
  values: FormValues;
  errors?: FormValues;
  /** Why the form as a whole was not saved. */
  failure?: string;
}

interface FieldOptions {
  name: string;
  label: string;
  hint?: string;
}

export interface Choice {
  value: string;
  label: string;
  hint?: string;
}

export function renderFieldError(message: string | undefined): Content {
  return message && html`<p class="field-error">${upperFirst(message)}</p>`;
}

function renderField(
  form: FormState,
  { name, label, hint }: FieldOptions,
  renderControl: (attributes: Html, value: string) => Html,
): Html {
  const id = randomUUID();
  const error = form.errors?.[name];
  const attributes = html`id="${id}" name="${name}" aria-describedby="${id}-help"
  aria-invalid="${String(Boolean(error))}"`;
  return html`<div class="field">
    <label for="${id}">${label}</label>
    ${renderControl(attributes, form.values[name] ?? '')}
    <div id="${id}-help">
      ${renderFieldError(error)} ${hint && html`<p class="hint">${hint}</p>`}
    </div>
  </div>`;
}

/** A password's value is never rendered. */
export function renderInput(
  form: FormState,
  {
    type = 'text',
    maxLength,
    ...options
  }: FieldOptions & { type?: 'text' | 'number' | 'date' | 'time' | 'password'; maxLength?: number },
): Html {
  return renderField(
    form,
    options,
    (attributes, value) =>
      html`<input
        ${attributes}
        type="${type}"
        value="${type !== 'password' && value}"
        autocomplete="off"
        ${type === 'number' && html`step="any"`}
        ${maxLength && html`maxlength="${maxLength}"`}
      />`,
  );
}

export function renderTextArea(form: FormState, options: FieldOptions): Html {
  return renderField(
    form,
    options,
    (attributes, value) => html`<textarea ${attributes} rows="4">${value}</textarea>`,
  );
}

/** A `selectedValue` that is not among `choices` is added, so that saving the form keeps it. */
export function renderOptions(choices: Choice[], selectedValue: string): Content {
  const isListed = choices.some(({ value }) => value === selectedValue);
  return [...(isListed ? [] : [{ value: selectedValue, label: selectedValue }]), ...choices].map(
    ({ value, label }) =>
      html`<option value="${value}" ${value === selectedValue && 'selected'}>${label}</option>`,
  );
}

export function renderSelect(form: FormState, options: FieldOptions & { choices: Choice[] }): Html {
  return renderField(
    form,
    options,
    (attributes, value) =>
      html`<select ${attributes}>
        ${renderOptions(options.choices, value)}
      </select>`,
  );
}

export function renderRadioCards(name: string, choices: Choice[], selectedValue?: string): Html {
  return html`<div class="radio-cards">
    ${choices.map(
      ({ value, label, hint }) =>
        html`<label>
          <input
            type="radio"
            name="${name}"
            value="${value}"
            ${value === selectedValue && 'checked'}
          />
          <span><strong>${label}</strong> ${hint && html`<span class="hint">${hint}</span>`}</span>
        </label>`,
    )}
  </div>`;
}

export function renderFieldRow(...fields: Content[]): Html {
  return html`<div class="field-row">${fields}</div>`;
}

export function renderForm(
  form: FormState,
  { path, submitLabel }: { path: string; submitLabel: string },
  ...content: Content[]
): Html {
  return html`<form class="stack" method="post" action="${path}">
    ${renderFailure('Nothing was saved', form.failure)}${content}
    <div class="actions sticky">${renderSubmitButton({ label: submitLabel })}</div>
  </form>`;
}
