import { minutesInHour } from 'date-fns/constants';
import { attempt } from 'es-toolkit/util/attempt';

import type { ReadContext } from '../../table/columns';
import { getCellText, type TextRow } from '../../table/TextTable';
import { isAmbiguousRange, type TimeRange } from '../../values/timeRanges';
import { countMinutesBetween, getClockFormat, parseTime } from '../../values/times';
import type { Reshape } from '../FileFormat';
import { applyTimeRanges, askTimeRanges } from './shiftCells';

const HALF_DAY_MINUTES = 12 * minutesInHour;

function readRange(row: TextRow, keys: TimeRange): TimeRange {
  return { start: getCellText(row, keys.start), end: getCellText(row, keys.end) };
}

/** Returns `yes` if the rows use the 24-hour clock, and undefined while that is unknown. */
function findIs24HourClock(
  rows: TextRow[],
  keys: TimeRange,
  { layoutKey, questionnaire }: ReadContext,
): 'yes' | 'no' | undefined {
  const has24HourTime = (row: TextRow): boolean =>
    [keys.start, keys.end].some((key) => getClockFormat(getCellText(row, key)) === '24-hour');
  if (rows.some(has24HourTime)) return 'yes';

  const ambiguousRows = rows.filter((row) => isAmbiguousRange(readRange(row, keys)));
  if (!ambiguousRows[0]) return undefined;
  const { start, end } = readRange(ambiguousRows[0], keys);
  return questionnaire.askQuestion({
    topic: '24-hour-clock',
    subject: layoutKey,
    text: `${start} to ${end} has no am or pm. Do files like this always use the 24-hour clock?`,
    rows: ambiguousRows,
    choices: [
      { value: 'yes', label: 'Yes, 5:00 is always in the morning' },
      { value: 'no', label: 'No, ask what such times mean' },
    ],
  });
}

/** 6pm to 12:00 is 18 hours on the 24-hour clock, and probably means midnight. */
function checkLongRange(
  row: TextRow,
  keys: TimeRange,
  is24HourClock: boolean,
  { diagnostics }: ReadContext,
): void {
  const { start, end } = readRange(row, keys);
  const formats = [start, end].map(getClockFormat);
  if (formats.includes('24-hour') || !formats.includes('either')) return;
  const [, minutes] = attempt(() => countMinutesBetween(parseTime(start), parseTime(end)));
  if (minutes === null || minutes <= HALF_DAY_MINUTES) return;

  const key = getClockFormat(end) === 'either' ? keys.end : keys.start;
  if (is24HourClock) {
    diagnostics.addNote(row, key, 'was read as a 24-hour time, so the row lasts over 12 hours');
  } else {
    diagnostics.addError(
      row,
      key,
      'needs am or pm, because without it the row lasts over 12 hours',
    );
  }
}

/** Resolves times that have no am or pm. `keys` are the columns of the start and the end. */
export function createClockFormatCheck(keys: TimeRange): Reshape {
  return (table, context) => {
    const unskippedRows = table.rows.filter((row) => !row.isSkipped);
    const answer = findIs24HourClock(unskippedRows, keys, context);
    const rows = table.rows.flatMap((row) => {
      const range = readRange(row, keys);
      if (row.isSkipped) return row;
      if (answer === 'yes' || !isAmbiguousRange(range)) {
        checkLongRange(row, keys, answer === 'yes', context);
        return row;
      }
      const ranges = answer ? askTimeRanges(`${range.start}-${range.end}`, row, context) : [];
      return applyTimeRanges(row, ranges, row.cells[keys.start]?.header ?? '', keys);
    });
    return { ...table, rows };
  };
}
