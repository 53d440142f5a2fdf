import { randomUUID } from 'node:crypto';

import { addCalendarDays } from '@shiftlark/domain/businessDate';
import { isEmployedOn, type PublishedEmployee } from '@shiftlark/domain/schemas/employee';
import { isEqual, omit } from 'es-toolkit';

import type { EmployeeRow } from '../../models/employees';
import { pickChangedFields, type PublishOutcome } from '../publishing';
import { matchEmployees } from './employeeMatching';

/** Leaves room for a suffix within the length that `externalIdSchema` allows. */
const MAX_RELEASED_PREFIX_LENGTH = 180;

const NEW_EMPLOYEE_DEFAULTS = {
  role: 'employee',
  email: null,
  phone: null,
  address: null,
  emergencyName: null,
  emergencyPhone: null,
  bankLast4: null,
  defaultBreakMinutes: null,
  payGroup: null,
  locations: [],
  managedLocations: [],
  employmentEndDate: null,
  releasedExternalId: null,
  isSuspended: false,
  activatedAt: null,
  pushToken: null,
  disabledNotificationTypes: [],
} satisfies Partial<EmployeeRow>;

export interface EmployeeChange {
  outcome: PublishOutcome;
  /** Null for an account that releases its `externalId`. */
  rowIndex: number | null;
  before?: EmployeeRow;
  after: EmployeeRow;
}

/** Adds to `usedValues`, and returns, the first unused one of `base`, `base#2`, `base#3` and so on. */
function allocateValue(base: string, usedValues: Set<string>): string {
  let value = base;
  for (let suffix = 2; usedValues.has(value); suffix += 1) value = `${base}#${suffix}`;
  usedValues.add(value);
  return value;
}

function applyPublishedRow(before: EmployeeRow, row: PublishedEmployee): EmployeeRow {
  const changedFields = pickChangedFields(row, before.lastPublished);
  const after = { ...before, ...omit(changedFields, ['identity', 'previousExternalId']) };
  const isRenumbered = row.externalId !== before.externalId;
  const previousExternalId = isRenumbered
    ? before.externalId
    : before.lastPublished.previousExternalId;
  return {
    ...after,
    externalId: row.externalId,
    releasedExternalId: isRenumbered ? null : before.releasedExternalId,
    // Unlike other fields, an unchanged true applies again, so a manager cannot overrule it.
    isSuspended: row.isSuspended === true || after.isSuspended,
    lastPublished: {
      ...before.lastPublished,
      ...omit(row, ['identity', 'previousExternalId']),
      ...(previousExternalId && { previousExternalId }),
    },
  };
}

/** The account keeps its records under a placeholder `externalId`, as a former employee's. */
function releaseExternalId(
  before: EmployeeRow,
  externalIds: Set<string>,
  today: string,
): EmployeeRow {
  const prefix = before.externalId.slice(0, MAX_RELEASED_PREFIX_LENGTH);
  const fields = {
    externalId: allocateValue(`${prefix}-former`, externalIds),
    employmentEndDate: isEmployedOn(before, today)
      ? addCalendarDays(today, -1)
      : before.employmentEndDate,
  };
  const lastPublished = { ...before.lastPublished, ...fields };
  return { ...before, ...fields, releasedExternalId: before.externalId, lastPublished };
}

export function planEmployeeChanges(
  rows: PublishedEmployee[],
  storedRows: EmployeeRow[],
  { businessId, today }: { businessId: string; today: string },
): EmployeeChange[] {
  const externalIds = new Set([...storedRows, ...rows].map((row) => row.externalId));
  const ledgerKeys = new Set(storedRows.map((row) => row.ledgerKey));
  const matches = matchEmployees(rows, storedRows, today);
  const changes: EmployeeChange[] = [];

  for (const [rowIndex, { row, storedRow: before, replacedRow }] of matches.entries()) {
    if (replacedRow) {
      const after = releaseExternalId(replacedRow, externalIds, today);
      changes.push({ outcome: 'changed', rowIndex: null, before: replacedRow, after });
    }
    if (before) {
      const after = applyPublishedRow(before, row);
      const isUnchanged = isEqual({ ...after, lastPublished: before.lastPublished }, before);
      changes.push({ outcome: isUnchanged ? 'unchanged' : 'changed', rowIndex, before, after });
    } else {
      const lastPublished = omit(row, ['identity', 'previousExternalId']);
      const keys = {
        id: randomUUID(),
        businessId,
        ledgerKey: allocateValue(row.externalId, ledgerKeys),
      };
      const after = { ...NEW_EMPLOYEE_DEFAULTS, ...lastPublished, ...keys, lastPublished };
      changes.push({ outcome: 'added', rowIndex, after });
    }
  }
  return changes;
}
