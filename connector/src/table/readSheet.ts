import { orderBy } from 'es-toolkit/array/orderBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { quoteText } from '../formatting';
import type { DecimalMark } from '../values/decimals';
import { parseDelimitedText } from './delimitedText';
import type { Diagnostics } from './Diagnostics';

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_ROW_COUNT = 50;

const TOTAL_LABEL_PATTERN =
  /^(grand |sub[- ]?|report )?totals?( (for .+|hours|cost|pay|employees|staff|records|rows))?[:\s\d.,]*$/i;
const AMOUNT_PATTERN = /^[-(\p{Sc}]*[\d\s.,]+[)\p{Sc}]*$/u;
const FOOTER_PATTERN =
  /^(printed|generated|exported|created|prepared) (by|on|at)\b|^(page \d+( of \d+)?|end of report|\d+ (employees|records|rows))$/i;
const MAX_FOOTER_VALUE_COUNT = 3;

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

/** Returns the label of a row of totals, or of a footer that a report adds below its data. */
function findFooterLabel(texts: string[]): string | undefined {
  const values = texts.filter(Boolean);
  const [firstValue = ''] = values;
  if (TOTAL_LABEL_PATTERN.test(firstValue)) return firstValue;
  if (FOOTER_PATTERN.test(firstValue) && values.length <= MAX_FOOTER_VALUE_COUNT) return firstValue;
  const [label = '', ...otherLabels] = values.filter((value) => !AMOUNT_PATTERN.test(value));
  return otherLabels.length === 0 && TOTAL_LABEL_PATTERN.test(label) ? label : undefined;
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
    const footerLabel = findFooterLabel(texts);
    const surplusTexts = texts.slice(headers.length);
    if (footerLabel) {
      notes.push({
        rowNumber,
        message: `Skipped, because ${quoteText(footerLabel)} marks a total or footer`,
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
