import { EOL } from 'node:os';

import { quoteText } from '../formatting';
import { formatQuestion } from '../questions/formatQuestion';
import type { Diagnostic } from '../table/Diagnostics';
import type { FileResult } from './FileResult';

export const REPORT_SUFFIX = '.errors.txt';

export function formatDiagnostic({ rowNumber, cell, message, settingAdvice }: Diagnostic): string {
  const text = settingAdvice ? `${message}. ${settingAdvice}.` : `${message}.`;
  if (rowNumber === undefined) return text;
  if (!cell) return `Row ${rowNumber}: ${text}`;
  const subject = cell.text === '' ? 'The empty cell' : quoteText(cell.text);
  return `Row ${rowNumber}, ${cell.header}: ${subject} ${text}`;
}

/** Returns the text that is saved beside a file in `failed`. */
export function formatFileReport({ fileName, summary, errors, questions }: FileResult): string {
  return [
    `${fileName}: ${summary}`,
    ...(errors.length > 0
      ? ['Fix the file, or export it again, and put it back in the inbox.']
      : []),
    '',
    ...errors.map(formatDiagnostic),
    ...questions.flatMap((question) => formatQuestion(question)),
    '',
  ].join(EOL);
}
