import { groupBy } from 'es-toolkit/array/groupBy';
import { memoize } from 'es-toolkit/function/memoize';
import iconv from 'iconv-lite';

import { formatEmployee } from '../../outbox/cellFormats';
import { getDayKey, type PayLine, type PayRows } from '../payLine';
import { getEncoding } from './encodeLayout';
import type { Layout, LayoutInput, LayoutText } from './Layout';

/** A tab-separated file cannot escape these: an apostrophe would stop a name from matching. */
const UNESCAPABLE_PATTERN = /[\t\r\n]|^[=+\-@]./;

interface LineText {
  line: PayLine;
  value: LayoutText;
}

function listLineTexts(
  layout: Layout,
  { payLines, timesheets, settings }: LayoutInput,
): LineText[] {
  const linesByDay = groupBy(payLines, getDayKey);
  return timesheets.flatMap((timesheet) =>
    (linesByDay[getDayKey(timesheet)] ?? []).flatMap((line) =>
      layout.listTexts(line, timesheet, settings).map((value) => ({ line, value })),
    ),
  );
}

function findLineProblems(
  layout: Layout,
  input: LayoutInput,
  sharedIdentifiers: Set<string>,
): Map<PayLine, string> {
  const texts = listLineTexts(layout, input);
  const encoding = getEncoding(layout, input.settings);
  const isEncodable = memoize(
    (text: string) => iconv.decode(iconv.encode(text, encoding), encoding) === text,
  );

  function findCause({ text, maxLength = Infinity, isIdentifier }: LayoutText): string | null {
    if (text === null) return null;
    if (text.length > maxLength) return `it is longer than ${maxLength} characters`;
    if (!isEncodable(text)) {
      return `${encoding} lacks one of its characters. Spell it as the payroll program does, or change the payroll encoding`;
    }
    if (layout.extension !== 'csv' && UNESCAPABLE_PATTERN.test(text)) {
      return 'it has a tab or line break, or starts like a spreadsheet formula';
    }
    if (isIdentifier && sharedIdentifiers.has(text.toLowerCase())) {
      return "another employee has it too. Put each one's name from the payroll program in the employee names of your payroll settings";
    }
    return null;
  }

  const problemsByLine = new Map<PayLine, string>();
  for (const { line, value } of texts) {
    const cause = findCause(value);
    if (!cause) continue;
    problemsByLine.set(
      line,
      `${formatEmployee(line)}: the ${layout.label} file cannot hold the ${value.label} "${value.text}", because ${cause}.`,
    );
  }
  return problemsByLine;
}

/** Splits `input.payLines` into the lines that `layout` can hold, and adjustments for the others. */
export function fitToLayout(
  layout: Layout,
  input: LayoutInput,
  sharedIdentifiers: Set<string>,
): PayRows {
  const problemsByLine = findLineProblems(layout, input, sharedIdentifiers);
  const unitsReason = `The ${layout.label} file holds only hours, and these are units.`;
  const rows: PayRows = { payLines: [], adjustments: [], problems: [...problemsByLine.values()] };
  for (const line of input.payLines) {
    const reason = layout.excludesUnits && line.units ? unitsReason : problemsByLine.get(line);
    if (reason) rows.adjustments.push({ ...line, reason });
    else rows.payLines.push(line);
  }
  return rows;
}
