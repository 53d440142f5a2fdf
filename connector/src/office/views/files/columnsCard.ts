import { partition } from 'es-toolkit/array/partition';

import { formatCount } from '../../../formatting';
import type { FileSource } from '../../../inbox/FileSource';
import { isDayHeader } from '../../../inbox/reshapes/dayHeaders';
import type { ColumnsForm } from '../../forms/columnsForm';
import { type Draft, getDraftPath } from '../../state/drafts';
import { renderSubmitButton } from '../components/buttons';
import { type Choice, renderFieldRow, renderOptions, renderSelect } from '../components/fields';
import { type Content, type Html, html } from '../components/html';
import { renderTable } from '../components/tables';
import { joinDetails } from '../format';
import { DATE_ORDER_CHOICES, ENCODING_CHOICES } from '../settings/choices';
import { renderReplacementFields } from './replacementFields';

type Column = ColumnsForm['columns'][number];

const DEFAULT_CHOICE: Choice = { value: '', label: 'As usual' };

function renderSamples({ samples }: Column): Html {
  return html`<span class="muted clamp">${joinDetails(...samples)}</span>`;
}

function renderColumn(column: Column, targetHeaders: string[]): Content[] {
  const choices = [
    { value: '', label: 'Leave out' },
    ...targetHeaders.map((header) => ({ value: header, label: header })),
  ];
  return [
    html`<strong>${column.header}</strong>`,
    renderSamples(column),
    html`<select name="${column.fieldName}" aria-label="${column.header} means">
      ${renderOptions(choices, column.matchedHeaders[0] ?? '')}
    </select>`,
  ];
}

function renderDayColumns([firstColumn, ...otherColumns]: Column[]): Content[][] {
  if (!firstColumn) return [];
  const lastHeader = otherColumns.at(-1)?.header;
  const headers = lastHeader ? `${firstColumn.header} to ${lastHeader}` : firstColumn.header;
  return [
    [
      html`<strong>${headers}</strong>`,
      renderSamples(firstColumn),
      `Shifts on ${formatCount(otherColumns.length + 1, 'day')}`,
    ],
  ];
}

export function renderColumnsCard(
  source: Draft & FileSource,
  columnsForm: ColumnsForm,
  isOpen: boolean,
): Html {
  const { columns, targetHeaders, layout } = columnsForm;
  const [dayColumns, namedColumns] = partition(
    columns.filter(({ header }) => header),
    ({ header }) => source.kind.countDataHeaders !== undefined && isDayHeader(header),
  );
  const unusedHeaders = namedColumns.flatMap((column) =>
    column.matchedHeaders.length > 0 ? [] : column.header,
  );
  const rows = [
    ...namedColumns.map((column) => renderColumn(column, targetHeaders)),
    ...renderDayColumns(dayColumns),
  ];
  const form = { values: { encoding: layout.encoding, dateOrder: layout.dateOrder } };

  return html`<details class="card" ${isOpen && 'open'}>
    <summary>
      <h2>Columns</h2>
      <span class="muted clamp"
        >${unusedHeaders.length > 0 && `Left out: ${unusedHeaders.join(', ')}`}</span
      >
    </summary>
    <form class="stack" method="post" action="${getDraftPath(source)}/columns" data-blocks-send>
      ${rows.length > 0 && renderTable(['In your file', 'First values', 'Means'], rows)}
      ${renderReplacementFields(columnsForm)}
      ${renderFieldRow(
        renderSelect(form, {
          name: 'dateOrder',
          label: 'Dates are written',
          choices: [DEFAULT_CHOICE, ...DATE_ORDER_CHOICES],
        }),
        renderSelect(form, {
          name: 'encoding',
          label: 'Text is saved as',
          choices: [DEFAULT_CHOICE, ...ENCODING_CHOICES],
        }),
      )}
      <div class="actions">
        ${renderSubmitButton({ label: 'Use these columns', variant: isOpen ? 'primary' : 'secondary' })}
        <span class="hint">They are remembered for the next file.</span>
      </div>
    </form>
  </details>`;
}
