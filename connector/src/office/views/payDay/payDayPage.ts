import type { DateRange } from '@shiftlark/domain/businessDate';
import { sumBy } from 'es-toolkit/math/sumBy';

import { formatCount } from '../../../formatting';
import type { ExportSummary } from '../../../ledger/exportRecords';
import type { PayAdjustment } from '../../../payroll/payLine';
import type { ManualEntry } from '../../state/manualEntries';
import { renderCard, renderEmptyState, renderHero } from '../components/blocks';
import {
  createJobFields,
  renderFormButton,
  renderLinkButton,
  renderSubmitButton,
} from '../components/buttons';
import { renderFieldRow, renderInput } from '../components/fields';
import { type Content, type Html, html } from '../components/html';
import { renderIcon } from '../components/icons';
import { renderQuestions } from '../components/questions';
import { renderTable } from '../components/tables';
import { formatDayOfInstant, formatHours, formatPeriod, formatTime, joinDetails } from '../format';
import type { Page } from '../layout';
import { renderAdjustments } from './adjustments';
import { IMPORT_FILE_LABELS } from './exportPages';
import { renderHoursTable } from './hoursTable';
import { type PreviewView, renderPreviewNotices } from './previewNotices';

interface PayDayView extends PreviewView {
  url: URL;
  timezone: string;
  previousPeriod: DateRange;
  nextPeriod: DateRange;
  summaries: ExportSummary[];
  adjustments: ManualEntry<PayAdjustment>[];
}

export function getPeriodPath({ from, to }: DateRange): string {
  return `/pay-day?from=${from}&to=${to}`;
}

function renderPeriodPicker({ period, previousPeriod, nextPeriod }: PayDayView): Html {
  const form = { values: { ...period } };
  return html`<div class="period-picker">
      <a href="${getPeriodPath(previousPeriod)}" aria-label="Previous period"
        >${renderIcon('previous')}</a
      >
      <button type="button" popovertarget="period" title="Choose other dates">
        ${formatPeriod(period)}
      </button>
      <a href="${getPeriodPath(nextPeriod)}" aria-label="Next period">${renderIcon('next')}</a>
    </div>
    <dialog id="period" popover aria-label="Choose other dates">
      <form class="stack" action="/pay-day">
        <h2>Choose other dates</h2>
        ${renderFieldRow(
          renderInput(form, { name: 'from', label: 'First day', type: 'date' }),
          renderInput(form, { name: 'to', label: 'Last day', type: 'date' }),
        )}
        <div class="actions end">
          <button type="button" class="button text" popovertarget="period">Cancel</button>
          ${renderSubmitButton({ label: 'Show these dates' })}
        </div>
      </form>
    </dialog>`;
}

function describeReadiness({ preview, period, today }: PayDayView): string {
  if (preview.problems.length > 0) return 'Not ready for payroll';
  return period.to >= today ? 'So far in this period' : 'Ready for payroll';
}

function renderTotal(view: PayDayView): Html {
  const { preview, period } = view;
  const { employees, fingerprint, importPrefix, isInterrupted, minutes, problems } = preview;
  const paidCount = employees.filter(({ days }) => days.some((day) => day.timesheet)).length;
  const rosteredMinutes = sumBy(employees, (employee) => employee.rosteredMinutes);
  const exportButton = renderFormButton({
    label: isInterrupted ? 'Finish the export' : `Export ${IMPORT_FILE_LABELS[importPrefix]}`,
    variant: 'secondary',
    path: '/pay-day',
    fields: { ...period, fingerprint, ...createJobFields() },
  });
  return renderHero(
    {
      label: describeReadiness(view),
      figure: `${formatHours(minutes)} hours`,
      detail: joinDetails(
        `Worked by ${formatCount(paidCount, 'employee')}`,
        rosteredMinutes > 0 && `The whole roster has ${formatHours(rosteredMinutes)}, with breaks`,
      ),
    },
    problems.length === 0
      ? exportButton
      : renderLinkButton('/settings/payroll', { label: 'Open Settings' }),
  );
}

function renderNoHours({ period, summaries }: PayDayView): Html {
  const summary = summaries.find((candidate) => candidate.period.to === period.to);
  return renderEmptyState(
    {
      icon: 'payDay',
      title: summary ? 'This period has been exported' : 'No new hours in this period',
      text: summary
        ? 'Any late or corrected hours will appear here.'
        : 'Hours appear here once staff clock off. For another period, use the arrows above.',
    },
    summary &&
      renderLinkButton(`/pay-day/exports/${summary.id}`, {
        label: 'Open the export',
        variant: 'primary',
      }),
  );
}

function renderEarlierExports({ summaries, timezone }: PayDayView): Content {
  if (summaries.length === 0) return null;
  const rows = summaries.map(({ id, period, minutes, createdAt }) => [
    formatPeriod(period),
    html`<span class="muted"
      >${formatDayOfInstant(createdAt, timezone)}, ${formatTime(createdAt, timezone)}</span
    >`,
    formatHours(minutes),
    renderLinkButton(`/pay-day/exports/${id}`, {
      label: 'View',
      variant: 'text',
      subject: formatPeriod(period),
    }),
  ]);
  return renderCard(
    { title: 'Earlier exports' },
    renderTable(
      [
        'Period',
        'Exported',
        { header: 'Hours', kind: 'number' },
        { header: 'View', kind: 'action' },
      ],
      rows,
    ),
  );
}

export function renderPayDayPage(view: PayDayView): Page {
  const { preview, period } = view;
  return {
    title: 'Pay day',
    section: 'payDay',
    toolbar: renderPeriodPicker(view),
    content: [
      preview.timesheetCount > 0 ? renderTotal(view) : renderNoHours(view),
      renderQuestions(preview.questionnaire.listOpenQuestions(), {
        path: '/pay-day/answers',
        label: 'Use these answers',
        fields: { ...period },
      }),
      renderPreviewNotices(view),
      renderAdjustments(view.adjustments, view.url),
      preview.timesheetCount > 0 && renderHoursTable(preview, view.timezone, view.url),
      renderEarlierExports(view),
    ],
  };
}
