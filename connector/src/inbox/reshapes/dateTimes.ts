import { z } from 'zod';

import { formatZonedDateTime } from '../../outbox/cellFormats';
import type { ReadContext } from '../../table/columns';
import { replaceRows, setCells, type TextRow, type TextTable } from '../../table/TextTable';

/** The date has a year, and the time has minutes or am or pm. */
const DATE_TIME_PATTERN =
  /^(?<date>[^:]{4,40}\d),?[\sT]+(?<time>\d\d?(:\d\d){1,2}|\d\d?(?=\s*[ap]\.?m))(\.0+)?(?<suffix>.*)$/i;
const UTC_PATTERN = /^(?<date>[\d-]{10})[T ](?<time>\d\d:\d\d)[\d:.]* ?(Z|UTC|\+00(:?00)?)$/;

/** Rewrites a date and time in UTC as one in `timezone`, and returns any other `text` as it is. */
function convertUtcDateTime(text: string, timezone: string): string {
  if (!UTC_PATTERN.test(text)) return text;
  const { data: instant } = z.iso
    .datetime()
    .safeParse(text.replace(UTC_PATTERN, '$<date>T$<time>:00Z'));
  return instant ? formatZonedDateTime(instant, timezone) : text;
}

function splitCell(row: TextRow, timeKey: string, dateKey: string, timezone: string): TextRow {
  const { header = '', text = '' } = row.cells[timeKey] ?? {};
  const { date, time, suffix } =
    DATE_TIME_PATTERN.exec(convertUtcDateTime(text, timezone))?.groups ?? {};
  if (!date) return row;
  return setCells(row, {
    [dateKey]: { header, text: date },
    [timeKey]: { header, text: `${time}${suffix}` },
  });
}

/** Moves the date of a Start or End such as `8/3/27 17:00` to Date or End date. */
export function splitDateTimes(
  table: TextTable,
  { business: { timezone } }: ReadContext,
): TextTable {
  const rows = table.rows.map((row) =>
    splitCell(splitCell(row, 'start', 'date', timezone), 'end', 'endDate', timezone),
  );
  const dateKeys = ['date', 'endDate'].filter((key) => rows.some(({ cells }) => cells[key]));
  return replaceRows(table, rows, dateKeys);
}
