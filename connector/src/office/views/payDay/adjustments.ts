import { formatFullName } from '@shiftlark/domain/personName';

import { formatCount } from '../../../formatting';
import type { PayAdjustment } from '../../../payroll/payLine';
import { type ManualEntry, selectUnentered } from '../../state/manualEntries';
import { renderCard, renderChip } from '../components/blocks';
import { renderEntryButton } from '../components/buttons';
import { type Content, html } from '../components/html';
import { getPagePath, paginateItems, renderTable } from '../components/tables';
import { formatDay, formatQuantity, joinDetails } from '../format';

function renderAdjustment(adjustment: ManualEntry<PayAdjustment>, returnPath: string): Content[] {
  const { key, isEntered, date, category, location, reason } = adjustment;
  const name = formatFullName(adjustment);
  const button = renderEntryButton(
    { keys: [key], isEntered: !isEntered, returnPath },
    { label: isEntered ? 'Undo' : 'Mark as entered', subject: `${name}, ${formatDay(date)}` },
  );
  return [
    html`${name}
      <p class="hint">${adjustment.employeeExternalId}</p>`,
    html`${joinDetails(formatDay(date), category, location)}
      <p class="hint">${reason}</p>`,
    html`<strong>${formatQuantity(adjustment)}</strong>`,
    html`<div class="actions end">${isEntered && renderChip('success', 'Entered')}${button}</div>`,
  ];
}

export function renderAdjustments(adjustments: ManualEntry<PayAdjustment>[], url: URL): Content {
  if (adjustments.length === 0) return null;
  const { items, pager } = paginateItems(adjustments, url, 'adjustments');
  const unenteredCount = selectUnentered(adjustments).length;
  const keys = selectUnentered(items).map(({ key }) => key);
  const returnPath = getPagePath(url);
  const card = renderCard(
    {
      title:
        unenteredCount > 0
          ? `${formatCount(unenteredCount, 'adjustment')} to enter by hand`
          : 'Every adjustment is entered',
      description:
        'The file that you import leaves these out, so type them into your payroll program.',
      action:
        keys.length > 1 &&
        renderEntryButton(
          { keys, isEntered: true, returnPath },
          {
            label: pager ? 'Mark this page as entered' : 'Mark all as entered',
            variant: 'secondary',
          },
        ),
    },
    renderTable(
      [
        'Employee',
        'For',
        { header: 'Amount', kind: 'number' },
        { header: 'Entered', kind: 'action' },
      ],
      items.map((adjustment) => renderAdjustment(adjustment, returnPath)),
    ),
    pager,
  );
  return html`<div id="manual-entries">${card}</div>`;
}
