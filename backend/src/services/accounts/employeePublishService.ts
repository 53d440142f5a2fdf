import { toBusinessDate } from '@shiftlark/domain/businessDate';
import { formatFullName } from '@shiftlark/domain/personName';
import { normalizePhoneNumber } from '@shiftlark/domain/phoneNumber';
import type { Business } from '@shiftlark/domain/schemas/business';
import {
  type EmployeesPublish,
  type PublishedEmployee,
  publishedEmployeeSchema,
} from '@shiftlark/domain/schemas/employee';
import type { ErrorDetail } from '@shiftlark/domain/schemas/error';
import {
  MAX_WARNING_COUNT,
  type PublishQuery,
  type PublishResponse,
} from '@shiftlark/domain/schemas/publish';
import { eq, sql } from 'drizzle-orm';
import { isEqual, pick, unionBy, without } from 'es-toolkit';

import {
  buildAnyOfCondition,
  buildUpsertAssignments,
  selectJsonRows,
} from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { type EmployeeRow, employees } from '../../models/employees';
import type { BusinessContext } from '../context';
import { findUnacknowledgedBatch } from '../exports/exportBatchService';
import { runWithBusinessLock } from '../locks';
import { assertValidRows, buildPublishResponse, findRepeatedRows } from '../publishing';
import { revokeActivationCodes } from './credentialWrites';
import { type EmployeeChange, planEmployeeChanges } from './employeePublishPlan';
import { listEmploymentEndWarnings } from './employmentEndWarnings';
import { listLocationWarnings } from './locationWarnings';
import { revokeAccess } from './revocationService';
import { revokeSessions } from './sessionService';

const PHONE_FIELDS = ['phone', 'emergencyPhone'] as const;
const PUBLISHED_COLUMNS = publishedEmployeeSchema
  .omit({ identity: true, previousExternalId: true })
  .keyof().options;
// Assigning the key column externalId would take a lock that blocks foreign key checks on the row.
const UPDATED_COLUMNS = [...without(PUBLISHED_COLUMNS, 'externalId'), 'lastPublished'] as const;

function normalizePhoneNumbers(
  rows: PublishedEmployee[],
  { countryCode }: Business,
): { normalizedRows: PublishedEmployee[]; phoneErrors: ErrorDetail[] } {
  const phoneErrors: ErrorDetail[] = [];
  const normalizedRows = rows.map((row, index) => {
    const normalizedRow = { ...row };
    for (const field of PHONE_FIELDS) {
      const value = row[field];
      if (typeof value !== 'string') continue;
      normalizedRow[field] = normalizePhoneNumber(value, countryCode);
      if (value !== '' && normalizedRow[field] === null) {
        const message = `must be a phone number in ${countryCode} or start with a country code`;
        phoneErrors.push({ path: ['employees', index, field], message, value });
      }
    }
    return normalizedRow;
  });
  return { normalizedRows, phoneErrors };
}

/** An export batch never changes, so payroll would pay its hours to a number's next holder. */
async function assertNoUndeliveredHours(
  transaction: Database,
  businessId: string,
  changes: EmployeeChange[],
): Promise<void> {
  const assignments = changes.filter(
    ({ before, after }) => before?.externalId !== after.externalId,
  );
  if (assignments.length === 0) return;
  const batch = await findUnacknowledgedBatch(transaction, businessId);
  const timesheetsByExternalId = new Map(
    batch?.timesheets.map((timesheet) => [timesheet.employeeExternalId, timesheet]),
  );

  assertValidRows(
    assignments.flatMap(({ rowIndex, after: { externalId } }) => {
      const timesheet = timesheetsByExternalId.get(externalId);
      if (!timesheet || rowIndex === null) return [];
      const message = `has hours of ${formatFullName(timesheet)} in an unfinished export. Finish that export first`;
      return { path: ['employees', rowIndex, 'externalId'], message, value: externalId };
    }),
  );
}

async function upsertEmployees(
  transaction: Database,
  rows: EmployeeRow[],
  updatedColumns: readonly (keyof EmployeeRow)[],
): Promise<void> {
  await transaction
    .insert(employees)
    .select(selectJsonRows(employees, JSON.stringify(rows)))
    .onConflictDoUpdate({
      target: employees.id,
      set: buildUpsertAssignments(employees, updatedColumns),
    });
}

/** Lists the stored employees whose `column` changes, with their new values. */
function listChangedRows(changes: EmployeeChange[], column: keyof EmployeeRow): EmployeeRow[] {
  return changes.flatMap(({ before, after }) =>
    before && before[column] !== after[column] ? after : [],
  );
}

function listIds(rows: EmployeeRow[]): string[] {
  return rows.map((row) => row.id);
}

async function saveChanges(transaction: Database, changes: EmployeeChange[]): Promise<void> {
  // PostgreSQL checks uniqueness row by row, so every old externalId is vacated first.
  const renumberedRows = listChangedRows(changes, 'externalId');
  await transaction
    .update(employees)
    .set({ externalId: sql`${employees.id}` })
    .where(buildAnyOfCondition(employees.id, listIds(renumberedRows)));
  await upsertEmployees(transaction, renumberedRows, ['externalId', 'releasedExternalId']);

  const rows = changes.flatMap(({ before, after }) => (isEqual(before, after) ? [] : after));
  await upsertEmployees(transaction, rows, UPDATED_COLUMNS);

  const roleChangeIds = listIds(listChangedRows(changes, 'role'));
  await revokeSessions(transaction, roleChangeIds);
  // A manager may have issued the code, and must not get into a new manager's account with it.
  await revokeActivationCodes(transaction, roleChangeIds);

  const suspendedRows = listChangedRows(changes, 'isSuspended').filter((row) => row.isSuspended);
  await revokeAccess(transaction, listIds(suspendedRows));
}

export async function publishEmployees(
  context: BusinessContext,
  input: EmployeesPublish & PublishQuery,
): Promise<PublishResponse> {
  const { business, now } = context;
  const { normalizedRows, phoneErrors } = normalizePhoneNumbers(input.employees, business);
  assertValidRows([
    ...findRepeatedRows('employees', input.employees, 'externalId'),
    ...phoneErrors,
  ]);

  return runWithBusinessLock(context, async (transaction) => {
    const storedRows = await transaction
      .select()
      .from(employees)
      .where(eq(employees.businessId, business.id));
    const changes = planEmployeeChanges(normalizedRows, storedRows, {
      businessId: business.id,
      today: toBusinessDate(now, business.timezone),
    });
    await assertNoUndeliveredHours(transaction, business.id, changes);

    if (!input.dryRun) await saveChanges(transaction, changes);
    const response = buildPublishResponse(changes, input, ({ rowIndex, before, after }) => ({
      rowIndex,
      employeeExternalId: after.externalId,
      before: before ? pick(before, PUBLISHED_COLUMNS) : null,
      after: pick(after, PUBLISHED_COLUMNS),
      notifiedEmployeeExternalIds: [],
    }));
    const publishedRows = changes.flatMap(({ rowIndex, after }) =>
      rowIndex === null ? [] : after,
    );
    const allRows = unionBy(publishedRows, storedRows, (row) => row.id);
    const warnings = [
      ...(await listEmploymentEndWarnings(transaction, context, publishedRows)),
      ...(await listLocationWarnings(transaction, context, publishedRows, allRows)),
    ].slice(0, MAX_WARNING_COUNT);
    return warnings.length > 0 ? { ...response, warnings } : response;
  });
}
