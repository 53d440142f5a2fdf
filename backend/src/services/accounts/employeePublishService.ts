import { randomUUID } from 'node:crypto';

import { normalizePhoneNumber } from '@shiftlark/domain/phoneNumber';
import type { Business } from '@shiftlark/domain/schemas/business';
import {
  type EmployeesPublish,
  type PublishedEmployee,
  publishedEmployeeSchema,
} from '@shiftlark/domain/schemas/employee';
import type { ErrorDetail } from '@shiftlark/domain/schemas/error';
import type { PublishCounts, PublishQuery } from '@shiftlark/domain/schemas/publish';
import { eq } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';

import { buildUpsertAssignments, selectJsonRows } from '../../data/bulkQueries';
import { type EmployeeRow, employees } from '../../models/employees';
import type { BusinessContext } from '../context';
import { runWithBusinessLock } from '../locks';
import {
  assertValidRows,
  countOutcomes,
  findRepeatedRows,
  pickChangedFields,
  type PublishOutcome,
} from '../publishing';
import { revokeActivationCodes } from './activationService';
import { revokeSessions } from './sessionService';

const PHONE_FIELDS = ['phone', 'emergencyPhone'] as const;
// Assigning the key column externalId would take a lock that blocks foreign key checks on the row.
const UPDATED_COLUMNS = [
  ...publishedEmployeeSchema.omit({ externalId: true }).keyof().options,
  'lastPublished',
] as const;

const NEW_EMPLOYEE_DEFAULTS = {
  role: 'employee',
  email: null,
  phone: null,
  address: null,
  emergencyName: null,
  emergencyPhone: null,
  bankLast4: null,
  defaultBreakMinutes: null,
  employmentEndDate: null,
  releasedExternalId: null,
  isSuspended: false,
  activatedAt: null,
  pushToken: null,
  disabledNotificationTypes: [],
} satisfies Partial<EmployeeRow>;

interface PublishPlan {
  rowsToSave: EmployeeRow[];
  outcomes: PublishOutcome[];
  roleChangeIds: string[];
}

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

function applyPublishedRow(
  businessId: string,
  row: PublishedEmployee,
  storedRow: EmployeeRow | undefined,
): EmployeeRow {
  if (!storedRow)
    return {
      ...NEW_EMPLOYEE_DEFAULTS,
      ...row,
      id: randomUUID(),
      businessId,
      ledgerKey: row.externalId,
      lastPublished: row,
    };
  const changedFields = pickChangedFields(row, storedRow.lastPublished);
  return { ...storedRow, ...changedFields, lastPublished: { ...storedRow.lastPublished, ...row } };
}

function determineOutcome(newRow: EmployeeRow, storedRow: EmployeeRow | undefined): PublishOutcome {
  if (!storedRow) return 'added';
  return isEqual({ ...newRow, lastPublished: storedRow.lastPublished }, storedRow)
    ? 'unchanged'
    : 'changed';
}

function planPublish(
  businessId: string,
  rows: PublishedEmployee[],
  storedRows: EmployeeRow[],
): PublishPlan {
  const storedRowsByExternalId = new Map(storedRows.map((row) => [row.externalId, row]));
  const plan: PublishPlan = { rowsToSave: [], outcomes: [], roleChangeIds: [] };

  for (const row of rows) {
    const storedRow = storedRowsByExternalId.get(row.externalId);
    const newRow = applyPublishedRow(businessId, row, storedRow);
    plan.outcomes.push(determineOutcome(newRow, storedRow));
    if (!isEqual(newRow, storedRow)) plan.rowsToSave.push(newRow);
    if (storedRow && newRow.role !== storedRow.role) plan.roleChangeIds.push(storedRow.id);
  }
  return plan;
}

export async function publishEmployees(
  context: BusinessContext,
  input: EmployeesPublish & PublishQuery,
): Promise<PublishCounts> {
  const { business } = context;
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
    const { rowsToSave, outcomes, roleChangeIds } = planPublish(
      business.id,
      normalizedRows,
      storedRows,
    );

    if (!input.dryRun) {
      await transaction
        .insert(employees)
        .select(selectJsonRows(employees, JSON.stringify(rowsToSave)))
        .onConflictDoUpdate({
          target: employees.id,
          set: buildUpsertAssignments(employees, UPDATED_COLUMNS),
        });
      await revokeSessions(transaction, roleChangeIds);
      // A manager may have issued the code, and must not get into a new manager's account with it.
      await revokeActivationCodes(transaction, roleChangeIds);
    }
    return countOutcomes(outcomes);
  });
}
