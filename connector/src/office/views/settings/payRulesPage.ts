import { union } from 'es-toolkit/array/union';
import { upperFirst } from 'es-toolkit/string/upperFirst';

import type { PayAmount } from '../../../payroll/payLine';
import { DEFAULT_GROUP } from '../../../payroll/payRules';
import { EXAMPLE_NAMES } from '../../../payroll/payRulesFile';
import type { PayRulesForm } from '../../forms/payRulesForm';
import { renderBanner, renderCard, renderFailure } from '../components/blocks';
import { renderConfirmation, renderHiddenFields } from '../components/buttons';
import { type FormValues, renderFieldRow, renderInput, renderSelect } from '../components/fields';
import { type Content, type Html, html } from '../components/html';
import { renderTable } from '../components/tables';
import { formatQuantity } from '../format';
import type { Page } from '../layout';
import { renderCategoryRows } from './categoryRows';
import { renderSettingsPage, renderTabs } from './settingsPage';

const PATH = '/settings/pay-rules';
const BLANK_HOLIDAYS = ['', '', ''];

export interface PayRulesView {
  form: PayRulesForm;
  errors: FormValues;
  /** Empty without pay-rules.json. */
  groupNames: string[];
  sample: PayAmount[] | { failure: string };
  saveFailure: string | undefined;
}

export function getGroupPath(groupName: string): string {
  return `${PATH}?group=${encodeURIComponent(groupName)}`;
}

function isDefaultGroup({ form, groupNames }: PayRulesView): boolean {
  return groupNames.length === 0 || form.storedGroupName.toLowerCase() === DEFAULT_GROUP;
}

function renderGroupBar(view: PayRulesView): Html {
  const { form, groupNames } = view;
  if (groupNames.length === 0) {
    const lines = [
      'Until you save some, each day is exported as one number of hours. Shiftlark sorts hours, and never works out money.',
    ];
    return renderBanner({ tone: 'info', title: 'You have no pay rules yet', lines });
  }

  const tabs = union(groupNames, ['']).map((name) => ({
    label:
      name.toLowerCase() === DEFAULT_GROUP ? 'Staff with no pay group' : name || 'Add a pay group',
    path: getGroupPath(name),
  }));
  const removal = isDefaultGroup(view)
    ? {
        label: 'Turn off pay rules',
        text: 'Hours are then exported without categories.',
        path: `${PATH}/disable`,
      }
    : {
        label: 'Remove this pay group',
        text: 'Nobody on your staff list may still have it on pay day.',
        path: `${PATH}/remove-group`,
      };
  return html`<div class="page-header">
    ${renderTabs('Pay groups', tabs, getGroupPath(form.storedGroupName))}
    ${
      form.storedGroupName &&
      renderConfirmation(
        { label: removal.label, variant: 'text' },
        {
          ...removal,
          title: `${removal.label}?`,
          variant: 'danger',
          fields: { groupName: form.storedGroupName },
        },
      )
    }
  </div>`;
}

function renderGroupName(view: PayRulesView): Content {
  const { groupName } = view.form;
  if (isDefaultGroup(view)) return renderHiddenFields({ groupName });
  return renderCard(
    { title: 'Pay group' },
    renderFieldRow(
      renderInput(
        { values: { groupName } },
        {
          name: 'groupName',
          label: 'Group name',
          hint: 'As in the Pay group column of your staff list.',
        },
      ),
    ),
  );
}

function renderCategoriesCard({ form, errors }: PayRulesView): Html {
  const exampleLinks = EXAMPLE_NAMES.map(
    (name) =>
      html`<a href="${getGroupPath(form.groupName)}&example=${name}"
        >${upperFirst(name.replaceAll('-', ' '))}</a
      >`,
  );
  return renderCard(
    {
      title: 'Pay categories',
      description:
        'Each minute goes to the first category that fits, so give the last one only a name.',
    },
    html`<div class="actions hint">
      Start from an example, which is not an award: ${exampleLinks}
    </div>`,
    renderCategoryRows(form.rows, errors),
  );
}

function renderOvertimeCard({ form: { values }, errors }: PayRulesView): Html {
  const form = { values, errors };
  return renderCard(
    { title: 'When overtime starts', description: 'Leave a limit empty if you have none.' },
    renderFieldRow(
      renderInput(form, {
        name: 'dailyOvertimeHours',
        label: 'After this many hours in a day',
        type: 'number',
      }),
      renderInput(form, {
        name: 'weeklyOvertimeHours',
        label: 'After this many hours in a week',
        type: 'number',
      }),
      renderSelect(form, {
        name: 'overtimeDay',
        label: 'Hours after midnight count toward',
        choices: [
          { value: 'timesheet', label: 'The day the shift started' },
          { value: 'calendar', label: 'The next day' },
        ],
      }),
    ),
  );
}

function renderHolidaysCard({ holidays }: PayRulesForm): Html {
  const inputs = [...holidays, ...BLANK_HOLIDAYS].map(
    (date, index) =>
      html`<input type="date" name="holidays" value="${date}" aria-label="Holiday ${index + 1}" />`,
  );
  return renderCard(
    {
      title: 'Public holidays',
      description: 'These apply to every pay group. Clear a date to remove it.',
      action: html`<button class="button secondary" formaction="${PATH}#holidays">
        Add more dates
      </button>`,
    },
    html`<div id="holidays" class="field-row compact">${inputs}</div>`,
  );
}

function renderSampleCard({ form, sample }: PayRulesView): Html {
  const result =
    'failure' in sample
      ? renderFailure('This shift cannot be sorted yet', sample.failure)
      : renderTable(
          ['Goes to', { header: 'Amount', kind: 'number' }],
          sample.map((amount) => [
            amount.category,
            html`<strong>${formatQuantity(amount)}</strong>`,
          ]),
        );
  return renderCard(
    {
      title: 'Try a shift',
      description: 'See how the rules above sort it, as the first shift of its week.',
      action: html`<button class="button secondary">Sort this shift</button>`,
    },
    html`<div id="sample" class="field-row compact">
      ${renderInput(form, { name: 'date', label: 'Date', type: 'date' })}
      ${renderInput(form, { name: 'startTime', label: 'Start', type: 'time' })}
      ${renderInput(form, { name: 'endTime', label: 'End', type: 'time' })}
      ${renderInput(form, { name: 'breakMinutes', label: 'Break, in minutes', type: 'number' })}
    </div>`,
    result,
  );
}

export function renderPayRulesPage(view: PayRulesView): Page {
  const { form } = view;
  // Enter presses a form's first button, which would otherwise remove a category.
  const defaultButton = html`<button hidden>Sort this shift</button>`;
  return renderSettingsPage(PATH, [
    renderFailure('Nothing was saved', view.saveFailure),
    renderGroupBar(view),
    html`<form class="stack" method="post" action="${PATH}#sample">
      ${defaultButton}${renderHiddenFields({ storedGroupName: form.storedGroupName })}
      ${[renderGroupName(view), renderCategoriesCard(view), renderOvertimeCard(view), renderHolidaysCard(form), renderSampleCard(view)]}
      <div class="actions sticky">
        <button class="button primary" formaction="${PATH}/save">Save pay rules</button>
      </div>
    </form>`,
  ]);
}
