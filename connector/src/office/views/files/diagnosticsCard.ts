import { quoteText } from '../../../formatting';
import type { Diagnostic } from '../../../table/Diagnostics';
import type { Sheet } from '../../../table/readSheet';
import { renderCard } from '../components/blocks';
import { type Content, html } from '../components/html';
import { paginateItems, renderTable } from '../components/tables';

export const COLUMNS_ADVICE = 'If the file is right, change how it is read under Columns.';

export function describeDiagnostic({ cell, message, settingAdvice }: Diagnostic): string {
  const text = settingAdvice ? `${message}. ${COLUMNS_ADVICE}` : `${message}.`;
  if (!cell) return text;
  return `${cell.header}: ${cell.text ? quoteText(cell.text) : 'the empty cell'} ${text}`;
}

function renderRowTexts(texts: string[], { cell }: Diagnostic): Content {
  const cells = texts
    .filter(Boolean)
    .map((text) => (text === cell?.text ? html`<mark>${text}</mark>` : html`<span>${text}</span>`));
  return html`<div class="cells">${cells}</div>`;
}

/** Shows each of `diagnostics` beside its row of `sheet`. */
export function renderDiagnosticsCard(
  {
    title,
    diagnostics,
    parameterName,
  }: { title: string; diagnostics: Diagnostic[]; parameterName: string },
  sheet: Sheet | undefined,
  url: URL,
): Content {
  if (diagnostics.length === 0) return null;
  const textsByRowNumber = new Map(sheet?.rows.map(({ rowNumber, texts }) => [rowNumber, texts]));
  const { items, pager } = paginateItems(diagnostics, url, parameterName);
  const rows = items.map((diagnostic) => [
    String(diagnostic.rowNumber),
    renderRowTexts(textsByRowNumber.get(diagnostic.rowNumber ?? 0) ?? [], diagnostic),
    describeDiagnostic(diagnostic),
  ]);
  return renderCard(
    { title },
    renderTable(['Row', 'In your file', 'What to check'], rows, 'diagnostics'),
    pager,
  );
}
