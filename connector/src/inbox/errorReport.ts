import { EOL } from 'node:os';

import { sortBy } from 'es-toolkit/array';

import { formatCount } from '../formatting';
import type { Diagnostic } from '../table/FileError';

export const ERROR_REPORT_SUFFIX = '.errors.txt';

const MAX_QUOTED_TEXT_LENGTH = 80;

function quoteCellText(text: string): string {
  if (text === '') return 'The empty cell';
  const isTooLong = text.length > MAX_QUOTED_TEXT_LENGTH;
  // JSON escapes line breaks and the control characters that a terminal would interpret.
  return JSON.stringify(isTooLong ? `${text.slice(0, MAX_QUOTED_TEXT_LENGTH)}...` : text);
}

function formatDiagnostic({ rowNumber, cell, message }: Diagnostic): string {
  if (cell) return `Row ${rowNumber}, ${cell.header}: ${quoteCellText(cell.text)} ${message}.`;
  return rowNumber === undefined ? `${message}.` : `Row ${rowNumber}: ${message}.`;
}

/** Returns a line for each diagnostic, in the file's row order. */
export function formatDiagnostics(diagnostics: Diagnostic[]): string[] {
  return sortBy(diagnostics, [({ rowNumber }) => rowNumber ?? 0]).map(formatDiagnostic);
}

export function formatErrorReport(fileName: string, errors: Diagnostic[]): string {
  return [
    `${fileName} has ${formatCount(errors.length, 'error')}, so nothing in it was published.`,
    'Fix the file, or export it again, and put it back in the inbox.',
    '',
    ...formatDiagnostics(errors),
    '',
  ].join(EOL);
}
