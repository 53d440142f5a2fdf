import type { DateRange } from '@shiftlark/domain/businessDate';
import { dateRangeSchema, dateSchema, MAX_DATE_RANGE_DAYS } from '@shiftlark/domain/schemas/common';
import {
  type TimesheetException,
  timesheetExceptionSchema,
} from '@shiftlark/domain/schemas/timesheetException';
import { sumBy } from 'es-toolkit/math';

import type { DirectoryOptions } from '../directory/layout';
import { ConnectorError } from '../errors';
import { formatCount, formatDate, formatDateRange } from '../formatting';
import type { ExitCode, Host } from '../Host';
import { formatHours } from '../outbox/cellFormats';
import { moveStagedFiles, stageFiles } from '../outbox/deliverBatch';
import { buildExceptionFile, describeException } from '../outbox/exceptions';
import { processOutbox } from '../outbox/processOutbox';
import { runInSession, type Session } from '../session';

interface ExportCommandOptions extends DirectoryOptions, DateRange {
  dryRun?: boolean;
}

function parsePayPeriod({ from, to }: DateRange): DateRange {
  for (const [name, date] of Object.entries({ from, to })) {
    if (!dateSchema.safeParse(date).success) {
      throw new ConnectorError(`--${name} ${date} is not a date. Write it like 2027-03-08.`);
    }
  }
  if (!dateRangeSchema.safeParse({ from, to }).success) {
    throw new ConnectorError(
      `--from must be the pay period's first day and --to its last, within ${MAX_DATE_RANGE_DAYS} days.`,
    );
  }
  return { from, to };
}

async function exportTimesheets(session: Session, { from, to }: DateRange): Promise<void> {
  const { printResult, printStatus } = session.host;
  printStatus(`Collecting the hours up to ${formatDate(to)}...`);
  const timesheets = await processOutbox(session, { timesheetEndDate: to });
  if (timesheets.length === 0) {
    printResult(`There are no new hours up to ${formatDate(to)}. Hours are exported only once.`);
    return;
  }

  const hours = formatHours(sumBy(timesheets, (timesheet) => timesheet.deltaMinutes));
  printResult(`Exported ${hours} hours in ${formatCount(timesheets.length, 'timesheet')}.`);
  const lateCount = timesheets.filter(({ date, revision }) => date < from || revision > 1).length;
  if (lateCount > 0) {
    printResult(
      `That includes ${formatCount(lateCount, 'day')} from before ${formatDate(from)} or changed since an earlier export.`,
    );
  }
}

async function reportExceptions(
  { api, host }: Session,
  period: DateRange,
): Promise<TimesheetException[]> {
  const exceptions = await api.listItems(
    '/connector/timesheet-exceptions',
    timesheetExceptionSchema,
    { ...period },
  );
  host.printResult(
    `${formatDateRange(period)} has ${formatCount(exceptions.length, 'exception')}.`,
  );
  for (const exception of exceptions) host.printResult(`  ${describeException(exception)}`);
  if (exceptions.some((exception) => exception.isHeldBack)) {
    host.printResult(
      'A day that is held back goes in the first export after it is settled in the app.',
    );
  }
  return exceptions;
}

export function runExport(host: Host, options: ExportCommandOptions): Promise<ExitCode> {
  const period = parsePayPeriod(options);
  return runInSession<ExitCode>(host, options, async (session) => {
    if (options.dryRun) {
      host.printResult('This is a dry run: no hours are exported.');
      await reportExceptions(session, period);
      return 0;
    }

    await exportTimesheets(session, period);
    const files = [buildExceptionFile(await reportExceptions(session, period))];
    await stageFiles(session.paths.staging, files);
    await moveStagedFiles(session, session.paths.staging, files, `${period.from}-${period.to}`);
    return 0;
  });
}
