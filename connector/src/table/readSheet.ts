import { orderBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import type { DecimalMark } from '../values/decimals';
import { parseDelimitedText } from './delimitedText';
import type { Diagnostics } from './Diagnostics';

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_ROW_COUNT = 50;

/** The first value of a row that a report adds below its data. */
const FOOTER_PATTERNS = [
  /^(grand |sub[- ]?|report )?totals?( (for .+|hours|cost|pay|employees|staff|records|rows))?[:\s\d.,]*$/i,
  /^(printed|generated|exported|created|prepared) (by|on|at)\b/i,
  /^(page \d+( of \d+)?|end of report|\d+ (employees|records|rows))$/i,
];

export interface SheetRow {
  rowNumber: number;
  /** Trimmed, in the file's column order. */
  texts: string[];
}

/** A file as rows of cells. Nothing that takes a Sheet depends on the delimiter. */
export interface Sheet {
  headers: string[];
  rows: SheetRow[];
  /** Null when only the values can show it. */
  decimalMark: DecimalMark | null;
}

/** Returns how many of `texts` are column headers. */
type HeaderCounter = (texts: string[]) => number;

/**
 * Returns the row and delimiter with the most headers, and then the most values. The delimiter
 * cannot be inferred from the first rows alone, because they may be titles.
 */
function findHeaderRow(
  text: string,
  countHeaders: HeaderCounter,
): SheetRow & { delimiter: string } {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseDelimitedText(text, delimiter, HEADER_SEARCH_ROW_COUNT).data.map((texts, index) => ({
      delimiter,
      rowNumber: index + 1,
      texts,
      headerCount: countHeaders(texts),
      valueCount: texts.filter(Boolean).length,
    })),
  );
  const [headerRow] = orderBy(candidates, ['headerCount', 'valueCount'], ['desc', 'desc']);
  return headerRow ?? { delimiter: ',', rowNumber: 1, texts: [] };
}

/** Splits `text` into headers and data rows. A row with ambiguous cell boundaries is an error. */
export function readSheet(
  text: string,
  countHeaders: HeaderCounter,
  { errors, notes }: Diagnostics,
): Sheet {
  const {
    delimiter,
    rowNumber: headerRowNumber,
    texts: headers,
  } = findHeaderRow(text, countHeaders);
  const result = parseDelimitedText(text, delimiter);
  const misquotedRowNumbers = new Set(result.errors.map(({ row = 0 }) => row + 1));
  for (const rowNumber of misquotedRowNumbers) {
    const message = 'A quotation mark or ditto mark (") is out of place or is never closed';
    errors.push({ rowNumber, message });
  }

  // A paginated report repeats its header on every page.
  const dataRows = result.data
    .map((texts, index) => ({ rowNumber: index + 1, texts }))
    .slice(headerRowNumber)
    .filter(({ texts }) => texts.some(Boolean) && !isEqual(texts, headers))
    .filter(({ rowNumber }) => !misquotedRowNumbers.has(rowNumber));
  // Some programs end every row with a delimiter. If only some rows are longer, their values moved.
  const hasRowOfHeaderLength = dataRows.some(({ texts }) => texts.length === headers.length);

  const rows: SheetRow[] = [];
  for (const { rowNumber, texts } of dataRows) {
    const firstValue = texts.find(Boolean) ?? '';
    const surplusTexts = texts.slice(headers.length);
    if (FOOTER_PATTERNS.some((pattern) => pattern.test(firstValue))) {
      notes.push({
        rowNumber,
        message: `Skipped, because "${firstValue}" starts a total or footer`,
      });
    } else if (surplusTexts.some((surplusText) => surplusText || hasRowOfHeaderLength)) {
      errors.push({
        rowNumber,
        message: `There are ${texts.length} values for ${headers.length} columns. Put quotation marks around a value that contains ${JSON.stringify(delimiter)}`,
      });
    } else {
      rows.push({ rowNumber, texts });
    }
  }
  return { headers, rows, decimalMark: delimiter === ',' ? '.' : null };
}
