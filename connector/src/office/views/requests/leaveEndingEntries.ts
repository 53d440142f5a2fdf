import { formatFullName } from '@shiftlark/domain/personName';
import type { ExportedLeaveEnding } from '@shiftlark/domain/schemas/exportBatch';

import type { ManualEntry } from '../../state/manualEntries';
import { renderCard } from '../components/blocks';
import { renderEntryButton } from '../components/buttons';
import { type Content, html } from '../components/html';
import { renderTable } from '../components/tables';
import { describeLeavePeriod, describeLeaveType } from './requestSummaries';

function renderEntry(entry: ManualEntry<ExportedLeaveEnding>): Content[] {
  const name = formatFullName(entry);
  return [
    name,
    html`${describeLeavePeriod(entry)}
      <p class="hint">${describeLeaveType(entry)}</p>`,
    renderEntryButton(
      { keys: [entry.key], isEntered: true, returnPath: '/requests' },
      { label: 'Mark as removed', subject: name },
    ),
  ];
}

export function renderLeaveEndingEntries(entries: ManualEntry<ExportedLeaveEnding>[]): Content {
  if (entries.length === 0) return null;
  const card = renderCard(
    {
      title: 'Available again',
      description:
        'Staff ended these repeating times early. Remove them from your desktop program.',
    },
    renderTable(
      ['Employee', 'No longer unavailable', { header: 'Removed', kind: 'action' }],
      entries.map(renderEntry),
    ),
  );
  return html`<div id="leave-endings">${card}</div>`;
}
