import { minutesInHour } from 'date-fns/constants';

import type { Table } from '../../table/Table';
import type { TextRow } from '../../table/textRows';
import { type ClockFormat, countMinutesBetween, getClockFormat } from '../../values/times';

const HALF_DAY_MINUTES = 12 * minutesInHour;

/**
 * 9:00 to 5:00 is 20 hours on a 24-hour clock, and probably means 5 pm. Such a row is an error, or
 * only a note when another row shows that the file uses a 24-hour clock.
 */
export function checkAmbiguousTimes<Values>(
  table: Table<Values>,
  startKey: keyof Values & string,
  endKey: keyof Values & string,
): void {
  const listFormats = (row: TextRow): ClockFormat[] =>
    [startKey, endKey].map((key) => getClockFormat(table.getCellText(row, key)));
  const rows = table
    .selectRows(startKey, endKey)
    .filter(({ values }) => values[startKey] && values[endKey]);
  const has24HourTime = rows.flatMap(listFormats).includes('24-hour');

  for (const row of rows) {
    const formats = listFormats(row);
    if (formats.includes('24-hour') || !formats.includes('either')) continue;
    const minutes = countMinutesBetween(String(row.values[startKey]), String(row.values[endKey]));
    if (minutes <= HALF_DAY_MINUTES) continue;

    const [, endFormat] = formats;
    const key = endFormat === 'either' ? endKey : startKey;
    if (has24HourTime) {
      table.addNote(row, key, 'was read as a 24-hour time, so the row lasts over 12 hours');
    } else {
      table.addError(row, key, 'needs am or pm, because without it the row lasts over 12 hours');
    }
  }
}
