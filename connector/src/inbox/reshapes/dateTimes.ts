import { replaceRows, setCells, type TextRow, type TextTable } from '../../table/TextTable';

/** The date has a year, and the time has minutes or am or pm. */
const DATE_TIME_PATTERN =
  /^(?<date>[^:]{4,40}\d),?[\sT]+(?<time>\d\d?(:\d\d){1,2}|\d\d?(?=\s*[ap]\.?m))(\.0+)?(?<suffix>.*)$/i;

function splitCell(row: TextRow, timeKey: string, dateKey: string): TextRow {
  const { header = '', text = '' } = row.cells[timeKey] ?? {};
  const { date, time, suffix } = DATE_TIME_PATTERN.exec(text)?.groups ?? {};
  if (!date) return row;
  return setCells(row, {
    [dateKey]: { header, text: date },
    [timeKey]: { header, text: `${time}${suffix}` },
  });
}

/** Moves the date of a Start or End such as `8/3/27 17:00` to Date or End date. */
export function splitDateTimes(table: TextTable): TextTable {
  const rows = table.rows.map((row) =>
    splitCell(splitCell(row, 'start', 'date'), 'end', 'endDate'),
  );
  const dateKeys = ['date', 'endDate'].filter((key) => rows.some(({ cells }) => cells[key]));
  return replaceRows(table, rows, dateKeys);
}
