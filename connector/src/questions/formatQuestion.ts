import { truncateList } from '../formatting';
import type { Question } from './Question';

const MAX_LISTED_ROW_COUNT = 20;

export function formatRowNumbers(rowNumbers: number[]): string {
  const numbers = truncateList(rowNumbers.map(String), MAX_LISTED_ROW_COUNT).join(', ');
  return `${rowNumbers.length === 1 ? 'Row' : 'Rows'} ${numbers}`;
}

/** Returns the question's text, followed by indented lines that end with how to answer it. */
export function formatQuestion(question: Question, maxRecordCount = Infinity): string[] {
  const { id, text, rowNumbers, records, choices, typedValue } = question;
  const details = [
    ...(rowNumbers.length > 0 ? [formatRowNumbers(rowNumbers)] : []),
    ...truncateList(records, maxRecordCount),
    ...choices.map(({ value, label }) => `${label}: run answer ${id} ${value}`),
    ...(typedValue ? [`${typedValue.label}: run answer ${id} "..."`] : []),
  ];
  return [text, ...details.map((line) => `  ${line}`)];
}
