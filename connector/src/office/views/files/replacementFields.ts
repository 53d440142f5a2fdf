import { listValueReplacements, type ValueReplacement } from '../../../columnLayouts/editLayout';
import { formatCount } from '../../../formatting';
import type { ColumnsForm } from '../../forms/columnsForm';
import { type Choice, renderOptions } from '../components/fields';
import { type Content, type Html, html } from '../components/html';
import { renderTable } from '../components/tables';

const BLANK_ROW: ValueReplacement = { header: '', text: '', value: '' };

function renderReplacementRow(
  { header, text, value }: ValueReplacement,
  index: number,
  choices: Choice[],
): Content[] {
  const label = `Replacement ${index + 1}`;
  return [
    html`<select name="replacedHeader" aria-label="${label}, column">
      ${renderOptions(choices, header)}
    </select>`,
    html`<input name="replacedText" value="${text}" aria-label="${label}, in your file" />`,
    html`<input name="replacementValue" value="${value}" aria-label="${label}, read as" />`,
  ];
}

/** Shows the layout's replacements, and three blank rows for more. */
export function renderReplacementFields({ layout, targetHeaders }: ColumnsForm): Html {
  const replacements = listValueReplacements(layout);
  const choices = [
    { value: '', label: 'None' },
    ...targetHeaders.map((header) => ({ value: header, label: header })),
  ];
  const rows = [...replacements, BLANK_ROW, BLANK_ROW, BLANK_ROW].map((replacement, index) =>
    renderReplacementRow(replacement, index, choices),
  );
  const hint =
    replacements.length > 0
      ? formatCount(replacements.length, 'replacement')
      : 'Such as “Lead” in your file for “manager”';

  return html`<details>
    <summary><strong>Replace words</strong> <span class="hint">${hint}</span></summary>
    ${renderTable(['Column', 'In your file', 'Read as'], rows)}
    <p class="hint">Each replaces a whole cell. To remove one, choose None as its column.</p>
  </details>`;
}
