import { memoize } from 'es-toolkit/function/memoize';

import { quoteText } from '../../formatting';
import type { ReadContext } from '../../table/columns';
import {
  getCellText,
  replaceRows,
  setCells,
  type TextRow,
  type TextTable,
} from '../../table/TextTable';
import { matchTimeRanges, parseTypedRanges, type TimeRange } from '../../values/timeRanges';
import { ABSENCE_PATTERN } from './nonShiftRows';

/** In place of times, these also mean no shift. */
const NO_SHIFT_PATTERN = /^([-–—]*|none|n\/a|al|holiday)$/i;

/** Returns no ranges for a day off, and until the question is answered. */
export function askTimeRanges(text: string, row: TextRow, context: ReadContext): TimeRange[] {
  // Closing time differs between venues.
  const location = getCellText(row, 'location');
  const answer = context.questionnaire.askQuestion<string>({
    topic: 'times',
    subject: [text.toLowerCase().replaceAll(' ', ''), location.toLowerCase()],
    text: `What times does ${quoteText(text)} mean${location && ` at ${location}`}?`,
    rows: [row],
    choices: [{ value: 'none', label: 'None, leave it out' }],
    typedValue: { label: 'The start and end, such as 7am-3pm', parse: parseTypedRanges },
  });
  return matchTimeRanges(answer ?? '') ?? [];
}

/** Returns a copy of `row` for each range, or a skipped one when `ranges` is empty. */
export function applyTimeRanges(
  row: TextRow,
  ranges: TimeRange[],
  header: string,
  keys: TimeRange,
): TextRow[] {
  if (ranges.length === 0) return [{ ...row, isSkipped: true }];
  return ranges.map(({ start, end }) =>
    setCells(row, { [keys.start]: { header, text: start }, [keys.end]: { header, text: end } }),
  );
}

/** In a roster without Start and End, reads them from a Shift such as `11am-3pm, 5pm-10pm`. */
export function expandShiftCells(table: TextTable, context: ReadContext): TextTable {
  const { indexesByKey } = table;
  if (!indexesByKey.has('shift') || indexesByKey.has('start') || indexesByKey.has('end'))
    return table;

  const findRanges = memoize((text: string) =>
    NO_SHIFT_PATTERN.test(text) || ABSENCE_PATTERN.test(text) ? [] : matchTimeRanges(text),
  );
  const rows = table.rows.flatMap((row) => {
    const { header = '', text = '' } = row.cells.shift ?? {};
    const ranges = findRanges(text) ?? askTimeRanges(text, row, context);
    return applyTimeRanges(row, ranges, header, { start: 'start', end: 'end' });
  });
  return replaceRows(table, rows, ['start', 'end']);
}
