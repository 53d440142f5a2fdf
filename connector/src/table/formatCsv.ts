import Papa from 'papaparse';

/** What a spreadsheet would evaluate, apart from a negative number. It gets a leading apostrophe. */
const FORMULA_PATTERN = /^(?!-\d+\.\d+$)[=+\-@\t\r]/;

export type Cell = string | number | null;

/** With a byte order mark, Excel opens the file as UTF-8 and saves it as UTF-8 again. */
export function formatCsv(rows: Cell[][]): string {
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
