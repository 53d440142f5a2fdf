import { mapKeys } from 'es-toolkit/object/mapKeys';
import { upperFirst } from 'es-toolkit/string/upperFirst';

import { type CategoryRow, getRowFieldName } from '../../forms/payRulesForm';
import {
  type Choice,
  type FormValues,
  renderFieldError,
  renderInput,
  renderSelect,
} from '../components/fields';
import { type Content, type Html, html } from '../components/html';

const DAY_NAMES = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun', 'holiday'];
const OVERTIME_CHOICES: Choice[] = [
  { value: '', label: 'Either way' },
  { value: 'true', label: 'Yes' },
  { value: 'false', label: 'No' },
];
const OPTIONAL_FIELDS = [
  {
    name: 'afterOvertimeHours',
    label: 'After this many overtime hours in the day',
    type: 'number',
  },
  { name: 'afterWorkedHours', label: 'After this many hours worked in the day', type: 'number' },
  { name: 'code', label: 'Code to write in place of the name', type: 'text' },
  { name: 'unitsName', label: 'Also add a unit for each hour or part, named', type: 'text' },
] as const;

/** `applyRowAction` reads `name` and `rowIndex`. */
function renderRowButton(name: string, rowIndex: number, label: string): Html {
  return html`<button
    class="button text"
    name="${name}"
    value="${rowIndex}"
    formaction="/settings/pay-rules#categories"
  >
    ${label}<span class="visually-hidden">: category ${rowIndex + 1}</span>
  </button>`;
}

function renderDays({ days }: CategoryRow, rowIndex: number): Html {
  const checkboxes = DAY_NAMES.map(
    (day) =>
      html`<label>
        <input
          type="checkbox"
          name="${getRowFieldName('days', rowIndex)}"
          value="${day}"
          ${days.includes(day) && 'checked'}
        />
        ${upperFirst(day)}
      </label>`,
  );
  return html`<fieldset class="days">
    <legend>Only on</legend>
    ${checkboxes}
  </fieldset>`;
}

function renderRow(row: CategoryRow, rowIndex: number, errors: FormValues): Html {
  const getName = (name: string): string => getRowFieldName(name, rowIndex);
  const form = { values: mapKeys(row.values, (_text, name) => getName(name)), errors };
  return html`<div class="category" role="group" aria-label="Category ${rowIndex + 1}">
    <span class="avatar" aria-hidden="true">${rowIndex + 1}</span>
    <div class="category-fields">
      ${renderInput(form, { name: getName('name'), label: 'Name' })}
      ${renderInput(form, { name: getName('from'), label: 'From', type: 'time' })}
      ${renderInput(form, { name: getName('to'), label: 'To', type: 'time' })}
      ${renderSelect(form, { name: getName('isOvertime'), label: 'Is overtime', choices: OVERTIME_CHOICES })}
    </div>
    ${renderFieldError(errors[getName('category')])}${renderDays(row, rowIndex)}
    <details ${OPTIONAL_FIELDS.some(({ name }) => row.values[name]) && 'open'}>
      <summary>More options</summary>
      <div class="field-row">
        ${OPTIONAL_FIELDS.map((field) => renderInput(form, { ...field, name: getName(field.name) }))}
      </div>
    </details>
    <div class="actions">
      ${rowIndex > 0 && renderRowButton('moveRowUp', rowIndex, 'Move up')}
      ${renderRowButton('removeRow', rowIndex, 'Remove')}
    </div>
  </div>`;
}

/** A new row goes above the last, which takes every remaining minute. */
export function renderCategoryRows(rows: CategoryRow[], errors: FormValues): Content {
  return html`<div id="categories">
      ${rows.map((row, rowIndex) => renderRow(row, rowIndex, errors))}${renderFieldError(errors.categories)}
    </div>
    <div class="actions">
      <button
        class="button secondary"
        name="addRow"
        value="${Math.max(rows.length - 1, 0)}"
        formaction="/settings/pay-rules#categories"
      >
        Add a category
      </button>
    </div>`;
}
