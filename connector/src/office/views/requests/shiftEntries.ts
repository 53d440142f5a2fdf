import { describeShiftTime } from '@shiftlark/domain/notificationText';
import { formatFullName } from '@shiftlark/domain/personName';
import type { ExportedShiftRequest } from '@shiftlark/domain/schemas/exportBatch';
import type { AppDecision } from '@shiftlark/domain/schemas/overview';

import type { ManualEntry } from '../../state/manualEntries';
import { renderCard } from '../components/blocks';
import { renderEntryButton } from '../components/buttons';
import { type Content, html } from '../components/html';
import { renderTable } from '../components/tables';
import { joinDetails } from '../format';

function renderShift(shift: ExportedShiftRequest['shift'], timezone: string): Content {
  return html`${describeShiftTime(shift, timezone)}
    <p class="hint">${joinDetails(shift.role, shift.location)}</p>`;
}

function renderDecision({ outcome, isPosted, approvals }: AppDecision): Content {
  if (outcome === 'cancelled') return 'Cancelled. Take it out if it is there';
  if (approvals.length === 0) return 'A new shift, not filled yet';
  return approvals.map(({ employee, coveredEmployee, decidedByName }) => {
    const action = coveredEmployee
      ? `covers for ${formatFullName(coveredEmployee)}`
      : `takes this ${isPosted ? 'new' : 'unfilled'} shift`;
    return html`<p>${formatFullName(employee)} ${action}</p>
      ${decidedByName && html`<p class="hint">Approved by ${decidedByName}</p>`}`;
  });
}

function renderEntry(entry: ManualEntry<AppDecision>, timezone: string): Content[] {
  return [
    renderShift(entry, timezone),
    renderDecision(entry),
    renderEntryButton(
      { keys: [entry.key], isEntered: true, returnPath: '/requests' },
      { label: 'Mark as entered', subject: describeShiftTime(entry, timezone) },
    ),
  ];
}

export function renderShiftEntries(entries: ManualEntry<AppDecision>[], timezone: string): Content {
  if (entries.length === 0) return null;
  const card = renderCard(
    {
      title: 'To put in your roster',
      description: 'Managers decided these in the app. Staff already see them.',
    },
    renderTable(
      ['Shift', 'What was decided', { header: 'Entered', kind: 'action' }],
      entries.map((entry) => renderEntry(entry, timezone)),
    ),
  );
  return html`<div id="manual-entries">${card}</div>`;
}

export function renderAppDeclines(requests: ExportedShiftRequest[], timezone: string): Content {
  if (requests.length === 0) return null;
  return renderCard(
    { title: 'Declined in the app', description: 'Your roster needs no change for these.' },
    renderTable(
      ['Shift', 'Who asked', 'Declined by'],
      requests.map((request) => [
        renderShift(request.shift, timezone),
        formatFullName(request),
        html`${request.decidedByName}
        ${request.reason && html`<p class="hint">${request.reason}</p>`}`,
      ]),
    ),
  );
}
