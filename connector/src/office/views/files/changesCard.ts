import { sortBy } from 'es-toolkit/array/sortBy';
import { upperFirst } from 'es-toolkit/string/upperFirst';

import { formatNumber, truncateList } from '../../../formatting';
import { countNotifiedEmployees, type FileChange } from '../../../inbox/fileChanges';
import type { FileResult } from '../../../inbox/FileResult';
import { renderCard, renderChip, renderReplacement } from '../components/blocks';
import { type Content, type Html, html } from '../components/html';
import { paginateItems, renderTable } from '../components/tables';

const MAX_NAME_COUNT = 3;

/** In display order: what is hardest to undo comes first. */
const OUTCOMES = {
  cancelled: { order: 0, tone: 'error', label: 'Cancelled' },
  changed: { order: 1, tone: 'warning', label: 'Changed' },
  added: { order: 2, tone: 'success', label: 'Added' },
} as const;

function describeAudience(changes: FileChange[]): string {
  const count = countNotifiedEmployees(changes);
  if (count === 0) return 'Nobody will get a notification.';
  return `${count === 1 ? '1 person' : `${formatNumber(count)} people`} will be told.`;
}

function renderChange(change: FileChange, namesByNumber: Map<string, string>): Content[] {
  const { tone, label } = OUTCOMES[change.outcome];
  const [subject, ...details] = change.parts.map(
    ({ text, previousText }) =>
      html`<span>${previousText ? renderReplacement(previousText, text) : text}</span>`,
  );
  const names = change.notifiedEmployeeExternalIds.map(
    (number) => namesByNumber.get(number) ?? number,
  );
  return [
    renderChip(tone, label),
    html`<strong>${subject}</strong>
      <div class="parts">${details}</div>`,
    truncateList(names, MAX_NAME_COUNT).join(', ') || '–',
  ];
}

export function renderChangesCard(
  { summary, changes }: FileResult,
  namesByNumber: Map<string, string>,
  url: URL,
): Html {
  const { items, pager } = paginateItems(
    sortBy(changes, [({ outcome }) => OUTCOMES[outcome].order]),
    url,
  );
  return renderCard(
    {
      title: upperFirst(summary),
      description: changes.length > 0 ? describeAudience(changes) : undefined,
    },
    changes.length > 0 &&
      renderTable(
        ['Change', 'Record', 'Who is told'],
        items.map((change) => renderChange(change, namesByNumber)),
        'changes',
      ),
    pager,
  );
}
