import { countBy } from 'es-toolkit/array/countBy';

import { formatCount, quoteText } from '../../formatting';
import type { ReadContext } from '../../table/columns';
import type { TextCell } from '../../table/Diagnostics';
import { listUsedIndexes, type TextRow, type TextTable } from '../../table/TextTable';

export const ABSENCE_PATTERN =
  /^((annual|sick|personal|carer['’]?s|parental|[mp]aternity|(un)?paid|long service|study|compassionate|bereavement|on) )?leave$|^([as]\/l|d\/o|rdo|(day )?off|sick|unavailable|vacation|pto)$/i;
const UNPUBLISHED_PATTERN = /^(unpublished|not published|draft|cancell?ed|deleted)$/i;
/** Also matches work, such as "Leave cover" or "Public holiday". */
const POSSIBLE_ABSENCE_PATTERN = /\b(leave|holidays?|sick|absent|toil)\b|^(al|sl|lsl)$/i;

/** The columns that state what a row is. */
const ACTIVITY_KEYS = ['shift', 'role', 'status'];

function isNonShiftText(text: string): boolean {
  return ABSENCE_PATTERN.test(text) || UNPUBLISHED_PATTERN.test(text);
}

function askIsShift(row: TextRow, { header, text }: TextCell, context: ReadContext): boolean {
  const answer = context.questionnaire.askQuestion({
    topic: 'is-shift',
    subject: [header.toLowerCase(), text.toLowerCase()],
    text: `Is a row with ${quoteText(text)} under ${header} a shift to be worked?`,
    rows: [row],
    choices: [
      { value: 'yes', label: 'Yes, publish it' },
      { value: 'no', label: 'No, leave it out' },
    ],
  });
  return answer === 'yes';
}

/** In a roster with a Start column, skips leave, days off and unpublished shifts. */
export function skipNonShiftRows(table: TextTable, context: ReadContext): TextTable {
  const { headers, indexesByKey } = table;
  if (!indexesByKey.has('start')) return table;
  const usedIndexes = listUsedIndexes(table);
  const unusedColumns = [...headers.entries()].filter(([index]) => !usedIndexes.includes(index));

  function findReason(row: TextRow): TextCell | undefined {
    const activityCells = ACTIVITY_KEYS.flatMap((key) => row.cells[key] ?? []);
    const uncertainCells = [
      ...activityCells.filter(({ text }) => POSSIBLE_ABSENCE_PATTERN.test(text)),
      ...unusedColumns
        .map(([index, header]) => ({ header, text: row.texts[index] ?? '' }))
        .filter(({ text }) => isNonShiftText(text)),
    ];
    return (
      activityCells.find(({ text }) => isNonShiftText(text)) ??
      uncertainCells.find((cell) => !askIsShift(row, cell, context))
    );
  }

  const reasons = table.rows.map(findReason);
  const countsByReason = countBy(
    reasons.filter((reason) => reason !== undefined),
    ({ header, text }) => `${quoteText(text)} under ${header}`,
  );
  for (const [reason, count] of Object.entries(countsByReason)) {
    context.diagnostics.notes.push({
      message: `Skipped ${formatCount(count, 'row')} with ${reason}`,
    });
  }
  const rows = table.rows.map((row, index) => (reasons[index] ? { ...row, isSkipped: true } : row));
  return { ...table, rows };
}
