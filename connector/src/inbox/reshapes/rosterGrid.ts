import { uniq } from 'es-toolkit/array/uniq';

import { formatNumber } from '../../formatting';
import type { ReadContext } from '../../table/columns';
import { FileError } from '../../table/Diagnostics';
import {
  getCellText,
  listUsedIndexes,
  setCells,
  type TextRow,
  type TextTable,
} from '../../table/TextTable';
import { parseDate } from '../../values/dates';
import { listFileNameDates } from '../fileNameRange';
import { PERSON_COLUMNS } from '../kinds/commonColumns';
import { isDayHeader, parseDayHeader } from './dayHeaders';

/** A row of a list can hold two dates. */
const MIN_DISTINCT_DAY_COUNT = 3;
const MAX_CELL_COUNT = 200_000;

/** A grid can repeat its header row with new dates, once for each week. */
interface GridSection {
  headers: string[];
  rows: TextRow[];
}

export function countDayHeaders(texts: string[]): number {
  const dayCount = uniq(texts).filter(isDayHeader).length;
  return dayCount >= MIN_DISTINCT_DAY_COUNT ? dayCount : 0;
}

function splitSections({ headers, rows }: TextTable, dayIndexes: number[]): GridSection[] {
  let section: GridSection = { headers, rows: [] };
  const sections = [section];
  for (const row of rows) {
    if (dayIndexes.every((index) => isDayHeader(row.texts[index] ?? ''))) {
      section = { headers: row.texts, rows: [] };
      sections.push(section);
    } else {
      section.rows.push(row);
    }
  }
  return sections.filter((candidate) => candidate.rows.length > 0);
}

function findFirstDate(weekday: string, { rows }: TextTable, context: ReadContext): string {
  const [from, to] = listFileNameDates(context.fileName);
  if (from && to) return from;
  return context.questionnaire.requireAnswer({
    topic: 'first-day',
    subject: rows.map(({ texts }) => texts),
    text: `The roster has days but no dates. Which date is its first ${weekday}?`,
    choices: [],
    typedValue: {
      label: 'The date, such as 2027-03-08',
      isSingleUse: true,
      parse: (text) => parseDate(`${weekday} ${text}`, context),
    },
  });
}

/** The cell above a grid's names can be empty or hold any word, such as Agent or Nurse. */
function matchFirstColumnAsNames(table: TextTable, dayIndexes: number[]): TextTable {
  const personKeys = ['employeeExternalId', ...Object.keys(PERSON_COLUMNS)];
  const isFirstColumnUsed = [...listUsedIndexes(table), ...dayIndexes].includes(0);
  if (isFirstColumnUsed || personKeys.some((key) => table.indexesByKey.has(key))) return table;
  const header = table.headers[0] || PERSON_COLUMNS.fullName.header;
  return {
    ...table,
    indexesByKey: new Map(table.indexesByKey).set('fullName', [0]),
    rows: table.rows.map((row) =>
      setCells(row, { fullName: { header, text: row.texts[0] ?? '' } }),
    ),
  };
}

/** A row with no name could continue the person above it, or hold available shifts. */
function checkName(row: TextRow, dayIndexes: number[], { diagnostics }: ReadContext): void {
  if (!row.cells.fullName || row.cells.employeeExternalId || getCellText(row, 'fullName')) return;
  if (dayIndexes.some((index) => row.texts[index])) {
    diagnostics.addError(row, 'fullName', 'must be filled in. For available shifts, write Open');
  }
}

/** Turns a roster with a column for each day into one with a Date and a Shift in each row. */
export function unpivotRosterGrid(source: TextTable, context: ReadContext): TextTable {
  const dayIndexes = source.headers.flatMap((header, index) => (isDayHeader(header) ? index : []));
  if (dayIndexes.length === 0 || source.indexesByKey.has('start')) return source;
  if (dayIndexes.length * source.rows.length > MAX_CELL_COUNT) {
    throw new FileError(
      `The grid has over ${formatNumber(MAX_CELL_COUNT)} cells. Split it into files with fewer days`,
    );
  }

  const table = matchFirstColumnAsNames(source, dayIndexes);
  const getFirstDate = (weekday: string): string => findFirstDate(weekday, table, context);
  const rows: TextRow[] = [];
  let date: string | undefined;
  for (const section of splitSections(table, dayIndexes)) {
    for (const row of section.rows) checkName(row, dayIndexes, context);
    for (const index of dayIndexes) {
      const header = section.headers[index] ?? '';
      date = parseDayHeader(header, date, getFirstDate, context);
      const dateCell = { header, text: date };
      for (const row of section.rows) {
        const shiftCell = { header, text: table.mapValue('shift', row.texts[index] ?? '') };
        rows.push(setCells(row, { date: dateCell, endDate: undefined, shift: shiftCell }));
      }
    }
  }
  const indexesByKey = new Map(table.indexesByKey).set('date', []).set('shift', dayIndexes);
  return { ...table, indexesByKey, rows };
}
