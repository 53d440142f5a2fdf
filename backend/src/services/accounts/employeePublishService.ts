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

import { buildUpsertAssignments, selectJsonRows } from '../../data/bulkQueries';
import { runInTransaction } from '../../data/database';
import { type EmployeeRow, employees } from '../../models/employees';
import type { BusinessContext } from '../context';
import {
  findRepeatedExternalIds,
  lockBusiness,
  pickChangedFields,
  refuseInvalidRows,
} from '../publishing';
import { revokeSessions } from './sessionService';

const PHONE_FIELDS = ['phone', 'emergencyPhone'] as const;
const PUBLISHED_COLUMNS = [...Object.keys(publishedEmployeeSchema.shape), 'lastPublished'];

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
  activatedAt: null,
  pushToken: null,
  disabledNotificationTypes: [],
} satisfies Partial<EmployeeRow>;

interface PublishPlan {
  addedRows: EmployeeRow[];
  changedRows: EmployeeRow[];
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

function planPublish(
  businessId: string,
  rows: PublishedEmployee[],
  storedRows: EmployeeRow[],
): PublishPlan {
  const storedRowsByExternalId = new Map(storedRows.map((row) => [row.externalId, row]));
  const plan: PublishPlan = { addedRows: [], changedRows: [], roleChangeIds: [] };

  for (const row of rows) {
    const storedRow = storedRowsByExternalId.get(row.externalId);
    if (!storedRow) {
      plan.addedRows.push({
        id: randomUUID(),
        businessId,
        ...NEW_EMPLOYEE_DEFAULTS,
        ...row,
        lastPublished: row,
      });
      continue;
    }

    const changedFields = pickChangedFields(row, storedRow.lastPublished);
    if (Object.keys(changedFields).length === 0) continue;
    const changedRow = {
      ...storedRow,
      ...changedFields,
      lastPublished: { ...storedRow.lastPublished, ...row },
    };
    plan.changedRows.push(changedRow);
    if (changedRow.role !== storedRow.role) plan.roleChangeIds.push(storedRow.id);
  }
  return plan;
}

export async function publishEmployees(
  { database, business }: BusinessContext,
  input: EmployeesPublish & PublishQuery,
): Promise<PublishCounts> {
  const { normalizedRows, phoneErrors } = normalizePhoneNumbers(input.employees, business);
  refuseInvalidRows([...findRepeatedExternalIds('employees', input.employees), ...phoneErrors]);

  return runInTransaction(database, async (transaction) => {
    await lockBusiness(transaction, business.id);
    const storedRows = await transaction
      .select()
      .from(employees)
      .where(eq(employees.businessId, business.id));
    const { addedRows, changedRows, roleChangeIds } = planPublish(
      business.id,
      normalizedRows,
      storedRows,
    );

    if (!input.dryRun) {
      await transaction
        .insert(employees)
        .select(selectJsonRows(employees, JSON.stringify([...addedRows, ...changedRows])))
        .onConflictDoUpdate({
          target: employees.id,
          set: buildUpsertAssignments(PUBLISHED_COLUMNS),
        });
      await revokeSessions(transaction, roleChangeIds);
    }
    return {
      addedCount: addedRows.length,
      changedCount: changedRows.length,
      unchangedCount: normalizedRows.length - addedRows.length - changedRows.length,
      cancelledCount: 0,
    };
  });
}
