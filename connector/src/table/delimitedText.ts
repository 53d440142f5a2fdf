import Papa from 'papaparse';

/** `="0042"` and `'0042` are how programs make a spreadsheet keep a number as text. */
const TEXT_MARKUP_PATTERN = /^="([^"]*)"$|^'(\d+)$/;

/** Replaces no-break spaces, which make visually equal values compare as different. */
function cleanCell(text: string): string {
  return text.replaceAll('\u00a0', ' ').trim().replace(TEXT_MARKUP_PATTERN, '$1$2');
}

/** Splits `text` into rows of trimmed cells: all of them, or the first `rowLimit`. */
export function parseDelimitedText(
  text: string,
  delimiter: string,
  rowLimit?: number,
): Papa.ParseResult<string[]> {
  // Papa Parse expects one kind of line ending, and no spaces around a quoted cell.
  const paddedQuotedCell = new RegExp(`(^|${delimiter}) *((?:"[^"]*")+) *`, 'gm');
  const normalizedText = text.replaceAll(/\r\n?/g, '\n').replaceAll(paddedQuotedCell, '$1$2');
  return Papa.parse(normalizedText, { delimiter, preview: rowLimit, transform: cleanCell });
}
