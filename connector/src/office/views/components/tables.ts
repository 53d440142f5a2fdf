import { clamp } from 'es-toolkit/math/clamp';

import { formatNumber } from '../../../formatting';
import { renderLinkButton } from './buttons';
import { type Content, type Html, html } from './html';

const PAGE_SIZE = 200;

export type TableColumn = string | { header: string; kind: 'number' | 'action' };

function getCellClass(column: TableColumn | undefined): string | undefined {
  return typeof column === 'object' ? column.kind : undefined;
}

export function renderTableHead(columns: TableColumn[]): Html {
  const cells = columns.map((column) => {
    const header = typeof column === 'string' ? column : column.header;
    return html`<th scope="col" class="${getCellClass(column)}"><span>${header}</span></th>`;
  });
  return html`<thead>
    <tr>
      ${cells}
    </tr>
  </thead>`;
}

export function renderTableRow(columns: TableColumn[], cells: Content[], className?: string): Html {
  return html`<tr class="${className}">
    ${cells.map((cell, index) => html`<td class="${getCellClass(columns[index])}">${cell}</td>`)}
  </tr>`;
}

export function renderTable(columns: TableColumn[], rows: Content[][], className?: string): Html {
  return html`<table class="${className}">
    ${renderTableHead(columns)}
    <tbody>
      ${rows.map((cells) => renderTableRow(columns, cells))}
    </tbody>
  </table>`;
}

/** Returns the path and query of `url`, with `parameters` and without its one-time notice. */
export function getPagePath(url: URL, parameters: Record<string, string> = {}): string {
  const query = new URLSearchParams({ ...Object.fromEntries(url.searchParams), ...parameters });
  query.delete('notice');
  return query.size > 0 ? `${url.pathname}?${query.toString()}` : url.pathname;
}

/** Returns the items of the page that the query parameter `parameterName` of `url` selects. */
export function paginateItems<Item>(
  allItems: Item[],
  url: URL,
  parameterName = 'page',
): { items: Item[]; pager: Content } {
  const pageCount = Math.ceil(allItems.length / PAGE_SIZE);
  if (pageCount <= 1) return { items: allItems, pager: null };

  const pageNumber = clamp(
    Number.parseInt(url.searchParams.get(parameterName) ?? '') || 1,
    1,
    pageCount,
  );
  const startIndex = (pageNumber - 1) * PAGE_SIZE;
  const items = allItems.slice(startIndex, startIndex + PAGE_SIZE);

  function renderPageLink(label: string, targetNumber: number): Content {
    return renderLinkButton(getPagePath(url, { [parameterName]: String(targetNumber) }), { label });
  }

  const pager = html`<div class="actions end">
    <span class="muted">
      ${formatNumber(startIndex + 1)} to ${formatNumber(startIndex + items.length)} of
      ${formatNumber(allItems.length)}
    </span>
    ${pageNumber > 1 && renderPageLink('Previous', pageNumber - 1)}
    ${pageNumber < pageCount && renderPageLink('Next', pageNumber + 1)}
  </div>`;
  return { items, pager };
}
