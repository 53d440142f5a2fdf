import { describeShiftTime } from '@shiftlark/domain/notificationText';
import { formatFullName } from '@shiftlark/domain/personName';
import type { AppDecision } from '@shiftlark/domain/schemas/overview';

import type { ManualEntry } from '../../state/manualEntries';
import { renderCard } from '../components/blocks';
import { renderEntryButton } from '../components/buttons';
import { type Content, html } from '../components/html';
import { renderTable } from '../components/tables';
import { joinDetails } from '../format';

function describeDecision({ outcome, approval }: AppDecision): string {
  if (outcome === 'cancelled') return 'Cancelled. Take it out if it is there';
  if (!approval) return 'A new shift, not filled yet';
  const { employee, coveredEmployee } = approval;
  const action = coveredEmployee
    ? `covers for ${formatFullName(coveredEmployee)}`
    : 'takes this new shift';
  return `${formatFullName(employee)} ${action}`;
}

function renderEntry(entry: ManualEntry<AppDecision>, timezone: string): Content[] {
  const time = describeShiftTime(entry, timezone);
  const manager = entry.approval?.manager;
  return [
    html`${time}
      <p class="hint">${joinDetails(entry.role, entry.location)}</p>`,
    html`${describeDecision(entry)}${manager && html`<p class="hint">Approved by ${formatFullName(manager)}</p>`}`,
    renderEntryButton(
      { keys: [entry.key], isEntered: true, returnPath: '/requests' },
      { label: 'Done', subject: time },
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
      ['Shift', 'What was decided', { header: 'Done', kind: 'action' }],
      entries.map((entry) => renderEntry(entry, timezone)),
    ),
  );
  return html`<div id="manual-entries">${card}</div>`;
}
