import Papa from 'papaparse';

/** What a spreadsheet would evaluate, apart from a negative number. It gets a leading apostrophe. */
const FORMULA_PATTERN = /^(?!-\d+\.\d+$)[=+\-@\t\r]/;

export type Cell = string | number | null;

/** A spreadsheet that splits at semicolons or tabs would otherwise start a cell, or a formula, there. */
function hasOtherDelimiter(cell: Cell): boolean {
  return typeof cell === 'string' && /[;\t]/.test(cell);
}

/** With a byte order mark, Excel opens the file as UTF-8 and saves it as UTF-8 again. */
export function formatCsv(rows: Cell[][]): string {
  const text = Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN, quotes: hasOtherDelimiter });
  return `${Papa.BYTE_ORDER_MARK}${text}\r\n`;
}
