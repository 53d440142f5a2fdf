import { join, relative } from 'node:path';

import { uniq } from 'es-toolkit/array/uniq';

import { writeFileAtomically } from '../directory/atomicFiles';
import { ConnectorError } from '../errors';
import { type ExportSummary, listExports, readExportRows } from '../ledger/exportRecords';
import { buildHoursFiles, type HoursRows, type ImportPrefix } from '../outbox/hoursFiles';
import { buildFileName, type OutboxFile } from '../outbox/OutboxFile';
import type { WrittenFile } from '../outbox/staging';
import { fitToLayout } from '../payroll/layouts/fitToLayout';
import { LAYOUTS } from '../payroll/layouts/layouts';
import { fetchSharedIdentifiers } from '../payroll/layouts/sharedIdentifiers';
import { isLayoutName, type LayoutName } from '../payroll/layoutSettings';
import type { PayRows } from '../payroll/payLine';
import { assertRequiredSettings } from '../payroll/payrollSettings';
import type { Session } from '../session';

export const COPY_NAME_PREFIX = 'COPY-';

/** `idPrefix` is the start of exactly one export's id. */
export async function getExport(session: Session, idPrefix: string): Promise<ExportSummary> {
  const [summary, ...otherMatches] = (await listExports(session)).filter(({ id }) =>
    id.startsWith(idPrefix.toLowerCase()),
  );
  if (!summary || otherMatches.length > 0) {
    throw new ConnectorError(
      `${idPrefix} is not the id of one export from this folder. Run exports to list them.`,
    );
  }
  return summary;
}

async function fitRowsToLayout(
  session: Session,
  rows: HoursRows,
  layoutName: LayoutName,
): Promise<HoursRows & PayRows> {
  const layout = LAYOUTS[layoutName];
  const settings = { ...session.configuration.payroll, layout: layoutName };
  assertRequiredSettings(settings);
  if (layout.needsCategories && rows.payLines.some((line) => line.category === null)) {
    throw new ConnectorError(
      `That export was made without pay rules, so it lacks the categories of the ${layout.label} layout.`,
    );
  }

  const { timezone } = session.business;
  const sharedIdentifiers = await fetchSharedIdentifiers(session.api, layout, settings);
  const fittedRows = fitToLayout(layout, { ...rows, settings, timezone }, sharedIdentifiers);
  return { ...rows, ...fittedRows, adjustments: [...rows.adjustments, ...fittedRows.adjustments] };
}

/**
 * Builds the files of an earlier export from its recorded rows, and writes nothing. The file to import
 * is the one whose `prefix` is `importPrefix`. Recorded rows cannot be edited, so one that another
 * layout cannot hold becomes an adjustment.
 */
export async function rebuildExportFiles(
  session: Session,
  summary: ExportSummary,
  importPrefix: ImportPrefix = summary.importPrefix,
): Promise<(OutboxFile & { name: string })[]> {
  const { business, configuration } = session;
  const recordedRows = readExportRows(session, summary);
  const rows = isLayoutName(importPrefix)
    ? await fitRowsToLayout(session, recordedRows, importPrefix)
    : { ...recordedRows, problems: [] };
  // Only a changed setting can make the original layout exclude a row that it held.
  if (importPrefix === summary.importPrefix && rows.problems.length > 0) {
    throw new ConnectorError(uniq(rows.problems).join('\n'));
  }
  return buildHoursFiles(rows, importPrefix, configuration.payroll, business.timezone).map(
    (file) => ({ ...file, name: buildFileName(file, summary, business.timezone) }),
  );
}

/**
 * Writes outside the outbox, so that a copy is never mistaken for new hours. Each `importPrefix` has a
 * directory, because the adjustments differ between layouts.
 */
export async function writeExportCopy(
  session: Session,
  summary: ExportSummary,
  importPrefix: ImportPrefix,
): Promise<WrittenFile[]> {
  const files = await rebuildExportFiles(session, summary, importPrefix);
  const writtenFiles: WrittenFile[] = [];
  for (const { name, content, ...file } of files) {
    const path = join(session.paths.copies, importPrefix, COPY_NAME_PREFIX + name);
    await writeFileAtomically(path, content);
    writtenFiles.push({ ...file, path: relative(session.paths.root, path) });
  }
  return writtenFiles;
}
