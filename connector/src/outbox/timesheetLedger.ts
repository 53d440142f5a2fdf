import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';

import {
  type ExportedTimesheet,
  exportedTimesheetSchema,
} from '@shiftlark/domain/schemas/exportBatch';
import { groupBy, uniq } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { attempt } from 'es-toolkit/util';
import { z } from 'zod';

import { ConnectorError } from '../errors';
import type { Session } from '../session';

// A database that is restored from a backup lacks its later exports and sends those revisions
// again. The ledger, one file per date, records what payroll has already received.

const entrySchema = exportedTimesheetSchema.pick({
  employeeExternalId: true,
  revision: true,
  workedMinutes: true,
  workPeriods: true,
});
type EntriesByEmployee = Map<string, z.infer<typeof entrySchema>>;

function getLedgerPath({ paths, business }: Session, date: string): string {
  return join(paths.ledger, business.id, `${date}.json`);
}

async function readEntries(session: Session, date: string): Promise<EntriesByEmployee> {
  const path = getLedgerPath(session, date);
  const text = existsSync(path) ? await readFile(path, 'utf8') : '[]';
  const [, entries] = attempt(() => z.array(entrySchema).parse(JSON.parse(text)));
  if (!entries) {
    throw new ConnectorError(
      `${relative(session.paths.root, path)} is damaged. Put back a copy of it, or delete it if Shiftlark's server has not been restored from a backup.`,
    );
  }
  return new Map(entries.map((entry) => [entry.employeeExternalId, entry]));
}

/**
 * Drops each of `timesheets` whose revision has been delivered with the same work periods. One with
 * other work periods becomes the next revision of the delivered one.
 */
export async function reconcileTimesheets(
  session: Session,
  timesheets: ExportedTimesheet[],
): Promise<ExportedTimesheet[]> {
  const entriesByDate = new Map<string, EntriesByEmployee>();
  for (const date of uniq(timesheets.map((timesheet) => timesheet.date))) {
    entriesByDate.set(date, await readEntries(session, date));
  }

  return timesheets.flatMap((timesheet) => {
    const entry = entriesByDate.get(timesheet.date)?.get(timesheet.employeeExternalId);
    if (!entry || entry.revision < timesheet.revision) return timesheet;
    if (isEqual(entry.workPeriods, timesheet.workPeriods)) return [];
    return {
      ...timesheet,
      revision: entry.revision + 1,
      deltaMinutes: timesheet.workedMinutes - entry.workedMinutes,
    };
  });
}

/** The files of `timesheets` must already be in the outbox. */
export async function recordTimesheets(
  session: Session,
  timesheets: ExportedTimesheet[],
): Promise<void> {
  const timesheetsByDate = groupBy(timesheets, (timesheet) => timesheet.date);
  for (const [date, dateTimesheets] of Object.entries(timesheetsByDate)) {
    const entries = await readEntries(session, date);
    for (const timesheet of dateTimesheets) {
      entries.set(timesheet.employeeExternalId, entrySchema.parse(timesheet));
    }

    const path = getLedgerPath(session, date);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(`${path}.tmp`, JSON.stringify([...entries.values()]), { flush: true });
    await rename(`${path}.tmp`, path);
  }
}
