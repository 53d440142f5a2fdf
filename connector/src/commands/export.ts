import type { DateRange } from '@shiftlark/domain/businessDate';
import { dateRangeSchema, dateSchema, MAX_DATE_RANGE_DAYS } from '@shiftlark/domain/schemas/common';

import { assertInitializedDirectory, type DirectoryOptions } from '../directory/paths';
import { ConnectorError } from '../errors';
import { formatDate } from '../formatting';
import type { ExitCode, Host } from '../Host';
import { exportPayPeriod } from '../payDay/exportPayPeriod';
import { previewExport } from '../payDay/previewExport';
import { formatQuestion } from '../questions/formatQuestion';
import { runInSession, type Session } from '../session';
import { formatDelivery, formatExceptions, formatWrittenFile } from './formatDelivery';
import { formatPreview } from './formatPreview';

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

function assertNoProblems(problems: string[]): void {
  if (problems.length === 0) return;
  throw new ConnectorError(
    ['No new hours can be exported until these are fixed.', ...problems].join('\n  '),
  );
}

async function printPreview(session: Session, period: DateRange): Promise<ExitCode> {
  const preview = await previewExport(session, period);
  session.host.printResult('This is a dry run: no hours are exported.');
  for (const line of formatPreview(preview, period)) session.host.printResult(line);
  assertNoProblems(preview.problems);
  return 0;
}

async function exportAndPrint(session: Session, period: DateRange): Promise<ExitCode> {
  const { printResult, printStatus } = session.host;
  printStatus(`Collecting the hours up to ${formatDate(period.to)}...`);
  const result = await exportPayPeriod(session, period);

  const lines = result.deliveries.flatMap(formatDelivery);
  if (result.status === 'exported') {
    if (!result.deliveries.some((delivery) => delivery.summary)) {
      lines.push(
        `There are no new hours up to ${formatDate(period.to)}. Hours are exported only once.`,
      );
    }
    lines.push(
      ...formatExceptions(result.exceptions, period),
      formatWrittenFile(result.exceptionFile),
    );
  }
  for (const line of [
    ...lines,
    ...result.questions.flatMap((question) => formatQuestion(question)),
  ]) {
    printResult(line);
  }

  if (result.status === 'invalid') assertNoProblems(result.problems);
  if (result.status === 'unanswered') printStatus('No hours were exported.');
  return result.status === 'exported' ? 0 : 1;
}

export function runExport(host: Host, options: ExportCommandOptions): Promise<ExitCode> {
  const period = parsePayPeriod(options);
  assertInitializedDirectory(host, options);
  return runInSession(host, options, (session) =>
    options.dryRun ? printPreview(session, period) : exportAndPrint(session, period),
  );
}
