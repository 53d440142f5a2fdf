import { renderCard } from '../components/blocks';
import {
  type Choice,
  type FormState,
  renderFieldRow,
  renderForm,
  renderInput,
  renderRadioCards,
  renderSelect,
  renderTextArea,
} from '../components/fields';
import { type Html, html } from '../components/html';
import type { Page } from '../layout';
import { DATE_ORDER_CHOICES, ENCODING_CHOICES } from './choices';
import { renderSettingsPage } from './settingsPage';

const PATH = '/settings/payroll';
const DEFAULT_CHOICE: Choice = { value: '', label: 'As usual for the layout' };

const LAYOUT_CHOICES: Choice[] = [
  {
    value: '',
    label: 'Shiftlark’s own',
    hint: 'A row for each day, by category if you have pay rules',
  },
  { value: 'myob', label: 'MYOB', hint: 'Timesheets by Card ID. Needs pay rules' },
  { value: 'quickbooks', label: 'QuickBooks Desktop', hint: 'Timer activities. Needs pay rules' },
  {
    value: 'totals',
    label: 'Totals',
    hint: 'A row for each person, as BrightPay takes. Needs pay rules',
  },
  {
    value: 'times',
    label: 'Start and end times',
    hint: 'A row for each shift, as Employment Hero takes',
  },
];

function renderQuickBooksCard(form: FormState): Html {
  return renderCard(
    {
      title: 'QuickBooks',
      description: 'Copy the first two from a Timer List that you export from QuickBooks.',
    },
    renderFieldRow(
      renderInput(form, { name: 'companyName', label: 'Company name' }),
      renderInput(form, {
        name: 'companyCreateTime',
        label: 'Company create time',
        hint: 'The number under COMPANYCREATETIME.',
      }),
    ),
    renderTextArea(form, {
      name: 'employeeNames',
      label: 'Names that QuickBooks spells differently (optional)',
      hint: 'One on each line, by employee number: 1001 = Nair, Priya',
    }),
  );
}

function renderDetailsCard(form: FormState): Html {
  return renderCard(
    { title: 'Details', description: 'Change these only if your program asks for them.' },
    renderFieldRow(
      renderSelect(form, {
        name: 'dateOrder',
        label: 'Write dates',
        hint: 'For QuickBooks, and for start and end times.',
        choices: [DEFAULT_CHOICE, ...DATE_ORDER_CHOICES],
      }),
      renderSelect(form, {
        name: 'encoding',
        label: 'Save text as',
        choices: [DEFAULT_CHOICE, ...ENCODING_CHOICES],
      }),
    ),
    renderTextArea(form, {
      name: 'jobs',
      label: 'The MYOB or QuickBooks job for each location (optional)',
      hint: 'One on each line: Harbour St = 100',
    }),
  );
}

export function renderPayrollPage(form: FormState): Page {
  const content = renderForm(
    form,
    { path: PATH, submitLabel: 'Save settings' },
    html`<fieldset class="card">
        <legend>What does your payroll program import?</legend>
        <p class="muted">
          No layout has been tried in its program, so check your first import against Pay day.
        </p>
        ${renderRadioCards('layout', LAYOUT_CHOICES, form.values.layout ?? '')}
      </fieldset>
      <div class="quickbooks-only">${renderQuickBooksCard(form)}</div>`,
    renderDetailsCard(form),
  );
  return renderSettingsPage(PATH, content);
}
